import { findNamedColumn, getCell, hasMostly, narrowColumns, type Column } from './columns';
import { isSerialNumber, parseDateCell } from './dateCell';
import { isDateOrTimeName } from './headers';
import type { Row } from './import.type';
import { isClockTime, parseTimeCell } from './timeCell';
import { WORDS, hasAnyWord } from './vocabulary';

export interface DateSource {
  /** One column, or the year, month and day columns. */
  columns: Column[];
  timeColumn?: Column;
}

function isDateColumn(column: Column): boolean {
  if (hasAnyWord(column.words, WORDS.unrelatedDate)) return false;
  const isNamed = isDateOrTimeName(column.header) || hasAnyWord(column.words, WORDS.secondaryDate);
  if (isNamed) return column.sample.some(parseDateCell);
  const allowsSerialNumbers = column.header === '' && column.index === 0;
  return hasMostly(
    column,
    cell => (allowsSerialNumbers || !isSerialNumber(cell)) && parseDateCell(cell),
  );
}

function findTimeColumn(columns: Column[], dateColumns: Column[]): Column | undefined {
  const adjacentIndex = Math.max(...dateColumns.map(column => column.index)) + 1;
  return columns.find(column => {
    if (dateColumns.includes(column)) return false;
    const isNamed = hasAnyWord(column.words, WORDS.time);
    if (isNamed && column.words.length === 1) return hasMostly(column, parseTimeCell);
    // Elsewhere in the row, a clock time may be a duration or a bedtime.
    const isCandidate = column.index === adjacentIndex && (isNamed || column.words.length <= 1);
    return isCandidate && hasMostly(column, isClockTime);
  });
}

function findSplitDateColumns(columns: Column[]): Column[][] {
  const simpleColumns = columns.filter(column => column.words.length === 1);
  const numericColumns = simpleColumns.filter(column =>
    hasMostly(column, cell => /^\d+$/.test(cell)),
  );
  const year = findNamedColumn(numericColumns, WORDS.year);
  const month = findNamedColumn(simpleColumns, WORDS.month);
  const day = findNamedColumn(numericColumns, WORDS.day);
  return year && month && day ? [[year, month, day]] : [];
}

/** More than one result means that the user must choose. */
export function listDateSources(columns: Column[]): DateSource[] {
  const dateColumns = narrowColumns(columns.filter(isDateColumn), [
    ({ words }) => !hasAnyWord(words, WORDS.secondaryDate),
    ({ header }) => isDateOrTimeName(header),
    ({ sample }) => new Set(sample).size > 1,
    ({ words }) => !words.includes('utc') && !words.includes('gmt'),
    ({ sample }) => !sample.some(isSerialNumber),
    ({ words }) => words.length === 1 && WORDS.date.has(words[0]),
  ]);
  const groups =
    dateColumns.length > 0 ? dateColumns.map(column => [column]) : findSplitDateColumns(columns);
  return groups.map(group => ({ columns: group, timeColumn: findTimeColumn(columns, group) }));
}

export function getDateText(row: Row, { columns }: DateSource): string {
  return columns
    .map(column => getCell(row, column))
    .join(' ')
    .trim();
}
