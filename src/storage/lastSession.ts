import { z } from 'zod';
import type { KeyValueStore } from '../ports/keyValueStore';

const LAST_SESSION_KEY = 'lastSession';

const lastSessionSchema = z.object({
  uid: z.string(),
  /** `erasing` lets the next start finish an interrupted erase. */
  status: z.enum(['signedIn', 'signedOut', 'erasing']),
});

/** The last account used on this phone. Unencrypted, so it holds no personal data. */
export type LastSession = z.infer<typeof lastSessionSchema>;

/** A corrupt value reads as absent: signing in again reopens the account's data. */
export async function readLastSession(
  keyValueStore: KeyValueStore,
): Promise<LastSession | undefined> {
  const json = (await keyValueStore.getMany([LAST_SESSION_KEY]))[LAST_SESSION_KEY];
  try {
    return lastSessionSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

export function writeLastSession(
  keyValueStore: KeyValueStore,
  session: LastSession,
): Promise<void> {
  return keyValueStore.setMany({ [LAST_SESSION_KEY]: JSON.stringify(session) });
}

export function clearLastSession(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.removeMany([LAST_SESSION_KEY]);
}
