import { requestRoleContract } from '../../domain/contracts/account';
import {
  inviteCaregiverContract,
  listCaregiversContract,
  listPatientsContract,
  revokeCaregiverContract,
  updateSharingContract,
} from '../../domain/contracts/caregiving';
import { sendCodeContract, verifyCodeContract } from '../../domain/contracts/signIn';
import { getInvitationReference } from '../../functions/src/caregiving/links';
import { admin, createSignedInClient, createSignedOutClient } from '../support/backendClient';
import { createUniqueEmail, findLatestMail, readSignInCode } from '../support/controlApi';

const NOTHING_SHARED = { shareMeds: false, shareSymptoms: false };
let patient;
let email;

beforeEach(async () => {
  patient = await createSignedInClient({ profile: {} });
  email = createUniqueEmail('caregiver');
});

function inviteAddress(address, sharing = NOTHING_SHARED) {
  return patient.callFunction(inviteCaregiverContract, { email: address, ...sharing });
}

async function listStatuses() {
  return (await patient.callFunction(listCaregiversContract, {})).caregivers.map(
    ({ status }) => status,
  );
}

async function signInWithCode(address) {
  const client = createSignedOutClient();
  await client.callFunction(sendCodeContract, { email: address });
  await client.callFunction(verifyCodeContract, {
    email: address,
    code: await readSignInCode(address),
  });
}

async function readRole(address) {
  return (
    await admin.firestore.collection('users').where('email', '==', address).get()
  ).docs[0].get('role');
}

function expireInvitation() {
  return getInvitationReference(admin.firestore, patient.uid, email).update({
    deleteAfter: new Date(Date.now() - 1000),
  });
}

test('the link becomes active when the address signs in, in any letter case', async () => {
  await inviteAddress(` ${email.toUpperCase()} `);
  await signInWithCode(email);
  expect(await listStatuses()).toEqual(['active']);
});

test('an invited new account gets the caregiver role', async () => {
  await inviteAddress(email);
  await signInWithCode(email);
  expect(await readRole(email)).toBe('caregiver');
});

test('an invited patient keeps the patient role', async () => {
  await createSignedInClient({ email, profile: {} });
  await inviteAddress(email);
  await signInWithCode(email);
  expect(await readRole(email)).toBe('patient');
});

test('an uninvited account cannot take the caregiver role', async () => {
  const client = await createSignedInClient();
  await expect(
    client.callFunction(requestRoleContract, { role: 'caregiver' }),
  ).rejects.toMatchObject({ code: 'failed-precondition' });
});

test('the mail names the sender and holds no health details', async () => {
  await inviteAddress(email);
  const { subject, text } = await findLatestMail(email);
  expect(text).toContain(patient.email);
  expect(subject + text).not.toMatch(/crohn|colitis|\bibd\b|penicillin|Sample Patient/i);
});

test('inviting yourself is refused', async () => {
  await expect(inviteAddress(patient.email.toUpperCase())).rejects.toMatchObject({
    displayMessage: "That's your own address. Enter your caregiver's.",
  });
});

test('a second invitation is refused', async () => {
  await inviteAddress(email);
  await expect(inviteAddress(email.toUpperCase())).rejects.toMatchObject({
    displayMessage: "You've already invited that address.",
  });
});

test('inviting an active caregiver is refused', async () => {
  await inviteAddress(email);
  await signInWithCode(email);
  await expect(inviteAddress(email)).rejects.toMatchObject({
    displayMessage: 'That person is already your caregiver.',
  });
});

test.each(['', 'mum', 'mum@home', 'a@evengut.test, b@evengut.test'])(
  'the malformed address "%s" is refused',
  async address => {
    await expect(inviteAddress(address)).rejects.toMatchObject({
      displayMessage: 'Enter an email address such as name@example.com.',
    });
  },
);

test('an invitation expires after seven days', async () => {
  await inviteAddress(email);
  const invitation = await getInvitationReference(admin.firestore, patient.uid, email).get();
  expect((invitation.get('deleteAfter').toMillis() - Date.now()) / 86_400_000).toBeCloseTo(7, 1);
});

test('an expired invitation makes no link', async () => {
  await inviteAddress(email);
  await expireInvitation();
  await signInWithCode(email);
  expect(await listStatuses()).toEqual(['expired']);
});

test('an expired invitation can be sent again', async () => {
  await inviteAddress(email);
  await expireInvitation();
  await inviteAddress(email);
  expect(await listStatuses()).toEqual(['invited']);
});

test('a cancelled invitation makes no link', async () => {
  await inviteAddress(email);
  await patient.callFunction(revokeCaregiverContract, { email });
  await signInWithCode(email);
  expect(await listStatuses()).toEqual([]);
});

test('the eleventh invitation of a day is refused and not mailed', async () => {
  for (let index = 0; index < 10; index++) await inviteAddress(createUniqueEmail());
  await expect(inviteAddress(email)).rejects.toMatchObject({ code: 'resource-exhausted' });
  expect(await findLatestMail(email)).toBeUndefined();
});

test('changing one switch keeps the other', async () => {
  await inviteAddress(email, { shareMeds: true, shareSymptoms: true });
  const { caregivers } = await patient.callFunction(updateSharingContract, {
    email,
    shareMeds: false,
  });
  expect(caregivers).toMatchObject([{ shareMeds: false, shareSymptoms: true }]);
});

test('a caregiver cannot change their own switches', async () => {
  const caregiver = await createSignedInClient({ email, patients: [{ email: patient.email }] });
  await caregiver.callFunction(updateSharingContract, { email, shareMeds: true });
  expect((await caregiver.callFunction(listPatientsContract, {})).patients).toMatchObject([
    NOTHING_SHARED,
  ]);
});

test('a caregiver invited again after a revoke gets only the new switches', async () => {
  const caregiver = await createSignedInClient({
    email,
    patients: [{ email: patient.email, shareMeds: true }],
  });
  await patient.callFunction(revokeCaregiverContract, { email });
  await inviteAddress(email);
  expect(await caregiver.callFunction(listPatientsContract, {})).toMatchObject({
    patients: [NOTHING_SHARED],
    revokedBy: [],
  });
});

describe('an invitation whose mail fails', () => {
  function inviteUndeliverableAddress() {
    return inviteAddress(createUniqueEmail('undeliverable')).catch(error => error);
  }

  test('says so', async () => {
    expect(await inviteUndeliverableAddress()).toMatchObject({
      displayMessage: "We couldn't send the email. Check the address and try again.",
    });
  });

  test('is removed, and the other invitations stay', async () => {
    await inviteAddress(email);
    await inviteUndeliverableAddress();
    expect(await patient.callFunction(listCaregiversContract, {})).toMatchObject({
      caregivers: [{ email }],
    });
  });

  test('does not count towards the daily limit', async () => {
    for (let index = 0; index < 10; index++) await inviteUndeliverableAddress();
    await inviteAddress(email);
    expect(await listStatuses()).toEqual(['invited']);
  });
});
