import { onSchedule } from 'firebase-functions/scheduler';
import {
  deleteAccountContract,
  getDeletionStatusContract,
  requestRoleContract,
} from '../../../domain/contracts/account';
import { getReceiptReference, getUserReference } from '../accounts';
import { auth, firestore } from '../admin';
import {
  createCallableError,
  createNoAccountError,
  defineAccountCallable,
  definePublicCallable,
  logUnexpectedError,
} from '../callable';
import { loadPatientList } from '../caregiving/patients';
import { finishDeletion, finishQueuedDeletions, startDeletion } from './deletion';

export const requestRole = defineAccountCallable(requestRoleContract, {}, async ({ role }, uid) => {
  if (role === 'caregiver' && (await loadPatientList(uid)).patients.length === 0) {
    throw createCallableError(
      'failed-precondition',
      'The role caregiver requires an active care link',
      'There is no invitation for your email address. Ask the person you care for to invite you from Caregivers in their app.',
    );
  }
  await getUserReference(firestore, uid).update({ role });
  return {};
});

export const deleteAccount = defineAccountCallable(
  deleteAccountContract,
  { timeoutSeconds: 540 },
  async (request, uid) => {
    if (request.uid !== uid) throw createNoAccountError();
    await startDeletion(firestore, uid);
    // Access has ended and the job is queued, so a failure from here on is not the caller's to retry.
    await finishDeletion({ auth, firestore }, uid).catch(error =>
      logUnexpectedError(deleteAccountContract.name, error),
    );
    return {};
  },
);

export const getDeletionStatus = definePublicCallable(
  getDeletionStatusContract,
  {},
  async ({ uid }) => ({
    isDeleted: (await getReceiptReference(firestore, uid).get()).exists,
  }),
);

export const finishDeletions = onSchedule({ schedule: 'every 6 hours', timeoutSeconds: 1800 }, () =>
  finishQueuedDeletions({ auth, firestore }),
);
