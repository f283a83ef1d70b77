import { isExists } from 'date-fns/isExists';
import { fromDayNumber, toLocalDateTime, type LocalDateTime } from '../../time/localTime';
import { UNKNOWN_TIME } from '../reading';
import type { DateOrder } from './import.type';
import { padTwoDigits, parseTimeCell, splitDateAndTime, type TimeOfDay } from './timeCell';
import { findMonth, splitWords } from './vocabulary';

const MAX_CELL_LENGTH = 80;
const MIN_YEAR = 1920;
const MAX_YEAR = 2099;
const TWO_DIGIT_YEAR_PIVOT = 70;
const SPREADSHEET_SERIAL_OF_1970 = 25569;

const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[T_ -]?(\d\d)(\d\d)(\d\d)?(Z)?)?(?=\s|$)/;
const UNIX_TIME_PATTERN = /^(1\d{9}|9\d{8})(\d{3}|\d{6}|\d{9})?(\.\d+)?$/;
const SPREADSHEET_SERIAL_PATTERN = /^[2-5]\d{4}([.,]\d+)?$/;
// Requires the same separator twice, so that text such as "11 st 4.5" is not a date.
const NUMERIC_DATE_PATTERN = /\d\s?([-/._ \\])\s?\d\d?\s?\1\s?\d|\d\s?[年년]/;

export interface DateCell {
  /** The three numbers as written, or year, month and day when `order` is `yearFirst`. */
  numbers: number[];
  /** Set when the cell alone determines it. */
  order?: DateOrder;
  timeOfDay?: TimeOfDay;
}

function parseNamedMonthDate(dateText: string, numbers: number[]): number[] | undefined {
  // The last match wins, because a leading weekday such as "mar." (Tuesday) can look like a month.
  const month = splitWords(dateText).map(findMonth).filter(Boolean).pop();
  if (month === undefined) return undefined;
  const [first, second] = numbers;
  return first > 31 ? [first, month, second] : [second, month, first];
}

function expandNumericForms(text: string): string {
  const unixSeconds = UNIX_TIME_PATTERN.exec(text)?.[1];
  if (unixSeconds) return new Date(Number(unixSeconds) * 1000).toISOString();
  if (SPREADSHEET_SERIAL_PATTERN.test(text))
    return fromDayNumber(Number(text.replace(',', '.')) - SPREADSHEET_SERIAL_OF_1970);
  return text.replace(
    COMPACT_PATTERN,
    (_match, year, month, day, hour, minute, second = '00', zone = '') =>
      `${year}-${month}-${day}${hour ? ` ${hour}:${minute}:${second}${zone}` : ''}`,
  );
}

/** A step count or an id has the same form, so such a cell needs other evidence of being a date. */
export function isSerialNumber(text: string): boolean {
  return SPREADSHEET_SERIAL_PATTERN.test(text) || UNIX_TIME_PATTERN.test(text);
}

export function parseDateCell(text: string): DateCell | undefined {
  if (text.length < 5 || text.length > MAX_CELL_LENGTH) return undefined;
  const { dateText, timeText } = splitDateAndTime(expandNumericForms(text));
  const timeOfDay = timeText === undefined ? undefined : parseTimeCell(timeText);
  if ((timeText !== undefined && !timeOfDay) || /[;|\t]/.test(dateText)) return undefined;

  const numbers = dateText.match(/\d+/g)?.map(Number) ?? [];
  if (numbers.length === 3 && NUMERIC_DATE_PATTERN.test(dateText))
    return { numbers, order: numbers[0] > 99 ? 'yearFirst' : undefined, timeOfDay };
  const namedNumbers = numbers.length === 2 ? parseNamedMonthDate(dateText, numbers) : undefined;
  return namedNumbers && { numbers: namedNumbers, order: 'yearFirst', timeOfDay };
}

function expandYear(year: number): number {
  if (year > 99) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function arrangeNumbers([first, second, third]: number[], order: DateOrder): number[] {
  if (order === 'yearFirst') return [expandYear(first), second, third];
  return order === 'dayFirst'
    ? [expandYear(third), second, first]
    : [expandYear(third), first, second];
}

/** Returns undefined when the date does not exist in that order. UTC becomes the phone's time. */
export function resolveDateCell(cell: DateCell, fileOrder: DateOrder): LocalDateTime | undefined {
  const [year, month, day] = arrangeNumbers(cell.numbers, cell.order ?? fileOrder);
  if (year < MIN_YEAR || year > MAX_YEAR || !isExists(year, month - 1, day)) return undefined;
  const { time = UNKNOWN_TIME, isUtc = false } = cell.timeOfDay ?? {};
  const dateTime = `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}T${time}`;
  // Midnight UTC is how many programs write a plain date; converting it would change the day.
  return isUtc && time !== UNKNOWN_TIME ? toLocalDateTime(new Date(`${dateTime}Z`)) : dateTime;
}
