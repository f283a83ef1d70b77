import type { ReactElement } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen/Screen';
import { useRuntime } from '../../context/RuntimeContext';

export default function AccountDeletedScreen(): ReactElement {
  const { session } = useRuntime();
  return (
    <Screen title="Evengut" footer={<Button label="Done" onPress={() => session.restore()} />}>
      <EmptyState
        icon="account-off-outline"
        title="Your account has been deleted"
        hint="Its records, files and reminders are gone from this phone. You are welcome back at any time."
      />
    </Screen>
  );
}
