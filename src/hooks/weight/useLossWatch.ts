import { useMemo } from 'react';
import { evaluateLossWatch } from '../../../domain/weight/lossWatch';
import type { LossWatch } from '../../../domain/weight/lossWatch.type';
import { useProfile, useStore } from '../../context/AccountContext';
import { loadRecentReadings } from '../../services/weight/readings.service';
import type { WeightPreferences } from '../../types/weight.type';
import { useToastOnError } from '../useAction';
import { useToday } from '../useClock';
import { useFocusedQuery } from './useFocusedQuery';

/** Has no findings until both the readings and `settings` have loaded. */
export function useLossWatch(settings: WeightPreferences | undefined): LossWatch {
  const body = useProfile().data;
  const today = useToday();
  const readings = useFocusedQuery(['weight'], loadRecentReadings).data;
  return useMemo(
    () => (readings && settings ? evaluateLossWatch(readings, { body, settings, today }) : {}),
    [readings, body, settings, today],
  );
}

export function useConfirmReading(): (id: string) => Promise<void> {
  const store = useStore();
  return useToastOnError(async id => {
    const record = await store.get('weight', id);
    if (record) await store.update(record, { isConfirmed: true });
  });
}
