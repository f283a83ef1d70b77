import type { ReactElement } from 'react';
import { INVITATION_LIFETIME_DAYS } from '../../../domain/caregiving/sharing';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SharingSwitches from '../../components/Caregiving/SharingSwitches';
import Dialog from '../../components/Dialog';
import TextField from '../../components/Form/TextField';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen/Screen';
import AiChoiceCard from '../../components/Settings/AiChoiceCard';
import { useToast } from '../../context/ToastContext';
import { useInvitation } from '../../hooks/caregiving/useInvitation';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function InviteCaregiverScreen({
  navigation,
}: ScreenProps<'InviteCaregiver'>): ReactElement {
  const showToast = useToast();
  const flow = useInvitation(() => {
    showToast({ message: 'Invitation sent' });
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <Screen
      title="Invite a caregiver"
      footer={
        <>
          <Banner tone="danger" message={flow.sendInvitation.error} />
          <Button
            label="Continue"
            isLoading={flow.sendInvitation.isPending}
            onPress={flow.requestConfirmation}
          />
        </>
      }
    >
      <OfflineNotice message="Sending an invitation needs a connection." />
      <TextField
        label="Their email address"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={flow.invitation.email}
        error={flow.emailError}
        onChange={email => flow.editInvitation({ email })}
      />
      <AppText color="muted">
        They will see your name, diagnosis, allergies, care plan, doctor and emergency contact. They
        can't change anything, and the rest is up to you.
      </AppText>
      <Card variant="rows">
        <SharingSwitches sharing={flow.invitation} onChange={flow.editInvitation} />
      </Card>
      <AiChoiceCard explanation="When this is on and a caregiver asks the assistant, what you share is sent to an AI service, without your profile's names or numbers. It is the same switch as in Settings." />
      {flow.addressToConfirm !== undefined && (
        <Dialog
          title="Is this address right?"
          confirmLabel="Send invitation"
          cancelLabel="Change it"
          onConfirm={flow.sendInvitation.run}
          onCancel={flow.cancelConfirmation}
        >
          <AppText variant="heading" color="accent">
            {flow.addressToConfirm}
          </AppText>
          <AppText color="muted">
            Whoever signs in with it in the next {INVITATION_LIFETIME_DAYS} days will see what you
            share. The email itself says nothing about your health.
          </AppText>
        </Dialog>
      )}
    </Screen>
  );
}
