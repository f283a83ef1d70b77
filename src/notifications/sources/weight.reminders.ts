import type { ReminderSource } from '../reminder.type';

export const weightReminderSources: ReminderSource[] = [];
