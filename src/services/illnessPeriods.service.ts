import { listFlarePeriods, listSteroidCourses, type IllnessPeriod } from '../../domain/flare';
import { addLocalDays, type LocalDate } from '../../domain/time/localTime';
import type { RecordStore } from '../storage/recordStore';

/** Loads the flare periods and steroid courses that reach `from` or later; all of them without it. */
export async function loadIllnessPeriods(
  store: RecordStore,
  today: LocalDate,
  from?: LocalDate,
): Promise<IllnessPeriod[]> {
  const [precedingChanges, changes, medications] = await Promise.all([
    from ? store.list('flareChange', { to: addLocalDays(from, -1), limit: 1 }) : [],
    store.list('flareChange', { from, order: 'oldestFirst' }),
    store.list('medication'),
  ]);
  const periods = [
    ...listFlarePeriods(
      [...precedingChanges, ...changes].map(change => change.data),
      today,
    ),
    ...listSteroidCourses(
      medications.map(medication => medication.data),
      today,
    ),
  ];
  return periods.filter(period => !from || period.to >= from);
}
