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
import {
  inviteCaregiverContract,
  listPatientsContract,
  revokeCaregiverContract,
} from '../../domain/contracts/caregiving';
import { RECORD_KINDS } from '../../domain/records';
import { toRecordDocument } from '../../domain/records/envelope';
import { createEnvelope } from '../../domain/records/mutations';
import { createSignedInClient, isAllowed } from '../support/backendClient';
import { createSharedRecords } from '../support/caregiving';
import { createBoundaryData } from '../support/schemaValues';

// Written out rather than read from the kind definitions, so that sharing a new kind fails here.
const ALWAYS = ['carePlan'];
const MEDICINES = ['medication', 'infusion'];
const SYMPTOMS = ['symptom'];

const CASES = ['invited', 'active', 'revoked'].flatMap(status =>
  [false, true].flatMap(shareMeds =>
    [false, true].map(shareSymptoms => ({ status, shareMeds, shareSymptoms })),
  ),
);

describe.each(CASES)(
  '$status caregiver, shareMeds $shareMeds, shareSymptoms $shareSymptoms',
  ({ status, ...sharing }) => {
    const sharedKinds = [
      ...ALWAYS,
      ...(sharing.shareMeds ? MEDICINES : []),
      ...(sharing.shareSymptoms ? SYMPTOMS : []),
    ];
    let patient;
    let caregiver;
    let records;

    beforeAll(async () => {
      patient = await createSignedInClient({
        profile: {},
        records: RECORD_KINDS.filter(kind => kind !== 'profile').map(kind => ({
          kind,
          id: kind,
          data: createBoundaryData(kind, 'min'),
        })),
      });
      caregiver = await createSignedInClient();
      records = collection(caregiver.firestore, `users/${patient.uid}/records`);
      const { email } = caregiver;
      await patient.callFunction(inviteCaregiverContract, { email, ...sharing });
      if (status !== 'invited') await caregiver.callFunction(listPatientsContract, {});
      if (status === 'revoked') await patient.callFunction(revokeCaregiverContract, { email });
    });

    function writeRecord({ firestore }, kind, id) {
      const seq = RECORD_KINDS.length + 1;
      const envelope = createEnvelope(
        { id, kind, data: createBoundaryData(kind, 'min') },
        { nowMs: Date.now(), deviceId: 'device01' },
      );
      return writeBatch(firestore)
        .set(doc(firestore, records.path, id), toRecordDocument(envelope, seq))
        .set(doc(firestore, `users/${patient.uid}/sync/head`), { seq })
        .commit();
    }

    test.each(RECORD_KINDS)('has at most read access to %s', async kind => {
      const canRead = status === 'active' && sharedKinds.includes(kind);
      const [get, list, create, update, hardDelete] = await Promise.all(
        [
          getDoc(doc(records, kind)),
          getDocs(query(records, where('kind', '==', kind))),
          writeRecord(caregiver, kind, `${kind}-new`),
          writeRecord(caregiver, kind, kind),
          deleteDoc(doc(records, kind)),
        ].map(isAllowed),
      );
      expect({ get, list, create, update, hardDelete }).toEqual({
        get: canRead,
        list: canRead,
        create: false,
        update: false,
        hardDelete: false,
      });
    });

    test('cannot list records without a kind filter', async () => {
      expect(await isAllowed(getDocs(records))).toBe(false);
    });

    test('the write refused above is valid for the owner', async () => {
      expect(await isAllowed(writeRecord(patient, 'carePlan', 'carePlan'))).toBe(true);
    });
  },
);

test("a link gives the patient no access to the caregiver's records", async () => {
  const patient = await createSignedInClient({ profile: {} });
  const caregiver = await createSignedInClient({
    profile: {},
    records: createSharedRecords(),
    patients: [{ email: patient.email }],
  });
  expect(
    await isAllowed(getDoc(doc(patient.firestore, `users/${caregiver.uid}/records/carePlan`))),
  ).toBe(false);
});
