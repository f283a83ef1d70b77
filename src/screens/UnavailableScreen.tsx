import type { ReactElement } from 'react';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen/Screen';
import { useRuntime } from '../context/RuntimeContext';
import { useObservable } from '../hooks/useObservable';

/** Shown when local storage or the keychain cannot be read. */
export default function UnavailableScreen(): ReactElement {
  const { session } = useRuntime();
  const state = useObservable(session.state);
  return (
    <Screen title="Evengut" footer={<Button label="Try again" onPress={() => session.restore()} />}>
      <EmptyState
        icon="lock-clock"
        title="Couldn't open your records"
        hint="Nothing has been erased. This can happen just after the phone restarts."
      />
      {state.status === 'unavailable' && <Banner tone="neutral" message={state.message} />}
    </Screen>
  );
}
