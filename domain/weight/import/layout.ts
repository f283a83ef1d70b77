import { findNamedColumn, getCell, listColumns, toColumnChoice, type Column } from './columns';
import { listDateSources, type DateSource } from './dateColumns';
import type { FileUnit, ImportAnswers, ImportProblem, ImportQuestion, Row } from './import.type';
import type { Table } from './table';
import { WORDS, findStatedUnit, hasAnyWord, splitWords } from './vocabulary';
import { findWeightMetricRows, listWeightSources, type WeightSource } from './weightColumns';

const MAX_PERSON_COUNT = 50;
const PERSON_QUALIFIERS = ['id', 'family', 'first', 'full'];

export interface Layout {
  /** The rows that should each hold one of the user's weights. */
  rows: Row[];
  excludedRows: ImportProblem[];
  date: DateSource;
  weight: WeightSource;
  /** A unit that the file states outside the weight column. */
  fileUnit?: FileUnit;
  noteColumn?: Column;
  confirmedColumn?: Column;
  deletedColumn?: Column;
}

type LayoutResult = { layout: Layout } | { question: ImportQuestion } | { refusal: string };

function findTitleUnit(titleRows: Row[]): FileUnit | undefined {
  const text = titleRows.map(row => row.cells.join(', ')).join('\n');
  // "Goal 70 kg" says nothing about the column, and "St" may be a saint or a street.
  const words = splitWords(text.replace(/\d ?[a-z]+/gi, ' '));
  return findStatedUnit(
    words.filter(
      (word, index) =>
        !['st', 'stone', 'g'].includes(word) ||
        [WORDS.unit, WORDS.weight, WORDS.neutral].some(group => group.has(words[index - 1])),
    ),
  );
}

/** Scales report fat mass and muscle mass in the same unit as the weight. */
function findCompositionUnit(headers: string[]): FileUnit | undefined {
  const massHeaders = headers
    .map(splitWords)
    .filter(
      words =>
        words.includes('mass') && hasAnyWord(words, WORDS.derived) && !words.includes('index'),
    );
  return findStatedUnit(massHeaders.flat());
}

function findPeople(
  columns: Column[],
  rows: Row[],
): { column: Column; names: string[] } | undefined {
  for (const column of columns) {
    const { words } = column;
    const isNamed = hasAnyWord(words, WORDS.person);
    const isCandidate = isNamed || words.join() === 'id';
    if (
      !isCandidate ||
      !words.every(word => WORDS.person.has(word) || PERSON_QUALIFIERS.includes(word))
    )
      continue;
    const names = [...new Set(rows.map(row => getCell(row, column)))].filter(Boolean);
    // A plain id identifies a person only when it repeats.
    if (names.length > 1 && (isNamed || names.length * 2 <= rows.length))
      return { column, names: names.slice(0, MAX_PERSON_COUNT) };
  }
  return undefined;
}

function listExcludedRows(rows: Row[], keptRows: Row[], message: string): ImportProblem[] {
  if (rows === keptRows) return [];
  const keptSet = new Set(keptRows);
  return rows.filter(row => !keptSet.has(row)).map(({ line }) => ({ line, message }));
}

/** Decides which rows and columns to read, from their names and contents. */
export function resolveLayout(table: Table, answers: ImportAnswers): LayoutResult {
  const tableColumns = listColumns(table.headers, table.rows);
  const metricRows = findWeightMetricRows(tableColumns, table.rows);
  const weightRows = metricRows ?? table.rows;
  const columns = metricRows ? listColumns(table.headers, metricRows) : tableColumns;

  const dateSources = listDateSources(columns);
  if (dateSources.length === 0)
    return { refusal: 'No column of dates was found. Each row needs a day, month and year.' };
  const date = dateSources.find(
    source => dateSources.length === 1 || source.columns[0].index === answers.dateColumn,
  );
  if (!date) {
    const choices = dateSources.map(source => toColumnChoice(source.columns[0]));
    return { question: { answer: 'dateColumn', choices } };
  }

  const otherColumns = columns.filter(
    column => !date.columns.includes(column) && column !== date.timeColumn,
  );
  const { sources, isCertain } = listWeightSources(otherColumns, metricRows !== undefined);
  if (sources.length === 0) return { refusal: 'No column of weights was found beside the dates.' };
  // In a training log, "Weight" is the load that was lifted.
  const needsAnswer = !isCertain || findNamedColumn(columns, WORDS.exercise) !== undefined;
  const weight = sources.find(
    ({ column }) => !needsAnswer || column.index === answers.weightColumn,
  );
  if (!weight) {
    const choices = sources.map(source => toColumnChoice(source.column));
    return { question: { answer: 'weightColumn', choices } };
  }

  const people = findPeople(otherColumns, weightRows);
  if (people && answers.person === undefined)
    return { question: { answer: 'person', choices: people.names } };
  const rows = people
    ? weightRows.filter(row => getCell(row, people.column) === answers.person)
    : weightRows;

  const layout = {
    rows,
    excludedRows: [
      ...listExcludedRows(table.otherRows, [], 'part of another table'),
      ...listExcludedRows(table.rows, weightRows, 'another kind of measurement'),
      ...listExcludedRows(weightRows, rows, "another person's reading"),
    ],
    date,
    weight,
    fileUnit: findTitleUnit(table.titleRows) ?? findCompositionUnit(table.headers),
    noteColumn: otherColumns.find(({ words }) => WORDS.note.has(words[words.length - 1])),
    confirmedColumn: otherColumns.find(({ words }) => words.join() === 'confirmed'),
    deletedColumn: otherColumns.find(({ words }) => words.includes('deleted')),
  };
  return { layout };
}
