import type { ReminderSource } from '../reminder.type';

export const mindReminderSources: ReminderSource[] = [];
