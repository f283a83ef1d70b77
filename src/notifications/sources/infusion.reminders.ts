import { planInfusionReminders } from '../../../domain/doses/reminderPlan';
import { resolveReminderPreferences } from '../../../domain/doses/reminderPreferences';
import { toLocalDate } from '../../../domain/time/localTime';
import { formatTime } from '../../helpers/format.helper';
import type { Reminder, ReminderContext, ReminderSource } from '../reminder.type';

async function planReminders({ store, now }: ReminderContext): Promise<Reminder[]> {
  const preferences = resolveReminderPreferences((await store.get('preferences'))?.data);
  const infusions = await store.list('infusion', { from: toLocalDate(now), order: 'oldestFirst' });
  return planInfusionReminders(infusions, now).map(({ infusionId, infusion, at, isReserved }) => {
    const showsName = preferences.areDrugNamesOnLockScreen && infusion.drug !== '';
    const subject = showsName ? `${infusion.drug} infusion` : 'appointment';
    return {
      id: `infusion-${infusionId}-${at.getTime()}`,
      at,
      isReserved,
      body: {
        title: 'Appointment tomorrow',
        text: `Your ${subject} is tomorrow at ${formatTime(infusion.at)}.`,
        channel: 'appointments',
        data: { route: 'Infusions' },
      },
    };
  });
}

export const infusionReminderSource: ReminderSource = {
  kinds: ['infusion', 'preferences'],
  planReminders,
};
