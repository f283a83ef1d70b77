import type { ReminderSource } from '../reminder.type';
import { doseReminderSource } from './dose.reminders';
import { infusionReminderSource } from './infusion.reminders';

export const dailyCareReminderSources: ReminderSource[] = [
  doseReminderSource,
  infusionReminderSource,
];
