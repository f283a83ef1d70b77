import { getCell, type Column } from './columns';
import { getDateText, type DateSource } from './dateColumns';
import { isPersonName } from './headers';
import type { Row } from './import.type';
import { sampleEvenly } from './rows';
import type { Table } from './table';
import { parseWeightCell } from './weightCell';
import { getWeightText, type WeightSource } from './weightColumns';

// Two unique ids are as likely to number two people as two rows.
const MIN_ROW_ID_COUNT = 3;
const MAX_SAME_PERSON_RATIO = 1.04;
const LABEL_CHANGE_SAMPLE_SIZE = 40;
const HEADING_PATTERN = /^([^\d:]+):[:\s]*(.+)$/;

interface Sources {
  /** The rows that should each hold a weight. */
  rows: Row[];
  /** The columns that have no other purpose. */
  columns: Column[];
  date: DateSource;
  weight: WeightSource;
}

function joinLabels(labels: string[]): string {
  return labels.filter(Boolean).join(' · ');
}

function hasWeightJump(rows: Row[], weight: WeightSource): boolean {
  const [first, second] = rows.map(row => parseWeightCell(getWeightText(row, weight), 'st'));
  const [firstUnit, secondUnit] = rows.map(row => getCell(row, weight.unitColumn));
  if (!first || !second || first.unit !== second.unit || firstUnit !== secondUnit) return false;
  return Math.max(first.value / second.value, second.value / first.value) > MAX_SAME_PERSON_RATIO;
}

/** True when the weight jumps at most of the places where `labels` changes. */
function separatesWeights(labels: string[], readings: Row[], weight: WeightSource): boolean {
  const changeIndexes = [...labels.keys()].filter(
    index => index > 0 && labels[index] !== labels[index - 1],
  );
  const sample = sampleEvenly(changeIndexes, LABEL_CHANGE_SAMPLE_SIZE);
  const jumps = sample.filter(index => hasWeightJump(readings.slice(index - 1, index + 1), weight));
  return jumps.length * 2 >= sample.length;
}

function hasRepeatedId(ids: string[], readings: Row[]): boolean {
  const distinctRows = new Set(readings.map(row => row.cells.join()));
  return new Set(ids).size < distinctRows.size;
}

function identifiesPeople(column: Column, readings: Row[], weight: WeightSource): boolean {
  const isNamed = isPersonName(column.header);
  const isId = column.words.join() === 'id';
  const isText = column.sample.every(cell => /^[^\d+.-]/.test(cell));
  if (!isNamed && !isId && !isText) return false;

  const labels = readings.map(row => getCell(row, column));
  if (new Set(labels).size < 2) return false;
  if (isNamed) return true;
  if (isId && (readings.length < MIN_ROW_ID_COUNT || hasRepeatedId(labels, readings))) return true;
  return labels.every(Boolean) && separatesWeights(labels, readings, weight);
}

/** Maps each row to the values of the headings above it, such as "Name: Bo". */
function mapRowsToHeadings({ titleRows, rows }: Table): Map<Row, string> {
  const valuesByField = new Map<string, string>();
  const headingByRow = new Map<Row, string>();
  let heading = '';
  for (const row of [...titleRows, ...rows]) {
    const cells = row.cells.filter(Boolean);
    const match = cells.length <= 2 ? HEADING_PATTERN.exec(cells.join(':')) : null;
    if (match && isPersonName(match[1])) {
      valuesByField.set(match[1], match[2]);
      heading = joinLabels([...valuesByField.values()]);
    }
    if (heading) headingByRow.set(row, heading);
  }
  return headingByRow;
}

/** Replaces each label with the first one that differs only in case, encoding or a final point. */
function unifySpellings(labels: string[]): string[] {
  const spellingByKey = new Map<string, string>();
  return labels.map(label => {
    const key = label.normalize('NFKC').toLowerCase().replace(/\.$/, '');
    const spelling = spellingByKey.get(key) ?? label;
    spellingByKey.set(key, spelling);
    return spelling;
  });
}

/**
 * Maps each dated row that has a weight or a name to a label that tells the file's people apart.
 * The label is empty where the file names nobody.
 */
export function mapReadingsToPeople(
  table: Table,
  { rows, columns, date, weight }: Sources,
): Map<Row, string> {
  const namedColumns = columns.filter(column => isPersonName(column.header));
  const readings = rows.filter(
    row =>
      /\d/.test(getDateText(row, date) + getCell(row, date.timeColumn)) &&
      (/[1-9]/.test(getWeightText(row, weight)) ||
        namedColumns.some(column => getCell(row, column))),
  );
  const personColumns = columns.filter(column => identifiesPeople(column, readings, weight));
  const headingByRow = mapRowsToHeadings(table);
  const labels = unifySpellings(
    readings.map(row =>
      joinLabels([
        headingByRow.get(row) ?? '',
        ...personColumns.map(column => getCell(row, column)),
      ]),
    ),
  );
  return new Map(readings.map((row, index) => [row, labels[index]]));
}
