import { getRecordTime, type RecordEnvelope } from '../../domain/records/envelope';
import { findKindDefinition } from '../../domain/records';
import type { StorageName } from './encryptedStorage';

export type UnsyncedState = 'pending' | 'refused';

/** The value at `record/<id>`. */
export interface RecordRow {
  envelope: RecordEnvelope;
  /** Stored because a tombstone has no data from which to derive it. */
  partition: string;
  unsynced?: UnsyncedState;
}

export interface IndexEntry {
  at: string;
  unsynced?: UnsyncedState;
  deleted?: true;
  /** The kind's `indexedFields`, in order. Absent in entries that version 1.0.0 wrote. */
  values?: unknown[];
}

/** The entries of one partition of one kind, by record id. Synced tombstones have no entry. */
export type IndexPage = Record<string, IndexEntry>;

export type UnsyncedCounts = Record<UnsyncedState, number>;

/** The index pages that hold unsynced records. */
export type Outbox = Record<StorageName, UnsyncedCounts>;

export interface SyncCursor {
  /** The highest server sequence number applied on this phone. */
  seq: number;
  hasEssentials: boolean;
}

export const INITIAL_CURSOR: SyncCursor = { seq: 0, hasEssentials: false };
export const CURSOR_NAME: StorageName = 'index/cursor';
export const OUTBOX_NAME: StorageName = 'index/outbox';

export function getRowName(id: string): StorageName {
  return `record/${id}`;
}

export function getPageName(kind: string, partition: string): StorageName {
  return `index/page/${kind}/${partition}`;
}

/** Names the sorted list of a kind's partitions. */
export function getPartitionListName(kind: string): StorageName {
  return `index/partitions/${kind}`;
}

export function getMonthPartition(at: string): string {
  return at.slice(0, 7);
}

export function getPartition(envelope: RecordEnvelope): string {
  const partitionField = findKindDefinition(envelope.kind)?.partitionField;
  return partitionField
    ? String(envelope.data[partitionField])
    : getMonthPartition(getRecordTime(envelope));
}

/** Undefined for a tombstone, and for a kind without `indexedFields`. */
export function getIndexedValues({ kind, deleted, data }: RecordEnvelope): unknown[] | undefined {
  if (deleted) return undefined;
  return findKindDefinition(kind)?.indexedFields?.map(field => data[field] ?? null);
}
