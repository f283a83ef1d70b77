import type { RecordStore } from '../storage/recordStore';
import type { StoredRecord } from '../types/record.type';

const MONTH_PREFIX_LENGTH = 'YYYY-MM'.length;

/** Reads one month at a time, newest first, and stops at `limit` matches or when `signal` aborts. */
export async function searchFoodChecks(
  store: RecordStore,
  { text, limit, signal }: { text: string; limit: number; signal?: AbortSignal },
): Promise<StoredRecord<'foodCheck'>[]> {
  const words = text.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return store.list('foodCheck', { limit });

  const index = await store.listIndex('foodCheck');
  const matches: StoredRecord<'foodCheck'>[] = [];
  for (const month of new Set(index.map(({ at }) => at.slice(0, MONTH_PREFIX_LENGTH)))) {
    if (matches.length >= limit || signal?.aborted) break;
    const checks = await store.list('foodCheck', { from: month, to: month });
    matches.push(
      ...checks.filter(({ data }) => words.every(word => data.query.toLowerCase().includes(word))),
    );
  }
  return matches.slice(0, limit);
}
