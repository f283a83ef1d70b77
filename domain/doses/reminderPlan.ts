import type { Infusion } from '../records/kinds/dailyCare';
import { addLocalDays, getDatePart, type LocalDateTime } from '../time/localTime';
import { DOSE_WINDOW_MS, toInstant } from './doseTime';
import { listUnloggedDoses, type DoseSchedules, type ScheduledDose } from './scheduledDoses';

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
  return [...reminderByTimeMs].flatMap(([timeMs, reminder]) => [
    reminder,
    { ...reminder, type: 'missedCheck', at: new Date(timeMs + DOSE_WINDOW_MS), isReserved: false },
  ]);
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
