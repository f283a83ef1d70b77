import { MAX_NOTE_LENGTH } from '../../records/kinds/weight';
import { getDatePart } from '../../time/localTime';
import { unescapeFormula } from '../exportCsv';
import { WEIGHT_LIMIT_TEXTS, getExactKg, isWithinWeightLimits } from '../units';
import { getCell } from './columns';
import { parseDateCell, resolveDateCell, type DateCell } from './dateCell';
import { getDateText } from './dateColumns';
import { DateOrderEvidence } from './dateOrder';
import { getHeaderWords } from './headers';
import type { DateOrder, FileReading, FileUnit, ImportProblem, Row } from './import.type';
import type { Layout } from './layout';
import { countFilledCells } from './table';
import { isClockTime, parseTimeCell } from './timeCell';
import { WORDS, findStatedUnit } from './vocabulary';
import { convertFileValue, parseWeightCell } from './weightCell';
import { getWeightText } from './weightColumns';

const PLACEHOLDER_PATTERN = /^-+$/;
const UNRECOGNISED_DATE = 'date not recognised';
const UNRECOGNISED_WEIGHT = 'weight not recognised';

/** A row whose date order and unit may still be open. */
export interface ParsedRow {
  line: number;
  dateCell: DateCell;
  weightText: string;
  unit?: FileUnit;
  note?: string;
  isConfirmed?: true;
}

function isAffirmative(text: string): boolean {
  return text === '1' || WORDS.affirmative.has(text.toLowerCase());
}

function describeDateFailure(dateText: string): string {
  if (dateText === '') return 'no date';
  // U+FFFD replaces each byte that was not UTF-8, such as the accent of a month's name.
  return dateText.includes('\uFFFD')
    ? 'date has unreadable letters; save the file as CSV (UTF-8)'
    : UNRECOGNISED_DATE;
}

/** Parses the rows of one table in file order, because a date can apply to the rows below it. */
export class RowParser {
  readonly dateEvidence = new DateOrderEvidence();
  private precedingDate?: DateCell;

  constructor(
    private readonly layout: Layout,
    private readonly headers: string[],
    private readonly delimiter: string,
  ) {}

  /** Returns undefined for a row that only gives the date of the rows below it. */
  parseRow(row: Row, nextRow?: Row): ParsedRow | ImportProblem | undefined {
    const { line } = row;
    const { weight, noteColumn, confirmedColumn, deletedColumn } = this.layout;
    const date = this.readDate(row);
    const isDateHeading =
      date &&
      nextRow &&
      countFilledCells(row) === 1 &&
      isClockTime(getDateText(nextRow, this.layout.date));
    if (isDateHeading) return undefined;
    if (this.layout.otherPeopleRows.has(row)) return { line, message: "another person's reading" };

    const weightText = getWeightText(row, weight);
    if (!/[1-9]/.test(weightText)) return { line, message: 'no weight' };
    if (!date) return { line, message: describeDateFailure(getDateText(row, this.layout.date)) };
    const weightCell = parseWeightCell(weightText, 'st');
    if (!weightCell) return { line, message: UNRECOGNISED_WEIGHT };
    if (this.hasSplitDecimal(row))
      return { line, message: 'a comma splits the weight across two columns; use a point instead' };
    if (isAffirmative(getCell(row, deletedColumn))) return { line, message: 'marked as deleted' };

    const unitText = weight.headerUnit ? '' : getCell(row, weight.unitColumn);
    const columnUnit = unitText ? findStatedUnit(getHeaderWords(unitText)) : weight.headerUnit;
    if (unitText && !columnUnit) return { line, message: 'unit not recognised' };
    const note = unescapeFormula(getCell(row, noteColumn).replace(PLACEHOLDER_PATTERN, ''));
    if (note.length > MAX_NOTE_LENGTH)
      return { line, message: `note longer than ${MAX_NOTE_LENGTH} characters` };

    return {
      line,
      dateCell: date,
      weightText,
      unit: parseWeightCell(weightText)?.unit ?? columnUnit,
      note: note || undefined,
      isConfirmed: isAffirmative(getCell(row, confirmedColumn)) || undefined,
    };
  }

  private readDate(row: Row): DateCell | undefined {
    const text = getDateText(row, this.layout.date);
    const cell = parseDateCell(text);
    if (cell) this.dateEvidence.addCell(text, cell);
    const holdsOnlyTime = !cell && isClockTime(text);
    const timeOfDay = parseTimeCell(
      holdsOnlyTime ? text : getCell(row, this.layout.date.timeColumn),
    );
    const continuesPrecedingDate = holdsOnlyTime || (text === '' && timeOfDay !== undefined);
    if (!continuesPrecedingDate) this.precedingDate = cell;
    const date = this.precedingDate;
    return date && timeOfDay ? { ...date, timeOfDay } : date;
  }

  /** Detects an unquoted "72,4" in a comma-separated row, which would otherwise read as 72. */
  private hasSplitDecimal({ cells }: Row): boolean {
    const { weight, noteColumn } = this.layout;
    const { index } = weight.column;
    if (this.delimiter !== ',' || weight.poundsColumn) return false;
    if (!/^\d+,\d{1,2}( ?[a-z]{2,3})?$/i.test(`${cells[index]},${cells[index + 1]}`)) return false;
    return (
      cells.length > this.headers.length ||
      !this.headers[index + 1] ||
      noteColumn?.index === index + 1
    );
  }
}

export function completeRow(
  { line, dateCell, weightText, unit: rowUnit, note, isConfirmed }: ParsedRow,
  dateOrder: DateOrder,
  defaultUnit: FileUnit | undefined,
): FileReading | ImportProblem {
  const at = resolveDateCell(dateCell, dateOrder);
  if (!at) return { line, message: UNRECOGNISED_DATE };
  const unit = rowUnit ?? defaultUnit;
  const weightCell = parseWeightCell(weightText, unit);
  if (!weightCell || !unit) return { line, message: UNRECOGNISED_WEIGHT };
  const measurement = convertFileValue(weightCell.value, unit);
  if (!isWithinWeightLimits(getExactKg(measurement))) {
    const limits = WEIGHT_LIMIT_TEXTS[unit === 'st' ? unit : measurement.enteredUnit];
    return { line, message: `${weightText} is outside ${limits}` };
  }
  return { line, at, date: getDatePart(at), ...measurement, note, isConfirmed };
}
