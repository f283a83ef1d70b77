import { compareStrings } from '../collections';
import { getDoseOnDate } from '../medicines/currentMedicines';
import type { Medication, Regimen } from '../records/kinds/dailyCare';
import {
  addLocalDays,
  getDatePart,
  toLocalDate,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime';
import { getMissedCutoff, toInstant } from './doseTime';
import { findNextDoseDate } from './regimen';

export interface MedicationRecord {
  id: string;
  data: Medication;
}

export interface DoseSchedules {
  medications: MedicationRecord[];
  /** The ids of the doses that have a log, which the index gives without decrypting the logs. */
  loggedIds: ReadonlySet<string>;
}

export interface ScheduledDose {
  /** Also the id of the dose's log, so that two phones or time zones never log a dose twice. */
  id: string;
  medicationId: string;
  name: string;
  dose: string;
  at: LocalDateTime;
}

export function createDose(
  { id, data }: MedicationRecord,
  at: LocalDateTime,
  regimen: Regimen = data,
): ScheduledDose {
  const dose = getDoseOnDate(regimen, getDatePart(at));
  return { id: `doseLog-${id}-${at}`, medicationId: id, name: data.name, dose, at };
}

export function compareDoses(left: ScheduledDose, right: ScheduledDose): number {
  return compareStrings(left.at, right.at) || compareStrings(left.name, right.name);
}

/**
 * Combines the doses of a day on which the regimen was edited. Logged and missed doses stay and
 * count towards the new daily total, so that moving a time neither repeats nor drops a dose.
 */
function mergeEditedDay(
  previous: ScheduledDose[],
  revised: ScheduledDose[],
  editedAt: LocalDateTime,
  loggedIds: ReadonlySet<string>,
): ScheduledDose[] {
  const cutoff = getMissedCutoff(editedAt);
  const settled = previous.filter(({ id, at }) => at < cutoff || loggedIds.has(id));
  const pending = previous.filter(dose => !settled.includes(dose));
  const loggedCount = settled.filter(({ id }) => loggedIds.has(id)).length;
  const unmoved = revised
    .filter(({ at }) => pending.some(dose => dose.at === at))
    .slice(0, Math.max(0, revised.length - loggedCount));
  const added = revised.filter(({ at }) => !previous.some(dose => dose.at === at));

  const remainingCount = revised.length - settled.length - unmoved.length;
  const movedCount = pending.length - unmoved.length;
  const futureCount = added.filter(({ at }) => at >= cutoff).length;
  // A new time that has already passed is listed only in place of a moved dose.
  const addedCount = Math.min(remainingCount, Math.max(futureCount, movedCount));
  return [...settled, ...unmoved, ...(addedCount > 0 ? added.slice(-addedCount) : [])].sort(
    compareDoses,
  );
}

/** A dose logged ahead of its day, before an edit moved its time, replaces one revised dose. */
function keepDosesLoggedEarly(
  earlier: ScheduledDose[],
  revised: ScheduledDose[],
  loggedIds: ReadonlySet<string>,
): ScheduledDose[] {
  const movedDoses = earlier.filter(
    ({ id }) => loggedIds.has(id) && !revised.some(dose => dose.id === id),
  );
  const movedById = new Map(movedDoses.map(dose => [dose.id, dose]));
  const replaced = revised.filter(({ id }) => !loggedIds.has(id)).slice(0, movedById.size);
  return [...movedById.values(), ...revised.filter(dose => !replaced.includes(dose))].sort(
    compareDoses,
  );
}

/** Lists the doses of `date` under the regimens that were in force then, earliest first. */
export function listScheduledDoses(
  medication: MedicationRecord,
  date: LocalDate,
  loggedIds: ReadonlySet<string>,
): ScheduledDose[] {
  const { history, trackedFrom } = medication.data;
  const regimens: Regimen[] = [...history, medication.data];

  function listRegimenDoses(regimen: Regimen): ScheduledDose[] {
    if (findNextDoseDate(regimen, date) !== date) return [];
    const earliestAt = trackedFrom ? getMissedCutoff(trackedFrom) : '';
    return regimen.times
      .map(time => createDose(medication, `${date}T${time}:00`, regimen))
      .filter(({ at }) => at >= earliestAt)
      .sort(compareDoses);
  }

  const firstIndex = history.filter(({ until }) => until < date).length;
  const earlierDoses = history
    .slice(0, firstIndex)
    .flatMap(regimen =>
      regimen.times.map(time => createDose(medication, `${date}T${time}:00`, regimen)),
    );
  let doses = keepDosesLoggedEarly(earlierDoses, listRegimenDoses(regimens[firstIndex]), loggedIds);
  for (let index = firstIndex; history[index]?.until.startsWith(date); index++) {
    const revised = listRegimenDoses(regimens[index + 1]);
    doses = mergeEditedDay(doses, revised, history[index].until, loggedIds);
  }
  return doses;
}

/** Lists the first `limit` doses at or after `from` that have no log. */
export function listUnloggedDoses(
  medication: MedicationRecord,
  from: Date,
  loggedIds: ReadonlySet<string>,
  limit: number,
): ScheduledDose[] {
  const { active, history } = medication.data;
  if (!active) return [];
  const lastEditedAt = history[history.length - 1]?.until ?? '';
  // Until the last edit an older regimen may apply, so no date can be skipped.
  const findCandidateDate = (date: LocalDate): LocalDate | undefined =>
    date < lastEditedAt ? date : findNextDoseDate(medication.data, date);

  const fromDate = toLocalDate(from);
  const isInRange = ({ at }: ScheduledDose): boolean =>
    getDatePart(at) > fromDate || toInstant(at) >= from;
  const doses: ScheduledDose[] = [];
  let date = findCandidateDate(fromDate);
  while (date && doses.length < limit) {
    const dayDoses = listScheduledDoses(medication, date, loggedIds);
    doses.push(...dayDoses.filter(dose => !loggedIds.has(dose.id) && isInRange(dose)));
    date = findCandidateDate(addLocalDays(date, 1));
  }
  return doses.slice(0, limit);
}
