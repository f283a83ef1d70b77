import type { ReactElement } from 'react';
import type { QueryResult } from '../../hooks/useStoreQuery';
import PendingScreen from './PendingScreen';

interface Props<Data> {
  title: string;
  query: QueryResult<Data>;
  /** Renders the whole screen. */
  children(data: Data): ReactElement;
}

/** Shows a query's loading and error states under a header, for a form that needs its record first. */
export default function QueryScreen<Data>({ title, query, children }: Props<Data>): ReactElement {
  if (!query.isLoading && query.error === undefined) return children(query.data as Data);
  return <PendingScreen title={title} query={query} />;
}
