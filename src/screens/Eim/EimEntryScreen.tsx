import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import EyeCareBanner from '../../components/Eim/EyeCareBanner';
import PhotoField from '../../components/Eim/PhotoField';
import ChoiceField from '../../components/Form/ChoiceField';
import DateTimeField from '../../components/Form/DateTimeField';
import ScaleField from '../../components/Form/ScaleField';
import SubmitBar from '../../components/Form/SubmitBar';
import TextField from '../../components/Form/TextField';
import RecordScreen from '../../components/Screen/RecordScreen';
import Screen from '../../components/Screen/Screen';
import { EIM_AREA_OPTIONS } from '../../constants/dailyCareOptions';
import { useToast } from '../../context/ToastContext';
import { useEimForm } from '../../hooks/dailyCare/useEim';
import { useToday } from '../../hooks/useClock';
import type { ScreenProps } from '../../navigation/navigation.type';
import type { StoredRecord } from '../../types/record.type';

function EimForm({
  title,
  editedRecord,
}: {
  title: string;
  editedRecord?: StoredRecord<'eim'>;
}): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const form = useEimForm(editedRecord, () => {
    showToast({ message: 'Entry saved' });
    navigation.goBack();
  });
  return (
    <Screen title={title} footer={<SubmitBar form={form} />}>
      <Card>
        <ChoiceField label="Area" options={EIM_AREA_OPTIONS} {...form.getFieldProps('area')} />
        {form.values.area === 'eyes' && <EyeCareBanner />}
        <ScaleField label="Severity" {...form.getFieldProps('severity')} />
      </Card>
      <Card>
        <DateTimeField label="When" mode="dateTime" maxDate={today} {...form.getFieldProps('at')} />
        <TextField
          label="Note"
          placeholder="Optional, such as “left knee”"
          multiline
          {...form.getFieldProps('note')}
        />
        <PhotoField photo={form.photo} />
      </Card>
      <Disclaimer />
    </Screen>
  );
}

export default function EimEntryScreen({ route }: ScreenProps<'EimEntry'>): ReactElement {
  const title = route.params ? 'Edit entry' : 'Add an entry';
  return (
    <RecordScreen title={title} kind="eim" id={route.params?.id}>
      {record => <EimForm title={title} editedRecord={record} />}
    </RecordScreen>
  );
}
