import type { Interval } from './parseInterval';

/**
 * Generous windows for the top of a printed range, one for each customary unit. They only cast
 * doubt on a reading, and are never used as a reference range.
 */
const UPPER_LIMIT_WINDOWS: [name: RegExp, ...windows: [min: number, max: number][]][] = [
  [/^(?:wbc|white (?:blood )?cell|leu[ck]o)/i, [8, 16], [8000, 16_000]],
  [/^(?:rbc|red (?:blood )?cells?)(?: count)?$/i, [4, 7]],
  [/^(?:hb|hgb|h(?:ae?|e|ä)moglobin)$/i, [9, 19], [130, 190]],
  [/^(?:potassium|kalium)/i, [4.4, 5.8]],
  [/ferritin/i, [100, 700]],
  [/vitamin d/i, [50, 400]],
  [/^(?:serum )?iron$/i, [24, 36], [140, 200]],
  [/^transferrin sat/i, [40, 60]],
];

// A range is narrow when its top is less than twice its bottom, as for sodium or albumin.
const NARROW_RANGE_RATIO = 2;
const MAX_NARROW_RANGE_DEVIATION = 3;

function isFarOutsideNarrowRange(value: Interval, range: Interval): boolean {
  return (
    range.max < range.min * NARROW_RANGE_RATIO &&
    (value.max < range.min / MAX_NARROW_RANGE_DEVIATION ||
      value.min > range.max * MAX_NARROW_RANGE_DEVIATION)
  );
}

/** Detects the usual recognition errors: a lost decimal mark, a lost digit or a stray hyphen. */
export function isLikelyMisread(name: string, value: Interval, range: Interval): boolean {
  if (value.min < 0 && range.min >= 0) return true;
  if (range.min <= 0 || range.max === Infinity) return false;
  if (isFarOutsideNarrowRange(value, range)) return true;
  // "71" against "4.0-11.0".
  if (range.hasDecimals && !value.hasDecimals && value.min > 2 * range.max) return true;

  const [, ...windows] = UPPER_LIMIT_WINDOWS.find(([pattern]) => pattern.test(name)) ?? [];
  if (windows.length > 0)
    return !windows.some(([min, max]) => range.max >= min && range.max <= max);
  // "4.4" against "20-75".
  return value.hasDecimals && !range.hasDecimals && value.max < range.min / 2;
}
