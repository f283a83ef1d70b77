import {
  agreedRangeSchema,
  createWeightInput,
  getInputKg,
  type WeightInput,
} from '../../../domain/weight/entryForm';
import { useStore } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import type { WeightPreferences } from '../../types/weight.type';
import { useToastOnError } from '../useAction';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useSaveWeightSettings } from './useWeightPreferences';

interface AgreedRangeForm extends DraftForm<{ lower: WeightInput; upper: WeightInput }> {
  removeRange(): Promise<void>;
}

export function useAgreedRangeForm(
  { agreedRange, unit }: WeightPreferences,
  onSaved: () => void,
): AgreedRangeForm {
  const store = useStore();
  const showToast = useToast();
  const saveSettings = useSaveWeightSettings();
  const form = useDraftForm({
    draftKey: 'weight/agreedRange',
    schema: agreedRangeSchema,
    defaultValues: {
      lower: createWeightInput(agreedRange?.minKg, unit),
      upper: createWeightInput(agreedRange?.maxKg, unit),
    },
    async onSubmit({ lower, upper }) {
      await store.upsert('weightSettings', {
        agreedRange: { minKg: getInputKg(lower), maxKg: getInputKg(upper) },
      });
      onSaved();
    },
  });
  const removeRange = useToastOnError(async () => {
    await store.upsert('weightSettings', { agreedRange: undefined });
    showToast({
      message: 'Range removed',
      action: { label: 'Undo', onPress: () => saveSettings({ agreedRange }) },
    });
    onSaved();
  });
  return { ...form, removeRange };
}
