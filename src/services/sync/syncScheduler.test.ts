import { createSymptomData, openTestDevice } from '../../../test/support/testDevice';
import { SyncScheduler, getBackoffMs } from './syncScheduler.service';

let device;
let scheduler;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await openTestDevice();
  scheduler = new SyncScheduler(device);
  await device.store.create('symptom', createSymptomData());
});

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

test.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [3, 1, 8000],
  [30, 1, 300_000],
])('failure %i with random %i backs off %i ms', (failureCount, random, expectedMs) => {
  expect(getBackoffMs(failureCount, random)).toBe(expectedMs);
});

test('a local change is pushed without a manual sync', async () => {
  await scheduler.handleLocalChange();
  await jest.advanceTimersByTimeAsync(300);
  expect(device.remote.documents.size).toBe(1);
});

test('a failed sync is retried after the backoff', async () => {
  jest.spyOn(device.remote, 'pullPage').mockRejectedValueOnce(new Error('offline'));
  await scheduler.syncNow();
  expect(scheduler.status.get().failureCount).toBe(1);

  await jest.advanceTimersByTimeAsync(2000);
  expect(scheduler.status.get()).toMatchObject({ failureCount: 0, unsynced: { pending: 0 } });
});

test('a refused record is reported, then retried by the periodic sync', async () => {
  jest.spyOn(device.remote, 'pushBatch').mockRejectedValueOnce(new Error('permission-denied'));
  await scheduler.syncNow();
  expect(scheduler.status.get().unsynced).toEqual({ pending: 0, refused: 1 });

  await jest.advanceTimersByTimeAsync(120_000);
  expect(device.remote.documents.size).toBe(1);
});
