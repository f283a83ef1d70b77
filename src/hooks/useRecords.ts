import { useCallback, useState } from 'react';
import type { RecordKind } from '../../domain/records';
import type { RecordStore } from '../storage/recordStore';
import type { RecordQuery, StoredRecord } from '../types/record.type';
import { useStoreQuery, type QueryResult } from './useStoreQuery';

const PAGE_SIZE = 30;

export function useRecords<Kind extends RecordKind>(
  kind: Kind,
  query: RecordQuery = {},
): QueryResult<StoredRecord<Kind>[]> {
  const { from, to, limit, order, partition } = query;
  const load = useCallback(
    (store: RecordStore) => store.list(kind, { from, to, limit, order, partition }),
    [kind, from, to, limit, order, partition],
  );
  return useStoreQuery([kind], load);
}

/** Omit `id` for a singleton kind. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id?: string,
): QueryResult<StoredRecord<Kind> | undefined> {
  const load = useCallback((store: RecordStore) => store.get(kind, id), [kind, id]);
  return useStoreQuery([kind], load);
}

/** Loads the newest records; pass `loadMore` to a list's `onEndReached`. */
export function usePagedRecords<Kind extends RecordKind>(
  kind: Kind,
  query: RecordQuery = {},
): QueryResult<StoredRecord<Kind>[]> & { loadMore(): void } {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const result = useRecords(kind, { ...query, limit });
  function loadMore(): void {
    if (result.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }
  return { ...result, loadMore };
}
