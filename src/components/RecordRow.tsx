import type { ComponentProps, ReactElement } from 'react';
import type { RecordKind } from '../../domain/records';
import type { StoredRecord } from '../types/record.type';
import AppText from './AppText';
import Card from './Card';
import IconButton from './IconButton';
import ListRow from './ListRow';
import SyncMark from './SyncMark';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  record: StoredRecord<RecordKind>;
  note?: string;
  /** The delete button's accessible name. Defaults to "Delete" and the title. */
  deleteLabel?: string;
  onDelete(): void;
}

/** A saved record's card, with its note, sync state and delete button. */
export default function RecordRow({
  record,
  note,
  deleteLabel,
  onDelete,
  children,
  ...rowProps
}: Props): ReactElement {
  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label={deleteLabel ?? `Delete ${rowProps.title}`}
      onPress={onDelete}
    />
  );
  return (
    <Card variant="rows" testID={`${record.kind}-row`}>
      <ListRow {...rowProps} trailing={deleteButton}>
        {note ? (
          <AppText variant="caption" numberOfLines={3}>
            {note}
          </AppText>
        ) : null}
        {children}
        <SyncMark syncState={record.syncState} />
      </ListRow>
    </Card>
  );
}
