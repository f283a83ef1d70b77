import type { ReactElement } from 'react';
import type { QueryResult } from '../../hooks/useStoreQuery';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';
import Screen from './Screen';

interface Props {
  title: string;
  query: QueryResult<unknown>;
}

/** Replaces a screen while `query` is loading, has failed or has found no record. */
export default function PendingScreen({ title, query }: Props): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="trash-can-outline"
            title="This has been deleted"
            hint="Go back to see what you still have."
          />
        )}
      </QueryView>
    </Screen>
  );
}
