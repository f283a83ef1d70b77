import type { ReactElement } from 'react';
import type { ServerQuery } from '../../hooks/useServerQuery';
import IconButton from '../IconButton';

export default function RefreshButton({
  query,
}: {
  query: Pick<ServerQuery<unknown>, 'isRefreshing' | 'reload'>;
}): ReactElement {
  return (
    <IconButton
      icon="refresh"
      label="Refresh"
      variant="outlined"
      disabled={query.isRefreshing}
      onPress={query.reload}
    />
  );
}
