import type { RecordReader } from '../../domain/caregiving/sharing';
import type { RecordStore } from './recordStore';

export function createStoreReader(store: RecordStore): RecordReader {
  return async (kind, from) => (await store.list(kind, { from })).map(record => record.data);
}
