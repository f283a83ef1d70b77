import type { WeightEntry } from '../../records/kinds/weight';
import { getDatePart, type LocalDate } from '../../time/localTime';
import { UNKNOWN_TIME, type WeightPoint } from '../reading';
import type { FileReading, ImportProblem, Steps, WeightFile } from './import.type';
import { visitInSteps } from './steps';

const IMPORTED_ID_PATTERN = /^weight_(\d+)_(\d+-\d+)_\d+$/;

export interface ImportPlan {
  /** Oldest first. */
  additions: FileReading[];
  skippedLines: ImportProblem[];
}

/** Ignores seconds, which spreadsheets drop when they save a file again. */
function getReadingKey({ at, kg }: WeightPoint): string {
  return `${at.slice(0, 16).replace(/\D/g, '')}-${Math.round(kg * 10)}`;
}

/**
 * The id names the import and the reading as the file had it. The index alone can then list and
 * undo imports, and a reading that was edited since is not imported again.
 */
export function createImportedRecord(
  { line, date, ...data }: FileReading,
  importedAtMs: number,
): { id: string; data: WeightEntry } {
  return { id: `weight_${importedAtMs}_${getReadingKey(data)}_${line}`, data };
}

export function parseImportedId(
  id: string,
): { importedAtMs: number; readingKey: string } | undefined {
  const match = IMPORTED_ID_PATTERN.exec(id);
  return match ? { importedAtMs: Number(match[1]), readingKey: match[2] } : undefined;
}

/** A saved reading also matches a row that has its date and weight but no time. */
export function listSavedKeys({ at, kg }: WeightEntry): string[] {
  return [
    getReadingKey({ at, kg }),
    getReadingKey({ at: `${getDatePart(at)}T${UNKNOWN_TIME}`, kg }),
  ];
}

export function* planImport(
  file: WeightFile,
  savedKeys: ReadonlySet<string>,
  today: LocalDate,
): Steps<ImportPlan> {
  const additions: FileReading[] = [];
  const skippedLines = [...file.problems];
  const lineByContent = new Map<string, number>();

  function findSkipReason(reading: FileReading, content: string): string | undefined {
    if (reading.date > today) return 'date is in the future';
    if (savedKeys.has(getReadingKey(reading))) return 'already saved';
    return lineByContent.has(content) ? `repeats line ${lineByContent.get(content)}` : undefined;
  }

  yield* visitInSteps(file.readings, reading => {
    const content = `${reading.at} ${reading.enteredValue} ${reading.note}`;
    const message = findSkipReason(reading, content);
    if (message) {
      skippedLines.push({ line: reading.line, message });
    } else {
      additions.push(reading);
      lineByContent.set(content, reading.line);
    }
  });
  return { additions, skippedLines: skippedLines.sort((left, right) => left.line - right.line) };
}
