import { DisplayableError } from '../../domain/errors';
import { assembleText, isReadableText } from '../../domain/ocr/assembleText';
import type { TextReader } from '../ports/textReader';

const MAX_PAGE_COUNT = 30;

export interface PageProgress {
  pageIndex: number;
  pageCount: number;
}

function createUnreadableTextError(): DisplayableError {
  return new DisplayableError(
    'Recognition found no readable text',
    'Text unreadable; try a clearer photo.',
  );
}

export async function readImageText(textReader: TextReader, uri: string): Promise<string> {
  const text = assembleText(await textReader.readImage(uri));
  if (!isReadableText(text)) throw createUnreadableTextError();
  return text;
}

/** Reads every page. A page without readable text is marked, so that it is not skipped silently. */
export async function readPdfText(
  textReader: TextReader,
  uri: string,
  onProgress: (progress: PageProgress) => void,
): Promise<string> {
  const pdf = await textReader.openPdf(uri);
  const { pageCount } = pdf;
  const pageTexts: string[] = [];
  try {
    if (pageCount > MAX_PAGE_COUNT) {
      throw new DisplayableError(
        `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`,
        `This PDF has ${pageCount} pages. Add one of ${MAX_PAGE_COUNT} pages or fewer.`,
      );
    }
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      onProgress({ pageIndex, pageCount });
      pageTexts.push(assembleText(await pdf.readPage(pageIndex)));
    }
  } finally {
    await pdf.close();
  }
  if (!pageTexts.some(isReadableText)) throw createUnreadableTextError();
  return pageTexts
    .map((text, index) =>
      isReadableText(text) ? text : `[No text could be read on page ${index + 1}]`,
    )
    .join('\n\n');
}
