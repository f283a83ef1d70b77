import { countDaysBetween, getLossPercent, type Reading, type WeightPoint } from './reading';

const BASE_TOLERANCE_PERCENT = 4;
const TOLERANCE_PERCENT_PER_DAY = 0.1;
const MAX_TOLERANCE_PERCENT = 12;
const COMPARED_READING_COUNT = 2;

/** The tolerated difference grows with the time between the two readings. */
export function isOutlying(reading: WeightPoint, reference: WeightPoint): boolean {
  const differencePercent = Math.abs(getLossPercent(reference.kg, reading.kg));
  if (differencePercent <= BASE_TOLERANCE_PERCENT) return false;
  const tolerancePercent =
    BASE_TOLERANCE_PERCENT + TOLERANCE_PERCENT_PER_DAY * countDaysBetween(reference.at, reading.at);
  return differencePercent > Math.min(tolerancePercent, MAX_TOLERANCE_PERCENT);
}

/**
 * Groups readings into series without jumps and keeps the longest, plus all confirmed readings.
 * Unlike a comparison of neighbours, this also excludes a run of another person's readings.
 */
export function excludeOutliers(readings: Reading[]): Reading[] {
  const seriesByLength: Reading[][] = [];
  for (const reading of readings) {
    const series = seriesByLength.find(
      candidate =>
        reading.isConfirmed ||
        candidate.slice(-COMPARED_READING_COUNT).some(other => !isOutlying(reading, other)),
    );
    if (series) series.push(reading);
    else seriesByLength.push([reading]);
    seriesByLength.sort((left, right) => right.length - left.length);
  }
  const mainSeries = new Set(seriesByLength[0]);
  return readings.filter(reading => reading.isConfirmed || mainSeries.has(reading));
}
