import { useCallback } from 'react';
import type { IllnessPeriod } from '../../domain/flare';
import type { LocalDate } from '../../domain/time/localTime';
import { loadIllnessPeriods } from '../services/illnessPeriods.service';
import type { RecordStore } from '../storage/recordStore';
import { useToday } from './useClock';
import { useStoreQuery, type QueryResult } from './useStoreQuery';

/** Flare periods and steroid courses since `from`, for the `periods` of a `TimeSeriesChart`. */
export function useFlarePeriods(from?: LocalDate): QueryResult<IllnessPeriod[]> {
  const today = useToday();
  const load = useCallback(
    (store: RecordStore) => loadIllnessPeriods(store, today, from),
    [today, from],
  );
  return useStoreQuery(['flareChange', 'medication'], load);
}
