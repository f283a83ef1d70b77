import { SAMPLE_PROFILE } from '../../dev/sample/sampleProfile';
import { UnreadableFileError } from '../../domain/ocr/unreadableFileError';
import { createMemoryFileStore } from '../../test/support/memoryPorts';
import { openTestDevice } from '../../test/support/testDevice';
import { AttachmentService } from './attachments.service';
import { ReportService } from './reports.service';

const PDF_FILE = {
  uri: 'file:///picked.pdf',
  sizeBytes: 1000,
  readHeader: async () => Buffer.from('%PDF-1.7'),
};
const REVIEW = { title: 'March bloods', extractedText: 'CRP 24 mg/L <5' };
const EXPLANATION = { tested: ['CRP.'], meanings: [], findings: [], questions: ['Why?'] };

async function addPdfReport(pageTexts = ['Ferritin']) {
  const { store, clock } = await openTestDevice();
  const fileStore = createMemoryFileStore();
  const openPdf = jest.fn(async () => ({
    pageCount: pageTexts.length,
    readPage: async index => [{ text: pageTexts[index], x: 0, y: 0, width: 90, height: 10 }],
    close: async () => {},
  }));
  const service = new ReportService(
    { clock, fileStore, textReader: { openPdf } },
    store,
    new AttachmentService(fileStore, store, 'uid'),
  );
  const report = await service.addReport(PDF_FILE, 'bloods.pdf');
  const getData = async () => (await store.get('report', report.id))?.data;
  const readReport = () => service.readReport(report, SAMPLE_PROFILE);
  return { service, store, report, files: fileStore.files, openPdf, getData, readReport };
}

test('reads every page, and marks one without text', async () => {
  const { readReport, getData } = await addPdfReport(['First', '', 'Third']);
  await readReport();
  expect(await getData()).toMatchObject({
    status: 'review',
    extractedText: 'First\n\n[No text could be read on page 2]\n\nThird',
  });
});

test('reports the progress of each page', async () => {
  const { service, report, readReport } = await addPdfReport(['First', 'Second']);
  const pageIndexes = [];
  service.jobs.subscribe(jobs => pageIndexes.push(jobs[report.id]?.progress?.pageIndex));
  await readReport();
  expect(pageIndexes).toEqual([undefined, 0, 1, undefined]);
});

test.each([
  ['no text', ['', '~'], 'Text unreadable; try a clearer photo.'],
  ['31 pages', Array(31).fill('Text'), '30 pages or fewer'],
  ['too much text', ['word '.repeat(10_001)], 'more than 50000 characters'],
])('a PDF with %s fails with its cause', async (_description, pageTexts, expected) => {
  const { readReport, getData } = await addPdfReport(pageTexts);
  await readReport();
  expect(await getData()).toMatchObject({
    status: 'failed',
    failure: expect.stringContaining(expected),
  });
});

test('a retry clears an earlier failure', async () => {
  const { readReport, getData, openPdf } = await addPdfReport();
  openPdf.mockRejectedValueOnce(new UnreadableFileError('damaged'));
  await readReport();
  await readReport();
  expect(await getData()).not.toHaveProperty('failure');
});

test('a phone without the file leaves the report unchanged', async () => {
  const { readReport, getData, files, report } = await addPdfReport();
  files.clear();
  await expect(readReport()).rejects.toThrow('no file');
  expect(await getData()).toEqual(report.data);
});

test('saves the corrected text with its explanation', async () => {
  const { service, report, getData } = await addPdfReport();
  await service.explainReport(report, REVIEW, async () => EXPLANATION);
  expect(await getData()).toMatchObject({ ...REVIEW, status: 'ready', explanation: EXPLANATION });
});

test('a failed explanation leaves the report as it was', async () => {
  const { service, report, getData, readReport } = await addPdfReport();
  await readReport();
  const before = await getData();
  await expect(
    service.explainReport(report, REVIEW, () => Promise.reject(new Error('timeout'))),
  ).rejects.toThrow('timeout');
  expect(await getData()).toEqual(before);
});

test('an explanation does not revive a report that was deleted meanwhile', async () => {
  const { service, store, report, getData } = await addPdfReport();
  await service.explainReport(report, REVIEW, () =>
    store.remove([report.id]).then(() => EXPLANATION),
  );
  expect(await getData()).toBeUndefined();
});
