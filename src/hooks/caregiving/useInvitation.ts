import { useState } from 'react';
import { Keyboard } from 'react-native';
import { inviteCaregiverContract, type Invitation } from '../../../domain/contracts/caregiving';
import { emailSchema } from '../../../domain/contracts/signIn';
import { useAction, type Action } from '../useAction';
import { useCallable } from '../useCallable';
import { useDraft } from '../useDraft';

const EMPTY_INVITATION: Invitation = { email: '', shareMeds: false, shareSymptoms: false };

interface InvitationFlow {
  invitation: Invitation;
  editInvitation(changes: Partial<Invitation>): void;
  emailError: string | undefined;
  /** The normalised address, while it waits for the patient's confirmation. */
  addressToConfirm: string | undefined;
  requestConfirmation(): void;
  cancelConfirmation(): void;
  sendInvitation: Action<[]>;
}

export function useInvitation(onSent: () => void): InvitationFlow {
  const callServer = useCallable();
  const draft = useDraft<Invitation>('invitation');
  const [emailError, setEmailError] = useState<string>();
  const [addressToConfirm, setAddressToConfirm] = useState<string>();
  const invitation = draft.value ?? EMPTY_INVITATION;

  function editInvitation(changes: Partial<Invitation>): void {
    setEmailError(undefined);
    draft.setValue({ ...invitation, ...changes });
  }

  function requestConfirmation(): void {
    const email = emailSchema.safeParse(invitation.email);
    setEmailError(email.error?.issues[0].message);
    setAddressToConfirm(email.data);
    if (email.success) Keyboard.dismiss();
  }

  const sendInvitation = useAction(async () => {
    setAddressToConfirm(undefined);
    await callServer(inviteCaregiverContract, invitation);
    draft.setValue(undefined);
    onSent();
  });

  return {
    invitation,
    editInvitation,
    emailError,
    addressToConfirm,
    requestConfirmation,
    cancelConfirmation: () => setAddressToConfirm(undefined),
    sendInvitation,
  };
}
