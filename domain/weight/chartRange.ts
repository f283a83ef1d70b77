import { addLocalDays, addLocalMonths, getDatePart, type LocalDate } from '../time/localTime';

const MIN_AXIS_DAYS = 7;
const DEFAULT_MONTH_COUNT = 6;

/** A number of months up to today, or the whole history. */
export type ChartRange = 1 | 3 | 6 | 12 | 'all';

export function getRangeStart(range: ChartRange, firstAt: string, today: LocalDate): LocalDate {
  if (range !== 'all') return addLocalMonths(today, -range);
  const latestStart = addLocalDays(today, 1 - MIN_AXIS_DAYS);
  return firstAt < latestStart ? getDatePart(firstAt) : latestStart;
}

/** Six months, like the loss watch, unless the history is shorter or ended before that. */
export function chooseDefaultRange(
  firstAt: string,
  latestAt: string,
  today: LocalDate,
): ChartRange {
  if (latestAt < addLocalMonths(today, -DEFAULT_MONTH_COUNT)) return 'all';
  const shortRange = ([1, 3] as const).find(range => firstAt >= addLocalMonths(today, -range));
  return shortRange ?? DEFAULT_MONTH_COUNT;
}
