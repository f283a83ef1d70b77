import type { ReminderSource } from './reminder.type';
import { dailyCareReminderSources } from './sources/dailyCare.reminders';
import { mindReminderSources } from './sources/mind.reminders';
import { weightReminderSources } from './sources/weight.reminders';

/** Every feature that schedules notifications registers its sources here. */
export const REMINDER_SOURCES: ReminderSource[] = [
  ...dailyCareReminderSources,
  ...weightReminderSources,
  ...mindReminderSources,
];
