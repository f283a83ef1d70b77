import { RECORD_KINDS } from '../../../domain/records';
import { createStoragePorts } from '../../../test/support/memoryPorts';
import { createBoundaryData } from '../../../test/support/schemaValues';
import { createSymptomData } from '../../../test/support/testDevice';
import { openAccountStorage } from '../../storage/accountStorage';
import { RecordStore } from '../../storage/recordStore';
import { RecordTable } from '../../storage/recordTable';
import { exportRecordsAsJson } from './recordExport.service';

const HEADER = { email: 'patient@evengut.test', exportedAt: '2026-03-01T08:00:00.000Z' };
let table;
let store;

beforeEach(async () => {
  table = new RecordTable(await openAccountStorage(createStoragePorts(), 'user-1'));
  store = new RecordStore(table, { now: () => new Date() });
});

async function exportRecords() {
  return JSON.parse(await exportRecordsAsJson(table, HEADER)).records;
}

test.each(RECORD_KINDS)('exports a %s record with every field', async kind => {
  const { id, data } = await store.create(kind, createBoundaryData(kind, 'max', '"'));
  expect((await exportRecords())[kind]).toEqual([{ id, data }]);
});

test('lists every kind for an empty account', async () => {
  expect(Object.keys(await exportRecords())).toEqual(RECORD_KINDS);
});

test('leaves out deleted records', async () => {
  const { id } = await store.create('symptom', createSymptomData());
  await store.remove([id]);
  expect((await exportRecords()).symptom).toEqual([]);
});

test('exports each record once when equal times span several chunks', async () => {
  const created = await store.createMany('symptom', Array(250).fill({ data: createSymptomData() }));
  expect((await exportRecords()).symptom.map(({ id }) => id)).toEqual(created.map(({ id }) => id));
});
