import { addLocalMonths, getDatePart } from '../time/localTime';
import { countDaysBetween, getLossPercent, type Reading } from './reading';
import { computeTrend } from './trend';

const CHANGE_MONTH_COUNTS = [1, 3, 6];
const TOLERANCE_DAYS_PER_MONTH = 10;

export interface WeightChange {
  monthCount: number;
  /** Undefined when no reading is near the start of the period. */
  difference?: { baseline: Reading; kg: number; percent: number };
}

export interface WeightSummary {
  latest: Reading;
  trendKg: number;
  changes: WeightChange[];
}

/** How far before the latest reading the summary and the loss watch look. */
export const SUMMARY_WINDOW_MONTHS = 8;

function computeChange(readings: Reading[], latest: Reading, monthCount: number): WeightChange {
  const startDate = addLocalMonths(getDatePart(latest.at), -monthCount);
  const nextIndex = readings.findIndex(reading => reading.at >= startDate);
  const getDistance = (reading: Reading): number => countDaysBetween(reading.at, startDate);
  const [baseline] = readings
    .slice(Math.max(0, nextIndex - 1), nextIndex + 1)
    .sort((left, right) => getDistance(left) - getDistance(right));
  if (getDistance(baseline) > monthCount * TOLERANCE_DAYS_PER_MONTH) return { monthCount };
  const percent = -getLossPercent(baseline.kg, latest.kg);
  return { monthCount, difference: { baseline, kg: latest.kg - baseline.kg, percent } };
}

/** Each change compares the latest reading with the real reading nearest to the period's start. */
export function summariseWeight(readings: Reading[]): WeightSummary | undefined {
  if (readings.length === 0) return undefined;
  const latest = readings[readings.length - 1];
  const trend = computeTrend(readings);
  return {
    latest,
    trendKg: trend[trend.length - 1].kg,
    changes: CHANGE_MONTH_COUNTS.map(monthCount => computeChange(readings, latest, monthCount)),
  };
}

export function compareWithRange(
  kg: number,
  { minKg, maxKg }: { minKg: number; maxKg: number },
): 'below' | 'within' | 'above' {
  if (kg < minKg) return 'below';
  return kg > maxKg ? 'above' : 'within';
}
