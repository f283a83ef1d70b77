import type { Eim } from '../../../domain/records/kinds/dailyCare';
import type { StoredRecord } from '../../types/record.type';
import type { Account } from '../account.service';
import { isDraftPhotoKey } from '../attachments.service';

/** `values.photoKey` may name a photo from `storeDraftPhoto`. */
export async function saveEimEntry(
  { store, attachments }: Pick<Account, 'store' | 'attachments'>,
  values: Eim,
  editedRecord?: StoredRecord<'eim'>,
): Promise<void> {
  const recordId = editedRecord?.id ?? store.generateId();

  async function saveRecord(photoKey: string | undefined): Promise<void> {
    if (editedRecord) await store.update(editedRecord, { ...values, photoKey });
    else await store.create('eim', { ...values, photoKey }, recordId);
  }

  const { photoKey } = values;
  if (photoKey && isDraftPhotoKey(photoKey))
    await attachments.attachDraftPhoto(photoKey, recordId, saveRecord);
  else await saveRecord(photoKey);
}
