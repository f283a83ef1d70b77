import { parseDateCell } from './dateCell';
import { isDateOrTimeName, isPlainDateName, isUnitName, matchWeightName } from './headers';
import type { Row } from './import.type';
import { parseWeightCell } from './weightCell';

const MAX_TITLE_ROW_COUNT = 100;

export interface Table {
  /** Rows above the header. */
  titleRows: Row[];
  /** Empty when the file has no header. */
  headers: string[];
  rows: Row[];
  /** Rows of the file's other tables. */
  otherRows: Row[];
}

interface Section {
  headers: string[];
  rows: Row[];
}

export function countFilledCells({ cells }: Row): number {
  return cells.filter(cell => cell !== '').length;
}

function hasValue({ cells }: Row): boolean {
  return cells.some(
    cell => /^\d[^a-z]*$/i.test(cell) || parseWeightCell(cell) || parseDateCell(cell),
  );
}

function isDataRow(row: Row): boolean {
  return row.cells.some(parseDateCell) && row.cells.some(cell => parseWeightCell(cell, 'st'));
}

function isHeaderRow(row: Row): boolean {
  if (hasValue(row) || countFilledCells(row) < 2) return false;
  // Without a weight's name beside it, a remark such as "day off" must not start a new table.
  return row.cells.some(row.cells.some(matchWeightName) ? isDateOrTimeName : isPlainDateName);
}

/** Appends a second header row, such as one that holds the units, to the first. */
function mergeUnitRow(table: Table): Table {
  const [firstRow] = table.rows;
  if (!firstRow || hasValue(firstRow) || !firstRow.cells.some(isUnitName)) return table;
  const columnCount = Math.max(table.headers.length, firstRow.cells.length);
  const headers = Array.from({ length: columnCount }, (_unused, index) =>
    `${table.headers[index] ?? ''} ${firstRow.cells[index] ?? ''}`.trim(),
  );
  return { ...table, headers, rows: table.rows.slice(1) };
}

/** For a file with no header, or one in an unknown language. */
function findUnnamedTable(rows: Row[]): Table {
  const startIndex = Math.max(0, rows.slice(0, MAX_TITLE_ROW_COUNT).findIndex(isDataRow));
  const leadingRows = rows.slice(0, startIndex);
  const titleRows = leadingRows.filter(row => !hasValue(row));
  const lastTitleRow = titleRows[titleRows.length - 1];
  const hasHeader =
    lastTitleRow?.cells.length >= countFilledCells(rows[startIndex]) &&
    countFilledCells(lastTitleRow) > 1;
  return {
    titleRows: hasHeader ? titleRows.slice(0, -1) : titleRows,
    headers: hasHeader ? lastTitleRow.cells : [],
    rows: [...leadingRows.filter(hasValue), ...rows.slice(startIndex)],
    otherRows: [],
  };
}

/** Finds the table of weights in a file that may have titles, repeated headers and other tables. */
export function findTable(rows: Row[], delimiter: string): Table {
  const leadingRows: Row[] = [];
  const sectionsByHeader = new Map<string, Section>();
  let currentRows = leadingRows;
  for (const row of rows) {
    // Split at spaces, a comment that mentions "date" would look like a header.
    const isComment = delimiter === ' ' && row.cells[0] === '#';
    if (isComment || !isHeaderRow(row)) {
      currentRows.push(row);
      continue;
    }
    const key = row.cells.join().toLowerCase();
    const section = sectionsByHeader.get(key) ?? { headers: row.cells, rows: [] };
    sectionsByHeader.set(key, section);
    currentRows = section.rows;
  }

  const sections = [...sectionsByHeader.values()]
    .filter(section => section.rows.some(hasValue))
    .sort((left, right) => right.rows.length - left.rows.length);
  const chosen = sections.find(({ headers }) => headers.some(matchWeightName)) ?? sections[0];
  if (!chosen) return findUnnamedTable(rows);
  const otherRows = [
    ...leadingRows.filter(isDataRow),
    ...sections.flatMap(section => (section === chosen ? [] : section.rows)),
  ];
  return mergeUnitRow({
    ...chosen,
    titleRows: leadingRows.slice(0, MAX_TITLE_ROW_COUNT),
    otherRows,
  });
}
