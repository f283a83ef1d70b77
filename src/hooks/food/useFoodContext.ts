import { useMemo } from 'react';
import type { FoodContext } from '../../../domain/food';
import { useHealthContext } from '../useHealthContext';
import { useRecords } from '../useRecords';
import type { QueryResult } from '../useStoreQuery';

// Metronidazole reacts with alcohol for up to three days after the last dose.
const MEDICINE_LOOKBACK_DAYS = 3;

/** The health context with My foods. `data` is undefined until both have loaded. */
export function useFoodContext(): QueryResult<FoodContext> {
  const healthContext = useHealthContext(MEDICINE_LOOKBACK_DAYS);
  const { data: records, error, reload } = useRecords('myFood');
  const data = useMemo(
    () =>
      healthContext && records && { ...healthContext, myFoods: records.map(record => record.data) },
    [healthContext, records],
  );
  return { data, error, reload, isLoading: !data && error === undefined };
}
