import { POUNDS_PER_STONE } from '../units';
import { getCell, hasMostly, narrowColumns, type Column } from './columns';
import { getHeaderWords, isDateOrTimeName, isUnitName, matchWeightName } from './headers';
import type { FileUnit, Row } from './import.type';
import { WORDS, findStatedUnit, hasAnyWord } from './vocabulary';
import { parseWeightCell } from './weightCell';

// Spans stones to pounds, and only decides which unnamed columns could hold a weight.
const PLAUSIBLE_VALUES = { min: 3, max: 900 };
const MAX_METRIC_COUNT = 300;

export interface WeightSource {
  column: Column;
  /** The remainder, when `column` holds whole stones. */
  poundsColumn?: Column;
  unitColumn?: Column;
  headerUnit?: FileUnit;
}

/** Brackets may name the source, as in "Weight (My scales)". */
function isWeightMetric(name: string): boolean {
  const baseName = name.replace(/\(.*\)$/, '');
  return (
    matchWeightName(name) !== undefined &&
    matchWeightName(baseName) === 'exact' &&
    hasAnyWord(getHeaderWords(baseName), WORDS.weight)
  );
}

/** For a file with one row per measurement of any kind, returns the rows that are weights. */
export function findWeightMetricRows(columns: Column[], rows: Row[]): Row[] | undefined {
  if (columns.some(column => matchWeightName(column.header))) return undefined;
  for (const column of columns.filter(({ words }) => !hasAnyWord(words, WORDS.note))) {
    const names = [...new Set(rows.map(row => getCell(row, column)))];
    if (names.length > MAX_METRIC_COUNT) continue;
    const weightNames = names.filter(isWeightMetric);
    if (weightNames.length > 0)
      return rows.filter(row => weightNames.includes(getCell(row, column)));
  }
  return undefined;
}

function listValues(column: Column): number[] {
  return column.sample.flatMap(cell => parseWeightCell(cell, 'st')?.value || []);
}

function isPlausibleColumn(column: Column): boolean {
  const values = listValues(column);
  const plausibleValues = values.filter(
    value => value >= PLAUSIBLE_VALUES.min && value <= PLAUSIBLE_VALUES.max,
  );
  return plausibleValues.length * 2 > values.length && !isDateOrTimeName(column.header);
}

function hasUnitInCells(column: Column): boolean {
  return hasMostly(column, cell => parseWeightCell(cell)?.unit);
}

function findUnitColumn(columns: Column[], weightColumn: Column): Column | undefined {
  const statesUnit = (cell: string): boolean =>
    isUnitName(cell) ||
    (!/\d/.test(cell) &&
      matchWeightName(cell) === 'exact' &&
      !!findStatedUnit(getHeaderWords(cell)));
  const unitColumns = columns.filter(({ words, sample }) =>
    hasAnyWord(words, WORDS.unit) ? sample.some(statesUnit) : sample.every(statesUnit),
  );
  return narrowColumns(unitColumns, [
    ({ words }) => hasAnyWord(words, WORDS.weight),
    ({ index }) => index === weightColumn.index + 1,
  ])[0];
}

function createSource(column: Column, columns: Column[]): WeightSource {
  const headerUnit = findStatedUnit(column.words);
  const nextColumn = columns.find(({ index }) => index === column.index + 1);
  const hasRemainder =
    headerUnit === 'st' &&
    nextColumn !== undefined &&
    (findStatedUnit(nextColumn.words) === 'lb' || nextColumn.header === '') &&
    !hasAnyWord(nextColumn.words, WORDS.derived) &&
    listValues(column).every(Number.isInteger) &&
    hasMostly(nextColumn, cell => (parseWeightCell(cell)?.value ?? Infinity) <= POUNDS_PER_STONE);
  const poundsColumn = hasRemainder ? nextColumn : undefined;
  return { column, headerUnit, poundsColumn, unitColumn: findUnitColumn(columns, column) };
}

/** Columns that each state a different unit hold the same readings, so one of them is enough. */
function dropConvertedColumns(sources: WeightSource[]): WeightSource[] {
  const units = new Set(sources.map(source => source.headerUnit));
  if (units.size < sources.length || units.has(undefined)) return sources;
  const [fullest] = [...sources].sort(
    (left, right) =>
      right.column.filledCount - left.column.filledCount ||
      Number(left.headerUnit === 'st') - Number(right.headerUnit === 'st'),
  );
  return [fullest];
}

/** The user must choose among `sources` unless `isCertain`. */
export function listWeightSources(
  columns: Column[],
  isMetricTable: boolean,
): { sources: WeightSource[]; isCertain: boolean } {
  const allSources = columns
    .filter(column => listValues(column).length > 0)
    .map(column => createSource(column, columns));
  const sources = allSources.filter(
    ({ column }) => !allSources.some(other => other.poundsColumn === column),
  );
  const rules: ((source: WeightSource) => boolean)[] = [
    ({ column }) => matchWeightName(column.header) === 'exact',
    ({ column }) => matchWeightName(column.header) === 'qualified' && isPlausibleColumn(column),
    ({ column, unitColumn }) =>
      hasAnyWord(column.words, WORDS.value) &&
      (isMetricTable || !!unitColumn?.sample.every(isUnitName)),
    ({ column }) => column.header === '' && hasUnitInCells(column),
    ({ column }) => WORDS.measured.has(column.words.join()) && isPlausibleColumn(column),
  ];
  const matches = rules.map(rule => sources.filter(rule)).find(result => result.length > 0);
  if (matches) {
    const distinctSources = dropConvertedColumns(matches);
    return { sources: distinctSources, isCertain: distinctSources.length === 1 };
  }

  const candidates = sources.filter(({ column }) => isPlausibleColumn(column));
  const isSelfEvident = ({ column, headerUnit }: WeightSource): boolean =>
    !hasAnyWord(column.words, WORDS.derived) &&
    (column.header === '' ||
      WORDS.value.has(column.header.toLowerCase()) ||
      isMetricTable ||
      headerUnit !== undefined ||
      hasUnitInCells(column));
  return {
    sources: candidates,
    isCertain: candidates.length === 1 && isSelfEvident(candidates[0]),
  };
}

export function getWeightText(row: Row, { column, poundsColumn }: WeightSource): string {
  const text = getCell(row, column);
  if (!poundsColumn || text === '') return text;
  return `${parseFloat(text)} st ${getCell(row, poundsColumn) || 0}`;
}
