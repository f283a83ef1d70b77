import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { RecordKind } from '../../../domain/records';
import type { RecordStore } from '../../storage/recordStore';
import { useStoreQuery, type QueryResult } from '../useStoreQuery';

/** Keeps its last result while the screen is covered, so the writes of an import reload nothing. */
export function useFocusedQuery<Data>(
  kinds: readonly RecordKind[],
  load: (store: RecordStore) => Promise<Data>,
): QueryResult<Data> {
  const isFocused = useIsFocused();
  const lastLoadRef = useRef<Promise<Data>>(undefined);
  const loadWhenFocused = useCallback(
    (store: RecordStore) => {
      if (isFocused || !lastLoadRef.current) lastLoadRef.current = load(store);
      return lastLoadRef.current;
    },
    [isFocused, load],
  );
  return useStoreQuery(kinds, loadWhenFocused);
}
