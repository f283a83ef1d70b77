import { useCallback, useSyncExternalStore } from 'react';
import type { CaregiverProfile } from '../../domain/records/kinds/caregiving';
import { useAccount } from '../context/AccountContext';
import type { RecordStore } from '../storage/recordStore';
import type { StoredRecord } from '../types/record.type';
import { useObservable } from './useObservable';
import { useStoreQuery, type QueryResult } from './useStoreQuery';

export type AccountStage =
  'downloading' | 'onboarding' | 'patient' | 'caregiverOnboarding' | 'caregiver';

interface StageResult {
  stage: AccountStage;
  profile?: StoredRecord<'profile'>;
  caregiverProfile?: CaregiverProfile;
}

/** Onboarding starts only after the server has given the role and confirmed that there is no profile. */
export function useAccountStage(): QueryResult<StageResult> {
  const account = useAccount();
  const { status } = account.sync;
  const hasEssentials = useSyncExternalStore(status.subscribe, () => status.get().hasEssentials);
  const { role } = useObservable(account.role.status);
  const loadStage = useCallback(
    async (store: RecordStore): Promise<StageResult> => {
      const profile = await store.get('profile');
      if (profile) return { stage: 'patient', profile };
      if (!hasEssentials || !role) return { stage: 'downloading' };
      if (role === 'patient') return { stage: 'onboarding' };
      const caregiverProfile = (await store.get('caregiverProfile'))?.data;
      return { stage: caregiverProfile ? 'caregiver' : 'caregiverOnboarding', caregiverProfile };
    },
    [hasEssentials, role],
  );
  return useStoreQuery(['profile', 'caregiverProfile'], loadStage);
}
