import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  addLocalDays,
  getDatePart,
  type LocalDate,
  type LocalDateTime,
} from '../../domain/time/localTime';

export function formatDate(value: LocalDate | LocalDateTime): string {
  return format(parseISO(getDatePart(value)), 'd MMM yyyy');
}

export function formatTime(value: LocalDateTime): string {
  return value.slice(11, 16);
}

export function formatRelativeDate(value: LocalDate | LocalDateTime, today: LocalDate): string {
  const date = getDatePart(value);
  if (date === today) return 'Today';
  if (date === addLocalDays(today, -1)) return 'Yesterday';
  if (date === addLocalDays(today, 1)) return 'Tomorrow';
  return formatDate(date);
}

export function formatRelativeDateTime(value: LocalDateTime, today: LocalDate): string {
  return `${formatRelativeDate(value, today)}, ${formatTime(value)}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
