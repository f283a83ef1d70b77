import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import {
  admin,
  createSignedInClient,
  createSignedOutClient,
  isAllowed,
} from '../support/backendClient';

const CALLERS = ['owner', 'caregiver', 'stranger', 'signedOut'];

const READERS_BY_PATH = {
  'users/OWNER': ['owner'],
  'users/OWNER/sync/head': ['owner'],
  'users/OWNER/entitlements/premium': [],
  'careLinks/OWNER_CAREGIVER': ['owner', 'caregiver'],
  'invitations/OWNER': ['owner'],
  'signInCodes/OWNER': [],
  'emailIndex/OWNER': [],
  'quotas/OWNER': [],
  'deletionJobs/OWNER-job': [],
  'deletionReceipts/OWNER': [],
  'unknownCollection/OWNER': [],
};

const clients = {};

function resolvePath(template) {
  return template.replace('OWNER', clients.owner.uid).replace('CAREGIVER', clients.caregiver.uid);
}

beforeAll(async () => {
  for (const caller of CALLERS)
    clients[caller] =
      caller === 'signedOut' ? createSignedOutClient() : await createSignedInClient();
  const fields = {
    patientId: clients.owner.uid,
    caregiverId: clients.caregiver.uid,
    status: 'active',
  };
  for (const template of Object.keys(READERS_BY_PATH).slice(2))
    await admin.firestore.doc(resolvePath(template)).set(fields);
});

afterAll(() => admin.firestore.doc(resolvePath('deletionJobs/OWNER-job')).delete());

describe.each(Object.entries(READERS_BY_PATH))('%s', (template, readers) => {
  test.each(CALLERS)('gives %s at most read access', async caller => {
    const { firestore } = clients[caller];
    const reference = doc(firestore, resolvePath(template));
    expect({
      get: await isAllowed(getDoc(reference)),
      list: await isAllowed(getDocs(collection(firestore, reference.parent.path))),
      create: await isAllowed(
        setDoc(doc(reference.parent), { patientId: clients.owner.uid, status: 'active' }),
      ),
      update: await isAllowed(updateDoc(reference, { role: 'caregiver', shareMeds: true })),
      delete: await isAllowed(deleteDoc(reference)),
    }).toEqual({
      get: readers.includes(caller),
      list: false,
      create: false,
      update: false,
      delete: false,
    });
  });
});

test('the owner cannot lower the sequence number', async () => {
  const { firestore, uid } = await createSignedInClient({ profile: {} });
  expect(await isAllowed(updateDoc(doc(firestore, `users/${uid}/sync/head`), { seq: 0 }))).toBe(
    false,
  );
});

test("a collection-group query cannot reach other accounts' records", async () => {
  expect(await isAllowed(getDocs(collectionGroup(clients.stranger.firestore, 'records')))).toBe(
    false,
  );
});
