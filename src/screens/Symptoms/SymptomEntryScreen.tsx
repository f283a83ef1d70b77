import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getDatePart, type LocalDate } from '../../../domain/time/localTime';
import Card from '../../components/Card';
import DateTimeField from '../../components/Form/DateTimeField';
import ScaleField from '../../components/Form/ScaleField';
import SegmentedControl from '../../components/Form/SegmentedControl';
import SubmitBar from '../../components/Form/SubmitBar';
import TextField from '../../components/Form/TextField';
import RecordScreen from '../../components/Screen/RecordScreen';
import Screen from '../../components/Screen/Screen';
import BristolField from '../../components/Symptoms/BristolField';
import StoolCountField from '../../components/Symptoms/StoolCountField';
import { BLOOD_OPTIONS } from '../../constants/dailyCareOptions';
import { useToast } from '../../context/ToastContext';
import { useSymptomForm } from '../../hooks/dailyCare/useSymptoms';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';
import type { StoredRecord } from '../../types/record.type';

interface FormProps {
  title: string;
  editedRecord?: StoredRecord<'symptom'>;
}

function useStoolCountHint(date: LocalDate, editedId?: string): string {
  const entries = useRecords('symptom', { from: date, to: date }).data ?? [];
  const loggedCount = entries
    .filter(({ id }) => id !== editedId)
    .reduce((sum, { data }) => sum + data.stoolCount, 0);
  return loggedCount > 0
    ? `These add to the ${loggedCount} already logged for this day.`
    : 'For the whole day, or as you go. Entries add up.';
}

function SymptomForm({ title, editedRecord }: FormProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const form = useSymptomForm(editedRecord, warning => {
    showToast({ message: 'Entry saved' });
    if (!warning) return navigation.goBack();
    // A new log screen starts at the top, where the warning is. An open one may be scrolled down.
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Symptoms');
  });
  const stoolCountHint = useStoolCountHint(getDatePart(form.values.at ?? today), editedRecord?.id);
  return (
    <Screen title={title} footer={<SubmitBar form={form} />}>
      <Card>
        <StoolCountField hint={stoolCountHint} {...form.getFieldProps('stoolCount')} />
        <SegmentedControl
          label="Blood in stool"
          options={BLOOD_OPTIONS}
          {...form.getFieldProps('blood')}
        />
        <BristolField {...form.getFieldProps('bristol')} />
      </Card>
      <Card>
        <ScaleField label="Pain" {...form.getFieldProps('pain')} />
        <ScaleField label="Urgency" {...form.getFieldProps('urgency')} />
        <ScaleField label="Fatigue" {...form.getFieldProps('fatigue')} />
      </Card>
      <Card>
        <DateTimeField label="When" mode="dateTime" maxDate={today} {...form.getFieldProps('at')} />
        <TextField label="Note" placeholder="Optional" multiline {...form.getFieldProps('note')} />
      </Card>
    </Screen>
  );
}

export default function SymptomEntryScreen({ route }: ScreenProps<'SymptomEntry'>): ReactElement {
  const title = route.params ? 'Edit symptoms' : 'Log symptoms';
  return (
    <RecordScreen title={title} kind="symptom" id={route.params?.id}>
      {record => <SymptomForm title={title} editedRecord={record} />}
    </RecordScreen>
  );
}
