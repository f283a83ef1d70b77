import type { IndexedData, RecordData, RecordKind } from '../../domain/records';

export interface StoredRecord<Kind extends RecordKind> {
  id: string;
  kind: Kind;
  data: RecordData<Kind>;
  syncState: 'synced' | 'pending' | 'refused';
}

export interface IndexedRecord<Kind extends RecordKind> {
  id: string;
  data: IndexedData<Kind>;
}

export interface RecordQuery {
  /** Inclusive bounds on the `at` field, as a local date or date-time. */
  from?: string;
  to?: string;
  limit?: number;
  /** Defaults to `newestFirst`. Records with an equal `at` are ordered by creation. */
  order?: 'newestFirst' | 'oldestFirst';
  /** The value of the kind's `partitionField`. */
  partition?: string;
}
