import { createMemoryFileStore } from '../../test/support/memoryPorts';
import { createBoundaryData } from '../../test/support/schemaValues';
import { openTestDevice } from '../../test/support/testDevice';
import { AttachmentService } from './attachments.service';

const MEGABYTE = 1024 * 1024;
const ALL_FORMATS = ['pdf', 'jpg', 'png'];
const PDF_HEADER = '%PDF-1.7';

let device;
let fileStore;
let attachments;

beforeEach(async () => {
  device = await openTestDevice();
  fileStore = createMemoryFileStore();
  attachments = new AttachmentService(fileStore, device.store, 'uid');
});

function createFile(header, sizeBytes = 1000) {
  return {
    uri: 'file:///picked',
    name: 'picked.jpg',
    sizeBytes,
    readHeader: async () => Buffer.from(header, 'latin1'),
  };
}

function storeFile({
  file = createFile(PDF_HEADER),
  allowedFormats = ALL_FORMATS,
  saveRecord = async attachment => attachment,
}) {
  return attachments.storeFile({ recordId: 'record1', file, allowedFormats }, saveRecord);
}

test.each([
  [PDF_HEADER, 'application/pdf'],
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
])('the first bytes decide the type, whatever the file name (%#)', async (header, mimeType) => {
  expect(await storeFile({ file: createFile(header) })).toMatchObject({ mimeType });
});

test('a file of exactly 15 MB is stored under the uid', async () => {
  await storeFile({ file: createFile(PDF_HEADER, 15 * MEGABYTE) });
  expect([...fileStore.files.keys()]).toEqual([expect.stringMatching(/^uid\/record1\..+\.pdf$/)]);
});

test.each([
  [createFile(PDF_HEADER, 20 * MEGABYTE), ALL_FORMATS, 'This file is 20 MB. Choose one of 15 MB'],
  [createFile(PDF_HEADER, 15 * MEGABYTE + 1), ALL_FORMATS, 'This file is 15.1 MB'],
  [createFile(PDF_HEADER), ['jpg', 'png'], 'Choose a JPG or PNG.'],
  [createFile('', 0), ALL_FORMATS, 'Choose a PDF, JPG or PNG.'],
])('a rejected file is never stored (%#)', async (file, allowedFormats, expectedText) => {
  await expect(storeFile({ file, allowedFormats })).rejects.toMatchObject({
    displayMessage: expect.stringContaining(expectedText),
  });
  expect(fileStore.files.size).toBe(0);
});

test('the copy is deleted when its record cannot be saved', async () => {
  await expect(
    storeFile({ saveRecord: () => Promise.reject(new Error('SQLITE_FULL')) }),
  ).rejects.toThrow('SQLITE_FULL');
  expect(fileStore.files.size).toBe(0);
});

describe.each([
  ['report', 'fileKey'],
  ['eim', 'photoKey'],
])('cleanup of a %s file', (kind, keyField) => {
  beforeEach(async () => {
    await storeFile({
      saveRecord: ({ key }) =>
        device.store.create(
          kind,
          { ...createBoundaryData(kind, 'min'), [keyField]: key },
          'record1',
        ),
    });
    await device.engine.sync();
  });

  test('keeps it while its record refers to it', async () => {
    await attachments.deleteUnusedFiles();
    expect(fileStore.files.size).toBe(1);
  });

  test('deletes it after another phone deleted the record', async () => {
    const otherDevice = await openTestDevice({ remote: device.remote });
    await otherDevice.engine.sync();
    await otherDevice.store.remove(['record1']);
    await otherDevice.engine.sync();
    await device.engine.sync();

    await attachments.deleteUnusedFiles();
    expect(fileStore.files.size).toBe(0);
  });

  test('keeps it while the record awaits download after a lost key', async () => {
    device.ports.secretStore.secrets.clear();
    const { store } = await openTestDevice(device);
    await new AttachmentService(fileStore, store, 'uid').deleteUnusedFiles();
    expect(fileStore.files.size).toBe(1);
  });
});
