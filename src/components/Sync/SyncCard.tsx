import type { ReactElement } from 'react';
import { formatCount, formatRelativeDateTime } from '../../helpers/format.helper';
import { useToday } from '../../hooks/useClock';
import { useSync } from '../../hooks/useSync';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import Stack from '../Stack';

export default function SyncCard(): ReactElement {
  const today = useToday();
  const { lastSyncedAt, unsynced, failureCount, isSyncing, syncNow } = useSync();
  const waitingCount = unsynced.pending + unsynced.refused;
  return (
    <Card title="Sync" icon="cloud-sync-outline">
      <Stack gap="none">
        <AppText variant="label">
          {waitingCount === 0
            ? 'Nothing waiting to sync'
            : `${formatCount(waitingCount, 'change')} waiting to sync`}
        </AppText>
        <AppText color="muted">
          Last synced: {lastSyncedAt ? formatRelativeDateTime(lastSyncedAt, today) : 'not yet'}
        </AppText>
      </Stack>
      {unsynced.refused > 0 && (
        <Banner
          tone="caution"
          message={`The server did not accept ${formatCount(unsynced.refused, 'change')}. Nothing is lost from this phone, and Evengut will keep trying.`}
        />
      )}
      {failureCount > 0 && (
        <Banner
          tone="neutral"
          icon="wifi-off"
          message="Couldn't sync just now. Evengut will keep trying."
        />
      )}
      <Button label="Sync now" variant="secondary" isLoading={isSyncing} onPress={syncNow} />
    </Card>
  );
}
