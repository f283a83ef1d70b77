import { INVITATION_LIFETIME_DAYS } from '../../../domain/caregiving/sharing';
import type { Caregiver, Invitation } from '../../../domain/contracts/caregiving';
import { getRecordReference, getUserReference } from '../accounts';
import { firestore } from '../admin';
import { createCallableError } from '../callable';
import { createDeliveryError } from '../mail/deliveryError';
import type { Mailer } from '../mail/mailer';
import { consumeQuotaInTransaction, refundDailyQuota } from '../quota';
import { readCaregivers, revokeAccess } from './caregivers';
import { buildInvitationDocument, getInvitationReference } from './links';

const QUOTA_NAME = 'invitations';
const DAILY_INVITATION_LIMIT = 10;
const MAX_CAREGIVER_COUNT = 20;

/** Holds no text that the patient typed, and does not say what the app is for. */
function buildMailBody(patientEmail: string): string {
  return [
    `${patientEmail} has invited you to join them in the Evengut app.`,
    `To accept, install Evengut on your phone and sign in with this email address within ${INVITATION_LIFETIME_DAYS} days. If you already use it, open "People you care for".`,
    "If you don't know the sender, you can ignore this email.",
  ].join('\n\n');
}

function assertCanInvite(caregivers: Caregiver[], email: string): void {
  const current = caregivers.filter(({ status }) => status !== 'expired');
  const duplicate = current.find(caregiver => caregiver.email === email);
  if (duplicate) {
    throw createCallableError(
      'already-exists',
      `The address already has the status ${duplicate.status}`,
      duplicate.status === 'active'
        ? 'That person is already your caregiver.'
        : "You've already invited that address.",
    );
  }
  if (current.length >= MAX_CAREGIVER_COUNT) {
    throw createCallableError(
      'failed-precondition',
      `The patient has reached the limit of ${MAX_CAREGIVER_COUNT} caregivers`,
      `You can have up to ${MAX_CAREGIVER_COUNT} caregivers. Remove one first.`,
    );
  }
}

/** Returns the patient's address. */
function createInvitation(uid: string, invitation: Invitation): Promise<string> {
  return firestore.runTransaction(async transaction => {
    const [user, profile] = await transaction.getAll(
      getUserReference(firestore, uid),
      getRecordReference(firestore, uid, 'profile'),
    );
    if (!profile.exists) {
      throw createCallableError(
        'failed-precondition',
        'The caller has no profile record',
        "Your profile hasn't synced yet. Please try again in a moment.",
      );
    }
    const email: string = user.get('email');
    if (email === invitation.email) {
      throw createCallableError(
        'invalid-argument',
        "The invited address is the caller's",
        "That's your own address. Enter your caregiver's.",
      );
    }
    assertCanInvite(await readCaregivers(transaction, uid), invitation.email);
    await consumeQuotaInTransaction(transaction, uid, QUOTA_NAME, DAILY_INVITATION_LIMIT);
    transaction.set(
      getInvitationReference(firestore, uid, invitation.email),
      buildInvitationDocument({ uid, email }, invitation),
    );
    return email;
  });
}

export async function sendInvitation(
  mailer: Mailer,
  uid: string,
  invitation: Invitation,
): Promise<void> {
  const patientEmail = await createInvitation(uid, invitation);
  try {
    await mailer.send(invitation.email, 'An invitation to Evengut', buildMailBody(patientEmail));
  } catch {
    await revokeAccess(uid, invitation.email);
    await refundDailyQuota(uid, QUOTA_NAME);
    throw createDeliveryError();
  }
}
