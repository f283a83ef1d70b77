import type { ReactElement } from 'react';
import { INVITATION_LIFETIME_DAYS } from '../../../domain/caregiving/sharing';
import type { Caregiver, CaregiverList } from '../../../domain/contracts/caregiving';
import { useCaregiverActions } from '../../hooks/caregiving/useCaregivers';
import AppText from '../AppText';
import Badge, { type BadgeProps } from '../Badge';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import SharingSwitches from './SharingSwitches';

const STATUS_BADGES: Record<Caregiver['status'], BadgeProps> = {
  active: { label: 'Has access', tone: 'safe', icon: 'check-circle' },
  invited: { label: 'Invited', tone: 'info', icon: 'email-outline' },
  expired: { label: 'Invitation lapsed', tone: 'neutral', icon: 'clock-outline' },
};

interface Props {
  caregiver: Caregiver;
  onSaved(list: CaregiverList): void;
}

export default function CaregiverCard({ caregiver, onSaved }: Props): ReactElement {
  const { setSharing, revoke } = useCaregiverActions(caregiver, onSaved);
  const { email, status } = caregiver;
  return (
    <Card gap="sm">
      <AppText variant="subheading" role="heading">
        {email}
      </AppText>
      <Badge {...STATUS_BADGES[status]} />
      {status === 'expired' ? (
        <AppText color="muted">
          They didn't sign in within {INVITATION_LIFETIME_DAYS} days. You can invite them again.
        </AppText>
      ) : (
        <SharingSwitches
          sharing={caregiver}
          disabled={setSharing.isPending || revoke.isPending}
          onChange={setSharing.run}
        />
      )}
      <Banner tone="danger" title="Couldn't change what is shared" message={setSharing.error} />
      <Banner tone="danger" title="Not removed yet" message={revoke.error} />
      <Button
        label={status === 'active' ? 'Remove access' : 'Remove invitation'}
        variant="dangerText"
        disabled={setSharing.isPending}
        isLoading={revoke.isPending}
        onPress={revoke.run}
      />
    </Card>
  );
}
