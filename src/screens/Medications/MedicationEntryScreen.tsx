import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import DateTimeField from '../../components/Form/DateTimeField';
import SubmitBar from '../../components/Form/SubmitBar';
import TextField from '../../components/Form/TextField';
import IconButton from '../../components/IconButton';
import CourseActions from '../../components/Medications/CourseActions';
import DoseStepsField from '../../components/Medications/DoseStepsField';
import MedicineNameField from '../../components/Medications/MedicineNameField';
import ScheduleCard from '../../components/Medications/ScheduleCard';
import RecordScreen from '../../components/Screen/RecordScreen';
import Screen from '../../components/Screen/Screen';
import {
  useMedicationForm,
  type MedicationFormOptions,
} from '../../hooks/dailyCare/useMedicationForm';
import { useToday } from '../../hooks/useClock';
import type { ScreenProps } from '../../navigation/navigation.type';

function MedicationForm({
  title,
  ...options
}: MedicationFormOptions & { title: string }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const form = useMedicationForm(options, () =>
    navigation.dispatch(StackActions.popTo('Medications')),
  );
  const { editedRecord } = options;
  const isStopped = editedRecord?.data.active === false;
  const endDateProps = form.getFieldProps('endDate');
  return (
    <Screen title={title} footer={<SubmitBar form={form} />}>
      {isStopped && (
        <Banner
          tone="neutral"
          message="This medicine is marked as stopped, so it has no reminders."
        />
      )}
      <Card>
        <MedicineNameField
          label="Name"
          hint="Pick a suggestion, or type any name."
          {...form.getFieldProps('name')}
        />
        <TextField
          label={form.values.doseSteps?.length ? 'Starting dose' : 'Dose'}
          placeholder="As on your prescription"
          autoCapitalize="none"
          {...form.getFieldProps('dose')}
        />
      </Card>
      <ScheduleCard form={form} />
      <Card>
        <DateTimeField label="First day" mode="date" {...form.getFieldProps('startDate')} />
        <DateTimeField
          label="Last day"
          hint="Only for a course that ends."
          mode="date"
          maxDate={isStopped ? today : undefined}
          {...endDateProps}
          trailing={
            endDateProps.value !== undefined &&
            !isStopped && (
              <IconButton
                icon="close"
                label="Clear last day"
                onPress={() => endDateProps.onChange(undefined)}
              />
            )
          }
        />
        <DoseStepsField {...form.getFieldProps('doseSteps')} />
      </Card>
      {editedRecord && <CourseActions record={editedRecord} />}
    </Screen>
  );
}

export default function MedicationEntryScreen({
  route,
}: ScreenProps<'MedicationEntry'>): ReactElement {
  const { id, name } = route.params ?? {};
  const title = id ? 'Edit medicine' : 'Add a medicine';
  return (
    <RecordScreen title={title} kind="medication" id={id}>
      {record => <MedicationForm title={title} editedRecord={record} initialName={name} />}
    </RecordScreen>
  );
}
