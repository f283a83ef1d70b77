import type { ComponentProps, ReactElement } from 'react';
import Card from '../Card';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import SyncMark from '../SyncMark';

interface Props
  extends Omit<ComponentProps<typeof ListRow>, 'trailing'>, ComponentProps<typeof SyncMark> {
  onDelete(): void;
}

export default function RecordRow({
  syncState,
  onDelete,
  children,
  ...rowProps
}: Props): ReactElement {
  return (
    <Card variant="rows">
      <ListRow
        {...rowProps}
        trailing={
          <IconButton icon="delete-outline" label={`Delete ${rowProps.title}`} onPress={onDelete} />
        }
      >
        {children}
        <SyncMark syncState={syncState} />
      </ListRow>
    </Card>
  );
}
