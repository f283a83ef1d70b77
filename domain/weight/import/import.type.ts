import type { WeightEntry, WeightUnit } from '../../records/kinds/weight';
import type { LocalDate } from '../../time/localTime';

/** A long computation that yields its progress, from 0 to 1, wherever the caller may pause it. */
export type Steps<Result> = Generator<number, Result, void>;

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type FileUnit = WeightUnit | 'g' | 'jin';

export interface Row {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  cells: string[];
}

export interface ImportAnswers {
  unit?: WeightUnit;
  dateOrder?: DateOrder;
  /** 0-based column indexes. */
  dateColumn?: number;
  weightColumn?: number;
  /** One of the question's choices. The empty string selects the rows that name nobody. */
  person?: string;
  /** Settles the `person` question for a file whose labels all mean the user. */
  ownsAllReadings?: boolean;
}

export interface ColumnChoice {
  index: number;
  header: string;
  example: string;
}

/** `answer` names the field of `ImportAnswers` that settles the question. */
export type ImportQuestion =
  | { answer: 'unit'; example: string }
  | { answer: 'dateOrder'; example: string; choices: { order: DateOrder; date?: LocalDate }[] }
  | { answer: 'dateColumn' | 'weightColumn'; choices: ColumnChoice[] }
  | { answer: 'person'; choices: string[] };

export interface FileReading extends WeightEntry {
  date: LocalDate;
  line: number;
}

export interface ImportProblem {
  /** 0 when the problem concerns the whole file. */
  line: number;
  message: string;
}

export interface WeightFile {
  /** Oldest first. Empty while any question is open. */
  readings: FileReading[];
  problems: ImportProblem[];
  needs: ('unit' | 'dateOrder' | 'columns')[];
  questions: ImportQuestion[];
}
