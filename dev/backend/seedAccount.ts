import type { Firestore } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../domain/collections';
import { toRecordDocument } from '../../domain/records/envelope';
import { createEnvelope } from '../../domain/records/mutations';
import { validateFields } from '../../domain/records/validation';
import { findOrCreateAccount, getHeadReference } from '../../functions/src/accounts';
import {
  acceptInvitations,
  buildInvitationDocument,
  getInvitationReference,
  getLinkReference,
} from '../../functions/src/caregiving/links';
import type { SeedRequest, SeededAccount } from '../controlApi';
import { generateHistory } from '../sample/generateHistory';
import { SAMPLE_PROFILE } from '../sample/sampleProfile';
import type { SampleRecord } from '../sample/sampleRecord';
import type { AdminClients } from './adminClients';

const WRITE_BATCH_SIZE = 500;

async function writeRecords(
  firestore: Firestore,
  uid: string,
  records: SampleRecord[],
): Promise<void> {
  let seq = 0;
  for (const chunk of splitIntoChunks(records, WRITE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const record of chunk) {
      seq += 1;
      const { kind, id = `${kind}-sample-${String(seq).padStart(6, '0')}` } = record;
      const envelope = createEnvelope(
        { id, kind, data: validateFields(kind, record.data) },
        { nowMs: 1, deviceId: 'sample00' },
      );
      batch.set(firestore.doc(`users/${uid}/records/${id}`), toRecordDocument(envelope, seq));
    }
    await batch.commit();
  }
  await getHeadReference(firestore, uid).set({ seq });
}

/** Returns a sign-in token for the address, and fills its account when that is still empty. */
export async function seedAccount(
  { auth, firestore }: AdminClients,
  request: SeedRequest,
): Promise<SeededAccount> {
  const { email, profile = {}, historyDays = 0, records = [], patients = [] } = request;
  const uid = await findOrCreateAccount(firestore, email);
  const isEmpty = (await getHeadReference(firestore, uid).get()).get('seq') === 0;
  if (isEmpty && profile !== null) {
    await writeRecords(firestore, uid, [
      { kind: 'profile', id: 'profile', data: { ...SAMPLE_PROFILE, ...profile } },
      ...(await generateHistory(historyDays)),
      ...records,
    ]);
  }
  for (const { shareMeds = false, shareSymptoms = false, ...patientRequest } of patients) {
    const patient = await seedAccount({ auth, firestore }, patientRequest);
    // An existing link keeps its switches, and stays revoked if it was.
    if ((await getLinkReference(firestore, patient.uid, uid).get()).exists) continue;
    await getInvitationReference(firestore, patient.uid, email).set(
      buildInvitationDocument(patient, { email, shareMeds, shareSymptoms }),
    );
  }
  await acceptInvitations(firestore, uid);
  return { uid, email, customToken: await auth.createCustomToken(uid) };
}
