import { findNextDose } from '../../../domain/doses/doseStatus';
import {
  createEmptyValues,
  isFrequentMethotrexate,
  medicationFormSchema,
  toMedicationFields,
  toMedicationValues,
  type MedicationValues,
} from '../../../domain/doses/medicationForm';
import { reviseMedication } from '../../../domain/doses/regimen';
import type { MedicationRecord } from '../../../domain/doses/scheduledDoses';
import { DisplayableError } from '../../../domain/errors';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmContext';
import { usePorts } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { formatRelativeDateTime } from '../../helpers/format.helper';
import { loadDoseSchedules } from '../../services/dailyCare/doses.service';
import type { StoredRecord } from '../../types/record.type';
import { useToday } from '../useClock';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useReminderPermissions } from '../useReminderPermissions';

export const METHOTREXATE_NOTICE = {
  title: 'Check your prescription',
  message:
    'Methotrexate for IBD is normally taken once a week, and taking it more often can cause serious harm. Check the label, or ask your pharmacist or IBD team.',
};

export interface MedicationFormOptions {
  editedRecord?: StoredRecord<'medication'>;
  initialName?: string;
}

export function useMedicationForm(
  { editedRecord, initialName = '' }: MedicationFormOptions,
  onSaved: () => void,
): DraftForm<MedicationValues> {
  const store = useStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const { clock } = usePorts();
  const { requestPermissions } = useReminderPermissions();

  async function confirmMethotrexate(): Promise<void> {
    const isConfirmed = await confirm({
      ...METHOTREXATE_NOTICE,
      confirmLabel: "I've checked, save",
      cancelLabel: 'Change it',
      isDestructive: true,
    });
    if (isConfirmed) return;
    throw new DisplayableError(
      'The schedule confirmation was declined',
      'Not saved yet. Check how often you take it, then save again.',
    );
  }

  async function saveMedication(values: MedicationValues): Promise<MedicationRecord> {
    const now = toLocalDateTime(clock.now());
    const fields = toMedicationFields(values);
    if (!editedRecord)
      return store.create('medication', { ...fields, active: true, history: [], trackedFrom: now });
    const data = reviseMedication(editedRecord.data, fields, now);
    await store.update(editedRecord, data);
    return { id: editedRecord.id, data };
  }

  return useDraftForm({
    draftKey: `medication/${editedRecord?.id ?? `new/${initialName}`}`,
    schema: medicationFormSchema,
    defaultValues: editedRecord
      ? toMedicationValues(editedRecord.data, today)
      : createEmptyValues(today, initialName),
    async onSubmit(values) {
      if (isFrequentMethotrexate(values)) await confirmMethotrexate();
      const { loggedIds } = await loadDoseSchedules(store, today);
      const medication = await saveMedication(values);
      const nextDose = findNextDose({ medications: [medication], loggedIds }, clock.now());
      showToast({
        message: nextDose
          ? `Saved. Next dose: ${formatRelativeDateTime(nextDose.at, today)}`
          : 'Medicine saved',
      });
      onSaved();
      if (nextDose) requestPermissions();
    },
  });
}
