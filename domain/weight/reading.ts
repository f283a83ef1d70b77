import type { IndexedData } from '../records';
import { getDatePart, toDayNumber, type LocalDateTime } from '../time/localTime';
import { getExactKg, roundToDecimals } from './units';

/** The time of an imported reading whose file gave only a date. */
export const UNKNOWN_TIME = '00:00:00';

export interface WeightPoint {
  at: LocalDateTime;
  kg: number;
}

/** A record as calculations see it, with `kg` unrounded. Lists of readings are oldest first. */
export interface Reading extends WeightPoint {
  id: string;
  isConfirmed?: boolean;
}

export function toReading({ id, data }: { id: string; data: IndexedData<'weight'> }): Reading {
  return { id, at: data.at, kg: getExactKg(data), isConfirmed: data.isConfirmed };
}

export function hasKnownTime(at: LocalDateTime): boolean {
  return !at.endsWith(UNKNOWN_TIME);
}

/** The absolute number of calendar days between two local dates or date-times. */
export function countDaysBetween(first: string, second: string): number {
  return Math.abs(toDayNumber(getDatePart(second)) - toDayNumber(getDatePart(first)));
}

/** Rounded as it is displayed, so a threshold always agrees with the figure that the user reads. */
export function getLossPercent(earlierKg: number, laterKg: number): number {
  return roundToDecimals(((earlierKg - laterKg) / earlierKg) * 100, 1);
}

/** Of equal readings, returns the latest. `readings` must not be empty. */
export function findHighest<Point extends WeightPoint>(readings: Point[]): Point {
  return readings.reduce((highest, reading) => (reading.kg >= highest.kg ? reading : highest));
}

export function findLowest<Point extends WeightPoint>(readings: Point[]): Point {
  return readings.reduce((lowest, reading) => (reading.kg <= lowest.kg ? reading : lowest));
}
