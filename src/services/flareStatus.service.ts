import type { FlareStatus } from '../../domain/records/kinds/profile';
import { toLocalDateTime } from '../../domain/time/localTime';
import type { RecordStore } from '../storage/recordStore';

/** Sets the current status and appends it to the history that charts shade. */
export async function saveFlareStatus(
  store: RecordStore,
  flareStatus: FlareStatus,
  now: Date,
): Promise<void> {
  await store.upsert('profile', { flareStatus });
  await store.create('flareChange', { at: toLocalDateTime(now), flareStatus });
}
