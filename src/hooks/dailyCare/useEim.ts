import { eimSchema, type Eim } from '../../../domain/records/kinds/dailyCare';
import { definePastDateTime } from '../../../domain/records/pastDateTime';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useAccount } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { getEimDraftKey } from '../../helpers/attachment.helper';
import { saveEimEntry } from '../../services/dailyCare/eim.service';
import type { StoredRecord } from '../../types/record.type';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { usePhotoInput, type PhotoInput } from './usePhotoInput';

export function useEimForm(
  editedRecord: StoredRecord<'eim'> | undefined,
  onSaved: () => void,
): DraftForm<Eim> & { photo: PhotoInput } {
  const account = useAccount();
  const { clock } = usePorts();
  const getNow = (): string => toLocalDateTime(clock.now());
  const form = useDraftForm({
    draftKey: getEimDraftKey(editedRecord?.id),
    schema: eimSchema.extend({ at: definePastDateTime(getNow, editedRecord?.data.at) }),
    defaultValues: editedRecord?.data ?? { at: getNow(), severity: 0, note: '' },
    async onSubmit(values) {
      await saveEimEntry(account, values, editedRecord);
      onSaved();
    },
  });
  const photo = usePhotoInput(form.getFieldProps('photoKey'), editedRecord?.id);
  return { ...form, photo };
}
