import { Mutex } from 'async-mutex';
import { RECORD_KINDS } from '../../domain/records';
import { Emitter } from '../helpers/observable.helper';
import { CorruptValueError, type EncryptedStorage } from './encryptedStorage';
import { INITIAL_CURSOR, getRowName, type RecordRow } from './recordLayout';
import { WriteBatch } from './writeBatch';

export interface StoreChange {
  kinds: ReadonlySet<string>;
  /** `push` changes only the sync state of records, never their data. */
  origin: 'local' | 'pull' | 'push' | 'repair';
}

/** Serialises access to the stored records and repairs the index when a value is corrupt. */
export class RecordTable {
  readonly changes = new Emitter<StoreChange>();
  private readonly mutex = new Mutex();

  constructor(readonly storage: EncryptedStorage) {}

  /** Runs `operation` exclusively. It runs a second time after a repair, so it must be idempotent. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        return await operation();
      } catch (error) {
        if (!(error instanceof CorruptValueError)) throw error;
        await this.rebuildIndex();
        return operation();
      }
    });
  }

  /** Commits everything that `operation` adds to the batch atomically, then emits one change. */
  runTransaction<Result>(
    origin: StoreChange['origin'],
    operation: (batch: WriteBatch) => Promise<Result>,
  ): Promise<Result> {
    return this.runExclusive(async () => {
      const batch = new WriteBatch(name => this.storage.read(name));
      const result = await operation(batch);
      if (batch.entries.size > 0) await this.storage.writeMany(batch.entries);
      if (batch.changedKinds.size > 0) this.changes.emit({ kinds: batch.changedKinds, origin });
      return result;
    });
  }

  readRows(ids: string[]): Promise<(RecordRow | undefined)[]> {
    return this.storage.readMany<RecordRow>(ids.map(getRowName));
  }

  /** Reads rows whose ids came from the index, where a missing row means corruption. */
  async readIndexedRows(ids: string[]): Promise<RecordRow[]> {
    const rows = await this.readRows(ids);
    if (rows.includes(undefined)) throw new CorruptValueError('The index refers to a missing row');
    return rows as RecordRow[];
  }

  // Resetting the cursor makes the next sync download the rows that were dropped.
  private async rebuildIndex(): Promise<void> {
    const batch = new WriteBatch(async () => undefined);
    batch.putCursor(INITIAL_CURSOR);
    await this.storage.writeMany(batch.entries);
    for (const row of await this.storage.recoverArea<RecordRow>('record')) {
      await batch.addToIndex(row);
    }
    await this.storage.replaceArea('index', batch.entries);
    this.changes.emit({ kinds: new Set(RECORD_KINDS), origin: 'repair' });
  }
}
