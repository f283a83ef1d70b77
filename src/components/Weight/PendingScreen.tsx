import type { ReactElement } from 'react';
import type { QueryResult } from '../../hooks/useStoreQuery';
import QueryView from '../QueryView';
import Screen from '../Screen/Screen';

interface Props {
  title: string;
  query: QueryResult<unknown>;
}

/** The loading or error state of a screen that cannot render without `query`. */
export default function PendingScreen({ title, query }: Props): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
