import { useEffect, useMemo } from 'react';
import { eimSchema, type Eim } from '../../../domain/records/kinds/dailyCare';
import { definePastDateTime } from '../../../domain/records/pastDateTime';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmContext';
import { usePorts } from '../../context/RuntimeContext';
import {
  deleteEimEntry,
  deleteUnusedPhotos,
  saveEimEntry,
  type EimStorage,
} from '../../services/dailyCare/eim.service';
import type { StoredRecord } from '../../types/record.type';
import { useToastOnError } from '../useAction';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { usePhotoInput, type PhotoInput } from './usePhotoInput';

function useEimStorage(): EimStorage {
  const { identity, store, localValues } = useAccount();
  const { fileStore } = usePorts();
  return useMemo(
    () => ({ uid: identity.uid, store, localValues, fileStore }),
    [identity, store, localValues, fileStore],
  );
}

export function useEimForm(
  editedRecord: StoredRecord<'eim'> | undefined,
  onSaved: () => void,
): DraftForm<Eim> & { photo: PhotoInput } {
  const storage = useEimStorage();
  const { clock } = usePorts();
  const photo = usePhotoInput(editedRecord?.data.photoKey);
  const getNow = (): string => toLocalDateTime(clock.now());
  const form = useDraftForm({
    draftKey: `eim/${editedRecord?.id ?? 'new'}`,
    schema: eimSchema.extend({ at: definePastDateTime(getNow, editedRecord?.data.at) }),
    defaultValues: editedRecord?.data ?? { at: getNow(), severity: 0, note: '' },
    async onSubmit(values) {
      const { photoKey, newPhoto } = photo;
      await saveEimEntry(storage, { values: { ...values, photoKey }, editedRecord, newPhoto });
      onSaved();
    },
  });
  return { ...form, photo };
}

/** A deleted photo cannot be restored, so an entry with one gets a question in place of Undo. */
export function useDeleteEim(): (record: StoredRecord<'eim'>) => Promise<void> {
  const storage = useEimStorage();
  const confirm = useConfirm();
  const deleteWithUndo = useDeleteWithUndo();
  return useToastOnError(async record => {
    if (!record.data.photoKey) return deleteWithUndo([record], 'Entry deleted');
    const isConfirmed = await confirm({
      title: 'Delete this entry and its photo?',
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteEimEntry(storage, record.id);
  });
}

/** Deletes the photos of entries that another phone deleted, on mount and after each download. */
export function usePhotoCleanup(): void {
  const storage = useEimStorage();
  const { crashReporter } = usePorts();
  useEffect(() => {
    function cleanUpPhotos(): void {
      deleteUnusedPhotos(storage).catch(error => crashReporter.report(error));
    }
    cleanUpPhotos();
    return storage.store.subscribe(['eim'], ({ origin }) => {
      if (origin === 'pull') cleanUpPhotos();
    });
  }, [storage, crashReporter]);
}
