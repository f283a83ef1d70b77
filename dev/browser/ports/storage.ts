import * as indexedDb from 'idb-keyval';
import type { FileStore } from '../../../src/ports/fileStore';
import type { KeyValueStore } from '../../../src/ports/keyValueStore';
import type { SecretStore } from '../../../src/ports/secretStore';

const values = indexedDb.createStore('evengut-values', 'values');
const secrets = indexedDb.createStore('evengut-secrets', 'secrets');
const files = indexedDb.createStore('evengut-files', 'files');

export const keyValueStore: KeyValueStore = {
  async getMany(keys) {
    const results = await indexedDb.getMany<string | undefined>(keys, values);
    return Object.fromEntries(keys.map((key, index) => [key, results[index] ?? null]));
  },
  setMany: entries => indexedDb.setMany(Object.entries(entries), values),
  removeMany: keys => indexedDb.delMany(keys, values),
  getAllKeys: () => indexedDb.keys<string>(values),
};

export const secretStore: SecretStore = {
  getItem: async name => (await indexedDb.get<string>(name, secrets)) ?? null,
  setItem: (name, value) => indexedDb.set(name, value, secrets),
  removeItem: name => indexedDb.del(name, secrets),
};

export const fileStore: FileStore = {
  put: async (key, sourceUri) => indexedDb.set(key, await (await fetch(sourceUri)).blob(), files),
  async get(key) {
    const blob = await indexedDb.get<Blob>(key, files);
    return blob && URL.createObjectURL(blob);
  },
  delete: key => indexedDb.del(key, files),
  listKeys: async uid =>
    (await indexedDb.keys<string>(files)).filter(key => key.startsWith(`${uid}/`)),
};
