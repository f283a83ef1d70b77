import { createMemoryFileStore } from '../../test/support/memoryPorts';
import { createBoundaryData } from '../../test/support/schemaValues';
import { openTestDevice } from '../../test/support/testDevice';
import { AttachmentCleanup, CLEANUP_DELAY_MS } from './attachmentCleanup.service';
import { AttachmentService } from './attachments.service';

const FILE_KEY = 'uid/record1.abcdef.pdf';
const UNDO_TOAST_MS = 8000;

let device;
let fileStore;
let attachments;
let sync;
let cleanup;
let report;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await openTestDevice();
  fileStore = createMemoryFileStore();
  attachments = new AttachmentService(fileStore, device.store, 'uid', device.localValues);
  sync = { syncNow: jest.fn(() => device.engine.sync()) };
  cleanup = new AttachmentCleanup(attachments, sync, { report: jest.fn() });
  await fileStore.put(FILE_KEY, 'file:///report.pdf');
  const data = { ...createBoundaryData('report', 'min'), fileKey: FILE_KEY };
  report = await device.store.create('report', data, 'record1');
  await device.engine.sync();
  device.store.subscribe(
    ['report'],
    ({ origin }) => origin !== 'push' && cleanup.scheduleCleanup(),
  );
});

afterEach(() => jest.useRealTimers());

test("a deleted record's file is deleted after the delay", async () => {
  await device.store.remove([report.id]);
  await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS);
  expect(fileStore.files.has(FILE_KEY)).toBe(false);
});

test("a deleted record's file is not listed as saved during the delay", async () => {
  await device.store.remove([report.id]);
  expect(await attachments.listKeys('saved')).toEqual([]);
});

test('an undo at the last moment keeps the file, although a cleanup was nearly due', async () => {
  cleanup.scheduleCleanup();
  await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS - 1);
  await device.store.remove([report.id]);
  await jest.advanceTimersByTimeAsync(UNDO_TOAST_MS);
  await device.store.restore([report]);
  await jest.runAllTimersAsync();
  expect(fileStore.files.has(FILE_KEY)).toBe(true);
});

test('a delete during a running cleanup gets its own delay', async () => {
  await fileStore.put('uid/record1.unused.pdf', 'file:///replaced.pdf');
  sync.syncNow.mockImplementationOnce(() => device.store.remove([report.id]));
  cleanup.scheduleCleanup();
  await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS + UNDO_TOAST_MS);
  expect(fileStore.files.has(FILE_KEY)).toBe(true);
});

test('an undo on another phone keeps the file, although its delete had arrived', async () => {
  const otherDevice = await openTestDevice({ remote: device.remote });
  await otherDevice.engine.sync();
  await otherDevice.store.remove([report.id]);
  await otherDevice.engine.sync();
  await device.engine.sync();
  await otherDevice.store.restore([report]);
  await otherDevice.engine.sync();

  await jest.runAllTimersAsync();
  expect(fileStore.files.has(FILE_KEY)).toBe(true);
});

test('stop deletes the file without the delay', async () => {
  await device.store.remove([report.id]);
  await cleanup.stop();
  expect(fileStore.files.has(FILE_KEY)).toBe(false);
});
