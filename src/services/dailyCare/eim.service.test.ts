import { openTestDevice } from '../../../test/support/testDevice';
import { deleteEimEntry, deleteUnusedPhotos, saveEimEntry } from './eim.service';

const VALUES = { at: '2026-06-01T09:00:00', area: 'skin', severity: 4, note: '' };
const PHOTO = { uri: 'file:///photo', sizeBytes: 3, readHeader: async () => [0xff, 0xd8, 0xff] };

async function createEntryWithPhoto() {
  const fileKeys = new Set();
  const fileStore = {
    put: async key => fileKeys.add(key),
    delete: async key => fileKeys.delete(key),
  };
  const storage = { ...(await openTestDevice()), fileStore };
  await saveEimEntry(storage, { values: VALUES, newPhoto: PHOTO });
  const [record] = await storage.store.list('eim');
  return { storage, record, fileKeys };
}

test('cleanup keeps a photo that an entry uses', async () => {
  const { storage, record, fileKeys } = await createEntryWithPhoto();
  await deleteUnusedPhotos(storage);
  expect([...fileKeys]).toEqual([record.data.photoKey]);
});

test('deleting an entry deletes its photo', async () => {
  const { storage, record, fileKeys } = await createEntryWithPhoto();
  await deleteEimEntry(storage, record.id);
  expect(fileKeys.size).toBe(0);
});

test('replacing a photo keeps only the new file', async () => {
  const { storage, record, fileKeys } = await createEntryWithPhoto();
  await saveEimEntry(storage, { values: record.data, editedRecord: record, newPhoto: PHOTO });
  expect([...fileKeys]).toEqual([expect.not.stringContaining(record.data.photoKey)]);
});

test("changing the area moves the entry to that area's history", async () => {
  const { storage, record } = await createEntryWithPhoto();
  await saveEimEntry(storage, { values: { ...record.data, area: 'mouth' }, editedRecord: record });
  expect(await storage.store.list('eim', { partition: 'skin' })).toEqual([]);
  expect(await storage.store.list('eim', { partition: 'mouth' })).toHaveLength(1);
});
