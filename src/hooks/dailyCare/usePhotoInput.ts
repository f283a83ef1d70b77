import { useEffect, useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import type { FieldProps } from '../../types/option.type';
import { useAction } from '../useAction';

export interface PhotoInput {
  uri: string | undefined;
  isOnAnotherPhone: boolean;
  error: string | undefined;
  pickPhoto(source: 'camera' | 'library'): Promise<void>;
  removePhoto(): void;
}

/** Edits the EIM form's `photoKey` field. `recordId` is undefined for a new entry. */
export function usePhotoInput(
  { value: photoKey, onChange }: FieldProps<string | undefined>,
  recordId: string | undefined,
): PhotoInput {
  const { filePicker, fileStore, crashReporter } = usePorts();
  const { attachments, attachmentCleanup } = useAccount();
  const [storedPhoto, setStoredPhoto] = useState<{ uri: string | undefined }>();

  useEffect(() => {
    if (!photoKey) return undefined;
    let isCurrent = true;
    fileStore.get(photoKey).then(
      uri => isCurrent && setStoredPhoto({ uri }),
      error => crashReporter.report(error),
    );
    return () => {
      isCurrent = false;
      setStoredPhoto(undefined);
      // The photo may have been removed, or its draft discarded.
      attachmentCleanup.scheduleCleanup();
    };
  }, [photoKey, fileStore, crashReporter, attachmentCleanup]);

  const picking = useAction(async (source: 'camera' | 'library') => {
    const file = await filePicker.pickPhoto(source);
    if (!file) return;
    try {
      // Postpones any cleanup until the draft refers to the new file.
      attachmentCleanup.scheduleCleanup();
      onChange(await attachments.storeDraftPhoto(file, recordId));
    } finally {
      // The system clears its cache directory anyway, so a failure needs no handling.
      await file.release().catch(() => undefined);
    }
  });

  return {
    uri: storedPhoto?.uri,
    isOnAnotherPhone: storedPhoto !== undefined && storedPhoto.uri === undefined,
    error: picking.error,
    pickPhoto: picking.run,
    removePhoto: () => onChange(undefined),
  };
}
