import { parseISO } from 'date-fns/parseISO';
import type { WeightSettings } from '../records/kinds/weight';
import { addLocalDays, getDatePart, type LocalDateTime } from '../time/localTime';

export const DEFAULT_REMINDER = { reminderWeekday: 1, reminderTime: '08:00' };

const DAYS_PER_WEEK = 7;
const PLANNED_WEEK_COUNT = 5;

/** Lists the next weekly reminders, leaving out a day that already has a reading. */
export function listReminderTimes(
  settings: WeightSettings,
  now: LocalDateTime,
  latestReadingAt = '',
): LocalDateTime[] {
  if (!settings.isReminderEnabled) return [];
  const { reminderWeekday, reminderTime } = { ...DEFAULT_REMINDER, ...settings };
  const today = getDatePart(now);
  const firstOffset = (reminderWeekday - parseISO(today).getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: PLANNED_WEEK_COUNT }, (_unused, weekIndex) =>
    addLocalDays(today, firstOffset + weekIndex * DAYS_PER_WEEK),
  )
    .filter(date => date !== getDatePart(latestReadingAt))
    .map(date => `${date}T${reminderTime}:00`)
    .filter(at => at > now);
}
