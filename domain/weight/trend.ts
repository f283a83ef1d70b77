import { getDatePart, type LocalDate } from '../time/localTime';
import { countDaysBetween, type WeightPoint } from './reading';

const TIME_CONSTANT_DAYS = 7;
export const MAX_TREND_GAP_DAYS = 30;

/** Readings older than this contribute under 1% of a trend value. */
export const TREND_WARM_UP_DAYS = 5 * TIME_CONSTANT_DAYS;

function listDailyMeans(readings: WeightPoint[]): WeightPoint[] {
  const days = new Map<LocalDate, { at: string; totalKg: number; count: number }>();
  for (const { at, kg } of readings) {
    const { totalKg = 0, count = 0 } = days.get(getDatePart(at)) ?? {};
    days.set(getDatePart(at), { at, totalKg: totalKg + kg, count: count + 1 });
  }
  return [...days.values()].map(({ at, totalKg, count }) => ({ at, kg: totalKg / count }));
}

/** An exponential moving average weighted by elapsed time, with one value per day weighed. */
export function computeTrend(readings: WeightPoint[]): WeightPoint[] {
  const trend: WeightPoint[] = [];
  for (const day of listDailyMeans(readings)) {
    const previous = trend[trend.length - 1];
    const elapsedDays = previous ? countDaysBetween(previous.at, day.at) : Infinity;
    if (elapsedDays > MAX_TREND_GAP_DAYS) {
      trend.push(day);
    } else {
      const smoothingFactor = 1 - Math.exp(-elapsedDays / TIME_CONSTANT_DAYS);
      trend.push({ at: day.at, kg: previous.kg + smoothingFactor * (day.kg - previous.kg) });
    }
  }
  return trend;
}
