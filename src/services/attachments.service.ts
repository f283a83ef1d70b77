import { Mutex } from 'async-mutex';
import { nanoid } from 'nanoid';
import { DisplayableError } from '../../domain/errors';
import {
  checkAttachment,
  getEimDraftKey,
  type AttachmentFormat,
  type CheckedFile,
} from '../helpers/attachment.helper';
import { getDraftName, type FormDraft } from '../helpers/formDraft.helper';
import type { PickedFile } from '../ports/filePicker';
import type { FileStore } from '../ports/fileStore';
import type { LocalValues } from '../storage/localValues';
import type { RecordStore } from '../storage/recordStore';

export const ATTACHMENT_KINDS = ['report', 'eim'] as const;

const PHOTO_FORMATS = ['jpg', 'png'] as const;
const DRAFT_PREFIX = 'draft-';

/** A file whose record is missing counts as `saved`, because the record may await download. */
type FileUsage = 'saved' | 'draft' | 'unused';

interface Attachment extends Omit<CheckedFile, 'format'> {
  key: string;
}

interface StoreRequest {
  recordId: string;
  /** The caller still releases it. */
  file: PickedFile;
  allowedFormats: readonly AttachmentFormat[];
}

/** A key is `<uid>/<owner>.<random id>.<format>`. The owner is a record's id, with a prefix for its draft. */
function parseKey(key: string): { owner: string; format: string } {
  const [owner, , format] = key.slice(key.indexOf('/') + 1).split('.');
  return { owner, format };
}

export function isDraftPhotoKey(key: string): boolean {
  return parseKey(key).owner.startsWith(DRAFT_PREFIX);
}

/** One account's report files and photos. A key holds its record's id, as a tombstone has no content. */
export class AttachmentService {
  // Keeps the cleanup from seeing a file whose record is not saved yet.
  private readonly mutex = new Mutex();

  constructor(
    private readonly fileStore: FileStore,
    private readonly store: RecordStore,
    private readonly uid: string,
    private readonly localValues: LocalValues,
  ) {}

  /** Checks and copies the file, then calls `saveRecord`. The copy is deleted when that rejects. */
  async storeFile<Result>(
    { recordId, file, allowedFormats }: StoreRequest,
    saveRecord: (attachment: Attachment) => Promise<Result>,
  ): Promise<Result> {
    const { format, mimeType, sizeBytes } = await checkAttachment(file, allowedFormats);
    const key = this.createKey(recordId, format);
    return this.copyFile(file.uri, key, () => saveRecord({ key, mimeType, sizeBytes }));
  }

  /** Returns the key of a copy that lasts while the draft of the EIM form for `recordId` has it. */
  async storeDraftPhoto(file: PickedFile, recordId = ''): Promise<string> {
    const { format } = await checkAttachment(file, PHOTO_FORMATS);
    const key = this.createKey(DRAFT_PREFIX + recordId, format);
    return this.copyFile(file.uri, key, async () => key);
  }

  /** Like `storeFile`. The draft keeps its own copy, so a failed save loses nothing. */
  async attachDraftPhoto(
    draftPhotoKey: string,
    recordId: string,
    saveRecord: (key: string) => Promise<void>,
  ): Promise<void> {
    const uri = await this.fileStore.get(draftPhotoKey);
    if (!uri) {
      throw new DisplayableError(
        'FileStore has no file for draftPhotoKey',
        'The photo is no longer on this phone. Remove it, then add it again.',
      );
    }
    const key = this.createKey(recordId, parseKey(draftPhotoKey).format);
    await this.copyFile(uri, key, () => saveRecord(key));
  }

  async listKeys(usage: FileUsage): Promise<string[]> {
    const keys: string[] = [];
    for (const key of await this.fileStore.listKeys(this.uid)) {
      if ((await this.getUsage(key)) === usage) keys.push(key);
    }
    return keys;
  }

  /** Deletes each file whose record was deleted, or whose record or draft no longer refers to it. */
  deleteUnusedFiles(signal?: AbortSignal): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const key of await this.listKeys('unused')) {
        if (!signal?.aborted) await this.fileStore.delete(key);
      }
    });
  }

  private createKey(owner: string, format: string): string {
    return `${this.uid}/${owner}.${nanoid(6)}.${format}`;
  }

  private copyFile<Result>(
    sourceUri: string,
    key: string,
    saveRecord: () => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.fileStore.put(key, sourceUri);
        return await saveRecord();
      } catch (error) {
        await this.fileStore.delete(key);
        throw error;
      }
    });
  }

  private async getUsage(key: string): Promise<FileUsage> {
    const recordId = parseKey(key).owner.replace(DRAFT_PREFIX, '');
    if (await this.store.isDeleted(recordId)) return 'unused';
    if (isDraftPhotoKey(key)) {
      const draft = await this.localValues.read<FormDraft>(getDraftName(getEimDraftKey(recordId)));
      return draft?.photoKey?.after === key ? 'draft' : 'unused';
    }
    const report = await this.store.get('report', recordId);
    if (report) return report.data.fileKey === key ? 'saved' : 'unused';
    const eimEntry = await this.store.get('eim', recordId);
    return !eimEntry || eimEntry.data.photoKey === key ? 'saved' : 'unused';
  }
}
