import languageUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import { OEM, PSM, createWorker, type ImageLike, type Page, type Worker } from 'tesseract.js';
import coreUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerUrl from 'tesseract.js/dist/worker.min.js?url';
import type { TextFragment } from '../../../domain/ocr/textFragment';
import { UnreadableFileError } from '../../../domain/ocr/unreadableFileError';

const MIN_CONFIDENCE_PERCENT = 70;

/** The default mode fails on ruled tables, and the sparse mode drops single digits. */
async function recognizePage(worker: Worker, image: ImageLike): Promise<Page> {
  const { data: page } = await worker.recognize(image, {}, { blocks: true });
  if (page.confidence >= MIN_CONFIDENCE_PERCENT) return page;
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT });
  const { data: sparsePage } = await worker.recognize(image, {}, { blocks: true });
  return sparsePage.confidence > page.confidence ? sparsePage : page;
}

export async function recognizeWords(image: ImageLike): Promise<TextFragment[]> {
  // Explicit paths keep tesseract.js from downloading these files from a CDN.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: workerUrl,
    corePath: coreUrl,
    langPath: languageUrl.slice(0, languageUrl.lastIndexOf('/')),
    // Without a handler the library rethrows each rejection as an uncaught error.
    errorHandler: () => {},
  });
  try {
    const { blocks } = await recognizePage(worker, image);
    const lines = (blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines);
    return lines
      .flatMap(line => line.words)
      .map(({ text, bbox }) => ({
        text,
        x: bbox.x0,
        y: bbox.y0,
        width: bbox.x1 - bbox.x0,
        height: bbox.y1 - bbox.y0,
      }));
  } catch {
    throw new UnreadableFileError('damaged');
  } finally {
    await worker.terminate();
  }
}
