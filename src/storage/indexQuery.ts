import { compareStrings } from '../../domain/collections';
import { KIND_DEFINITIONS, type RecordKind } from '../../domain/records';
import type { RecordQuery } from '../types/record.type';
import { CorruptValueError, type EncryptedStorage, type StorageName } from './encryptedStorage';
import {
  getMonthPartition,
  getPageName,
  getPartitionListName,
  type IndexEntry,
  type IndexPage,
} from './recordLayout';

export interface IndexMatch extends Pick<IndexEntry, 'at' | 'values'> {
  id: string;
}

/** Both bounds are inclusive prefixes: `to: '2026-03-01'` includes that whole day. */
function isWithinRange(value: string, from = '', to = ''): boolean {
  return value >= from && value.slice(0, to.length) <= to;
}

export async function readIndexPage(
  storage: EncryptedStorage,
  name: StorageName,
): Promise<IndexPage> {
  const page = await storage.read<IndexPage>(name);
  if (!page) throw new CorruptValueError('The index refers to a missing page');
  return page;
}

/** Finds matching record ids, reading only the index pages that the query needs. */
export async function queryIndex(
  storage: EncryptedStorage,
  kind: RecordKind,
  query: RecordQuery,
): Promise<IndexMatch[]> {
  const { from = '', to = '', limit = Infinity, order = 'newestFirst' } = query;
  const isPartitionedByMonth = KIND_DEFINITIONS[kind].partitionField === undefined;
  const direction = order === 'oldestFirst' ? 1 : -1;

  const allPartitions = (await storage.read<string[]>(getPartitionListName(kind))) ?? [];
  const partitions = allPartitions.filter(partition =>
    isPartitionedByMonth
      ? isWithinRange(partition, getMonthPartition(from), getMonthPartition(to))
      : query.partition === undefined || partition === query.partition,
  );
  if (order === 'newestFirst') partitions.reverse();

  // Without a limit every page is needed, so one storage query caches them all.
  if (limit === Infinity)
    await storage.readMany(partitions.map(partition => getPageName(kind, partition)));

  const matches: IndexMatch[] = [];
  for (const partition of partitions) {
    if (isPartitionedByMonth && matches.length >= limit) break;
    const page = await readIndexPage(storage, getPageName(kind, partition));
    for (const [id, { at, deleted, values }] of Object.entries(page)) {
      if (!deleted && isWithinRange(at, from, to)) matches.push({ id, at, values });
    }
  }
  matches.sort(
    (left, right) =>
      direction * (compareStrings(left.at, right.at) || compareStrings(left.id, right.id)),
  );
  return matches.slice(0, limit);
}
