import { listDecimalMarks, parseInterval, type DecimalMark, type Interval } from './parseInterval';
import { parseRow, type LabRow } from './parseRow';
import { isLikelyMisread } from './plausibility';

export type LabStatus = 'high' | 'low' | 'inRange' | 'unclear' | 'noRange';

export interface LabValue extends LabRow {
  status: LabStatus;
}

/** Returns both marks unless the report's other numbers show which one it uses. */
function listPossibleDecimalMarks(rows: LabRow[]): DecimalMark[] {
  const marks = new Set(
    rows
      .flatMap(({ reading }) => [reading?.value ?? '', reading?.range ?? ''])
      .flatMap(listDecimalMarks),
  );
  return marks.size === 1 ? [...marks] : ['.', ','];
}

function compareIntervals(value: Interval, range: Interval): LabStatus {
  const isValid = value.min <= value.max && range.min <= range.max;
  if (!isValid) return 'unclear';
  if (value.min > range.max) return 'high';
  if (value.max < range.min) return 'low';
  return value.min >= range.min && value.max <= range.max ? 'inRange' : 'unclear';
}

function getStatus({ name, reading }: LabRow, decimalMark: DecimalMark): LabStatus {
  if (!reading) return 'unclear';
  const { flag } = reading;
  if (reading.range === undefined) return flag === 'abnormal' ? 'unclear' : (flag ?? 'noRange');

  const value = parseInterval(reading.value, decimalMark);
  const range = parseInterval(reading.range, decimalMark);
  const status = compareIntervals(value, range);
  if (flag === status) return status;
  const contradictsFlag = flag === 'abnormal' ? status === 'inRange' : flag !== undefined;
  return contradictsFlag || isLikelyMisread(name, value, range) ? 'unclear' : status;
}

/** Compares each result with the range printed beside it. A doubtful line is `unclear`. */
export function findLabValues(reportText: string): LabValue[] {
  const rows = reportText.split(/[\r\n]+/).flatMap(line => parseRow(line) ?? []);
  const decimalMarks = listPossibleDecimalMarks(rows);
  return rows.map(row => {
    const [status, alternative = status] = decimalMarks.map(mark => getStatus(row, mark));
    return { ...row, status: status === alternative ? status : 'unclear' };
  });
}

export function isOutOfRange({ status }: LabValue): boolean {
  return status === 'high' || status === 'low';
}

export function isUncompared({ status }: LabValue): boolean {
  return status === 'unclear' || status === 'noRange';
}
