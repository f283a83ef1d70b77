import { parseISO } from 'date-fns/parseISO';
import { addLocalDays, toLocalDate } from '../../../domain/time/localTime';
import type { NotificationBody } from '../../ports/notifier';
import type { ReminderSource } from '../reminder.type';

// Doses share the limited notification slots, and an ignored reminder should stop by itself.
const PLANNED_DAY_COUNT = 7;

// The card's own words would reveal the illness on the lock screen.
const BODY: NotificationBody = {
  title: 'A moment for you',
  text: "Today's card is here when you want it.",
  channel: 'wellbeing',
  data: { route: 'Affirmations' },
};

const affirmationSource: ReminderSource = {
  kinds: ['mindSettings'],
  async planReminders({ store, now }) {
    const time = (await store.get('mindSettings'))?.data.affirmationReminderTime;
    if (time === undefined) return [];
    return Array.from({ length: PLANNED_DAY_COUNT }, (_unused, dayOffset) => {
      const date = addLocalDays(toLocalDate(now), dayOffset);
      return { id: `affirmation-${date}`, at: parseISO(`${date}T${time}`), body: BODY };
    });
  },
};

export const mindReminderSources: ReminderSource[] = [affirmationSource];
