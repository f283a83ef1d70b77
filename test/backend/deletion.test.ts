import { randomUUID } from 'node:crypto';
import { doc, getDoc } from 'firebase/firestore/lite';
import { deleteAccountContract, getDeletionStatusContract } from '../../domain/contracts/account';
import { inviteCaregiverContract } from '../../domain/contracts/caregiving';
import { sendCodeContract } from '../../domain/contracts/signIn';
import {
  finishDeletion,
  finishQueuedDeletions,
  startDeletion,
} from '../../functions/src/account/deletion';
import { getUserReference, hashEmail } from '../../functions/src/accounts';
import {
  admin,
  createSignedInClient,
  createSignedOutClient,
  isAllowed,
} from '../support/backendClient';
import { createSharedRecords } from '../support/caregiving';
import { createUniqueEmail } from '../support/controlApi';

/** An account with records, a code, a quota, and links and invitations in both directions. */
async function createConnectedUser() {
  const patient = await createSignedInClient({ profile: {} });
  const user = await createSignedInClient({
    profile: {},
    records: createSharedRecords(),
    patients: [{ email: patient.email }],
  });
  const caregiver = await createSignedInClient({ patients: [{ email: user.email }] });
  const inviter = await createSignedInClient({ profile: {} });
  const sharing = { shareMeds: true, shareSymptoms: true };
  await inviter.callFunction(inviteCaregiverContract, { email: user.email, ...sharing });
  await user.callFunction(inviteCaregiverContract, { email: createUniqueEmail(), ...sharing });
  await user.callFunction(sendCodeContract, { email: user.email });
  return { user, caregiver, patient };
}

/** Scans Auth, every root collection and the user's subcollections. Returns where traces remain. */
async function findTraces({ uid, email }) {
  const identifiers = [uid, email, hashEmail(email)];
  const locations = (await getUserReference(admin.firestore, uid).listCollections()).map(
    ({ id }) => id,
  );
  for (const collection of await admin.firestore.listCollections()) {
    const content = JSON.stringify(
      (await collection.get()).docs.map(snapshot => [snapshot.id, snapshot.data()]),
    );
    if (identifiers.some(identifier => content.includes(identifier))) locations.push(collection.id);
  }
  if ((await admin.auth.getUsers([{ uid }])).users.length > 0) locations.push('auth');
  return locations.sort();
}

function deleteUser(user) {
  return user.callFunction(deleteAccountContract, { uid: user.uid });
}

test('the scan finds every trace before a deletion', async () => {
  const { user } = await createConnectedUser();
  expect(await findTraces(user)).toEqual([
    'auth',
    'careLinks',
    'emailIndex',
    'invitations',
    'quotas',
    'records',
    'signInCodes',
    'sync',
    'users',
  ]);
});

test('a deletion leaves no trace', async () => {
  const { user } = await createConnectedUser();
  await deleteUser(user);
  expect(await findTraces(user)).toEqual([]);
});

test('the scheduled job finishes a deletion that was interrupted half-way', async () => {
  const { user } = await createConnectedUser();
  await startDeletion(admin.firestore, user.uid);
  jest.spyOn(admin.firestore, 'recursiveDelete').mockImplementationOnce(async reference => {
    await reference.collection('records').doc('profile').delete();
    await reference.delete();
    throw new Error('Simulated interruption');
  });
  await expect(finishDeletion(admin, user.uid)).rejects.toThrow('Simulated interruption');
  expect(await findTraces(user)).toEqual(['deletionJobs', 'quotas', 'records']);

  await finishQueuedDeletions(admin);
  expect(await findTraces(user)).toEqual([]);
});

test('access ends before any record is erased', async () => {
  const { user, caregiver } = await createConnectedUser();
  await startDeletion(admin.firestore, user.uid);
  for (const { firestore } of [user, caregiver]) {
    expect(await isAllowed(getDoc(doc(firestore, `users/${user.uid}/records/carePlan`)))).toBe(
      false,
    );
  }
});

test("a deletion keeps a linked patient's account", async () => {
  const { user, patient } = await createConnectedUser();
  await deleteUser(user);
  expect(await findTraces(patient)).toEqual(['auth', 'emailIndex', 'records', 'sync', 'users']);
});

test('a late job keeps a new account with the same address', async () => {
  const user = await createSignedInClient({ profile: {} });
  await startDeletion(admin.firestore, user.uid);
  const newUser = await createSignedInClient({ email: user.email, profile: {} });
  await finishQueuedDeletions(admin);
  expect(await findTraces(newUser)).toEqual(['auth', 'emailIndex', 'records', 'sync', 'users']);
});

test('a request that names another uid is refused', async () => {
  const user = await createSignedInClient();
  await expect(
    user.callFunction(deleteAccountContract, { uid: randomUUID() }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("the server confirms a deletion to a phone that holds the deleted user's token", async () => {
  const user = await createSignedInClient();
  await deleteUser(user);
  expect(await user.callFunction(getDeletionStatusContract, { uid: user.uid })).toEqual({
    isDeleted: true,
  });
});

test('an account that is merely missing is not reported as deleted', async () => {
  expect(
    await createSignedOutClient().callFunction(getDeletionStatusContract, { uid: randomUUID() }),
  ).toEqual({ isDeleted: false });
});
