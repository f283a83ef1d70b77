import type { Auth } from 'firebase-admin/auth';
import { FieldValue, Filter, type Firestore } from 'firebase-admin/firestore';
import { getHeadReference, getReceiptReference, getUserReference, hashEmail } from '../accounts';

interface DeletionClients {
  auth: Auth;
  firestore: Firestore;
}

/**
 * Ends all access atomically and queues the rest. Everything keyed by the address goes here, so a
 * job that runs later cannot touch a new account with the same address.
 */
export function startDeletion(firestore: Firestore, uid: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const [user, head] = await transaction.getAll(
      getUserReference(firestore, uid),
      getHeadReference(firestore, uid),
    );
    if (!head.exists) return;
    const email: string = user.get('email');
    const isPatient = Filter.where('patientId', '==', uid);
    const involvesUser = Filter.or(isPatient, Filter.where('caregiverEmail', '==', email));
    const invitations = await transaction.get(
      firestore.collection('invitations').where(involvesUser),
    );
    const links = await transaction.get(firestore.collection('careLinks').where(involvesUser));

    for (const { ref } of [head, ...invitations.docs, ...links.docs]) transaction.delete(ref);
    transaction.delete(firestore.doc(`emailIndex/${hashEmail(email)}`));
    transaction.delete(firestore.doc(`signInCodes/${hashEmail(email)}`));
    transaction.set(getReceiptReference(firestore, uid), {});
    transaction.set(firestore.doc(`deletionJobs/${uid}`), {
      requestedAt: FieldValue.serverTimestamp(),
    });
  });
}

/** Idempotent. The job is deleted last, so an interruption at any step leaves it queued. */
export async function finishDeletion(
  { auth, firestore }: DeletionClients,
  uid: string,
): Promise<void> {
  await auth.deleteUser(uid).catch(error => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await firestore.recursiveDelete(getUserReference(firestore, uid));
  await firestore.doc(`quotas/${uid}`).delete();
  await firestore.doc(`deletionJobs/${uid}`).delete();
}

/** Tries every queued job, and then throws if any of them failed. */
export async function finishQueuedDeletions(clients: DeletionClients): Promise<void> {
  const jobs = await clients.firestore.collection('deletionJobs').orderBy('requestedAt').get();
  const errors: unknown[] = [];
  for (const job of jobs.docs)
    await finishDeletion(clients, job.id).catch(error => errors.push(error));
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} of ${jobs.size} deletion jobs failed`);
}
