import type { TextFragment } from '../../domain/ocr/textFragment';

export interface PdfTextSource {
  pageCount: number;
  readPage(pageIndex: number): Promise<TextFragment[]>;
  close(): Promise<void>;
}

/** On-device text recognition. Methods reject with `UnreadableFileError` for a bad file. */
export interface TextReader {
  readImage(uri: string): Promise<TextFragment[]>;
  openPdf(uri: string): Promise<PdfTextSource>;
}
