import QuickLRU from 'quick-lru';
import { splitIntoChunks } from '../../domain/collections';
import { DisplayableError } from '../../domain/errors';
import type { KeyValueStore } from '../ports/keyValueStore';
import type { Cipher } from './cipher';

// Older Android versions allow 999 keys in one SQLite query.
const MAX_KEYS_PER_QUERY = 500;
// About 25 ms of decryption on a phone. The JS thread is free while the next chunk is fetched.
const READ_CHUNK_SIZE = 50;
const CACHE_SIZE = 8000;

/** `record` and `index` belong to the record table; `local` holds values that never sync. */
export type StorageArea = 'record' | 'index' | 'local';
export type StorageName = `${StorageArea}/${string}`;

export class CorruptValueError extends Error {}

/** One account's JSON values, encrypted at rest. Callers must not mutate the values they read or write. */
export class EncryptedStorage {
  private readonly cache = new QuickLRU<StorageName, unknown>({ maxSize: CACHE_SIZE });
  private isClosed = false;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly cipher: Cipher,
    private readonly uid: string,
  ) {}

  async read<Value>(name: StorageName): Promise<Value | undefined> {
    const [value] = await this.readMany<Value>([name]);
    return value;
  }

  /** Throws `CorruptValueError` when any of the values cannot be decrypted. */
  async readMany<Value>(names: StorageName[]): Promise<(Value | undefined)[]> {
    const values = new Map(names.map(name => [name, this.cache.get(name)]));
    const uncachedNames = names.filter(name => !this.cache.has(name));
    for (const chunk of splitIntoChunks(uncachedNames, READ_CHUNK_SIZE)) {
      const keys = chunk.map(name => this.getKey(name));
      const ciphertexts = await this.keyValueStore.getMany(keys);
      chunk.forEach((name, index) => {
        // A write that completed during the read has cached a newer value.
        if (!this.cache.has(name)) this.cache.set(name, this.decode(ciphertexts[keys[index]]));
        values.set(name, this.cache.get(name));
      });
    }
    return names.map(name => values.get(name) as Value | undefined);
  }

  /** Writes every entry or none. */
  async writeMany(entries: Map<StorageName, unknown>): Promise<void> {
    if (this.isClosed) throw new Error('writeMany was called after close');
    const ciphertexts: Record<string, string> = {};
    entries.forEach((value, name) => {
      ciphertexts[this.getKey(name)] = this.cipher.encrypt(JSON.stringify(value));
    });
    try {
      await this.keyValueStore.setMany(ciphertexts);
    } catch {
      throw new DisplayableError(
        `KeyValueStore.setMany failed for ${entries.size} entries`,
        "Couldn't save. Your phone may be out of space: free some up, then try again.",
      );
    }
    entries.forEach((value, name) => this.cache.set(name, value));
  }

  /** Reads every value in `area` and deletes those that cannot be decrypted. */
  async recoverArea<Value>(area: StorageArea): Promise<Value[]> {
    this.cache.clear();
    const values: Value[] = [];
    const corruptKeys: string[] = [];
    for (const keys of splitIntoChunks(await this.listKeys(area), READ_CHUNK_SIZE)) {
      const ciphertexts = await this.keyValueStore.getMany(keys);
      for (const key of keys) {
        try {
          values.push(this.decode(ciphertexts[key]) as Value);
        } catch {
          corruptKeys.push(key);
        }
      }
    }
    await removeKeys(this.keyValueStore, corruptKeys);
    return values;
  }

  /** Writes `entries` before deleting the rest of `area`, so an interruption loses nothing. */
  async replaceArea(area: StorageArea, entries: Map<StorageName, unknown>): Promise<void> {
    await this.writeMany(entries);
    const writtenKeys = new Set([...entries.keys()].map(name => this.getKey(name)));
    const staleKeys = (await this.listKeys(area)).filter(key => !writtenKeys.has(key));
    await removeKeys(this.keyValueStore, staleKeys);
    this.cache.clear();
  }

  /** Rejects later writes, so a request still in flight cannot re-create erased data. */
  close(): void {
    this.isClosed = true;
  }

  private async listKeys(area: StorageArea): Promise<string[]> {
    const keys = await this.keyValueStore.getAllKeys();
    return keys.filter(key => key.startsWith(`${this.uid}/${area}/`));
  }

  private getKey(name: StorageName): string {
    const area = name.slice(0, name.indexOf('/'));
    return `${this.uid}/${area}/${this.cipher.hashName(name)}`;
  }

  private decode(ciphertext: string | null): unknown {
    if (ciphertext === null) return undefined;
    try {
      return JSON.parse(this.cipher.decrypt(ciphertext));
    } catch {
      throw new CorruptValueError('A stored value failed decryption');
    }
  }
}

export async function removeKeys(keyValueStore: KeyValueStore, keys: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_QUERY)) {
    await keyValueStore.removeMany(chunk);
  }
}
