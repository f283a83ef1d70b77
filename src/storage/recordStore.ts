import isEqual from 'fast-deep-equal';
import { customAlphabet } from 'nanoid';
import { DisplayableError } from '../../domain/errors';
import type { RecordData, RecordKind } from '../../domain/records';
import type { FieldMap, RecordEnvelope } from '../../domain/records/envelope';
import {
  createEnvelope,
  deleteEnvelope,
  editEnvelope,
  type StampSource,
} from '../../domain/records/mutations';
import { validateFields } from '../../domain/records/validation';
import type { Clock } from '../ports/clock';
import type { IndexedRecord, RecordQuery, StoredRecord } from '../types/record.type';
import { listIndexedRecords } from './indexedRecords';
import { queryIndex, type IndexMatch } from './indexQuery';
import type { RecordRow } from './recordLayout';
import type { RecordTable, StoreChange } from './recordTable';

const generateRandomId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 8);

type Mutation = (current: RecordEnvelope | undefined, index: number) => RecordEnvelope | undefined;

function toStoredRecord<Kind extends RecordKind>({
  envelope,
  unsynced,
}: Omit<RecordRow, 'partition'>): StoredRecord<Kind> {
  return {
    id: envelope.id,
    kind: envelope.kind as Kind,
    data: envelope.data as RecordData<Kind>,
    syncState: unsynced ?? 'synced',
  };
}

/** The typed API over one account's records. Every write is on disk when its promise resolves. */
export class RecordStore {
  // Only breaks ties between stamps, so it need not outlive the process.
  private readonly deviceId = generateRandomId();
  private lastIdTimeMs = 0;

  constructor(
    private readonly table: RecordTable,
    private readonly clock: Pick<Clock, 'now'>,
  ) {}

  /** Calls `listener` after each local write or sync that touches one of `kinds`. */
  subscribe(kinds: readonly RecordKind[], listener: (change: StoreChange) => void): () => void {
    return this.table.changes.subscribe(change => {
      if (kinds.some(kind => change.kinds.has(kind))) listener(change);
    });
  }

  /** `id` defaults to the kind, which is the id of a singleton such as the profile. */
  async get<Kind extends RecordKind>(
    kind: Kind,
    id: string = kind,
  ): Promise<StoredRecord<Kind> | undefined> {
    const [row] = await this.table.runExclusive(() => this.table.readRows([id]));
    return row && !row.envelope.deleted && row.envelope.kind === kind
      ? toStoredRecord(row)
      : undefined;
  }

  /** True only for a tombstone. A record that is missing locally may still exist on the server. */
  async isDeleted(id: string): Promise<boolean> {
    const [row] = await this.table.runExclusive(() => this.table.readRows([id]));
    return row?.envelope.deleted ?? false;
  }

  list<Kind extends RecordKind>(
    kind: Kind,
    query: RecordQuery = {},
  ): Promise<StoredRecord<Kind>[]> {
    return this.table.runExclusive(async () => {
      const matches = await queryIndex(this.table.storage, kind, query);
      const rows = await this.table.readIndexedRows(matches.map(match => match.id));
      return rows.map(row => toStoredRecord<Kind>(row));
    });
  }

  /** Lists ids and times without decrypting the records. */
  listIndex(kind: RecordKind, query: RecordQuery = {}): Promise<IndexMatch[]> {
    return this.table.runExclusive(() => queryIndex(this.table.storage, kind, query));
  }

  /** Like `list` with only the kind's `indexedFields`, which makes it several times faster. */
  listIndexed<Kind extends RecordKind>(
    kind: Kind,
    query: RecordQuery = {},
  ): Promise<IndexedRecord<Kind>[]> {
    return listIndexedRecords(this.table, kind, query);
  }

  /** Ids are unique across kinds, so a caller-chosen `id` must start with the kind. */
  async create<Kind extends RecordKind>(
    kind: Kind,
    data: RecordData<Kind>,
    id?: string,
  ): Promise<StoredRecord<Kind>> {
    const [record] = await this.createMany(kind, [{ id, data }]);
    return record;
  }

  /** Atomic. Split large inputs into chunks of a few hundred to keep the UI responsive. */
  async createMany<Kind extends RecordKind>(
    kind: Kind,
    items: { id?: string; data: RecordData<Kind> }[],
  ): Promise<StoredRecord<Kind>[]> {
    const contents = items.map(item => ({
      id: item.id ?? this.generateId(),
      kind,
      data: validateFields(kind, item.data),
    }));
    await this.mutate(
      contents.map(content => content.id),
      (current, index) => createEnvelope(contents[index], this.getStampSource(), current),
    );
    return contents.map(content => ({
      ...content,
      data: content.data as RecordData<Kind>,
      syncState: 'pending',
    }));
  }

  /**
   * Saves the fields of `changes` that differ from `snapshot`, the version that the user saw.
   * Concurrent changes to other fields survive. An undefined value removes an optional field.
   */
  update<Kind extends RecordKind>(
    snapshot: StoredRecord<Kind>,
    changes: Partial<RecordData<Kind>>,
  ): Promise<void> {
    return this.mutate([snapshot.id], current => {
      if (!current || current.deleted) {
        throw new DisplayableError(
          `Cannot update a deleted ${snapshot.kind} record`,
          'This entry has been deleted, so it cannot be changed.',
        );
      }
      return this.applyChanges(current, snapshot.data, changes);
    });
  }

  /** Updates the record with a fixed `id`, or creates it from `changes` when it does not exist. */
  upsert<Kind extends RecordKind>(
    kind: Kind,
    changes: Partial<RecordData<Kind>>,
    id: string = kind,
  ): Promise<void> {
    return this.mutate([id], current =>
      current && !current.deleted
        ? this.applyChanges(current, current.data, changes)
        : createEnvelope(
            { id, kind, data: validateFields(kind, changes) },
            this.getStampSource(),
            current,
          ),
    );
  }

  remove(ids: string[]): Promise<void> {
    return this.mutate(ids, current =>
      current && !current.deleted ? deleteEnvelope(current, this.getStampSource()) : current,
    );
  }

  /** Undoes `remove`. Skips validation, so fields from a newer app version are restored too. */
  restore(records: StoredRecord<RecordKind>[]): Promise<void> {
    return this.mutate(
      records.map(record => record.id),
      (current, index) => {
        const { id, kind, data } = records[index];
        return current?.deleted
          ? createEnvelope({ id, kind, data }, this.getStampSource(), current)
          : current;
      },
    );
  }

  /** Returns a unique id that sorts after all ids generated earlier by this store. */
  generateId(): string {
    this.lastIdTimeMs = Math.max(this.lastIdTimeMs + 1, this.clock.now().getTime());
    return this.lastIdTimeMs.toString(36).padStart(9, '0') + generateRandomId();
  }

  private applyChanges(
    current: RecordEnvelope,
    before: FieldMap,
    changes: FieldMap,
  ): RecordEnvelope {
    const after = validateFields(current.kind as RecordKind, { ...before, ...changes }, before);
    return editEnvelope(current, { before, after }, this.getStampSource());
  }

  private mutate(ids: string[], mutation: Mutation): Promise<void> {
    return this.table.runTransaction('local', async batch => {
      const rows = await this.table.readRows(ids);
      for (const [index, row] of rows.entries()) {
        const envelope = mutation(row?.envelope, index);
        if (envelope && !isEqual(envelope, row?.envelope))
          await batch.putRecord(envelope, 'pending');
      }
    });
  }

  private getStampSource(): StampSource {
    return { nowMs: this.clock.now().getTime(), deviceId: this.deviceId };
  }
}
