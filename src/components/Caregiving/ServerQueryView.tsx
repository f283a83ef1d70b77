import type { ReactElement, ReactNode } from 'react';
import type { ServerQuery } from '../../hooks/useServerQuery';
import Banner from '../Banner';
import Button from '../Button';
import LoadingState from '../LoadingState';

interface Props<Data> {
  query: ServerQuery<Data>;
  children(data: NonNullable<Data>): ReactNode;
}

/** Like `QueryView`, but a failed refresh leaves the last answer on screen beneath the error. */
export default function ServerQueryView<Data>({ query, children }: Props<Data>): ReactElement {
  const { data, error, isLoading, isRefreshing, reload } = query;
  if (isLoading && !data) return <LoadingState />;
  return (
    <>
      <Banner
        tone="caution"
        title={data ? 'This may be out of date' : "Couldn't load this"}
        message={error}
      >
        <Button label="Try again" variant="neutral" isLoading={isRefreshing} onPress={reload} />
      </Banner>
      {data ? children(data) : null}
    </>
  );
}
