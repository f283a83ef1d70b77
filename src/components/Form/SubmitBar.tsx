import type { ReactElement } from 'react';
import type { DraftForm } from '../../hooks/useDraftForm';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Stack from '../Stack';

interface Props {
  form: Pick<DraftForm<unknown>, 'submit' | 'isSubmitting' | 'submitError'> &
    Partial<Pick<DraftForm<unknown>, 'isDraftRestored' | 'discardDraft'>>;
  label?: string;
  disabled?: boolean;
}

/** A form's error and submit button, for a screen's `footer`. */
export default function SubmitBar({ form, label = 'Save', disabled }: Props): ReactElement {
  return (
    <>
      {form.isDraftRestored && form.discardDraft && (
        <Stack row>
          <AppText variant="caption" color="muted" fill>
            Unsaved changes restored
          </AppText>
          <Button label="Discard" variant="text" onPress={form.discardDraft} />
        </Stack>
      )}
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
