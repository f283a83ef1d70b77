import type { ReactElement } from 'react';
import { OFFLINE_MESSAGE } from '../../domain/contracts/callError';
import { useIsOnline } from '../hooks/useIsOnline';
import Banner from './Banner';

export default function OfflineNotice({
  message = OFFLINE_MESSAGE,
}: {
  message?: string;
}): ReactElement | null {
  return useIsOnline() ? null : <Banner tone="neutral" icon="wifi-off" message={message} />;
}
