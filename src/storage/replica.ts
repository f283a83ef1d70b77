import isEqual from 'fast-deep-equal';
import type { RecordEnvelope } from '../../domain/records/envelope';
import { mergeEnvelopes } from '../../domain/records/merge';
import type { StorageName } from './encryptedStorage';
import { readIndexPage } from './indexQuery';
import {
  CURSOR_NAME,
  INITIAL_CURSOR,
  OUTBOX_NAME,
  type Outbox,
  type RecordRow,
  type SyncCursor,
  type UnsyncedCounts,
  type UnsyncedState,
} from './recordLayout';
import type { RecordTable } from './recordTable';
import type { WriteBatch } from './writeBatch';

/** The cursor before and after a request. */
export interface SeqRange {
  fromSeq: number;
  toSeq: number;
}

/** The sync engine's view of the local records: the cursor and the outbox. */
export class Replica {
  constructor(private readonly table: RecordTable) {}

  getCursor(): Promise<SyncCursor> {
    return this.table.runExclusive(() => this.readCursor());
  }

  async countUnsynced(): Promise<UnsyncedCounts> {
    const outbox = await this.table.runExclusive(() => this.readOutbox());
    const total = { pending: 0, refused: 0 };
    for (const counts of Object.values(outbox)) {
      total.pending += counts.pending;
      total.refused += counts.refused;
    }
    return total;
  }

  listUnsynced(state: UnsyncedState, limit = Infinity): Promise<RecordEnvelope[]> {
    return this.table.runExclusive(async () => {
      const ids: string[] = [];
      for (const [pageName, counts] of Object.entries(await this.readOutbox())) {
        if (ids.length >= limit) break;
        if (counts[state] === 0) continue;
        const page = await readIndexPage(this.table.storage, pageName as StorageName);
        ids.push(...Object.keys(page).filter(id => page[id].unsynced === state));
      }
      const rows = await this.table.readIndexedRows(ids.slice(0, limit));
      return rows.map(row => row.envelope);
    });
  }

  /** Saves a page and its cursor atomically. */
  applyPage(records: RecordEnvelope[], range: SeqRange): Promise<void> {
    return this.table.runTransaction('pull', async batch => {
      await this.mergeRemoteRecords(batch, records);
      await this.advanceCursor(batch, range);
    });
  }

  applyEssentials(records: RecordEnvelope[]): Promise<void> {
    return this.table.runTransaction('pull', async batch => {
      await this.mergeRemoteRecords(batch, records);
      batch.putCursor({ ...(await this.readCursor()), hasEssentials: true });
    });
  }

  confirmPush(records: RecordEnvelope[], range: SeqRange): Promise<void> {
    return this.table.runTransaction('push', async batch => {
      await this.setStateIfUnchanged(batch, records, undefined);
      await this.advanceCursor(batch, range);
    });
  }

  setUnsyncedState(records: RecordEnvelope[], state: UnsyncedState): Promise<void> {
    return this.table.runTransaction('push', batch =>
      this.setStateIfUnchanged(batch, records, state),
    );
  }

  /** Queues every record again, for a server that was restored from an older backup. */
  requeueAllRecords(): Promise<void> {
    return this.table.runTransaction('push', async batch => {
      for (const row of await this.table.storage.recoverArea<RecordRow>('record')) {
        await batch.putRecord(row.envelope, 'pending');
      }
      batch.putCursor({ seq: 0, hasEssentials: true });
    });
  }

  private async mergeRemoteRecords(batch: WriteBatch, records: RecordEnvelope[]): Promise<void> {
    const rows = await this.table.readRows(records.map(record => record.id));
    for (const [index, remote] of records.entries()) {
      const row = rows[index];
      const merged = row?.unsynced ? mergeEnvelopes(row.envelope, remote) : remote;
      const hasLocalChanges = !isEqual(merged.stamps, remote.stamps);
      await batch.putRecord(merged, hasLocalChanges ? 'pending' : undefined);
    }
  }

  // A record edited while its push was in flight must stay pending.
  private async setStateIfUnchanged(
    batch: WriteBatch,
    records: RecordEnvelope[],
    state: UnsyncedState | undefined,
  ): Promise<void> {
    const rows = await this.table.readRows(records.map(record => record.id));
    for (const [index, record] of records.entries()) {
      if (isEqual(rows[index]?.envelope.stamps, record.stamps))
        await batch.putRecord(record, state);
    }
  }

  // A repair can reset the cursor while a request is in flight; advancing it then would skip records.
  private async advanceCursor(batch: WriteBatch, { fromSeq, toSeq }: SeqRange): Promise<void> {
    const cursor = await this.readCursor();
    if (cursor.seq === fromSeq) batch.putCursor({ ...cursor, seq: toSeq });
  }

  private async readCursor(): Promise<SyncCursor> {
    return (await this.table.storage.read<SyncCursor>(CURSOR_NAME)) ?? INITIAL_CURSOR;
  }

  private async readOutbox(): Promise<Outbox> {
    return (await this.table.storage.read<Outbox>(OUTBOX_NAME)) ?? {};
  }
}
