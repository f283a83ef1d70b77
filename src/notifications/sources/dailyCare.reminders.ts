import type { ReminderSource } from '../reminder.type';

export const dailyCareReminderSources: ReminderSource[] = [];
