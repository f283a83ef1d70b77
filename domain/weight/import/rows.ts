import Papa from 'papaparse';
import { MAX_NOTE_LENGTH } from '../../records/kinds/weight';
import { parseDateCell } from './dateCell';
import type { Row, Steps } from './import.type';
import { convertSpacesToTabs } from './spacedText';
import { ROWS_PER_STEP } from './steps';
import { isClockTime } from './timeCell';
import { parseWeightCell } from './weightCell';

const DELIMITERS = [',', ';', '\t', '|', ' '];
const FULL_WIDTH_NUMBER_PATTERN = /^[０-９][，-：\d\s.,:/-]*$/;
const DELIMITER_SAMPLE_SIZE = 40;
const ROW_LINE_COUNTS = [1, 50, MAX_NOTE_LENGTH];

/** Returns at most `maxCount` items, spread evenly over `items`. */
export function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return items;
  return Array.from(
    { length: maxCount },
    (_unused, index) => items[Math.floor((index * items.length) / maxCount)],
  );
}

function parseLines(
  lines: string[],
  delimiter: string,
  maxRowCount = 0,
): Papa.ParseResult<string[]> {
  if (delimiter === ' ') return parseLines(lines.map(convertSpacesToTabs), '\t', maxRowCount);
  return Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n', preview: maxRowCount });
}

function cleanCell(cell: string): string {
  if (FULL_WIDTH_NUMBER_PATTERN.test(cell)) return cell.normalize('NFKC').trim();
  // Papa Parse keeps the quotes of a cell that has a space before its opening quote.
  return cell.startsWith(' ') ? cell.trim().replace(/^"(.*)"$/, '$1') : cell.trim();
}

function isValueCell(cell: string): boolean {
  return Boolean(parseWeightCell(cell) ?? parseDateCell(cell)) || isClockTime(cell);
}

/** Counts the characters that `delimiter` turns into dates, times and numbers. */
function scoreDelimiter(lines: string[], delimiter: string): number {
  return (
    lines
      .map(line => parseLines([line], delimiter).data[0]?.map(cleanCell) ?? [])
      // Any note has spaces, so they count only where they set a date apart.
      .filter(cells => cells.length > 1 && (delimiter !== ' ' || cells.some(parseDateCell)))
      .flatMap(cells => cells.filter(isValueCell))
      .join('')
      .replace(/\W/g, '').length
  );
}

/** Decimal commas and title rows defeat Papa Parse's own guess, which counts cells per row. */
export function detectDelimiter(lines: string[]): string {
  const sample = sampleEvenly(lines, DELIMITER_SAMPLE_SIZE);
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Parses one row. An unbalanced quote is dropped, so that it cannot swallow the following rows. */
function parseSingleRow(lines: string[], lineIndex: number, delimiter: string): string[] {
  for (const lineCount of ROW_LINE_COUNTS) {
    const { data, errors } = parseLines(
      lines.slice(lineIndex, lineIndex + lineCount),
      delimiter,
      1,
    );
    if (errors.length === 0) return data[0] ?? [];
    if (errors.some(error => error.code !== 'MissingQuotes')) break;
  }
  return parseLines([lines[lineIndex].replace(/"/g, '')], delimiter).data[0] ?? [];
}

/** A typed file can change its separator from line to line, such as from a tab to spaces. */
function splitUndividedRow(cells: string[]): string[] {
  const [text] = cells;
  if (cells.length !== 1 || !/^\d/.test(text) || parseDateCell(text)) return cells;
  const splitCells = convertSpacesToTabs(text.replace(/^([\d./-]{6,})[,;|]/, '$1 ')).split('\t');
  return parseDateCell(splitCells[0]) ? splitCells : cells;
}

/** Returns the rows that have any content. */
export function* parseRows(lines: string[], delimiter: string): Steps<Row[]> {
  const rows: Row[] = [];
  let lineIndex = 0;

  function appendRow(rawCells: string[]): void {
    const cells = splitUndividedRow(rawCells.map(cleanCell));
    if (cells.some(cell => cell !== '')) rows.push({ line: lineIndex + 1, cells });
    lineIndex += rawCells.join('').split('\n').length;
  }

  while (lineIndex < lines.length) {
    const endIndex = Math.min(lineIndex + ROWS_PER_STEP, lines.length);
    const { data, errors } = parseLines(lines.slice(lineIndex, endIndex), delimiter);
    if (errors.length === 0) data.forEach(appendRow);
    while (lineIndex < endIndex) appendRow(parseSingleRow(lines, lineIndex, delimiter));
    yield lineIndex / lines.length;
  }
  return rows;
}
