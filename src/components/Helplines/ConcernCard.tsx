import type { ReactElement } from 'react';
import type { Screening } from '../../../domain/safety/concern';
import { getGuardText } from '../../../domain/safety/guardReply';
import Banner from '../Banner';
import ConcernActions from './ConcernActions';

/** The fixed answer to a concern and its actions, outside a chat. Renders nothing without a concern. */
export default function ConcernCard({ screening }: { screening: Screening }): ReactElement | null {
  if (screening.concern === 'none') return null;
  const isAlarming = screening.concern === 'urgent' || screening.urgency === 'now';
  return (
    <Banner tone={isAlarming ? 'danger' : 'info'} message={getGuardText(screening)}>
      <ConcernActions screening={screening} />
    </Banner>
  );
}
