import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getInfusionReminderTime } from '../../../domain/doses/reminderPlan';
import Card from '../../components/Card';
import DateTimeField from '../../components/Form/DateTimeField';
import SubmitBar from '../../components/Form/SubmitBar';
import SwitchField from '../../components/Form/SwitchField';
import TextField from '../../components/Form/TextField';
import MedicineNameField from '../../components/Medications/MedicineNameField';
import QueryScreen from '../../components/Screen/QueryScreen';
import RecordScreen from '../../components/Screen/RecordScreen';
import Screen from '../../components/Screen/Screen';
import { useToast } from '../../context/ToastContext';
import { useInfusionForm, type InfusionFormOptions } from '../../hooks/dailyCare/useInfusions';
import { useCurrentMinute } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

function InfusionForm({
  title,
  ...options
}: InfusionFormOptions & { title: string }): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const now = useCurrentMinute();
  const form = useInfusionForm(options, () => {
    showToast({ message: 'Appointment saved' });
    navigation.goBack();
  });
  const { at } = form.values;
  const isReminderPast = at !== undefined && getInfusionReminderTime(at) <= now;
  return (
    <Screen title={title} footer={<SubmitBar form={form} />}>
      <Card gap="xs">
        <DateTimeField label="When" mode="dateTime" {...form.getFieldProps('at')} />
        <SwitchField
          label="Remind me the day before"
          hint={isReminderPast ? 'That time has passed, so there is no reminder.' : 'At 18:00.'}
          {...form.getFieldProps('reminderSet')}
        />
      </Card>
      <Card>
        <MedicineNameField
          label="Medicine"
          hint="Shown on your SOS card until you mark it as stopped."
          {...form.getFieldProps('drug')}
        />
        <TextField
          label="Site"
          placeholder="Hospital, clinic or home"
          {...form.getFieldProps('site')}
        />
        <TextField label="Note" placeholder="Optional" multiline {...form.getFieldProps('note')} />
      </Card>
    </Screen>
  );
}

function NewInfusionForm({ title }: { title: string }): ReactElement {
  const query = useRecords('infusion', { limit: 1 });
  return (
    <QueryScreen title={title} query={query}>
      {([latest]) => <InfusionForm title={title} latestInfusion={latest?.data} />}
    </QueryScreen>
  );
}

export default function InfusionEntryScreen({ route }: ScreenProps<'InfusionEntry'>): ReactElement {
  const title = route.params ? 'Edit infusion' : 'Add an infusion';
  return (
    <RecordScreen title={title} kind="infusion" id={route.params?.id}>
      {record =>
        record ? (
          <InfusionForm title={title} editedRecord={record} />
        ) : (
          <NewInfusionForm title={title} />
        )
      }
    </RecordScreen>
  );
}
