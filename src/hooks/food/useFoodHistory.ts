import { useCallback, useRef, useState } from 'react';
import { searchFoodChecks } from '../../services/foodHistory.service';
import type { RecordStore } from '../../storage/recordStore';
import type { StoredRecord } from '../../types/record.type';
import { useStoreQuery, type QueryResult } from '../useStoreQuery';

const PAGE_SIZE = 30;

export function useFoodHistory(
  text: string,
): QueryResult<StoredRecord<'foodCheck'>[]> & { loadMore(): void } {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const searchControllerRef = useRef<AbortController>(undefined);
  const load = useCallback(
    (store: RecordStore) => {
      searchControllerRef.current?.abort();
      searchControllerRef.current = new AbortController();
      return searchFoodChecks(store, { text, limit, signal: searchControllerRef.current.signal });
    },
    [text, limit],
  );
  const result = useStoreQuery(['foodCheck'], load);
  return {
    ...result,
    loadMore: () => result.data?.length === limit && setLimit(limit + PAGE_SIZE),
  };
}
