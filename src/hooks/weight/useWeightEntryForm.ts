import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { DisplayableError } from '../../../domain/errors';
import type { WeightEntry, WeightUnit } from '../../../domain/records/kinds/weight';
import { toLocalDateTime } from '../../../domain/time/localTime';
import {
  createEntrySchema,
  createWeightInput,
  toMeasurement,
  type EntryValues,
  type WeightInput,
} from '../../../domain/weight/entryForm';
import { isOutlying } from '../../../domain/weight/outliers';
import { toReading } from '../../../domain/weight/reading';
import { getExactKg, type Measurement } from '../../../domain/weight/units';
import { useStore } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmContext';
import { usePorts } from '../../context/RuntimeContext';
import { describeOutlier } from '../../helpers/weight/weightText.helper';
import { findAdjacentRecord } from '../../services/weight/readings.service';
import type { StoredRecord } from '../../types/record.type';
import type { WeightPreferences } from '../../types/weight.type';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useSaveWeightUnit } from './useWeightPreferences';

export interface EntryFormOptions {
  preferences: WeightPreferences;
  /** Undefined for a new reading. */
  editedRecord?: StoredRecord<'weight'>;
  /** The value that the form starts from. */
  initialMeasurement?: Measurement;
}

interface WeightEntryForm extends DraftForm<EntryValues> {
  switchUnit(unit: WeightUnit): void;
}

export function useWeightEntryForm(
  options: EntryFormOptions,
  onSaved: () => void,
): WeightEntryForm {
  const store = useStore();
  const confirm = useConfirm();
  const { clock } = usePorts();
  const saveUnit = useSaveWeightUnit();
  const [{ preferences, editedRecord, initialMeasurement }] = useState(options);
  const getNow = (): string => toLocalDateTime(clock.now());
  const [schema] = useState(() => createEntrySchema(getNow, editedRecord?.data.at));
  const initialKg = initialMeasurement && getExactKg(initialMeasurement);

  function isInitialWeight(input: WeightInput): boolean {
    return isEqual(input, createWeightInput(initialKg, input.unit));
  }

  /** Resolves to whether the user confirmed `entry`, or to undefined when it needs no question. */
  async function confirmOutlier(
    entry: WeightEntry,
    unit: WeightUnit,
  ): Promise<boolean | undefined> {
    const adjacent = await findAdjacentRecord(store, entry.at, editedRecord?.id);
    const reading = { at: entry.at, kg: getExactKg(entry) };
    if (!adjacent || !isOutlying(reading, toReading(adjacent))) return undefined;
    const isConfirmed = await confirm({
      title: 'Is this right?',
      message: describeOutlier(reading, toReading(adjacent), { ...preferences, unit }),
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Change it',
    });
    // The loss watch expects the later reading of a jump to carry the confirmation.
    if (isConfirmed && adjacent.data.at > entry.at) await store.update(adjacent, { isConfirmed });
    return isConfirmed;
  }

  async function saveEntry({ weight, at, note }: EntryValues): Promise<void> {
    const details = { at, note: note || undefined };
    // The boxes show a rounded conversion, which must not overwrite the value as it was entered.
    if (editedRecord && isInitialWeight(weight)) return store.update(editedRecord, details);
    const entry = { ...details, ...toMeasurement(weight) };
    const isConfirmed = await confirmOutlier(entry, weight.unit);
    if (isConfirmed === false) {
      throw new DisplayableError(
        'The outlier confirmation was declined',
        'Not saved yet. Check the weight, then save again.',
      );
    }
    if (editedRecord) await store.update(editedRecord, { ...entry, isConfirmed });
    else await store.create('weight', { ...entry, isConfirmed });
  }

  const form = useDraftForm({
    draftKey: `weight/${editedRecord?.id ?? 'new'}`,
    schema,
    defaultValues: {
      weight: createWeightInput(initialKg, preferences.unit),
      at: editedRecord?.data.at ?? getNow(),
      note: editedRecord?.data.note ?? '',
    },
    onSubmit: values => saveEntry(values).then(onSaved),
  });

  function switchUnit(unit: WeightUnit): void {
    const { value, onChange } = form.getFieldProps('weight');
    const kg = !value || isInitialWeight(value) ? initialKg : getExactKg(toMeasurement(value));
    onChange(createWeightInput(kg, unit));
    saveUnit(unit);
  }

  return { ...form, switchUnit };
}
