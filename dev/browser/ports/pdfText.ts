import { GlobalWorkerOptions, getDocument, type PDFPageProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import type { TextFragment } from '../../../domain/ocr/textFragment';
import { UnreadableFileError } from '../../../domain/ocr/unreadableFileError';
import type { PdfTextSource } from '../../../src/ports/textReader';
import { recognizeWords } from './imageText';

const RENDER_SCALE = 3;

GlobalWorkerOptions.workerSrc = workerUrl;

// Every page is rendered and recognised, as on the phone, even when it has a text layer.
async function recognizePage(page: PDFPageProxy): Promise<TextFragment[]> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  await page.render({ canvas, viewport }).promise;
  return recognizeWords(canvas);
}

export async function openPdf(uri: string): Promise<PdfTextSource> {
  const pdf = await getDocument(uri).promise.catch((error: Error) => {
    throw new UnreadableFileError(
      error.name === 'PasswordException' ? 'passwordProtected' : 'damaged',
    );
  });
  return {
    pageCount: pdf.numPages,
    readPage: async pageIndex => recognizePage(await pdf.getPage(pageIndex + 1)),
    close: () => pdf.destroy(),
  };
}
