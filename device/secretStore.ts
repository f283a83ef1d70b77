import { Mutex } from 'async-mutex';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStore } from '../src/ports/secretStore';

// On iOS a write deletes the item before adding it, so a concurrent read would find it absent.
const mutex = new Mutex();

export const secretStore: SecretStore = {
  async getItem(name) {
    const credentials = await mutex.runExclusive(() => getGenericPassword({ service: name }));
    return credentials ? credentials.password : null;
  },

  async setItem(name, value) {
    const result = await mutex.runExclusive(() =>
      setGenericPassword('evengut', value, {
        service: name,
        // Notification actions need the data key while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      }),
    );
    if (!result) throw new Error('setGenericPassword returned false');
  },

  async removeItem(name) {
    await mutex.runExclusive(() => resetGenericPassword({ service: name }));
  },
};
