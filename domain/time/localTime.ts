import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` with no time zone, so an entry keeps the date on which it was made. */
export type LocalDate = string;

/** `YYYY-MM-DDTHH:mm:ss` with no time zone. Sorts lexicographically. */
export type LocalDateTime = string;

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function toLocalDateTime(date: Date): LocalDateTime {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss");
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

/** Wall-clock days since 1970-01-01, with the time as a fraction. Independent of the time zone. */
export function toDayNumber(value: LocalDate | LocalDateTime): number {
  return Date.parse(value.includes('T') ? `${value}Z` : value) / millisecondsInDay;
}

export function fromDayNumber(dayNumber: number): LocalDateTime {
  const seconds = Math.round((dayNumber * millisecondsInDay) / 1000);
  return new Date(seconds * 1000).toISOString().slice(0, 19);
}
