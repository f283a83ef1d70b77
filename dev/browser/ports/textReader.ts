import type { TextReader } from '../../../src/ports/textReader';
// Static imports, because Vite's helper for dynamic imports breaks when Vite runs under tsx.
import { recognizeWords } from './imageText';
import { openPdf } from './pdfText';

export const textReader: TextReader = { readImage: recognizeWords, openPdf };
