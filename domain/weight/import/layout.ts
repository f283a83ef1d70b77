import { findNamedColumn, listColumns, toColumnChoice, type Column } from './columns';
import { listDateSources, type DateSource } from './dateColumns';
import type { FileUnit, ImportAnswers, ImportProblem, ImportQuestion, Row } from './import.type';
import { mapReadingsToPeople } from './people';
import type { Table } from './table';
import { WORDS, findStatedUnit, hasAnyWord, splitWords } from './vocabulary';
import { findWeightMetricRows, listWeightSources, type WeightSource } from './weightColumns';

const MAX_PERSON_COUNT = 50;

export interface Layout {
  /** The rows that should each hold a weight. */
  rows: Row[];
  /** They stay in `rows`, because the date of one can apply to the rows below it. */
  otherPeopleRows: Set<Row>;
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

  const noteColumn = otherColumns.find(({ words }) => WORDS.note.has(words[words.length - 1]));
  const confirmedColumn = otherColumns.find(({ words }) => words.join() === 'confirmed');
  const deletedColumn = otherColumns.find(({ words }) => words.includes('deleted'));
  const unusedColumns = otherColumns.filter(
    column => ![weight.column, noteColumn, confirmedColumn, deletedColumn].includes(column),
  );
  const personByRow = answers.ownsAllReadings
    ? new Map<Row, string>()
    : mapReadingsToPeople(table, { rows: weightRows, columns: unusedColumns, date, weight });
  const people = [...new Set(personByRow.values())];
  const person = people.find(name => people.length === 1 || name === answers.person);
  if (people.length > 1 && person === undefined)
    return { question: { answer: 'person', choices: people.slice(0, MAX_PERSON_COUNT) } };

  const layout = {
    rows: weightRows,
    otherPeopleRows: new Set(
      [...personByRow.keys()].filter(row => personByRow.get(row) !== person),
    ),
    excludedRows: [
      ...listExcludedRows(table.otherRows, [], 'part of another table'),
      ...listExcludedRows(table.rows, weightRows, 'another kind of measurement'),
    ],
    date,
    weight,
    fileUnit: findTitleUnit(table.titleRows) ?? findCompositionUnit(table.headers),
    noteColumn,
    confirmedColumn,
    deletedColumn,
  };
  return { layout };
}
