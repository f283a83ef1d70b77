import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { documentSharer } from './documentSharer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/tmp/card123.pdf' })),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeAll(() => documentSharer.sharePdf({ baseName: 'card', html: '<p></p>' }));

test('a PDF is shared from the cache directory under its own name', () => {
  expect(moveFile).toHaveBeenCalledWith('/tmp/card123.pdf', '/cache/exports/card.pdf');
  expect(Share.open.mock.lastCall[0].urls).toEqual(['file:///cache/exports/card.pdf']);
});

test('cancelling the share sheet is not treated as a failure', () => {
  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

test("the part of the HTML that fits in the library's logcat entry is blank", () => {
  expect(generatePDF.mock.lastCall[0].html).toMatch(/^ {4096}<p><\/p>$/);
});
