import { unlink } from '@dr.pogodin/react-native-fs';
import { recognizeText } from 'rn-mlkit-ocr';
import NativePdfPages from './pdfPages/spec/NativePdfPages';
import { textReader } from './textReader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  unlink: jest.fn(),
}));
jest.mock('rn-mlkit-ocr', () => ({ recognizeText: jest.fn() }));
jest.mock('./pdfPages/spec/NativePdfPages', () => ({
  getPageCount: jest.fn(async () => 2),
  renderPage: jest.fn(async () => {}),
}));

test('recognised words keep their boxes', async () => {
  const frame = { x: 1, y: 2, width: 3, height: 4 };
  recognizeText.mockResolvedValue({
    blocks: [{ lines: [{ elements: [{ text: 'CRP', frame }] }] }],
  });
  expect(await textReader.readImage('file:///photo.jpg')).toEqual([{ text: 'CRP', ...frame }]);
});

test('an image without text gives no fragments', async () => {
  recognizeText.mockResolvedValue({ text: '', blocks: [] });
  expect(await textReader.readImage('file:///photo.jpg')).toEqual([]);
});

test.each(['passwordProtected', 'damaged'])(
  'a PDF rejected with %s is reported with that reason',
  async code => {
    NativePdfPages.getPageCount.mockRejectedValueOnce({ code });
    await expect(textReader.openPdf('file:///report.pdf')).rejects.toMatchObject({ reason: code });
  },
);

test('the page image is deleted even when recognition fails', async () => {
  recognizeText.mockRejectedValue({ code: 'ERR_OCR' });
  const pdf = await textReader.openPdf('file:///report.pdf');
  await expect(pdf.readPage(1)).rejects.toMatchObject({ reason: 'damaged' });
  expect(unlink).toHaveBeenCalledWith(NativePdfPages.renderPage.mock.lastCall[3]);
});
