import { DisplayableError } from '../../domain/errors';
import type { Ports } from '../ports';
import { createCipher, generateDataKey } from './cipher';
import { EncryptedStorage, removeKeys } from './encryptedStorage';

const STORAGE_FORMAT_VERSION = 1;

type StoragePorts = Pick<Ports, 'keyValueStore' | 'secretStore'>;

function getDataKeyName(uid: string): string {
  return `dataKey.${uid}`;
}

// A rejected read propagates: only a confirmed absence may create a key.
async function loadDataKey({ secretStore }: StoragePorts, uid: string): Promise<string> {
  const storedKey = await secretStore.getItem(getDataKeyName(uid));
  if (storedKey !== null) return storedKey;
  const dataKey = generateDataKey();
  await secretStore.setItem(getDataKeyName(uid), dataKey);
  return dataKey;
}

async function checkFormatVersion({ keyValueStore }: StoragePorts, uid: string): Promise<void> {
  const key = `${uid}/formatVersion`;
  const storedVersion = (await keyValueStore.getMany([key]))[key];
  if (storedVersion === null) {
    await keyValueStore.setMany({ [key]: String(STORAGE_FORMAT_VERSION) });
  } else if (Number(storedVersion) > STORAGE_FORMAT_VERSION) {
    throw new DisplayableError(
      `Storage format ${storedVersion} is newer than the supported ${STORAGE_FORMAT_VERSION}`,
      'Your records were saved by a newer Evengut. Update the app to open them.',
    );
  }
}

/** After a lost key the hashed names change, so the storage reads as empty and sync refills it. */
export async function openAccountStorage(
  ports: StoragePorts,
  uid: string,
): Promise<EncryptedStorage> {
  await checkFormatVersion(ports, uid);
  return new EncryptedStorage(
    ports.keyValueStore,
    createCipher(await loadDataKey(ports, uid)),
    uid,
  );
}

export async function eraseAccountStorage(
  ports: StoragePorts & Pick<Ports, 'fileStore'>,
  uid: string,
): Promise<void> {
  for (const fileKey of await ports.fileStore.listKeys(uid)) {
    await ports.fileStore.delete(fileKey);
  }
  await ports.secretStore.removeItem(getDataKeyName(uid));
  const keys = await ports.keyValueStore.getAllKeys();
  await removeKeys(
    ports.keyValueStore,
    keys.filter(key => key.startsWith(`${uid}/`)),
  );
}
