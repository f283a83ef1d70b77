import type { ReactElement } from 'react';
import type { ReframeHelp } from '../../hooks/mind/useReframeHelp';
import { useIsOnline } from '../../hooks/useIsOnline';
import Banner from '../Banner';
import Button from '../Button';
import OfflineNotice from '../OfflineNotice';

export default function SuggestButton({
  label,
  help,
}: {
  label: string;
  help: ReframeHelp;
}): ReactElement | null {
  const { run, isPending, error } = help.requestSuggestion;
  const isOnline = useIsOnline();
  if (!help.canRequestSuggestion) return null;
  if (!isOnline)
    return (
      <OfflineNotice message="AI suggestions need a connection. Everything else here works without one." />
    );
  return (
    <>
      <Button
        label={label}
        icon="creation"
        variant="secondary"
        isLoading={isPending}
        onPress={run}
      />
      <Banner tone="danger" message={error} />
    </>
  );
}
