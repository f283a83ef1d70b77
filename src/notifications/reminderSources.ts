import type { ReminderSource } from './reminder.type';
import { mindReminderSources } from './sources/mind.reminders';
import { weightReminderSources } from './sources/weight.reminders';

/** Every feature that schedules notifications registers its sources here. */
export const REMINDER_SOURCES: ReminderSource[] = [
  ...weightReminderSources,
  ...mindReminderSources,
];
