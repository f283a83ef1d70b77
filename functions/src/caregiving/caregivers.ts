import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Sharing } from '../../../domain/caregiving/sharing';
import { compareStrings } from '../../../domain/collections';
import type { Caregiver, CaregiverList } from '../../../domain/contracts/caregiving';
import { firestore } from '../admin';
import {
  getExpiryTime,
  isInvitationExpired,
  type InvitationDocument,
  type LinkDocument,
} from './links';

// A revoked link is kept this long so that the caregiver's list can say who removed them.
const REVOKED_LINK_LIFETIME_DAYS = 30;

interface CaregiverDocuments {
  invitations: QueryDocumentSnapshot[];
  activeLinks: QueryDocumentSnapshot[];
}

// One transaction reads both collections, because a sign-in moves a caregiver between them.
async function readCaregiverDocuments(
  transaction: Transaction,
  patientId: string,
  email?: string,
): Promise<CaregiverDocuments> {
  const [invitations, links] = await Promise.all(
    ['invitations', 'careLinks'].map(async collectionName => {
      const query = firestore.collection(collectionName).where('patientId', '==', patientId);
      return (await transaction.get(email ? query.where('caregiverEmail', '==', email) : query))
        .docs;
    }),
  );
  return { invitations, activeLinks: links.filter(link => link.get('status') === 'active') };
}

function toCaregiver(
  { caregiverEmail, shareMeds, shareSymptoms }: InvitationDocument | LinkDocument,
  status: Caregiver['status'],
): Caregiver {
  return { email: caregiverEmail, shareMeds, shareSymptoms, status };
}

export async function readCaregivers(
  transaction: Transaction,
  patientId: string,
): Promise<Caregiver[]> {
  const { invitations, activeLinks } = await readCaregiverDocuments(transaction, patientId);
  return [
    ...activeLinks.map(link => toCaregiver(link.data() as LinkDocument, 'active')),
    ...invitations.map(snapshot => {
      const invitation = snapshot.data() as InvitationDocument;
      return toCaregiver(invitation, isInvitationExpired(invitation) ? 'expired' : 'invited');
    }),
  ].sort((left, right) => compareStrings(left.email, right.email));
}

export function loadCaregiverList(patientId: string): Promise<CaregiverList> {
  return firestore.runTransaction(
    async transaction => ({ caregivers: await readCaregivers(transaction, patientId) }),
    { readOnly: true },
  );
}

export function saveSharing(
  patientId: string,
  email: string,
  changes: Partial<Sharing>,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const { invitations, activeLinks } = await readCaregiverDocuments(
      transaction,
      patientId,
      email,
    );
    for (const { ref } of [...invitations, ...activeLinks])
      transaction.set(ref, changes, { merge: true });
  });
}

export function revokeAccess(patientId: string, email: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const { invitations, activeLinks } = await readCaregiverDocuments(
      transaction,
      patientId,
      email,
    );
    for (const { ref } of invitations) transaction.delete(ref);
    for (const { ref } of activeLinks) {
      transaction.update(ref, {
        status: 'revoked',
        deleteAfter: getExpiryTime(REVOKED_LINK_LIFETIME_DAYS),
      });
    }
  });
}
