import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import ListScreen from '../../components/Screen/ListScreen';
import SyncMark from '../../components/SyncMark';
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
    <Card variant="rows">
      <ListRow
        title={date}
        subtitle={phase === 'unsure' ? undefined : getOptionLabel(CYCLE_PHASE_OPTIONS, phase)}
        onPress={() => navigation.navigate('CycleNote', { id: record.id })}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Delete note, ${date}`}
            onPress={() => deleteWithUndo([record], 'Note deleted')}
          />
        }
      >
        <AppText numberOfLines={4}>{note}</AppText>
        <SyncMark syncState={record.syncState} />
      </ListRow>
    </Card>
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
