import {
  thoughtRecordSchema,
  type Feeling,
  type ThoughtRecord,
} from '../../../domain/records/kinds/mind';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import type { StoredRecord } from '../../types/record.type';
import { useDraft } from '../useDraft';
import { useDraftForm, type DraftForm } from '../useDraftForm';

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
  stepIndex: number;
  setStepIndex(index: number): void;
  discardDraft(): void;
}

/** The answers and the current step are both kept as a draft. */
export function useThoughtRecordForm({
  record,
  feeling,
  onSaved,
}: ThoughtFormOptions): ThoughtRecordForm {
  const store = useStore();
  const { clock } = usePorts();
  const draftKey = `thoughtRecord/${record?.id ?? 'new'}`;
  const answersDraft = useDraft(draftKey);
  const stepDraft = useDraft<number>(`${draftKey}/step`);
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
      stepDraft.setValue(undefined);
      onSaved();
    },
  });

  function setStepIndex(index: number): void {
    // Entered as an answer rather than a default, because a draft keeps only the answers.
    if (feeling && !form.values.feeling) form.getFieldProps('feeling').onChange(feeling);
    stepDraft.setValue(index);
  }

  function discardDraft(): void {
    answersDraft.setValue(undefined);
    stepDraft.setValue(undefined);
  }

  return { form, stepIndex: stepDraft.value ?? 0, setStepIndex, discardDraft };
}
