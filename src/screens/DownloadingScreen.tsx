import type { ReactElement } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import Screen from '../components/Screen/Screen';
import SyncNotice from '../components/Sync/SyncNotice';
import { useAccount } from '../context/AccountContext';
import { useObservable } from '../hooks/useObservable';
import { useSignOut } from '../hooks/useSignOut';
import { useSync } from '../hooks/useSync';

/** Shown on a phone that has no profile until the server has said whether one exists, and the role. */
export default function DownloadingScreen(): ReactElement {
  const { failureCount, isSyncing, syncNow } = useSync();
  const { signOut } = useSignOut();
  const hasRoleFailed = useObservable(useAccount().role.status).hasFailed;
  return (
    <Screen title="Evengut">
      <SyncNotice />
      {failureCount === 0 && !hasRoleFailed ? (
        <LoadingState label="Getting your records…" />
      ) : (
        <>
          <EmptyState
            icon="wifi-off"
            title="Couldn't get your records"
            hint="This phone needs a connection once, to fetch your profile."
          />
          <Button label="Try again" isLoading={isSyncing} onPress={syncNow} />
          <Button label="Sign out" variant="text" onPress={signOut} />
        </>
      )}
    </Screen>
  );
}
