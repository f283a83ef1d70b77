import {
  listAnsweredReminders,
  planDoseReminders,
  type DoseReminder,
} from '../../../domain/doses/reminderPlan';
import { resolveReminderPreferences } from '../../../domain/doses/reminderPreferences';
import { listScheduledDoses } from '../../../domain/doses/scheduledDoses';
import { getDatePart, toLocalDate } from '../../../domain/time/localTime';
import { describeDose } from '../../helpers/dailyCare.helper';
import { formatTime } from '../../helpers/format.helper';
import type { NotificationBody, NotificationEvent } from '../../ports/notifier';
import { loadDoseSchedules, logDoses } from '../../services/dailyCare/doses.service';
import type { Reminder, ReminderContext, ReminderSource } from '../reminder.type';
import { MAX_SCHEDULED_COUNT } from '../reminderReconciler';

// With the instant in the id, a change of time zone cancels the old trigger.
function getReminderId({ type, at }: DoseReminder): string {
  return `${type}-${at.getTime()}`;
}

function createBody({ type, doses }: DoseReminder, showsNames: boolean): NotificationBody {
  const time = formatTime(doses[0].at);
  const subject =
    doses.length === 1 ? `Your ${time} dose is` : `Your ${doses.length} medicines for ${time} are`;
  const sentence = `${subject} ${type === 'dose' ? 'due' : 'not marked yet'}.`;
  return {
    title: type === 'dose' ? 'Time for your medicine' : 'Did you take your medicine?',
    text: showsNames ? `${sentence} ${doses.map(describeDose).join(', ')}` : sentence,
    channel: 'doses',
    hasTakenAction: true,
    data: {
      route: 'Medications',
      doseDate: getDatePart(doses[0].at),
      doseIds: doses.map(({ id }) => id).join(),
    },
  };
}

async function planReminders({ store, now }: ReminderContext): Promise<Reminder[]> {
  const preferences = resolveReminderPreferences((await store.get('preferences'))?.data);
  if (!preferences.areDoseRemindersEnabled) return [];
  const schedules = await loadDoseSchedules(store, toLocalDate(now));
  // A continuing medicine overfills the slots, so that the reconciler adds its refill prompt.
  return planDoseReminders(schedules, now, MAX_SCHEDULED_COUNT).map(reminder => ({
    id: getReminderId(reminder),
    at: reminder.at,
    isReserved: reminder.isReserved,
    body: createBody(reminder, preferences.areDrugNamesOnLockScreen),
  }));
}

/** A notification that still says "due" after its dose is logged could prompt a second dose. */
async function listAnsweredIds({ store, now }: ReminderContext): Promise<string[]> {
  const schedules = await loadDoseSchedules(store, toLocalDate(now));
  return listAnsweredReminders(schedules, now).map(getReminderId);
}

/** Logs the notification's doses, except those logged or rescheduled since it was shown. */
async function handleEvent(
  { type, data }: NotificationEvent,
  { store, now }: ReminderContext,
): Promise<void> {
  if (type !== 'takenPressed' || !data.doseIds) return;
  const doseIds = data.doseIds.split(',');
  const { medications, loggedIds } = await loadDoseSchedules(store, data.doseDate);
  const doses = medications
    .flatMap(medication => listScheduledDoses(medication, data.doseDate, loggedIds))
    .filter(({ id }) => doseIds.includes(id) && !loggedIds.has(id));
  await logDoses(store, doses, 'taken', now);
}

export const doseReminderSource: ReminderSource = {
  kinds: ['medication', 'doseLog', 'preferences'],
  planReminders,
  listAnsweredIds,
  handleEvent,
};
