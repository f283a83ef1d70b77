import type { ReactElement } from 'react';
import EntryForm from '../../components/Weight/EntryForm';
import PendingScreen from '../../components/Screen/PendingScreen';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useWeightPreferences } from '../../hooks/weight/useWeightPreferences';
import type { ScreenProps } from '../../navigation/navigation.type';
import type { WeightPreferences } from '../../types/weight.type';

interface FormProps {
  title: string;
  preferences: WeightPreferences;
}

function NewEntry({ title, preferences }: FormProps): ReactElement {
  const query = useRecords('weight', { limit: 1 });
  if (!query.data) return <PendingScreen title={title} query={query} />;
  const latest = preferences.areNumbersHidden ? undefined : query.data[0];
  return <EntryForm title={title} preferences={preferences} initialMeasurement={latest?.data} />;
}

function SavedEntry({ id, title, preferences }: FormProps & { id: string }): ReactElement {
  const query = useRecord('weight', id);
  const record = query.data;
  if (!record) return <PendingScreen title={title} query={query} />;
  return (
    <EntryForm
      title={title}
      preferences={preferences}
      editedRecord={record}
      initialMeasurement={record.data}
    />
  );
}

export default function WeightEntryScreen({ route }: ScreenProps<'WeightEntry'>): ReactElement {
  const id = route.params?.id;
  const title = id ? 'Edit reading' : 'Add your weight';
  const query = useWeightPreferences();
  if (!query.data) return <PendingScreen title={title} query={query} />;
  return id ? (
    <SavedEntry key={id} id={id} title={title} preferences={query.data} />
  ) : (
    <NewEntry title={title} preferences={query.data} />
  );
}
