import type { Infusion } from '../records/kinds/dailyCare';
import { addLocalDays, getDatePart, toLocalDate, type LocalDateTime } from '../time/localTime';
import { CARRY_OVER_DAYS } from './doseStatus';
import { DOSE_WINDOW_MS, toInstant } from './doseTime';
import {
  listScheduledDoses,
  listUnloggedDoses,
  type DoseSchedules,
  type ScheduledDose,
} from './scheduledDoses';

const INFUSION_REMINDER_TIME = '18:00:00';

export interface DoseReminder {
  type: 'dose' | 'missedCheck';
  at: Date;
  /** The doses that are due together. */
  doses: ScheduledDose[];
  /** True when it holds the next dose of some medicine. */
  isReserved: boolean;
}

interface InfusionReminder {
  infusionId: string;
  infusion: Infusion;
  at: Date;
  /** True for the next infusion reminder. */
  isReserved: boolean;
}

function addMissedCheck(reminder: DoseReminder): DoseReminder[] {
  const at = new Date(reminder.at.getTime() + DOSE_WINDOW_MS);
  return [reminder, { ...reminder, type: 'missedCheck', at, isReserved: false }];
}

/** Plans a reminder and a missed-dose check for up to `dosesPerMedication` doses of each medicine. */
export function planDoseReminders(
  { medications, loggedIds }: DoseSchedules,
  now: Date,
  dosesPerMedication: number,
): DoseReminder[] {
  // Reaches back past the missed-dose check, so that a check that is delivered late stays planned.
  const from = new Date(now.getTime() - 2 * DOSE_WINDOW_MS);
  const reminderByTimeMs = new Map<number, DoseReminder>();
  for (const medication of medications) {
    let hasReservedSlot = false;
    for (const dose of listUnloggedDoses(medication, from, loggedIds, dosesPerMedication)) {
      const at = toInstant(dose.at);
      const reminder = reminderByTimeMs.get(at.getTime()) ?? {
        type: 'dose',
        at,
        doses: [],
        isReserved: false,
      };
      reminder.doses.push(dose);
      if (at > now && !hasReservedSlot) {
        reminder.isReserved = true;
        hasReservedSlot = true;
      }
      reminderByTimeMs.set(at.getTime(), reminder);
    }
  }
  return [...reminderByTimeMs.values()].flatMap(addMissedCheck);
}

/** Lists the recent reminders, and their missed-dose checks, whose doses are all logged. */
export function listAnsweredReminders(
  { medications, loggedIds }: DoseSchedules,
  now: Date,
): DoseReminder[] {
  const dosesByTime = new Map<LocalDateTime, ScheduledDose[]>();
  for (let daysAgo = 0; daysAgo <= CARRY_OVER_DAYS; daysAgo++) {
    const date = addLocalDays(toLocalDate(now), -daysAgo);
    const doses = medications.flatMap(medication =>
      listScheduledDoses(medication, date, loggedIds),
    );
    for (const dose of doses) dosesByTime.set(dose.at, [...(dosesByTime.get(dose.at) ?? []), dose]);
  }
  return [...dosesByTime]
    .filter(([, doses]) => doses.every(({ id }) => loggedIds.has(id)))
    .flatMap(([at, doses]) =>
      addMissedCheck({ type: 'dose', at: toInstant(at), doses, isReserved: false }),
    );
}

export function getInfusionReminderTime(appointmentAt: LocalDateTime): LocalDateTime {
  return `${addLocalDays(getDatePart(appointmentAt), -1)}T${INFUSION_REMINDER_TIME}`;
}

/** `infusions` are oldest first. */
export function planInfusionReminders(
  infusions: { id: string; data: Infusion }[],
  now: Date,
): InfusionReminder[] {
  const reminders = infusions
    .filter(({ data }) => data.reminderSet)
    .map(({ id, data }) => ({
      infusionId: id,
      infusion: data,
      at: toInstant(getInfusionReminderTime(data.at)),
    }));
  const next = reminders.find(({ at }) => at > now);
  return reminders.map(reminder => ({ ...reminder, isReserved: reminder === next }));
}
