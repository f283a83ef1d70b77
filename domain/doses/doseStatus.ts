import type { DoseLog } from '../records/kinds/dailyCare';
import { addLocalDays, getDatePart, toLocalDate, type LocalDate } from '../time/localTime';
import { DOSE_WINDOW_MS, getElapsedMs, getMissedCutoff } from './doseTime';
import {
  compareDoses,
  createDose,
  listScheduledDoses,
  listUnloggedDoses,
  type DoseSchedules,
  type MedicationRecord,
  type ScheduledDose,
} from './scheduledDoses';

/** How long a missed dose of a non-daily medicine stays among today's doses. */
export const CARRY_OVER_DAYS = 14;

export type DoseStatus = 'upcoming' | 'due' | 'missed' | 'taken' | 'takenLate' | 'skipped';

export interface Dose extends ScheduledDose {
  status: DoseStatus;
}

export interface DoseRecords extends DoseSchedules {
  /** Must cover the dates that are listed. */
  logs: DoseLog[];
}

export function isLogged({ status }: Dose): boolean {
  return status === 'taken' || status === 'takenLate' || status === 'skipped';
}

function addUnloggedStatus(dose: ScheduledDose, now: Date): Dose {
  const elapsedMs = getElapsedMs(dose.at, now);
  if (elapsedMs < 0) return { ...dose, status: 'upcoming' };
  return { ...dose, status: elapsedMs > DOSE_WINDOW_MS ? 'missed' : 'due' };
}

function toLoggedDose(medication: MedicationRecord, log: DoseLog): Dose {
  const dose = createDose(medication, log.at);
  const isLate = log.status === 'taken' && log.at < getMissedCutoff(log.loggedAt);
  return { ...dose, dose: log.dose ?? dose.dose, status: isLate ? 'takenLate' : log.status };
}

export function listDosesOnDate(
  { medications, logs, loggedIds }: DoseRecords,
  date: LocalDate,
  now: Date,
): Dose[] {
  return medications
    .flatMap(medication => [
      ...logs
        .filter(log => log.medicationId === medication.id && getDatePart(log.at) === date)
        .map(log => toLoggedDose(medication, log)),
      ...listScheduledDoses(medication, date, loggedIds)
        .filter(({ id }) => !loggedIds.has(id))
        .map(dose => addUnloggedStatus(dose, now)),
    ])
    .sort(compareDoses);
}

/** Lists the doses of the medication's latest dose day, looking back from `today`. */
function listLatestDoses(
  medication: MedicationRecord,
  today: LocalDate,
  loggedIds: ReadonlySet<string>,
): ScheduledDose[] {
  for (let daysAgo = 0; daysAgo <= CARRY_OVER_DAYS; daysAgo++) {
    const doses = listScheduledDoses(medication, addLocalDays(today, -daysAgo), loggedIds);
    if (doses.length > 0) return doses;
  }
  return [];
}

/** Also lists last night's doses that are still due, and a non-daily medicine's missed last dose. */
export function listTodayDoses(records: DoseRecords, now: Date): Dose[] {
  const { medications, loggedIds } = records;
  const today = toLocalDate(now);
  const missed = medications
    .filter(({ data }) => data.active && ['interval', 'weekdays'].includes(data.schedule.type))
    .flatMap(medication => listLatestDoses(medication, today, loggedIds))
    .filter(({ id, at }) => at < today && !loggedIds.has(id))
    .map(dose => addUnloggedStatus(dose, now))
    .filter(({ status }) => status === 'missed');
  const stillDue = listDosesOnDate(records, addLocalDays(today, -1), now).filter(
    ({ status }) => status === 'due',
  );
  return [...missed, ...stillDue, ...listDosesOnDate(records, today, now)].sort(compareDoses);
}

/** Returns the earliest dose that is due or upcoming. */
export function findNextDose(
  { medications, loggedIds }: DoseSchedules,
  now: Date,
): ScheduledDose | undefined {
  const from = new Date(now.getTime() - DOSE_WINDOW_MS);
  return medications
    .flatMap(medication => listUnloggedDoses(medication, from, loggedIds, 1))
    .sort(compareDoses)[0];
}

/** Lists all doses at the time of the next one, including those that are already logged. */
export function listNextDoses(records: DoseRecords, now: Date): Dose[] {
  const next = findNextDose(records, now);
  if (!next) return [];
  return listDosesOnDate(records, getDatePart(next.at), now).filter(({ at }) => at === next.at);
}
