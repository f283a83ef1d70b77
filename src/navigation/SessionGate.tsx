import type { ReactElement } from 'react';
import { AccountContext, ProfileContext } from '../context/AccountContext';
import { CaregiverProfileContext } from '../context/CaregiverContext';
import { useRuntime } from '../context/RuntimeContext';
import { useAccountStage } from '../hooks/useAccountStage';
import { useObservable } from '../hooks/useObservable';
import StageNavigator from './StageNavigator';

function AccountGate(): ReactElement | null {
  const { data, isLoading } = useAccountStage();
  if (isLoading) return null;
  const stage = data?.stage ?? 'unavailable';
  return (
    <ProfileContext value={data?.profile}>
      <CaregiverProfileContext value={data?.caregiverProfile}>
        <StageNavigator key={stage} stage={stage} />
      </CaregiverProfileContext>
    </ProfileContext>
  );
}

/** Chooses the navigator for the session. Loading reads only local storage, so it renders nothing. */
export default function SessionGate(): ReactElement | null {
  const state = useObservable(useRuntime().session.state);
  if (state.status === 'loading') return null;
  if (state.status !== 'signedIn')
    return <StageNavigator key={state.status} stage={state.status} />;
  return (
    <AccountContext key={state.account.identity.uid} value={state.account}>
      <AccountGate />
    </AccountContext>
  );
}
