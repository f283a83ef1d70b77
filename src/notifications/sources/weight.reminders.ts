import { parseISO } from 'date-fns/parseISO';
import { getDatePart, toLocalDateTime } from '../../../domain/time/localTime';
import { listReminderTimes } from '../../../domain/weight/reminderSchedule';
import type { NotificationBody } from '../../ports/notifier';
import type { Reminder, ReminderContext, ReminderSource } from '../reminder.type';

const BODY: NotificationBody = {
  title: 'Weekly weight',
  text: 'Add a reading if today suits you.',
  channel: 'wellbeing',
  data: { route: 'WeightEntry' },
};

async function planReminders({ store, now }: ReminderContext): Promise<Reminder[]> {
  const settings = await store.get('weightSettings');
  if (!settings) return [];
  const [latest] = await store.listIndex('weight', { limit: 1 });
  return listReminderTimes(settings.data, toLocalDateTime(now), latest?.at).map(at => ({
    id: `weight-${getDatePart(at)}`,
    at: parseISO(at),
    body: BODY,
  }));
}

export const weightReminderSources: ReminderSource[] = [
  { kinds: ['weightSettings', 'weight'], planReminders },
];
