import { useAccount } from '../context/AccountContext';
import { useRuntime } from '../context/RuntimeContext';
import type { SyncStatus } from '../services/sync/syncScheduler.service';
import { useObservable } from './useObservable';

export function useSync(): SyncStatus & { isSignInLost: boolean; syncNow(): Promise<void> } {
  const { sync, identity } = useAccount();
  const authUid = useObservable(useRuntime().session.authUid);
  return {
    ...useObservable(sync.status),
    isSignInLost: authUid !== undefined && authUid !== identity.uid,
    syncNow: () => sync.syncNow(),
  };
}
