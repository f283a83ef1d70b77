import { CorruptValueError, type EncryptedStorage, type StorageName } from './encryptedStorage';

/** Encrypted values that stay on this phone, such as form drafts and the SOS card. */
export class LocalValues {
  constructor(private readonly storage: EncryptedStorage) {}

  /** A corrupt value reads as absent. */
  async read<Value>(name: string): Promise<Value | undefined> {
    try {
      return (await this.storage.read<Value | null>(`local/${name}`)) ?? undefined;
    } catch (error) {
      if (error instanceof CorruptValueError) return undefined;
      throw error;
    }
  }

  write(name: string, value: unknown): Promise<void> {
    return this.storage.writeMany(
      new Map<StorageName, unknown>([[`local/${name}`, value ?? null]]),
    );
  }

  clear(name: string): Promise<void> {
    return this.write(name, null);
  }
}
