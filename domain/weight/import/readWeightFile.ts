import { compareStrings } from '../../collections';
import type {
  FileReading,
  FileUnit,
  ImportAnswers,
  ImportQuestion,
  Steps,
  WeightFile,
} from './import.type';
import { resolveLayout, type Layout } from './layout';
import { findLinesRefusal, findTextRefusal } from './limits';
import { RowParser, completeRow, type ParsedRow } from './rowParser';
import { detectDelimiter, parseRows } from './rows';
import { runToCompletion, scaleProgress, visitInSteps } from './steps';
import { findTable } from './table';
import { mayBeStonesPointPounds } from './weightCell';

function createRefusal(message: string): WeightFile {
  return { readings: [], problems: [{ line: 0, message }], needs: [], questions: [] };
}

function createOpenResult(questions: ImportQuestion[]): WeightFile {
  const needs = questions.map(({ answer }) =>
    answer === 'unit' || answer === 'dateOrder' ? answer : 'columns',
  );
  return { readings: [], problems: [], needs, questions };
}

/** Rows without a unit take that of the other rows, provided that those agree. */
function findSharedUnit(rows: ParsedRow[]): FileUnit | undefined {
  const units = new Set(rows.map(row => row.unit));
  units.delete(undefined);
  return units.size === 1 ? [...units][0] : undefined;
}

function* readRows(layout: Layout, parser: RowParser, answers: ImportAnswers): Steps<WeightFile> {
  const problems = [...layout.excludedRows];
  const parsedRows: ParsedRow[] = [];
  const parsing = visitInSteps(layout.rows, (row, index) => {
    const result = parser.parseRow(row, layout.rows[index + 1]);
    if (result && 'message' in result) problems.push(result);
    else if (result) parsedRows.push(result);
  });
  yield* scaleProgress(parsing, 0, 0.6);

  const dateOrder = parser.dateEvidence.decideOrder(
    layout.date.columns[0].header,
    answers.dateOrder,
  );
  const defaultUnit = layout.fileUnit ?? findSharedUnit(parsedRows) ?? answers.unit;
  const rowWithoutUnit = defaultUnit ? undefined : parsedRows.find(row => !row.unit);
  const questions: ImportQuestion[] = rowWithoutUnit
    ? [{ answer: 'unit', example: rowWithoutUnit.weightText }]
    : [];
  if (typeof dateOrder !== 'string') return createOpenResult([...questions, dateOrder]);
  if (questions.length > 0) return createOpenResult(questions);

  const stoneRows = parsedRows.filter(row => (row.unit ?? defaultUnit) === 'st');
  if (mayBeStonesPointPounds(stoneRows.map(row => row.weightText))) {
    return createRefusal(
      'A weight such as 10.11 could be stones and pounds or a decimal. Write it as 10 st 11.',
    );
  }

  const readings: FileReading[] = [];
  const completion = visitInSteps(parsedRows, row => {
    const result = completeRow(row, dateOrder, defaultUnit);
    if ('message' in result) problems.push(result);
    else readings.push(result);
  });
  yield* scaleProgress(completion, 0.6, 1);
  readings.sort((left, right) => compareStrings(left.at, right.at) || left.line - right.line);
  problems.sort((left, right) => left.line - right.line);
  return { readings, problems, needs: [], questions: [] };
}

/** `readWeightFile` in short steps, so that the screen stays responsive during a long file. */
export function* readWeightFileInSteps(
  text: string,
  answers: ImportAnswers = {},
): Steps<WeightFile> {
  const textRefusal = findTextRefusal(text);
  if (textRefusal) return createRefusal(textRefusal);
  const lines = text.trimEnd().replace(/\r\n?/g, '\n').split('\n');
  const dataLines = lines.filter(line => /\d/.test(line));
  const linesRefusal = findLinesRefusal(lines, dataLines);
  if (linesRefusal) return createRefusal(linesRefusal);
  yield 0;

  const delimiter = detectDelimiter(dataLines);
  const rows = yield* scaleProgress(parseRows(lines, delimiter), 0, 0.2);
  const table = findTable(rows, delimiter);
  yield 0.2;
  const result = resolveLayout(table, answers);
  if ('refusal' in result) return createRefusal(result.refusal);
  if ('question' in result) return createOpenResult([result.question]);
  const parser = new RowParser(result.layout, table.headers, delimiter);
  return yield* scaleProgress(readRows(result.layout, parser, answers), 0.2, 1);
}

/** Reads any delimited weight history. `answers` settle only what the file itself leaves open. */
export function readWeightFile(text: string, answers?: ImportAnswers): WeightFile {
  return runToCompletion(readWeightFileInSteps(text, answers));
}
