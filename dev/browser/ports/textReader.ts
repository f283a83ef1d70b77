import type { TextReader } from '../../../src/ports/textReader';

// The recognition libraries are large, so they load on first use.
export const textReader: TextReader = {
  readImage: async uri => (await import('./imageText')).recognizeWords(uri),
  openPdf: async uri => (await import('./pdfText')).openPdf(uri),
};
