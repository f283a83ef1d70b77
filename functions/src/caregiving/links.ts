import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { INVITATION_LIFETIME_DAYS, type Sharing } from '../../../domain/caregiving/sharing';
import type { Invitation } from '../../../domain/contracts/caregiving';
import { getReceiptReference, getRecordReference, getUserReference, hashEmail } from '../accounts';

/** The document at `invitations/{patient}_{email hash}`. */
export interface InvitationDocument extends Sharing {
  patientId: string;
  patientEmail: string;
  caregiverEmail: string;
  deleteAfter: Timestamp;
}

/** The document at `careLinks/{patient}_{caregiver}`. */
export interface LinkDocument extends Omit<InvitationDocument, 'deleteAfter'> {
  caregiverId: string;
  status: 'active' | 'revoked';
}

export function getLinkReference(
  firestore: Firestore,
  patientId: string,
  caregiverId: string,
): DocumentReference {
  return firestore.doc(`careLinks/${patientId}_${caregiverId}`);
}

export function getInvitationReference(
  firestore: Firestore,
  patientId: string,
  caregiverEmail: string,
): DocumentReference {
  return firestore.doc(`invitations/${patientId}_${hashEmail(caregiverEmail)}`);
}

export function getExpiryTime(dayCount: number): Timestamp {
  return Timestamp.fromMillis(Date.now() + dayCount * millisecondsInDay);
}

export function buildInvitationDocument(
  patient: { uid: string; email: string },
  { email, shareMeds, shareSymptoms }: Invitation,
): InvitationDocument {
  return {
    patientId: patient.uid,
    patientEmail: patient.email,
    caregiverEmail: email,
    shareMeds,
    shareSymptoms,
    deleteAfter: getExpiryTime(INVITATION_LIFETIME_DAYS),
  };
}

/** Firestore's TTL policy can run a day late, so every reader checks the expiry itself. */
export function isInvitationExpired({ deleteAfter }: InvitationDocument): boolean {
  return deleteAfter.toMillis() <= Date.now();
}

/** Turns the unexpired invitations to the verified address of `uid` into active links. */
export function acceptInvitations(firestore: Firestore, uid: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    // Reads the receipt rather than sync/head, whose lock would hold up the phone's sync.
    const [user, deletionReceipt, profile] = await transaction.getAll(
      getUserReference(firestore, uid),
      getReceiptReference(firestore, uid),
      getRecordReference(firestore, uid, 'profile'),
    );
    if (deletionReceipt.exists) return;
    const { docs } = await transaction.get(
      firestore.collection('invitations').where('caregiverEmail', '==', user.get('email')),
    );
    const invitations = docs.filter(
      snapshot => !isInvitationExpired(snapshot.data() as InvitationDocument),
    );
    for (const invitation of invitations) {
      const { deleteAfter, ...fields } = invitation.data() as InvitationDocument;
      const link: LinkDocument = { ...fields, caregiverId: uid, status: 'active' };
      transaction.set(getLinkReference(firestore, link.patientId, uid), link);
      transaction.delete(invitation.ref);
    }
    if (invitations.length > 0 && !profile.exists)
      transaction.update(user.ref, { role: 'caregiver' });
  });
}
