import { Mutex } from 'async-mutex';
import { nanoid } from 'nanoid';
import {
  checkAttachment,
  type AttachmentFormat,
  type CheckedFile,
} from '../helpers/attachment.helper';
import type { PickedFile } from '../ports/filePicker';
import type { FileStore } from '../ports/fileStore';
import type { RecordStore } from '../storage/recordStore';

export const ATTACHMENT_KINDS = ['report', 'eim'] as const;

interface Attachment extends Omit<CheckedFile, 'format'> {
  key: string;
}

interface StoreRequest {
  recordId: string;
  /** The caller still releases it. */
  file: PickedFile;
  allowedFormats: readonly AttachmentFormat[];
}

/** One account's report files and photos. A key holds its record's id, as a tombstone has no content. */
export class AttachmentService {
  // Keeps the cleanup from seeing a file whose record is not saved yet.
  private readonly mutex = new Mutex();

  constructor(
    private readonly fileStore: FileStore,
    private readonly store: RecordStore,
    private readonly uid: string,
  ) {}

  /** Checks and copies the file, then calls `saveRecord`. The copy is deleted when that rejects. */
  storeFile<Result>(
    { recordId, file, allowedFormats }: StoreRequest,
    saveRecord: (attachment: Attachment) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const { format, mimeType, sizeBytes } = await checkAttachment(file, allowedFormats);
      const key = `${this.uid}/${recordId}.${nanoid(6)}.${format}`;
      try {
        await this.fileStore.put(key, file.uri);
        return await saveRecord({ key, mimeType, sizeBytes });
      } catch (error) {
        await this.fileStore.delete(key);
        throw error;
      }
    });
  }

  /** Deletes each file whose record was deleted or no longer refers to it. */
  deleteUnusedFiles(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const key of await this.fileStore.listKeys(this.uid)) {
        if (await this.isUnused(key)) await this.fileStore.delete(key);
      }
    });
  }

  private async isUnused(key: string): Promise<boolean> {
    const [recordId] = key.slice(this.uid.length + 1).split('.');
    const report = await this.store.get('report', recordId);
    if (report) return report.data.fileKey !== key;
    const eimEntry = await this.store.get('eim', recordId);
    if (eimEntry) return eimEntry.data.photoKey !== key;
    return this.store.isDeleted(recordId);
  }
}
