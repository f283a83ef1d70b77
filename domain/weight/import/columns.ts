import { getHeaderWords } from './headers';
import type { ColumnChoice, Row } from './import.type';
import { sampleEvenly } from './rows';
import { hasAnyWord } from './vocabulary';

const MAX_COLUMN_COUNT = 250;
const SAMPLE_SIZE = 40;
const SAMPLED_ROW_COUNT = 400;

export interface Column {
  index: number;
  header: string;
  words: string[];
  /** Non-empty cells from all over the column. */
  sample: string[];
  /** How many of the sampled rows have a value in it. */
  filledCount: number;
}

export function getCell({ cells }: Row, column: Column | undefined): string {
  return (column && cells[column.index]) ?? '';
}

function listFilledCells(rows: Row[], index: number): string[] {
  return rows.filter(row => row.cells[index]).map(row => row.cells[index]);
}

/** Lists the columns that have any content. */
export function listColumns(headers: string[], rows: Row[]): Column[] {
  const sampledRows = sampleEvenly(rows, SAMPLED_ROW_COUNT);
  const columnCount = Math.max(headers.length, ...sampledRows.map(row => row.cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_unused, index) => {
    const header = headers[index] ?? '';
    const sampledCells = listFilledCells(sampledRows, index);
    const cells = sampledCells.length > 0 ? sampledCells : listFilledCells(rows, index);
    return {
      index,
      header,
      words: getHeaderWords(header),
      filledCount: sampledCells.filter(cell => /[1-9]/.test(cell)).length,
      sample: sampleEvenly(cells, SAMPLE_SIZE),
    };
  }).filter(column => column.sample.length > 0);
}

/** Tests the cells that have a digit, so that placeholders such as "n/a" do not count. */
export function hasMostly(column: Column, isMatch: (cell: string) => unknown): boolean {
  const cells = column.sample.filter(cell => /\d/.test(cell));
  return cells.length > 0 && cells.filter(cell => isMatch(cell)).length * 2 >= cells.length;
}

export function findNamedColumn(columns: Column[], vocabulary: Set<string>): Column | undefined {
  return columns.find(column => hasAnyWord(column.words, vocabulary));
}

/** Applies each preference in turn, skipping one that would leave no column. */
export function narrowColumns(
  columns: Column[],
  preferences: ((column: Column) => unknown)[],
): Column[] {
  return preferences.reduce((remaining, isPreferred) => {
    const preferred = remaining.filter(isPreferred);
    return preferred.length > 0 ? preferred : remaining;
  }, columns);
}

export function toColumnChoice({ index, header, sample }: Column): ColumnChoice {
  return { index, header, example: sample.find(cell => /\d/.test(cell)) ?? sample[0] };
}
