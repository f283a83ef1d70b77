import type { KeyValueStore } from '../ports/keyValueStore';

const EARLIER_UIDS_KEY = 'earlierUids';

/** Accounts that still had data on this phone when another account signed in. */
export async function listEarlierUids(keyValueStore: KeyValueStore): Promise<string[]> {
  const text = (await keyValueStore.getMany([EARLIER_UIDS_KEY]))[EARLIER_UIDS_KEY];
  return text ? text.split(',') : [];
}

export async function addEarlierUid(keyValueStore: KeyValueStore, uid: string): Promise<void> {
  const uids = await listEarlierUids(keyValueStore);
  if (!uids.includes(uid))
    await keyValueStore.setMany({ [EARLIER_UIDS_KEY]: [...uids, uid].join() });
}

export async function removeEarlierUid(keyValueStore: KeyValueStore, uid: string): Promise<void> {
  const uids = await listEarlierUids(keyValueStore);
  await keyValueStore.setMany({ [EARLIER_UIDS_KEY]: uids.filter(other => other !== uid).join() });
}
