import { Mutex } from 'async-mutex';
import type { Eim } from '../../../domain/records/kinds/dailyCare';
import type { PickedFile } from '../../ports/filePicker';
import type { FileStore } from '../../ports/fileStore';
import type { LocalValues } from '../../storage/localValues';
import type { RecordStore } from '../../storage/recordStore';
import type { StoredRecord } from '../../types/record.type';
import { storeAttachment } from '../attachments.service';

export const PHOTO_FORMATS = ['jpg', 'png'] as const;

// A tombstone has no content, so this local index is what links a photo to a deleted entry.
const PHOTO_INDEX_NAME = 'eimPhotos';
const photoIndexMutex = new Mutex();

interface PhotoReference {
  key: string;
  entryId: string;
}

export interface EimStorage {
  uid: string;
  store: RecordStore;
  localValues: LocalValues;
  fileStore: FileStore;
}

interface EimChange {
  values: Eim;
  editedRecord?: StoredRecord<'eim'>;
  /** Replaces the photo that `values.photoKey` names. */
  newPhoto?: PickedFile;
}

async function readPhotoIndex(localValues: LocalValues): Promise<PhotoReference[]> {
  return (await localValues.read<PhotoReference[]>(PHOTO_INDEX_NAME)) ?? [];
}

/** Deletes each photo whose entry was deleted or changed, on this phone or another. */
export function deleteUnusedPhotos({ store, localValues, fileStore }: EimStorage): Promise<void> {
  return photoIndexMutex.runExclusive(async () => {
    const photos = await readPhotoIndex(localValues);
    const usedPhotos: PhotoReference[] = [];
    for (const photo of photos) {
      const entry = await store.get('eim', photo.entryId);
      if (entry?.data.photoKey === photo.key) usedPhotos.push(photo);
      else await fileStore.delete(photo.key);
    }
    if (usedPhotos.length < photos.length) await localValues.write(PHOTO_INDEX_NAME, usedPhotos);
  });
}

export async function saveEimEntry(
  storage: EimStorage,
  { values, editedRecord, newPhoto }: EimChange,
): Promise<void> {
  const { uid, store, localValues, fileStore } = storage;
  const entryId = editedRecord?.id ?? store.generateId();
  await photoIndexMutex.runExclusive(async () => {
    let { photoKey } = values;
    if (newPhoto) {
      photoKey = (await storeAttachment(fileStore, uid, newPhoto, PHOTO_FORMATS)).key;
      const photos = await readPhotoIndex(localValues);
      await localValues.write(PHOTO_INDEX_NAME, [...photos, { key: photoKey, entryId }]);
    }
    if (editedRecord) await store.update(editedRecord, { ...values, photoKey });
    else await store.create('eim', { ...values, photoKey }, entryId);
  });
  if (editedRecord?.data.photoKey) await deleteUnusedPhotos(storage);
}

export async function deleteEimEntry(storage: EimStorage, entryId: string): Promise<void> {
  await storage.store.remove([entryId]);
  await deleteUnusedPhotos(storage);
}
