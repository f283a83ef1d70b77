import { createMemoryFileStore } from '../../../test/support/memoryPorts';
import { openTestDevice } from '../../../test/support/testDevice';
import { AttachmentService } from '../attachments.service';
import { deleteEimEntry, saveEimEntry } from './eim.service';

const VALUES = { at: '2026-06-01T09:00:00', area: 'skin', severity: 4, note: '' };
const PHOTO = { uri: 'file:///photo', sizeBytes: 3, readHeader: async () => [0xff, 0xd8, 0xff] };

async function createEntryWithPhoto() {
  const fileStore = createMemoryFileStore();
  const { store } = await openTestDevice();
  const storage = { store, attachments: new AttachmentService(fileStore, store, 'uid') };
  await saveEimEntry(storage, { values: VALUES, newPhoto: PHOTO });
  const [record] = await storage.store.list('eim');
  return { storage, record, files: fileStore.files };
}

test('deleting an entry deletes its photo', async () => {
  const { storage, record, files } = await createEntryWithPhoto();
  await deleteEimEntry(storage, record.id);
  expect(files.size).toBe(0);
});

test('replacing a photo keeps only the new file', async () => {
  const { storage, record, files } = await createEntryWithPhoto();
  await saveEimEntry(storage, { values: record.data, editedRecord: record, newPhoto: PHOTO });
  expect([...files.keys()]).toEqual([expect.not.stringContaining(record.data.photoKey)]);
});

test("changing the area moves the entry to that area's history", async () => {
  const { storage, record } = await createEntryWithPhoto();
  await saveEimEntry(storage, { values: { ...record.data, area: 'mouth' }, editedRecord: record });
  expect(await storage.store.list('eim', { partition: 'skin' })).toEqual([]);
  expect(await storage.store.list('eim', { partition: 'mouth' })).toHaveLength(1);
});
