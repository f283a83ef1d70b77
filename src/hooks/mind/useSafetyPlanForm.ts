import { useState } from 'react';
import { z } from 'zod';
import {
  safetyPlanSchema,
  type PlanContact,
  type SafetyPlan,
} from '../../../domain/records/kinds/mind';
import { useStore } from '../../context/AccountContext';
import type { StoredRecord } from '../../types/record.type';
import { useDraftForm, type DraftForm } from '../useDraftForm';

// A row that was added and left blank is dropped rather than reported.
const contactRowsSchema = z
  .array(z.custom<PlanContact>())
  .transform(rows => rows.filter(({ name, phone }) => `${name}${phone}`.trim() !== ''))
  .pipe(safetyPlanSchema.shape.supporters.unwrap())
  .optional();

const formSchema = safetyPlanSchema.extend({
  supporters: contactRowsSchema,
  professionals: contactRowsSchema,
});

export function useSafetyPlanForm(
  record: StoredRecord<'safetyPlan'> | undefined,
  onSaved: () => void,
): DraftForm<SafetyPlan> {
  const store = useStore();
  // The version that the form started from, so that steps synced meanwhile are not overwritten.
  const [snapshot] = useState(record);
  return useDraftForm({
    draftKey: 'safetyPlan',
    schema: formSchema,
    defaultValues: snapshot?.data ?? {},
    async onSubmit(plan) {
      await (snapshot ? store.update(snapshot, plan) : store.upsert('safetyPlan', plan));
      onSaved();
    },
  });
}
