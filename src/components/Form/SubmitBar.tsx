import type { ReactElement } from 'react';
import type { DraftForm } from '../../hooks/useDraftForm';
import Banner from '../Banner';
import Button from '../Button';

interface Props {
  form: Pick<DraftForm<unknown>, 'submit' | 'isSubmitting' | 'submitError'>;
  label?: string;
  disabled?: boolean;
}

/** A form's error and submit button, for a screen's `footer`. */
export default function SubmitBar({ form, label = 'Save', disabled }: Props): ReactElement {
  return (
    <>
      <Banner tone="danger" message={form.submitError} />
      <Button
        label={label}
        disabled={disabled}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
