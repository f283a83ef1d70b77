import type { ComponentProps, ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from '../AppText';
import SubmitBar from './SubmitBar';
import OfflineNotice from '../OfflineNotice';

type Props = Required<Pick<ComponentProps<typeof SubmitBar>, 'form' | 'label'>>;

/** The submit bar of a form that calls the AI. */
export default function AiSubmitBar({ form, label }: Props): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineNotice />
      {form.isSubmitting && (
        <AppText variant="caption" color="muted" align="center" aria-live="polite">
          This can take up to 30 seconds.
        </AppText>
      )}
      <SubmitBar
        form={isOnline ? form : { ...form, submitError: undefined }}
        label={label}
        disabled={!isOnline}
      />
    </>
  );
}
