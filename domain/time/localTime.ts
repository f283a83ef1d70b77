import { addDays } from 'date-fns/addDays';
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
