import { infusionSchema, type Infusion } from '../../../domain/records/kinds/dailyCare';
import { useStore } from '../../context/AccountContext';
import {
  resumeInfusionDrug,
  saveInfusion,
  stopInfusionDrug,
  type InfusionValues,
} from '../../services/dailyCare/infusions.service';
import type { StoredRecord } from '../../types/record.type';
import { useToastOnError } from '../useAction';
import { useToday } from '../useClock';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useReminderPermissions } from '../useReminderPermissions';

const formSchema = infusionSchema.omit({ drugStoppedOn: true });

export interface InfusionFormOptions {
  editedRecord?: StoredRecord<'infusion'>;
  /** Supplies the site, and the drug unless it is stopped, of a new appointment. */
  latestInfusion?: Infusion;
}

export function useInfusionForm(
  { editedRecord, latestInfusion }: InfusionFormOptions,
  onSaved: () => void,
): DraftForm<InfusionValues> {
  const store = useStore();
  const today = useToday();
  const { requestPermissions } = useReminderPermissions();
  return useDraftForm({
    draftKey: `infusion/${editedRecord?.id ?? 'new'}`,
    schema: formSchema,
    defaultValues: editedRecord?.data ?? {
      site: latestInfusion?.site ?? '',
      drug: latestInfusion && !latestInfusion.drugStoppedOn ? latestInfusion.drug : '',
      note: '',
      reminderSet: true,
    },
    async onSubmit(values) {
      await saveInfusion(store, values, editedRecord);
      onSaved();
      if (values.reminderSet && values.at > today) requestPermissions();
    },
  });
}

/** Takes the drug's latest appointment, and marks the drug as stopped or as current again. */
export function useToggleInfusionDrug(): (latestInfusion: Infusion) => Promise<void> {
  const store = useStore();
  const today = useToday();
  return useToastOnError(({ drug, drugStoppedOn }) =>
    drugStoppedOn ? resumeInfusionDrug(store, drug) : stopInfusionDrug(store, drug, today),
  );
}
