import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { applyFieldEdit, createFormDraft, type FormDraft } from '../helpers/formDraft.helper';
import type { FieldProps } from '../types/option.type';
import { useAction } from './useAction';
import { useDraft } from './useDraft';

type FieldName<Values> = keyof Values & string;

interface FormOptions<Values extends FieldValues, Output extends FieldValues> {
  /** Unique per form and per edited record, such as `symptom/new`. */
  draftKey: string;
  schema: z.ZodType<Output, Values>;
  /** Read once, on mount. */
  defaultValues: Partial<NoInfer<Values>>;
  /** The draft is discarded only when this resolves. */
  onSubmit(values: NoInfer<Output>): Promise<unknown>;
}

export interface DraftForm<Values> {
  values: Partial<Values>;
  getFieldProps<Name extends FieldName<Values>>(name: Name): FieldProps<Values[Name]>;
  validateFields(names: FieldName<Values>[]): Promise<boolean>;
  submit(): Promise<void>;
  /** The form opened with unsaved changes from an earlier visit. */
  isDraftRestored: boolean;
  discardDraft(): void;
  isSubmitting: boolean;
  /** A failed save, or a prompt to fix invalid fields. Show it beside the submit button. */
  submitError: string | undefined;
}

/** Errors of list and object fields are nested under the failing item. */
function findErrorMessage(error: unknown): string | undefined {
  if (!error || typeof error !== 'object') return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(findErrorMessage).find(Boolean);
}

export function useDraftForm<Values extends FieldValues, Output extends FieldValues>(
  options: FormOptions<Values, Output>,
): DraftForm<Values> {
  const [defaultValues] = useState<FieldValues>(options.defaultValues);
  const draft = useDraft<FormDraft>(options.draftKey);
  const [isDraftRestored, setIsDraftRestored] = useState(false);
  const form = useForm({
    defaultValues,
    resolver: standardSchemaResolver(options.schema as z.ZodType<Output, FieldValues>),
  });
  const values = form.watch();
  const { errors, submitCount } = form.formState;

  const restoreDraft = useEffectEvent(() => {
    const edits = Object.entries(draft.value ?? {});
    edits.forEach(([name, edit]) => form.setValue(name, applyFieldEdit(edit, defaultValues[name])));
    setIsDraftRestored(edits.length > 0);
  });
  useEffect(() => {
    if (draft.isLoaded) restoreDraft();
  }, [draft.isLoaded]);

  const submission = useAction(
    form.handleSubmit(async output => {
      await options.onSubmit(output as Output);
      draft.setValue(undefined);
    }),
  );

  function setFieldValue(name: string, value: unknown): void {
    form.setValue(name, value);
    if (Object.keys(errors).length > 0) form.trigger(Object.keys(errors));
    draft.setValue(createFormDraft(form.getValues(), defaultValues));
  }

  function discardDraft(): void {
    form.reset(defaultValues);
    draft.setValue(undefined);
    setIsDraftRestored(false);
  }

  const hasInvalidFields = submitCount > 0 && Object.keys(errors).length > 0;
  return {
    values: values as Partial<Values>,
    getFieldProps: name => ({
      value: values[name],
      onChange: value => setFieldValue(name, value),
      error: findErrorMessage(errors[name]),
    }),
    validateFields: names => form.trigger(names),
    submit: () => submission.run(),
    isDraftRestored,
    discardDraft,
    isSubmitting: submission.isPending,
    submitError:
      submission.error ?? (hasInvalidFields ? 'Check the fields marked in red.' : undefined),
  };
}
