import { createMemoryFileStore } from '../../../test/support/memoryPorts';
import { openTestDevice } from '../../../test/support/testDevice';
import { createFormDraft } from '../../helpers/formDraft.helper';
import { AttachmentService } from '../attachments.service';
import { saveEimEntry } from './eim.service';

const VALUES = { at: '2026-06-01T09:00:00', area: 'skin', severity: 4, note: '' };

let device;
let fileStore;
let attachments;

beforeEach(async () => {
  device = await openTestDevice();
  fileStore = createMemoryFileStore();
  attachments = new AttachmentService(fileStore, device.store, 'uid', device.localValues);
});

async function addPhotoToDraft(uri, recordId) {
  const photo = { uri, sizeBytes: 3, readHeader: async () => [0xff, 0xd8, 0xff] };
  const photoKey = await attachments.storeDraftPhoto(photo, recordId);
  await device.localValues.write(
    `draft/eim/${recordId ?? 'new'}`,
    createFormDraft({ photoKey }, {}),
  );
  return photoKey;
}

async function submitForm(changes, editedRecord) {
  await saveEimEntry({ store: device.store, attachments }, { ...VALUES, ...changes }, editedRecord);
  await device.localValues.clear(`draft/eim/${editedRecord?.id ?? 'new'}`);
  const [record] = await device.store.list('eim');
  return record;
}

async function listFilesAfterCleanup() {
  await attachments.deleteUnusedFiles();
  return [...fileStore.files.values()];
}

test("a draft's photo is kept", async () => {
  await addPhotoToDraft('first');
  expect(await listFilesAfterCleanup()).toEqual(['first']);
});

test("a draft's photo is not listed as saved", async () => {
  await addPhotoToDraft('first');
  expect(await attachments.listKeys('saved')).toEqual([]);
});

test("a discarded draft's photo is deleted", async () => {
  await addPhotoToDraft('first');
  await device.localValues.clear('draft/eim/new');
  expect(await listFilesAfterCleanup()).toEqual([]);
});

test("saving leaves one file, under the record's photoKey", async () => {
  const record = await submitForm({ photoKey: await addPhotoToDraft('first') });
  await attachments.deleteUnusedFiles();
  expect([...fileStore.files]).toEqual([[record.data.photoKey, 'first']]);
});

test("a failed save keeps the draft's photo", async () => {
  const photoKey = await addPhotoToDraft('first');
  jest.spyOn(device.ports.keyValueStore, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(submitForm({ photoKey })).rejects.toThrow('setMany failed');
  expect([...fileStore.files.keys()]).toEqual([photoKey]);
});

describe('a draft that replaces a saved photo', () => {
  let record;
  let photoKey;

  beforeEach(async () => {
    record = await submitForm({ photoKey: await addPhotoToDraft('first') });
    photoKey = await addPhotoToDraft('second', record.id);
  });

  test('keeps both files', async () => {
    expect(await listFilesAfterCleanup()).toEqual(['first', 'second']);
  });

  test('keeps only the new file once it is saved', async () => {
    await submitForm({ photoKey }, record);
    expect(await listFilesAfterCleanup()).toEqual(['second']);
  });

  test('keeps neither file once the entry is deleted', async () => {
    await device.store.remove([record.id]);
    expect(await listFilesAfterCleanup()).toEqual([]);
  });
});

test("changing the area moves the entry to that area's history", async () => {
  await submitForm({ area: 'mouth' }, await submitForm({}));
  expect(await device.store.list('eim', { partition: 'skin' })).toEqual([]);
  expect(await device.store.list('eim', { partition: 'mouth' })).toHaveLength(1);
});
