import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RecordRow from '../../components/RecordRow';
import ListScreen from '../../components/Screen/ListScreen';
import { CYCLE_PHASE_OPTIONS } from '../../constants/cycleOptions';
import { formatRelativeDate } from '../../helpers/format.helper';
import { getOptionLabel } from '../../helpers/option.helper';
import { useToday } from '../../hooks/useClock';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { usePagedRecords } from '../../hooks/useRecords';
import type { StoredRecord } from '../../types/record.type';

function CycleNoteRow({ record }: { record: StoredRecord<'cycleNote'> }): ReactElement {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const { at, phase, note } = record.data;
  const date = formatRelativeDate(at, useToday());
  return (
    <RecordRow
      record={record}
      title={date}
      subtitle={phase === 'unsure' ? undefined : getOptionLabel(CYCLE_PHASE_OPTIONS, phase)}
      onPress={() => navigation.navigate('CycleNote', { id: record.id })}
      note={note}
      deleteLabel={`Delete note, ${date}`}
      onDelete={() => deleteWithUndo([record], 'Note deleted')}
    />
  );
}

export default function CycleNotesScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListScreen
      title="Cycle notes"
      query={usePagedRecords('cycleNote')}
      renderItem={record => <CycleNoteRow record={record} />}
      emptyState={
        <EmptyState
          icon="notebook-edit-outline"
          title="No notes yet"
          hint="A few notes over three cycles can show whether your symptoms follow your period. Caregivers never see them."
        />
      }
      footer={
        <Button label="Add a note" icon="plus" onPress={() => navigation.navigate('CycleNote')} />
      }
    />
  );
}
