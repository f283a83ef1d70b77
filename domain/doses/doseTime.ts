import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { fromDayNumber, toDayNumber, toLocalDateTime, type LocalDateTime } from '../time/localTime';

/** A dose is due for this long after its time, and missed from then on. */
export const DOSE_WINDOW_MS = 2 * millisecondsInHour;

function addWallClockMs(at: LocalDateTime, durationMs: number): LocalDateTime {
  return fromDayNumber(toDayNumber(at) + durationMs / millisecondsInDay);
}

/** Doses before the result were missed at `at`. A later change of time zone cannot alter it. */
export function getMissedCutoff(at: LocalDateTime): LocalDateTime {
  return addWallClockMs(at, -DOSE_WINDOW_MS);
}

/**
 * Resolves `at` in the current time zone. A time that a clock change skips resolves to the end of
 * the gap, and a repeated time to its first occurrence.
 */
export function toInstant(at: LocalDateTime): Date {
  let candidate = at;
  let instant = parseISO(candidate);
  while (toLocalDateTime(instant) > candidate) {
    candidate = addWallClockMs(candidate, millisecondsInMinute);
    instant = parseISO(candidate);
  }
  return instant;
}

/** Negative while `at` is in the future. */
export function getElapsedMs(at: LocalDateTime, now: Date): number {
  return now.getTime() - toInstant(at).getTime();
}

export function isMoreThanWindowAhead(at: LocalDateTime, now: Date): boolean {
  return getElapsedMs(at, now) < -DOSE_WINDOW_MS;
}
