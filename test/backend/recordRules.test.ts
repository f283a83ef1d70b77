import { randomUUID } from 'node:crypto';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { KIND_DEFINITIONS, RECORD_KINDS } from '../../domain/records';
import { toRecordDocument } from '../../domain/records/envelope';
import { createEnvelope } from '../../domain/records/mutations';
import {
  admin,
  createSignedInClient,
  createSignedOutClient,
  isAllowed,
} from '../support/backendClient';
import { createBoundaryData, listInvalidData } from '../support/schemaValues';

const TOMBSTONE = { deleted: true, data: {}, at: '' };
const clients = {};

beforeAll(async () => {
  Object.assign(clients, {
    owner: await createSignedInClient(),
    stranger: await createSignedInClient(),
    signedOut: createSignedOutClient(),
  });
});

async function canWriteRecord({
  client = clients.owner,
  uid = clients.owner.uid,
  id = randomUUID(),
  kind,
  data,
  overrides,
}) {
  const headSeq = (await admin.firestore.doc(`users/${uid}/sync/head`).get()).get('seq') ?? 0;
  const envelope = createEnvelope(
    { id, kind, data: data ?? createBoundaryData(kind, 'min') },
    { nowMs: Date.now(), deviceId: 'device01' },
  );
  const batch = writeBatch(client.firestore);
  batch.set(doc(client.firestore, `users/${uid}/records/${id}`), {
    ...toRecordDocument(envelope, headSeq + 1),
    ...overrides,
  });
  batch.set(doc(client.firestore, `users/${uid}/sync/head`), { seq: headSeq + 1 });
  return isAllowed(batch.commit());
}

describe.each(RECORD_KINDS)('kind %s', kind => {
  test.each([
    ['min', 'x'],
    ['max', 'x'],
    ['max', '語'],
    ['max', '😀'],
  ])('accepts every field at its %s bound, filled with %s', async (bound, character) => {
    const data = createBoundaryData(kind, bound, character);
    expect(await canWriteRecord({ kind, data })).toBe(true);
  });

  test('has boundary data that its schema accepts', () => {
    expect(
      KIND_DEFINITIONS[kind].schema.safeParse(createBoundaryData(kind, 'max')).error,
    ).toBeUndefined();
  });

  test('refuses each missing, unknown and out-of-range field', async () => {
    const accepted = [];
    for (const [description, data] of listInvalidData(kind)) {
      if (await canWriteRecord({ kind, data })) accepted.push(description);
    }
    expect(accepted).toEqual([]);
  });

  test.each([
    ['owner', true],
    ['stranger', false],
    ['signedOut', false],
  ])('access for %s is %s', async (caller, expected) => {
    const id = randomUUID();
    await canWriteRecord({ id, kind });
    const client = clients[caller];
    const records = collection(client.firestore, `users/${clients.owner.uid}/records`);
    expect({
      get: await isAllowed(getDoc(doc(records, id))),
      list: await isAllowed(getDocs(query(records, where('kind', '==', kind)))),
      create: await canWriteRecord({ client, kind }),
      update: await canWriteRecord({ client, id, kind }),
      tombstone: await canWriteRecord({ client, id, kind, overrides: TOMBSTONE }),
      hardDelete: await isAllowed(deleteDoc(doc(records, id))),
    }).toEqual({
      get: expected,
      list: expected,
      create: expected,
      update: expected,
      tombstone: expected,
      hardDelete: false,
    });
  });
});

test.each([
  ['an unknown kind', { kind: 'subscription' }],
  ['an unknown top-level field', { role: 'admin' }],
  ['a tombstone with content', { deleted: true }],
  ['a reused sequence number', { seq: 0 }],
  ['a sequence number beyond the head', { seq: 1_000_000 }],
  ['a malformed stamp', { stamps: { deleted: 'now' } }],
  ['an `at` that differs from the data', { at: '2000-01-01T00:00:00' }],
])('refuses %s', async (_description, overrides) => {
  expect(await canWriteRecord({ kind: 'symptom', overrides })).toBe(false);
});

test.each([
  ['a live record', {}],
  ['a tombstone', TOMBSTONE],
])('refuses a change of kind written as %s', async (_description, overrides) => {
  const id = randomUUID();
  await canWriteRecord({ id, kind: 'cycleNote' });
  expect(await canWriteRecord({ id, kind: 'carePlan', overrides })).toBe(false);
});

test('refuses writes from a valid token after its account is deleted', async () => {
  const client = await createSignedInClient();
  await admin.firestore.doc(`users/${client.uid}/sync/head`).delete();
  expect(await canWriteRecord({ client, uid: client.uid, kind: 'symptom' })).toBe(false);
});
