import type { Eim } from '../../../domain/records/kinds/dailyCare';
import type { PickedFile } from '../../ports/filePicker';
import type { StoredRecord } from '../../types/record.type';
import type { Account } from '../account.service';

export const PHOTO_FORMATS = ['jpg', 'png'] as const;

type EimStorage = Pick<Account, 'store' | 'attachments'>;

interface EimChange {
  values: Eim;
  editedRecord?: StoredRecord<'eim'>;
  /** Replaces the photo that `values.photoKey` names. */
  newPhoto?: PickedFile;
}

export async function saveEimEntry(
  { store, attachments }: EimStorage,
  { values, editedRecord, newPhoto }: EimChange,
): Promise<void> {
  const recordId = editedRecord?.id ?? store.generateId();

  async function saveRecord(photoKey: string | undefined): Promise<void> {
    if (editedRecord) await store.update(editedRecord, { ...values, photoKey });
    else await store.create('eim', { ...values, photoKey }, recordId);
  }

  if (newPhoto) {
    await attachments.storeFile(
      { recordId, file: newPhoto, allowedFormats: PHOTO_FORMATS },
      ({ key }) => saveRecord(key),
    );
  } else {
    await saveRecord(values.photoKey);
  }
  if (editedRecord?.data.photoKey) await attachments.deleteUnusedFiles();
}

export async function deleteEimEntry(
  { store, attachments }: EimStorage,
  recordId: string,
): Promise<void> {
  await store.remove([recordId]);
  await attachments.deleteUnusedFiles();
}
