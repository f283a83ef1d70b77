import type { ReactElement } from 'react';
import type { RecordKind } from '../../../domain/records';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { StoredRecord } from '../../types/record.type';
import Card from '../Card';
import type { IconName } from '../Icon';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import SyncMark from '../SyncMark';

interface Props {
  record: StoredRecord<RecordKind>;
  title: string;
  subtitle: string;
  icon?: IconName;
}

export default function HistoryRow({ record, ...rowProps }: Props): ReactElement {
  const deleteWithUndo = useDeleteWithUndo();
  const deleteButton = (
    <IconButton
      icon="delete-outline"
      label={`Delete ${rowProps.title}, ${rowProps.subtitle}`}
      onPress={() => deleteWithUndo([record], 'Entry deleted')}
    />
  );
  return (
    <Card variant="rows">
      <ListRow {...rowProps} trailing={deleteButton}>
        <SyncMark syncState={record.syncState} />
      </ListRow>
    </Card>
  );
}
