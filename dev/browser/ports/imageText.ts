import languageUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import { OEM, createWorker, type ImageLike } from 'tesseract.js';
import coreUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerUrl from 'tesseract.js/dist/worker.min.js?url';
import type { TextFragment } from '../../../domain/ocr/textFragment';
import { UnreadableFileError } from '../../../domain/ocr/unreadableFileError';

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
    const { data } = await worker.recognize(image, {}, { blocks: true });
    const lines = (data.blocks ?? [])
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
