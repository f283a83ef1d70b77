import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '../context/AccountContext';
import type { RecordStore } from '../storage/recordStore';
import type { StoredRecord } from '../types/record.type';
import { useStoreQuery, type QueryResult } from './useStoreQuery';

export type AccountStage = 'downloading' | 'onboarding' | 'patient';

interface StageResult {
  stage: AccountStage;
  profile?: StoredRecord<'profile'>;
}

/** Onboarding starts only after the server has confirmed that the account has no profile. */
export function useAccountStage(): QueryResult<StageResult> {
  const { status } = useAccount().sync;
  const hasEssentials = useSyncExternalStore(status.subscribe, () => status.get().hasEssentials);
  const loadStage = useCallback(
    async (store: RecordStore): Promise<StageResult> => {
      const profile = await store.get('profile');
      if (profile) return { stage: 'patient', profile };
      return { stage: hasEssentials ? 'onboarding' : 'downloading' };
    },
    [hasEssentials],
  );
  return useStoreQuery(['profile'], loadStage);
}
