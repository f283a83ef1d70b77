import { splitIntoChunks } from '../../../domain/collections';
import {
  addLocalDays,
  addLocalMonths,
  getDatePart,
  type LocalDate,
  type LocalDateTime,
} from '../../../domain/time/localTime';
import { toReading, type Reading } from '../../../domain/weight/reading';
import { SUMMARY_WINDOW_MONTHS, summariseWeight } from '../../../domain/weight/summary';
import { TREND_WARM_UP_DAYS, computeTrend } from '../../../domain/weight/trend';
import { yieldToEventLoop } from '../../helpers/async.helper';
import type { RecordStore } from '../../storage/recordStore';
import type { RecordQuery, StoredRecord } from '../../types/record.type';
import type { WeightOverview, WeightSeries } from '../../types/weight.type';
import { loadIllnessPeriods } from '../illnessPeriods.service';

const READ_CHUNK_SIZE = 250;

/** Lists records oldest first, in chunks, so that decrypting a long history blocks nothing. */
export async function listWeightRecords(
  store: RecordStore,
  range: Pick<RecordQuery, 'from' | 'to'> = {},
): Promise<StoredRecord<'weight'>[]> {
  const index = await store.listIndex('weight', { ...range, order: 'oldestFirst' });
  // Keyed by id, because records with an equal time can fall into two chunks.
  const recordsById = new Map<string, StoredRecord<'weight'>>();
  for (const chunk of splitIntoChunks(index, READ_CHUNK_SIZE)) {
    if (recordsById.size > 0) await yieldToEventLoop();
    const chunkRange = { from: chunk[0].at, to: chunk[chunk.length - 1].at };
    const records = await store.list('weight', { ...chunkRange, order: 'oldestFirst' });
    records.forEach(record => recordsById.set(record.id, record));
  }
  return [...recordsById.values()];
}

async function listReadings(store: RecordStore, from: LocalDate): Promise<Reading[]> {
  return (await store.listIndexed('weight', { from, order: 'oldestFirst' })).map(toReading);
}

/** Loads the months before the latest reading, so the cost does not grow with the history. */
export async function loadRecentReadings(store: RecordStore): Promise<Reading[]> {
  const [latest] = await store.listIndex('weight', { limit: 1 });
  if (!latest) return [];
  return listReadings(store, addLocalMonths(getDatePart(latest.at), -SUMMARY_WINDOW_MONTHS));
}

/** Resolves to undefined when there are no readings. */
export async function loadWeightOverview(store: RecordStore): Promise<WeightOverview | undefined> {
  const summary = summariseWeight(await loadRecentReadings(store));
  const [first] = await store.listIndex('weight', { limit: 1, order: 'oldestFirst' });
  return summary && first && { ...summary, firstAt: first.at };
}

export async function loadWeightSeries(
  store: RecordStore,
  from: LocalDate,
  today: LocalDate,
): Promise<WeightSeries> {
  const readings = await listReadings(store, addLocalDays(from, -TREND_WARM_UP_DAYS));
  // After travel to the west, the latest reading can be dated tomorrow.
  const latestDate = getDatePart(readings[readings.length - 1]?.at ?? today);
  return {
    from,
    to: latestDate > today ? latestDate : today,
    readings: readings.filter(reading => reading.at >= from),
    trend: computeTrend(readings),
    periods: await loadIllnessPeriods(store, today, from),
  };
}

/** Finds the reading before `at` or, when there is none, the one after it. */
export async function findAdjacentRecord(
  store: RecordStore,
  at: LocalDateTime,
  excludedId?: string,
): Promise<StoredRecord<'weight'> | undefined> {
  const earlier = await store.list('weight', { to: at, limit: 2 });
  const later = await store.list('weight', { from: at, limit: 2, order: 'oldestFirst' });
  return [...earlier, ...later].find(record => record.id !== excludedId);
}
