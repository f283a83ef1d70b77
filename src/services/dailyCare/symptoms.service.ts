import {
  findSymptomWarning,
  listDailyTotals,
  type DailyTotal,
  type SymptomWarning,
} from '../../../domain/symptoms';
import { addLocalDays, getDatePart, type LocalDate } from '../../../domain/time/localTime';
import type { RecordStore } from '../../storage/recordStore';

export async function loadDailyTotals(
  store: RecordStore,
  from: LocalDate,
  to?: LocalDate,
): Promise<DailyTotal[]> {
  const entries = await store.list('symptom', { from, to });
  return listDailyTotals(entries.map(({ data }) => data));
}

/** Loads the total of the last day that has an entry. */
export async function loadLatestTotal(store: RecordStore): Promise<DailyTotal | undefined> {
  const [latest] = await store.listIndex('symptom', { limit: 1 });
  return latest && (await loadDailyTotals(store, getDatePart(latest.at)))[0];
}

export async function loadSymptomWarning(
  store: RecordStore,
  today: LocalDate,
): Promise<SymptomWarning | undefined> {
  return findSymptomWarning(await loadDailyTotals(store, addLocalDays(today, -1)), today);
}
