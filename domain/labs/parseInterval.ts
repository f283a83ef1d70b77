import { SPACED_NUMBER_SOURCE } from './tokeniseLine';

export type DecimalMark = '.' | ',';

export interface Interval {
  min: number;
  max: number;
  /** True when a bound is printed with decimals, as in "4.0". */
  hasDecimals: boolean;
}

// Turns "<5" into a closed interval. It is far below the precision of any printed result.
const EPSILON = 1e-9;
// A hyphen is a sign only at the start of the text or after the separator of an interval.
const SIGNED_NUMBER_PATTERN = new RegExp(`(?:(?<=^|- |to )-)?${SPACED_NUMBER_SOURCE}`, 'g');
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_INTEGER_PATTERN = /^-?[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

function listNumbers(text: string): string[] {
  return text.match(SIGNED_NUMBER_PATTERN) ?? [];
}

/** Returns the decimal marks that `text` proves. "1,250" proves none. */
export function listDecimalMarks(text: string): DecimalMark[] {
  return listNumbers(text)
    .filter(number => !GROUPED_INTEGER_PATTERN.test(number))
    .flatMap(number => (number.match(/[.,](?=\d+$)/) ?? []) as DecimalMark[]);
}

/** `decimalMark` decides only numbers such as "1,250". A malformed number gives NaN. */
function parseNumber(text: string, decimalMark: DecimalMark): number {
  const isDecimal = AMBIGUOUS_NUMBER_PATTERN.test(text) && text.includes(decimalMark);
  const hasFraction = isDecimal || !GROUPED_INTEGER_PATTERN.test(text);
  const [integer, fraction = '0'] = hasFraction ? text.split(/[.,](?=\d+$)/) : [text];
  // A leading zero, as in "05", means that recognition lost the decimal mark.
  if (/^-?0\d/.test(integer)) return NaN;
  const digits = GROUPED_INTEGER_PATTERN.test(integer) ? integer.replace(/[.,' ]/g, '') : integer;
  return Number(`${digits}.${fraction}`);
}

/** Parses "5", "<5", ">=5" or "3 - 5" as the interval of the values that it covers. */
export function parseInterval(text: string, decimalMark: DecimalMark): Interval {
  const [first, second = first] = listNumbers(text).map(number => parseNumber(number, decimalMark));
  const margin = text.includes('=') ? 0 : EPSILON;
  const hasDecimals = listDecimalMarks(text).length > 0;
  if (text.startsWith('<')) return { min: 0, max: first - margin, hasDecimals };
  if (text.startsWith('>')) return { min: first + margin, max: Infinity, hasDecimals };
  return { min: first, max: second, hasDecimals };
}
