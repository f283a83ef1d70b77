import { addLocalDays } from '../../../domain/time/localTime';
import { evaluateLossWatch } from '../../../domain/weight/lossWatch';
import { createMeasurement } from '../../../domain/weight/units';
import { openTestDevice } from '../../../test/support/testDevice';
import { previewImport, readPickedFile, saveImport, undoImport } from './import.service';
import { listWeightRecords, loadRecentReadings } from './readings.service';

const TODAY = '2026-06-20';
const TYPED_ENTRY = { at: '2026-06-01T07:00:42', ...createMeasurement(70, 'kg') };

let store;

beforeEach(async () => {
  ({ store } = await openTestDevice());
});

async function importLines(lines, importedAtMs = 1, onProgress = undefined) {
  const text = ['Date,Weight (kg)', ...lines].join('\n');
  const { plan } = await previewImport(store, { text, answers: {}, today: TODAY });
  await saveImport(store, plan, importedAtMs, onProgress);
  return plan;
}

async function listSavedTimes() {
  return (await listWeightRecords(store)).map(record => record.data.at);
}

describe('field report 7', () => {
  const LINES = ['2026-06-18,70.0', '2026-06-19,1997', '2026-06-20,69.8'];

  test('an impossible weight is skipped with a reason', async () => {
    expect(await importLines(LINES)).toMatchObject({
      additions: [{ kg: 70 }, { kg: 69.8 }],
      skippedLines: [{ line: 3, message: '1997 is outside 20 to 400 kg' }],
    });
  });

  test('an impossible weight causes no loss warning', async () => {
    await importLines(LINES);
    const context = { body: {}, settings: {}, today: TODAY };
    expect(evaluateLossWatch(await loadRecentReadings(store), context)).toEqual({});
  });
});

test('field report 10: importing twice keeps the times and adds nothing', async () => {
  const lines = ['2026-06-01 07:00,70', '2026-06-01 21:00,70'];
  await importLines(lines, 1);
  await importLines(lines, 2);
  expect(await listSavedTimes()).toEqual(['2026-06-01T07:00:00', '2026-06-01T21:00:00']);
});

test('field report 12: a long import reports progress between short writes', async () => {
  const onProgress = jest.fn();
  await importLines(
    Array.from({ length: 3650 }, (_, index) => `${addLocalDays(TODAY, -index)},70`),
    1,
    onProgress,
  );
  expect(await listSavedTimes()).toHaveLength(3650);
  expect(onProgress).toHaveBeenCalledTimes(37);
});

test.each([
  ['2026-06-01 07:00,70', 'already saved'],
  ['2026-06-01,70', 'already saved'],
  ['2026-06-21,70', 'date is in the future'],
  ['2026-05-01,71', 'repeats line 2'],
])('skips "%s": %s', async (line, message) => {
  await store.create('weight', TYPED_ENTRY);
  expect((await importLines(['2026-05-01,71', line])).skippedLines).toEqual([{ line: 3, message }]);
});

test('does not import a reading again after the user corrected it', async () => {
  await importLines(['2026-05-01,97'], 1);
  await store.update((await store.list('weight'))[0], createMeasurement(79, 'kg'));
  expect((await importLines(['2026-05-01,97'], 2)).additions).toEqual([]);
});

test('saving one plan twice adds no duplicates', async () => {
  await saveImport(store, await importLines(['2026-05-01,71'], 1), 1);
  expect(await listSavedTimes()).toHaveLength(1);
});

test('undo removes only the readings of that import', async () => {
  await store.create('weight', TYPED_ENTRY);
  await importLines(['2026-05-01 08:00,71'], 1);
  await importLines(['2026-05-01 08:00,71', '2026-05-02 08:00,71'], 2);
  await undoImport(store, 2);
  expect(await listSavedTimes()).toEqual(['2026-05-01T08:00:00', TYPED_ENTRY.at]);
});

test('refuses a file over 10 MB without reading it', async () => {
  const file = { sizeBytes: 11_000_000, readText: jest.fn(), release: jest.fn() };
  await expect(readPickedFile(file)).rejects.toMatchObject({
    displayMessage: expect.stringContaining('over 10 MB'),
  });
  expect(file.readText).not.toHaveBeenCalled();
});
