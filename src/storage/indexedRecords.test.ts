import { KIND_DEFINITIONS } from '../../domain/records';
import { createMeasurement } from '../../domain/weight/units';
import { openTestDevice } from '../../test/support/testDevice';

const AT = '2026-03-01T07:00:00';
const ENTRY = { at: AT, ...createMeasurement(155.5, 'lb'), note: 'Tired', isConfirmed: true };
const INDEXED_DATA = { at: AT, enteredValue: 155.5, enteredUnit: 'lb', isConfirmed: true };

let device;

beforeEach(async () => {
  device = await openTestDevice();
});

async function listAfterRestart() {
  const { store } = await openTestDevice(device);
  return (await store.listIndexed('weight')).map(record => record.data);
}

async function countRecordReads(operation) {
  const getMany = jest.spyOn(device.ports.keyValueStore, 'getMany');
  await operation();
  return getMany.mock.calls.flat(2).filter(key => key.includes('/record/')).length;
}

test('listIndexed returns the time and the indexed fields', async () => {
  await device.store.create('weight', ENTRY);
  expect(await listAfterRestart()).toEqual([INDEXED_DATA]);
});

test('listIndexed decrypts no record', async () => {
  await device.store.create('weight', ENTRY);
  expect(await countRecordReads(listAfterRestart)).toBe(0);
});

test("listIndexed follows another phone's edit into another month", async () => {
  const record = await device.store.create('weight', ENTRY);
  await device.engine.sync();
  const otherDevice = await openTestDevice({ remote: device.remote });
  await otherDevice.engine.sync();
  const at = '2026-02-27T07:00:00';
  await otherDevice.store.update(record, { at, enteredValue: 150, isConfirmed: undefined });
  await otherDevice.engine.sync();
  await device.engine.sync();

  expect(await listAfterRestart()).toEqual([{ at, enteredValue: 150, enteredUnit: 'lb' }]);
});

test('listIndexed leaves out a deleted record', async () => {
  const record = await device.store.create('weight', ENTRY);
  await device.store.remove([record.id]);
  expect(await listAfterRestart()).toEqual([]);
});

describe('an index entry that version 1.0.0 wrote', () => {
  beforeEach(async () => {
    const replacement = jest.replaceProperty(KIND_DEFINITIONS.weight, 'indexedFields', undefined);
    await device.store.create('weight', ENTRY);
    replacement.restore();
  });

  test('gives the same result', async () => {
    expect(await listAfterRestart()).toEqual([INDEXED_DATA]);
  });

  test('needs its record only on the first read', async () => {
    expect(await countRecordReads(() => listAfterRestart().then(listAfterRestart))).toBe(1);
  });

  test('stays in the outbox once', async () => {
    await device.store.listIndexed('weight');
    expect(await device.replica.countUnsynced()).toEqual({ pending: 1, refused: 0 });
  });

  test('is read on a full disk', async () => {
    jest.spyOn(device.ports.keyValueStore, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));
    expect(await listAfterRestart()).toEqual([INDEXED_DATA]);
  });
});
