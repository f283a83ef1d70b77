import { CARRY_OVER_DAYS, type DoseRecords } from '../../../domain/doses/doseStatus';
import type { DoseSchedules, ScheduledDose } from '../../../domain/doses/scheduledDoses';
import type { DoseLog } from '../../../domain/records/kinds/dailyCare';
import { addLocalDays, toLocalDateTime, type LocalDate } from '../../../domain/time/localTime';
import type { RecordStore } from '../../storage/recordStore';

/** Loads what is needed to find unlogged doses around and after `date`. Decrypts no dose log. */
export async function loadDoseSchedules(
  store: RecordStore,
  date: LocalDate,
): Promise<DoseSchedules> {
  const [medications, logIndex] = await Promise.all([
    store.list('medication', { order: 'oldestFirst' }),
    store.listIndex('doseLog', { from: addLocalDays(date, -CARRY_OVER_DAYS) }),
  ]);
  return { medications, loggedIds: new Set(logIndex.map(({ id }) => id)) };
}

/** Adds the logs of `date` and of the day before, whose last doses may still be due. */
export async function loadDoseRecords(store: RecordStore, date: LocalDate): Promise<DoseRecords> {
  const [schedules, logs] = await Promise.all([
    loadDoseSchedules(store, date),
    store.list('doseLog', { from: addLocalDays(date, -1), to: date }),
  ]);
  return { ...schedules, logs: logs.map(({ data }) => data) };
}

export async function logDoses(
  store: RecordStore,
  doses: ScheduledDose[],
  status: DoseLog['status'],
  now: Date,
): Promise<void> {
  const loggedAt = toLocalDateTime(now);
  await store.createMany(
    'doseLog',
    doses.map(({ id, at, medicationId, dose }) => ({
      id,
      data: { at, medicationId, dose, status, loggedAt },
    })),
  );
}
