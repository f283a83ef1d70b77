import { storeAttachment } from './attachments.service';

const MEGABYTE = 1024 * 1024;
const ALL_FORMATS = ['pdf', 'jpg', 'png'];
const PDF_HEADER = '%PDF-1.7';

function createFile(header, sizeBytes = 1000) {
  return {
    uri: 'file:///picked',
    name: 'picked.jpg',
    sizeBytes,
    readHeader: async () => Buffer.from(header, 'latin1'),
  };
}

const fileStore = { put: jest.fn() };
beforeEach(() => fileStore.put.mockClear());

test.each([
  [PDF_HEADER, 'application/pdf'],
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
])('the first bytes decide the type, whatever the file name (%#)', async (header, mimeType) => {
  expect(await storeAttachment(fileStore, 'uid', createFile(header), ALL_FORMATS)).toMatchObject({
    mimeType,
  });
});

test('a file of exactly 15 MB is stored under the uid', async () => {
  await storeAttachment(fileStore, 'uid', createFile(PDF_HEADER, 15 * MEGABYTE), ALL_FORMATS);
  expect(fileStore.put).toHaveBeenCalledWith(
    expect.stringMatching(/^uid\/[\w-]+\.pdf$/),
    'file:///picked',
  );
});

test.each([
  [createFile(PDF_HEADER, 20 * MEGABYTE), ALL_FORMATS, 'This file is 20 MB. Choose one of 15 MB'],
  [createFile(PDF_HEADER, 15 * MEGABYTE + 1), ALL_FORMATS, 'This file is 15.1 MB'],
  [createFile(PDF_HEADER), ['jpg', 'png'], 'Choose a JPG or PNG.'],
  [createFile('', 0), ALL_FORMATS, 'Choose a PDF, JPG or PNG.'],
])('a rejected file is never stored (%#)', async (file, formats, expectedText) => {
  await expect(storeAttachment(fileStore, 'uid', file, formats)).rejects.toMatchObject({
    displayMessage: expect.stringContaining(expectedText),
  });
  expect(fileStore.put).not.toHaveBeenCalled();
});
