import { splitIntoChunks } from '../../../domain/collections';
import { DisplayableError } from '../../../domain/errors';
import type { LocalDate } from '../../../domain/time/localTime';
import { readWeightFileInSteps } from '../../../domain/weight';
import type {
  FileReading,
  ImportAnswers,
  ImportQuestion,
  Steps,
} from '../../../domain/weight/import/import.type';
import {
  createImportedRecord,
  listSavedKeys,
  parseImportedId,
  planImport,
  type ImportPlan,
} from '../../../domain/weight/import/importPlan';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '../../../domain/weight/import/limits';
import { visitInSteps } from '../../../domain/weight/import/steps';
import { yieldToEventLoop } from '../../helpers/async.helper';
import type { PickedFile } from '../../ports/filePicker';
import type { RecordStore } from '../../storage/recordStore';
import type { PastImport, ProgressListener } from '../../types/weight.type';
import { listWeightRecords } from './readings.service';

const WRITE_CHUNK_SIZE = 100;
const TIME_SLICE_MS = 30;

async function runSteps<Result>(
  steps: Steps<Result>,
  onProgress?: ProgressListener,
): Promise<Result> {
  let sliceStartMs = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}

async function writeInChunks<Item>(
  items: Item[],
  writeChunk: (chunk: Item[]) => Promise<unknown>,
  onProgress?: ProgressListener,
): Promise<void> {
  const chunks = splitIntoChunks(items, WRITE_CHUNK_SIZE);
  for (const [index, chunk] of chunks.entries()) {
    await writeChunk(chunk);
    onProgress?.((index + 1) / chunks.length);
    await yieldToEventLoop();
  }
}

/** Refuses an oversized file without reading it, and always deletes the temporary copy. */
export async function readPickedFile(file: PickedFile): Promise<string> {
  try {
    if (file.sizeBytes > MAX_FILE_BYTES) {
      throw new DisplayableError(
        `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_BYTES}`,
        FILE_TOO_LARGE_MESSAGE,
      );
    }
    return await file.readText();
  } finally {
    await file.release();
  }
}

async function loadSavedKeys(store: RecordStore, readings: FileReading[]): Promise<Set<string>> {
  if (readings.length === 0) return new Set();
  const range = { from: readings[0].date, to: readings[readings.length - 1].date };
  const index = await store.listIndex('weight');
  const keys = new Set(index.flatMap(({ id }) => parseImportedId(id)?.readingKey ?? []));
  const records = await listWeightRecords(store, range);
  await runSteps(
    visitInSteps(records, ({ data }) => listSavedKeys(data).forEach(key => keys.add(key))),
  );
  return keys;
}

/** Reads `text` and compares it with the saved readings. Writes nothing. */
export async function previewImport(
  store: RecordStore,
  request: { text: string; answers: ImportAnswers; today: LocalDate },
  onProgress?: ProgressListener,
): Promise<{ plan: ImportPlan } | { question: ImportQuestion }> {
  const file = await runSteps(readWeightFileInSteps(request.text, request.answers), onProgress);
  const refusal = file.problems.find(problem => problem.line === 0);
  if (refusal) throw new DisplayableError('readWeightFile refused the file', refusal.message);
  if (file.questions.length > 0) return { question: file.questions[0] };
  const savedKeys = await loadSavedKeys(store, file.readings);
  return { plan: await runSteps(planImport(file, savedKeys, request.today)) };
}

/** Idempotent for one `importedAtMs`, so a retry after a failed write adds no duplicates. */
export function saveImport(
  store: RecordStore,
  { additions }: ImportPlan,
  importedAtMs: number,
  onProgress?: ProgressListener,
): Promise<void> {
  const createRecords = (readings: FileReading[]): Promise<unknown> =>
    store.createMany(
      'weight',
      readings.map(reading => createImportedRecord(reading, importedAtMs)),
    );
  return writeInChunks(additions, createRecords, onProgress);
}

/** Lists the imports that still have readings, newest first. */
export async function listPastImports(store: RecordStore): Promise<PastImport[]> {
  const importsByTime = new Map<number, PastImport>();
  for (const { id } of await store.listIndex('weight')) {
    const importedAtMs = parseImportedId(id)?.importedAtMs;
    if (importedAtMs === undefined) continue;
    const pastImport = importsByTime.get(importedAtMs) ?? { importedAtMs, recordIds: [] };
    pastImport.recordIds.push(id);
    importsByTime.set(importedAtMs, pastImport);
  }
  return [...importsByTime.values()].sort((left, right) => right.importedAtMs - left.importedAtMs);
}

export async function undoImport(
  store: RecordStore,
  importedAtMs: number,
  onProgress?: ProgressListener,
): Promise<void> {
  const pastImports = await listPastImports(store);
  const recordIds = pastImports.find(item => item.importedAtMs === importedAtMs)?.recordIds ?? [];
  await writeInChunks(recordIds, ids => store.remove(ids), onProgress);
}
