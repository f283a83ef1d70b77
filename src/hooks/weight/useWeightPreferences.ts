import { useCallback } from 'react';
import type { WeightSettings, WeightUnit } from '../../../domain/records/kinds/weight';
import { useProfile, useStore } from '../../context/AccountContext';
import type { RecordStore } from '../../storage/recordStore';
import type { WeightPreferences } from '../../types/weight.type';
import { useToastOnError } from '../useAction';
import { useStoreQuery, type QueryResult } from '../useStoreQuery';

/** Show no weight before this has loaded, because the user may have hidden the numbers. */
export function useWeightPreferences(): QueryResult<WeightPreferences> {
  const { country } = useProfile().data;
  const load = useCallback(
    async (store: RecordStore): Promise<WeightPreferences> => {
      const settings = await store.get('weightSettings');
      const preferences = await store.get('preferences');
      return {
        ...settings?.data,
        unit: preferences?.data.weightUnit ?? (country === 'US' ? 'lb' : 'kg'),
      };
    },
    [country],
  );
  return useStoreQuery(['weightSettings', 'preferences'], load);
}

export function useSaveWeightSettings(): (changes: WeightSettings) => Promise<void> {
  const store = useStore();
  return useToastOnError(changes => store.upsert('weightSettings', changes));
}

export function useSaveWeightUnit(): (unit: WeightUnit) => Promise<void> {
  const store = useStore();
  return useToastOnError(weightUnit => store.upsert('preferences', { weightUnit }));
}
