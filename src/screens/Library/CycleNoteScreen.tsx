import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ChoiceField from '../../components/Form/ChoiceField';
import DateTimeField from '../../components/Form/DateTimeField';
import SubmitBar from '../../components/Form/SubmitBar';
import TextField from '../../components/Form/TextField';
import QueryScreen from '../../components/Screen/QueryScreen';
import Screen from '../../components/Screen/Screen';
import { CYCLE_PHASE_OPTIONS } from '../../constants/cycleOptions';
import { useCycleNoteForm } from '../../hooks/library/useCycleNoteForm';
import { useToday } from '../../hooks/useClock';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';
import type { StoredRecord } from '../../types/record.type';

const TITLE = 'Cycle note';

function CycleNoteForm({ record }: { record?: StoredRecord<'cycleNote'> }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const form = useCycleNoteForm(record, navigation.goBack);
  return (
    <Screen title={TITLE} footer={<SubmitBar form={form} />}>
      <TextField
        label="What you noticed"
        placeholder="Stools, cramps, bleeding, energy, mood"
        multiline
        {...form.getFieldProps('note')}
      />
      <ChoiceField
        label="Where in your cycle"
        options={CYCLE_PHASE_OPTIONS}
        {...form.getFieldProps('phase')}
      />
      <DateTimeField label="Date" mode="date" maxDate={today} {...form.getFieldProps('date')} />
    </Screen>
  );
}

function SavedCycleNote({ id }: { id: string }): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useRecord('cycleNote', id)}>
      {record => <CycleNoteForm record={record} />}
    </QueryScreen>
  );
}

export default function CycleNoteScreen({ route }: ScreenProps<'CycleNote'>): ReactElement {
  return route.params ? <SavedCycleNote id={route.params.id} /> : <CycleNoteForm />;
}
