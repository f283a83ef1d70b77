import type { ComponentProps, ReactElement } from 'react';
import type { StoredRecord } from '../types/record.type';
import AppText from './AppText';
import Card from './Card';
import IconButton from './IconButton';
import ListRow from './ListRow';
import SyncMark from './SyncMark';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  record: StoredRecord<'symptom' | 'infusion' | 'eim'>;
  onDelete(): void;
}

/** A log entry's card, with its note, sync state and delete button. */
export default function EntryRow({ record, onDelete, children, ...rowProps }: Props): ReactElement {
  return (
    <Card variant="rows" testID={`${record.kind}-row`}>
      <ListRow
        {...rowProps}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Delete entry: ${rowProps.title}`}
            onPress={onDelete}
          />
        }
      >
        {record.data.note !== '' && (
          <AppText variant="caption" numberOfLines={3}>
            {record.data.note}
          </AppText>
        )}
        {children}
        <SyncMark syncState={record.syncState} />
      </ListRow>
    </Card>
  );
}
