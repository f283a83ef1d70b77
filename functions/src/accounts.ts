import { createHash, randomUUID } from 'node:crypto';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

/** The document id for a normalised address, in `emailIndex` and `signInCodes`. */
export function hashEmail(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}

export function getUserReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.doc(`users/${uid}`);
}

export function getRecordReference(
  firestore: Firestore,
  uid: string,
  recordId: string,
): DocumentReference {
  return firestore.doc(`users/${uid}/records/${recordId}`);
}

export function getHeadReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.doc(`users/${uid}/sync/head`);
}

/**
 * An empty document that proves a deletion to a phone that still knows the random uid. A missing
 * account is no proof: a database restored from a backup would then erase phones.
 */
export function getReceiptReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.doc(`deletionReceipts/${createHash('sha256').update(uid).digest('hex')}`);
}

/**
 * Returns the uid for a verified address. The mapping is held in Firestore because an Auth
 * user's email can be registered by someone who does not own it.
 */
export function findOrCreateAccount(firestore: Firestore, email: string): Promise<string> {
  const indexReference = firestore.doc(`emailIndex/${hashEmail(email)}`);
  return firestore.runTransaction(async transaction => {
    const indexEntry = await transaction.get(indexReference);
    if (indexEntry.exists) return indexEntry.get('uid');
    const uid = randomUUID();
    transaction.create(indexReference, { uid });
    transaction.create(getUserReference(firestore, uid), {
      email,
      role: 'patient',
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.create(getHeadReference(firestore, uid), { seq: 0 });
    return uid;
  });
}
