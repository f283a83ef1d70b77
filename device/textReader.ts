import { CachesDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { nanoid } from 'nanoid';
import { Platform } from 'react-native';
import { recognizeText } from 'rn-mlkit-ocr';
import type { TextFragment } from '../domain/ocr/textFragment';
import { UnreadableFileError } from '../domain/ocr/unreadableFileError';
import type { TextReader } from '../src/ports/textReader';
import { toFilePath, toFileUri } from './fileUri';
import NativePdfPages from './pdfPages/spec/NativePdfPages';

// About 220 dpi on A4. At 72 dpi, recognition drops the decimal points of small print.
const PAGE_SIZE_PIXELS = 2600;

function throwUnreadableFileError(error: { code?: string }): never {
  throw new UnreadableFileError(
    error.code === 'passwordProtected' ? 'passwordProtected' : 'damaged',
  );
}

async function readImage(uri: string): Promise<TextFragment[]> {
  // On Android the library ignores EXIF rotation for "file://" URIs but applies it for "file:/".
  const imageUri = Platform.OS === 'android' ? uri.replace('file://', 'file:') : uri;
  const { blocks } = await recognizeText(imageUri, 'latin').catch(throwUnreadableFileError);
  const words = blocks.flatMap(block => block.lines).flatMap(line => line.elements);
  return words.map(({ text, frame }) => ({ text, ...frame }));
}

async function readPdfPage(pdfPath: string, pageIndex: number): Promise<TextFragment[]> {
  const imagePath = `${CachesDirectoryPath}/page-${nanoid()}.jpg`;
  await NativePdfPages.renderPage(pdfPath, pageIndex, PAGE_SIZE_PIXELS, imagePath).catch(
    throwUnreadableFileError,
  );
  try {
    return await readImage(toFileUri(imagePath));
  } finally {
    await unlink(imagePath);
  }
}

export const textReader: TextReader = {
  readImage,

  async openPdf(uri) {
    const pdfPath = toFilePath(uri);
    return {
      pageCount: await NativePdfPages.getPageCount(pdfPath).catch(throwUnreadableFileError),
      readPage: pageIndex => readPdfPage(pdfPath, pageIndex),
      // The native module keeps no document open between calls.
      close: async () => {},
    };
  },
};
