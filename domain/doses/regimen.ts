import { daysInWeek } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';
import { isOngoing } from '../medicines/currentMedicines';
import {
  MAX_HISTORY_COUNT,
  type Medication,
  type Regimen,
  type Schedule,
} from '../records/kinds/dailyCare';
import {
  addLocalDays,
  getDatePart,
  toDayNumber,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime';

export type IntervalUnit = 'day' | 'week';

export function splitInterval(intervalDays: number): {
  intervalCount: number;
  intervalUnit: IntervalUnit;
} {
  return intervalDays % daysInWeek === 0
    ? { intervalCount: intervalDays / daysInWeek, intervalUnit: 'week' }
    : { intervalCount: intervalDays, intervalUnit: 'day' };
}

/** Returns Infinity when the regimen has no dose days. */
function countDaysUntilDose({ schedule, startDate }: Regimen, date: LocalDate): number {
  const { type, weekdays = [], intervalDays = 1, anchorDate = startDate } = schedule;
  if (type === 'daily') return 0;
  if (type === 'weekdays') {
    const weekday = new Date(date).getUTCDay();
    return Math.min(...weekdays.map(day => (day - weekday + daysInWeek) % daysInWeek));
  }
  if (type === 'interval') {
    const elapsedDays = toDayNumber(date) - toDayNumber(anchorDate);
    return Math.max(0, Math.ceil(elapsedDays / intervalDays)) * intervalDays - elapsedDays;
  }
  return Infinity;
}

/** Returns the first date on or after `from` on which `regimen` has doses. */
export function findNextDoseDate(regimen: Regimen, from: LocalDate): LocalDate | undefined {
  const earliestDate = from > regimen.startDate ? from : regimen.startDate;
  const dayCount = countDaysUntilDose(regimen, earliestDate);
  if (dayCount === Infinity) return undefined;
  const date = dayCount === 0 ? earliestDate : addLocalDays(earliestDate, dayCount);
  return isOngoing(regimen, date) ? date : undefined;
}

function pickRegimen({
  dose,
  times,
  schedule,
  doseSteps,
  active,
  startDate,
  endDate,
}: Regimen): Regimen {
  return { dose, times, schedule, doseSteps, active, startDate, endDate };
}

/** Applies `changes`, and moves a superseded regimen to `history` so that past doses keep it. */
export function reviseMedication(
  medication: Medication,
  changes: Partial<Medication>,
  now: LocalDateTime,
): Medication {
  const revised = { ...medication, ...changes };
  if (isEqual(pickRegimen(medication), pickRegimen(revised))) return revised;

  // `history` must stay ordered, although the wall clock goes back after travelling west.
  const lastEditedAt = medication.history[medication.history.length - 1]?.until ?? now;
  const until = lastEditedAt > now ? lastEditedAt : now;
  const history = [...medication.history, { ...pickRegimen(medication), until }];
  return history.length > MAX_HISTORY_COUNT
    ? { ...revised, history: history.slice(1), trackedFrom: history[0].until }
    : { ...revised, history };
}

export function stopMedication(medication: Medication, now: LocalDateTime): Medication {
  return reviseMedication(medication, { active: false, endDate: getDatePart(now) }, now);
}

/**
 * For the latest dose of an interval schedule, due on `doseDate` and taken on a later `takenDate`,
 * returns the schedule that counts from `takenDate`. Returns undefined for any other dose.
 */
export function proposeShiftedSchedule(
  regimen: Regimen,
  doseDate: LocalDate,
  takenDate: LocalDate,
): { schedule: Schedule; nextDate: LocalDate; shiftedDate: LocalDate } | undefined {
  const { type, intervalDays = 1 } = regimen.schedule;
  const nextDate = addLocalDays(doseDate, intervalDays);
  const isLatestDose = takenDate < nextDate && findNextDoseDate(regimen, takenDate) === nextDate;
  if (type !== 'interval' || takenDate <= doseDate || !isLatestDose) return undefined;
  const shiftedDate = addLocalDays(takenDate, intervalDays);
  if (!isOngoing(regimen, shiftedDate)) return undefined;
  return { schedule: { ...regimen.schedule, anchorDate: shiftedDate }, nextDate, shiftedDate };
}
