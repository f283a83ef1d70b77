import type { ReactNode } from 'react';
import type { QueryResult } from '../hooks/useStoreQuery';
import Banner from './Banner';
import Button from './Button';
import LoadingState from './LoadingState';

interface Props<Data> {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of a store query, so a failure never looks empty. */
export default function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.isLoading) return <LoadingState />;
  if (query.error !== undefined) {
    return (
      <Banner tone="danger" message={query.error}>
        <Button label="Try again" variant="neutral" onPress={query.reload} />
      </Banner>
    );
  }
  return children(query.data as Data);
}
