import { useState } from 'react';
import {
  thoughtRecordSchema,
  type Feeling,
  type ThoughtRecord,
} from '../../../domain/records/kinds/mind';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import type { StoredRecord } from '../../types/record.type';
import { useDraft, type Draft } from '../useDraft';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import type { ReframeSuggestion } from './useReframeHelp';

const formSchema = thoughtRecordSchema.omit({ at: true }).partial({ strengthAfter: true });

export type ThoughtForm = DraftForm<
  Omit<ThoughtRecord, 'at' | 'strengthAfter'> & { strengthAfter?: number }
>;

export interface ThoughtFormOptions {
  /** The record to edit. */
  record?: StoredRecord<'thoughtRecord'>;
  feeling?: Feeling;
  onSaved(): void;
}

interface ThoughtRecordForm {
  form: ThoughtForm;
  suggestionDraft: Draft<ReframeSuggestion>;
  /** True on the step at which an earlier draft reopened. */
  isResumedStep: boolean;
  stepIndex: number;
  setStepIndex(index: number): void;
  discardDraft(): void;
}

/** The answers, the current step and the model's reply are all kept as a draft. */
export function useThoughtRecordForm({
  record,
  feeling,
  onSaved,
}: ThoughtFormOptions): ThoughtRecordForm {
  const store = useStore();
  const { clock } = usePorts();
  const draftKey = `thoughtRecord/${record?.id ?? 'new'}`;
  const stepDraft = useDraft<number>(`${draftKey}/step`);
  const suggestionDraft = useDraft<ReframeSuggestion>(`${draftKey}/suggestion`);
  const [hasChangedStep, setHasChangedStep] = useState(false);
  const form = useDraftForm({
    draftKey,
    schema: formSchema,
    defaultValues: record?.data ?? {
      situation: '',
      strengthBefore: 50,
      thought: '',
      traps: [],
      evidenceFor: '',
      evidenceAgainst: '',
      balancedThought: '',
    },
    async onSubmit(values) {
      const answers = { ...values, strengthAfter: values.strengthAfter ?? values.strengthBefore };
      if (record) await store.update(record, answers);
      else await store.create('thoughtRecord', { ...answers, at: toLocalDateTime(clock.now()) });
      discardProgress();
      onSaved();
    },
  });

  function setStepIndex(index: number): void {
    // Entered as an answer rather than a default, because a draft keeps only the answers.
    if (feeling && !form.values.feeling) form.getFieldProps('feeling').onChange(feeling);
    stepDraft.setValue(index);
    setHasChangedStep(true);
  }

  function discardProgress(): void {
    stepDraft.setValue(undefined);
    suggestionDraft.setValue(undefined);
  }

  function discardDraft(): void {
    form.discardDraft();
    discardProgress();
  }

  return {
    form,
    suggestionDraft,
    isResumedStep: form.isDraftRestored && !hasChangedStep,
    stepIndex: stepDraft.value ?? 0,
    setStepIndex,
    discardDraft,
  };
}
