import { splitIntoChunks } from '../../domain/collections';
import { KIND_DEFINITIONS, type IndexedData, type RecordKind } from '../../domain/records';
import type { FieldMap } from '../../domain/records/envelope';
import type { IndexedRecord, RecordQuery } from '../types/record.type';
import { queryIndex } from './indexQuery';
import { getIndexedValues, type RecordRow } from './recordLayout';
import type { RecordTable } from './recordTable';
import { WriteBatch } from './writeBatch';

// Other reads and writes run between two chunks.
const BACKFILL_CHUNK_SIZE = 250;

/** Reads the rows of `ids` and rewrites their index entries. */
function backfillIndexEntries(table: RecordTable, ids: string[]): Promise<RecordRow[]> {
  return table.runExclusive(async () => {
    const rows = await table.readIndexedRows(ids);
    const batch = new WriteBatch(name => table.storage.read(name));
    for (const row of rows) await batch.rewriteIndexEntry(row);
    // A full disk must not fail a read. The next read tries again.
    await table.storage.writeMany(batch.entries).catch(() => undefined);
    return rows;
  });
}

/** Decrypts a record only when its index entry has no values, and then adds them to the entry. */
export async function listIndexedRecords<Kind extends RecordKind>(
  table: RecordTable,
  kind: Kind,
  query: RecordQuery,
): Promise<IndexedRecord<Kind>[]> {
  const fields = KIND_DEFINITIONS[kind].indexedFields;
  if (!fields) throw new Error(`Kind ${kind} has no indexedFields`);
  const matches = await table.runExclusive(() => queryIndex(table.storage, kind, query));

  const incompleteIds = matches.filter(match => !match.values).map(match => match.id);
  const backfilledValues = new Map<string, unknown[] | undefined>();
  for (const ids of splitIntoChunks(incompleteIds, BACKFILL_CHUNK_SIZE)) {
    for (const { envelope } of await backfillIndexEntries(table, ids))
      backfilledValues.set(envelope.id, getIndexedValues(envelope));
  }

  return matches.flatMap(({ id, at, values = backfilledValues.get(id) }) => {
    // The record was deleted during the backfill.
    if (!values) return [];
    const data: FieldMap = { at };
    fields.forEach((field, index) => {
      data[field] = values[index] ?? undefined;
    });
    return { id, data: data as IndexedData<Kind> };
  });
}
