import { getRecordTime, type RecordEnvelope } from '../../domain/records/envelope';
import type { StorageName } from './encryptedStorage';
import {
  CURSOR_NAME,
  OUTBOX_NAME,
  getIndexedValues,
  getPageName,
  getPartition,
  getPartitionListName,
  getRowName,
  type IndexPage,
  type Outbox,
  type RecordRow,
  type SyncCursor,
  type UnsyncedState,
} from './recordLayout';

type ReadValue = <Value>(name: StorageName) => Promise<Value | undefined>;

/** Collects row changes together with their index changes, for one atomic write. */
export class WriteBatch {
  readonly entries = new Map<StorageName, unknown>();
  readonly changedKinds = new Set<string>();

  constructor(private readonly readStored: ReadValue) {}

  async putRecord(envelope: RecordEnvelope, unsynced?: UnsyncedState): Promise<void> {
    const name = getRowName(envelope.id);
    const previous = await this.read<RecordRow>(name);
    const partition = envelope.deleted ? (previous?.partition ?? '') : getPartition(envelope);
    const row: RecordRow = { envelope, partition, unsynced };
    if (previous) await this.removeFromIndex(previous);
    await this.addToIndex(row);
    this.entries.set(name, row);
  }

  putCursor(cursor: SyncCursor): void {
    this.entries.set(CURSOR_NAME, cursor);
  }

  async addToIndex({ envelope, partition, unsynced }: RecordRow): Promise<void> {
    this.changedKinds.add(envelope.kind);
    if (envelope.deleted && !unsynced) return;
    const pageName = getPageName(envelope.kind, partition);
    const page = await this.getMutableCopy<IndexPage>(pageName);
    page[envelope.id] = {
      at: getRecordTime(envelope),
      unsynced,
      deleted: envelope.deleted || undefined,
      values: getIndexedValues(envelope),
    };
    if (unsynced) await this.adjustOutbox(pageName, unsynced, 1);

    const listName = getPartitionListName(envelope.kind);
    const partitions = (await this.read<string[]>(listName)) ?? [];
    if (!partitions.includes(partition))
      this.entries.set(listName, [...partitions, partition].sort());
  }

  async rewriteIndexEntry(row: RecordRow): Promise<void> {
    await this.removeFromIndex(row);
    await this.addToIndex(row);
  }

  private async removeFromIndex({ envelope, partition, unsynced }: RecordRow): Promise<void> {
    const pageName = getPageName(envelope.kind, partition);
    const page = await this.getMutableCopy<IndexPage>(pageName);
    delete page[envelope.id];
    if (unsynced) await this.adjustOutbox(pageName, unsynced, -1);
  }

  private async adjustOutbox(
    pageName: StorageName,
    state: UnsyncedState,
    delta: number,
  ): Promise<void> {
    const outbox = await this.getMutableCopy<Outbox>(OUTBOX_NAME);
    const counts = { ...(outbox[pageName] ?? { pending: 0, refused: 0 }) };
    counts[state] += delta;
    if (counts.pending + counts.refused > 0) outbox[pageName] = counts;
    else delete outbox[pageName];
  }

  private async read<Value>(name: StorageName): Promise<Value | undefined> {
    return (this.entries.get(name) as Value | undefined) ?? this.readStored<Value>(name);
  }

  // Stored values are shared with the read cache, which must not change unless the write succeeds.
  private async getMutableCopy<Value extends object>(name: StorageName): Promise<Value> {
    if (!this.entries.has(name))
      this.entries.set(name, { ...(await this.readStored<Value>(name)) });
    return this.entries.get(name) as Value;
  }
}
