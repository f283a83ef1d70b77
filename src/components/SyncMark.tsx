import type { ReactElement } from 'react';
import type { RecordKind } from '../../domain/records';
import { useIsOnline } from '../hooks/useIsOnline';
import type { StoredRecord } from '../types/record.type';
import Badge from './Badge';

/** Marks a list row that is not on the server. Pending shows only offline, to avoid flicker. */
export default function SyncMark({
  syncState,
}: Pick<StoredRecord<RecordKind>, 'syncState'>): ReactElement | null {
  const isOnline = useIsOnline();
  if (syncState === 'refused')
    return <Badge label="Not synced" tone="caution" icon="cloud-alert" />;
  return syncState === 'pending' && !isOnline ? (
    <Badge label="Waiting to sync" icon="cloud-off-outline" />
  ) : null;
}
