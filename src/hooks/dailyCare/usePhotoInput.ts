import { useEffect, useState } from 'react';
import { usePorts } from '../../context/RuntimeContext';
import type { PickedFile } from '../../ports/filePicker';
import { checkAttachment } from '../../helpers/attachment.helper';
import { PHOTO_FORMATS } from '../../services/dailyCare/eim.service';
import { useAction } from '../useAction';

export interface PhotoInput {
  /** The key of the saved photo, until the user removes it. */
  photoKey: string | undefined;
  /** A picked photo, which is stored only when the entry is saved. */
  newPhoto: PickedFile | undefined;
  uri: string | undefined;
  isOnAnotherPhone: boolean;
  error: string | undefined;
  pickPhoto(source: 'camera' | 'library'): Promise<void>;
  removePhoto(): void;
}

// The system clears its cache directory anyway, so a failure needs no handling.
function releaseFile(file: PickedFile | undefined): void {
  file?.release().catch(() => undefined);
}

export function usePhotoInput(savedKey: string | undefined): PhotoInput {
  const { filePicker, fileStore, crashReporter } = usePorts();
  const [photoKey, setPhotoKey] = useState(savedKey);
  const [savedPhoto, setSavedPhoto] = useState<{ uri: string | undefined }>();
  const [newPhoto, setNewPhoto] = useState<PickedFile>();

  useEffect(() => {
    if (!savedKey) return;
    fileStore.get(savedKey).then(
      uri => setSavedPhoto({ uri }),
      error => crashReporter.report(error),
    );
  }, [savedKey, fileStore, crashReporter]);

  useEffect(() => () => releaseFile(newPhoto), [newPhoto]);

  const picking = useAction(async (source: 'camera' | 'library') => {
    const file = await filePicker.pickPhoto(source);
    if (!file) return;
    try {
      await checkAttachment(file, PHOTO_FORMATS);
    } catch (error) {
      releaseFile(file);
      throw error;
    }
    setNewPhoto(file);
  });

  function removePhoto(): void {
    setPhotoKey(undefined);
    setSavedPhoto(undefined);
    setNewPhoto(undefined);
  }

  return {
    photoKey,
    newPhoto,
    uri: newPhoto?.uri ?? savedPhoto?.uri,
    isOnAnotherPhone: savedPhoto !== undefined && savedPhoto.uri === undefined,
    error: picking.error,
    pickPhoto: picking.run,
    removePhoto,
  };
}
