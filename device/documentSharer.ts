import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import type { DocumentSharer } from '../src/ports/documentSharer';
import { toFilePath, toFileUri } from './fileUri';

// Android shares files only from the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const A4_PAGE_POINTS = { width: 595, height: 842 };

// On Android the PDF library writes its options to logcat, in release builds too. Logcat truncates
// an entry below 4096 bytes, so this prefix keeps the document's health data out of the log.
const LOGCAT_PADDING = ' '.repeat(4096);

async function deleteExports(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY);
}

/** The receiving app may read a file after the sheet closes, so files are deleted on the next export. */
async function shareExports(
  files: { fileName: string; write(path: string): Promise<void> }[],
  type?: string,
): Promise<void> {
  await deleteExports();
  await mkdir(EXPORT_DIRECTORY);
  const urls: string[] = [];
  for (const file of files) {
    const path = `${EXPORT_DIRECTORY}/${file.fileName}`;
    await file.write(path);
    urls.push(toFileUri(path));
  }
  await Share.open({ urls, type, failOnCancel: false });
}

export const documentSharer: DocumentSharer = {
  async sharePdf({ baseName, html }) {
    const { filePath } = await generatePDF({
      html: LOGCAT_PADDING + html,
      fileName: baseName,
      ...A4_PAGE_POINTS,
      padding: 32,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    await shareExports(
      [{ fileName: `${baseName}.pdf`, write: path => moveFile(filePath, path) }],
      'application/pdf',
    );
  },

  shareText: ({ fileName, mimeType, text }) =>
    shareExports([{ fileName, write: path => writeFile(path, text, 'utf8') }], mimeType),

  shareFiles: files =>
    shareExports(
      files.map(({ fileName, uri }) => ({
        fileName,
        write: path => copyFile(toFilePath(uri), path),
      })),
    ),

  deleteExports,
};
