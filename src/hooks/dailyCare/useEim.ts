import { eimSchema, type Eim } from '../../../domain/records/kinds/dailyCare';
import { definePastDateTime } from '../../../domain/records/pastDateTime';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmContext';
import { usePorts } from '../../context/RuntimeContext';
import { deleteEimEntry, saveEimEntry } from '../../services/dailyCare/eim.service';
import type { StoredRecord } from '../../types/record.type';
import { useToastOnError } from '../useAction';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { usePhotoInput, type PhotoInput } from './usePhotoInput';

export function useEimForm(
  editedRecord: StoredRecord<'eim'> | undefined,
  onSaved: () => void,
): DraftForm<Eim> & { photo: PhotoInput } {
  const account = useAccount();
  const { clock } = usePorts();
  const photo = usePhotoInput(editedRecord?.data.photoKey);
  const getNow = (): string => toLocalDateTime(clock.now());
  const form = useDraftForm({
    draftKey: `eim/${editedRecord?.id ?? 'new'}`,
    schema: eimSchema.extend({ at: definePastDateTime(getNow, editedRecord?.data.at) }),
    defaultValues: editedRecord?.data ?? { at: getNow(), severity: 0, note: '' },
    async onSubmit(values) {
      const { photoKey, newPhoto } = photo;
      await saveEimEntry(account, { values: { ...values, photoKey }, editedRecord, newPhoto });
      onSaved();
    },
  });
  return { ...form, photo };
}

/** A deleted photo cannot be restored, so an entry with one gets a question in place of Undo. */
export function useDeleteEim(): (record: StoredRecord<'eim'>) => Promise<void> {
  const account = useAccount();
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
    if (isConfirmed) await deleteEimEntry(account, record.id);
  });
}
