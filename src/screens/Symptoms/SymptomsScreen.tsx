import type { ReactElement } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RecordRow from '../../components/RecordRow';
import ListScreen from '../../components/Screen/ListScreen';
import SectionHeading from '../../components/SectionHeading';
import SymptomChartCard from '../../components/Symptoms/SymptomChartCard';
import SymptomWarningBanner from '../../components/Symptoms/SymptomWarningBanner';
import { describeSymptoms } from '../../helpers/dailyCare.helper';
import { formatRelativeDateTime } from '../../helpers/format.helper';
import { useToday } from '../../hooks/useClock';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { usePagedRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function SymptomsScreen({ navigation }: ScreenProps<'Symptoms'>): ReactElement {
  const today = useToday();
  const query = usePagedRecords('symptom');
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <ListScreen
      title="Symptom log"
      query={query}
      renderItem={record => (
        <RecordRow
          record={record}
          note={record.data.note}
          title={formatRelativeDateTime(record.data.at, today)}
          subtitle={describeSymptoms(record.data)}
          onPress={() => navigation.navigate('SymptomEntry', { id: record.id })}
          onDelete={() => deleteWithUndo([record], 'Entry deleted')}
        />
      )}
      emptyState={
        <EmptyState
          icon="notebook-outline"
          title="No entries yet — log your first day."
          hint="Log once a day or as you go. A day's entries add up on a 30-day chart."
        />
      }
      footer={
        <Button
          label="Log symptoms"
          icon="plus"
          onPress={() => navigation.navigate('SymptomEntry')}
        />
      }
    >
      <SymptomWarningBanner />
      {Boolean(query.data?.length) && (
        <>
          <SymptomChartCard />
          <SectionHeading title="Entries" />
        </>
      )}
    </ListScreen>
  );
}
