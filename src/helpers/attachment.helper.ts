import { DisplayableError } from '../../domain/errors';
import type { PickedFile } from '../ports/filePicker';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_SIZE_MEGABYTES = 15;
const HEADER_BYTE_COUNT = 8;

const FILE_FORMATS = {
  pdf: { mimeType: 'application/pdf', signature: [0x25, 0x50, 0x44, 0x46, 0x2d] },
  jpg: { mimeType: 'image/jpeg', signature: [0xff, 0xd8, 0xff] },
  png: { mimeType: 'image/png', signature: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] },
} as const;

export type AttachmentFormat = keyof typeof FILE_FORMATS;

export interface CheckedFile {
  format: AttachmentFormat;
  mimeType: (typeof FILE_FORMATS)[AttachmentFormat]['mimeType'];
  sizeBytes: number;
}

function describeFormats(formats: readonly AttachmentFormat[]): string {
  const names = formats.map(format => format.toUpperCase());
  return [names.slice(0, -1).join(', '), names[names.length - 1]].filter(Boolean).join(' or ');
}

/** Throws a `DisplayableError` when `file` is over 15 MB or its first bytes match no allowed format. */
export async function checkAttachment(
  file: Pick<PickedFile, 'sizeBytes' | 'readHeader'>,
  allowedFormats: readonly AttachmentFormat[],
): Promise<CheckedFile> {
  const { sizeBytes } = file;
  if (sizeBytes > MAX_SIZE_MEGABYTES * BYTES_PER_MEGABYTE) {
    // Rounded up, so that the size shown is never equal to the limit.
    const megabytes = Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10;
    throw new DisplayableError(
      `Attachment of ${sizeBytes} bytes exceeds ${MAX_SIZE_MEGABYTES} MB`,
      `This file is ${megabytes} MB. Choose one of ${MAX_SIZE_MEGABYTES} MB or less.`,
    );
  }
  const header = await file.readHeader(HEADER_BYTE_COUNT);
  const format = allowedFormats.find(candidate =>
    FILE_FORMATS[candidate].signature.every((byte, index) => header[index] === byte),
  );
  if (!format) {
    throw new DisplayableError(
      `Attachment signature matches none of: ${allowedFormats.join(', ')}`,
      `This kind of file can't be added. Choose a ${describeFormats(allowedFormats)}.`,
    );
  }
  return { format, mimeType: FILE_FORMATS[format].mimeType, sizeBytes };
}

/** The draft that owns an unsaved photo. `recordId` is empty or undefined for a new entry. */
export function getEimDraftKey(recordId: string | undefined): string {
  return `eim/${recordId || 'new'}`;
}
