import { useCallback } from 'react';
import type { LocalDate } from '../../../domain/time/localTime';
import { loadWeightOverview, loadWeightSeries } from '../../services/weight/readings.service';
import type { RecordStore } from '../../storage/recordStore';
import type { WeightOverview, WeightSeries } from '../../types/weight.type';
import { useToday } from '../useClock';
import type { QueryResult } from '../useStoreQuery';
import { useFocusedQuery } from './useFocusedQuery';

export function useWeightOverview(): QueryResult<WeightOverview | undefined> {
  return useFocusedQuery(['weight'], loadWeightOverview);
}

export function useWeightSeries(from: LocalDate): QueryResult<WeightSeries> {
  const today = useToday();
  const load = useCallback(
    (store: RecordStore) => loadWeightSeries(store, from, today),
    [from, today],
  );
  return useFocusedQuery(['weight', 'flareChange', 'medication'], load);
}
