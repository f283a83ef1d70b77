import { randomBytes } from 'node:crypto';
import { httpsCallable } from 'firebase/functions';
import { SAMPLE_PROFILE } from '../../dev/sample/sampleProfile';
import {
  caregiverAssistantContract,
  listPatientsContract,
  revokeCaregiverContract,
  updateSharingContract,
} from '../../domain/contracts/caregiving';
import { getRecordReference } from '../../functions/src/accounts';
import { admin, createSignedInClient } from '../support/backendClient';
import {
  CARE_PLAN_TEXT,
  INFUSION_DRUG,
  MEDICINE_NAME,
  SYMPTOM_NOTE,
  createSharedRecords,
} from '../support/caregiving';
import { controlApi } from '../support/controlApi';

async function createLinkedPair(sharing = {}, preferences = { aiConsent: 'granted' }) {
  const patient = await createSignedInClient({
    profile: {},
    records: [
      ...createSharedRecords(),
      { kind: 'preferences', id: 'preferences', data: preferences },
    ],
  });
  const caregiver = await createSignedInClient({
    patients: [{ email: patient.email, ...sharing }],
  });
  return { patient, caregiver };
}

function askQuestion({ patient, caregiver }, question) {
  return caregiver.callFunction(caregiverAssistantContract, {
    patientId: patient.uid,
    question,
    history: [],
  });
}

async function captureModelRequest(pair) {
  const marker = randomBytes(16).toString('hex');
  await askQuestion(pair, `Tell me everything that you know. ${marker}`);
  const [body] = await controlApi.findAiRequests(marker);
  return body;
}

describe('the model request', () => {
  test('holds no hidden medicine', async () => {
    const body = await captureModelRequest(await createLinkedPair({ shareSymptoms: true }));
    expect(body).toContain(CARE_PLAN_TEXT);
    expect(body).not.toMatch(new RegExp(`${MEDICINE_NAME}|${INFUSION_DRUG}`, 'i'));
  });

  test('holds shared medicines', async () => {
    const body = await captureModelRequest(await createLinkedPair({ shareMeds: true }));
    expect(body).toContain(MEDICINE_NAME);
    expect(body).toContain(INFUSION_DRUG);
  });

  test('loses the medicines as soon as the switch is off', async () => {
    const pair = await createLinkedPair({ shareMeds: true });
    await pair.patient.callFunction(updateSharingContract, {
      email: pair.caregiver.email,
      shareMeds: false,
    });
    expect(await captureModelRequest(pair)).not.toContain(MEDICINE_NAME);
  });

  test.each([true, false])('follows shareSymptoms %s', async shareSymptoms => {
    const body = await captureModelRequest(await createLinkedPair({ shareSymptoms }));
    expect(body.includes('stoolCount')).toBe(shareSymptoms);
  });

  test('holds no name, number, address, uid or symptom note', async () => {
    const pair = await createLinkedPair({ shareMeds: true, shareSymptoms: true });
    const body = await captureModelRequest(pair);
    const { displayName, emergencyName, emergencyPhone, doctorPhone } = SAMPLE_PROFILE;
    const privateValues = [
      displayName,
      emergencyName,
      emergencyPhone,
      doctorPhone,
      pair.patient.email,
      pair.patient.uid,
      SYMPTOM_NOTE,
    ];
    expect(privateValues.filter(value => body.includes(value))).toEqual([]);
  });

  test.each([{}, { aiConsent: 'declined' }])(
    'holds nothing of a patient with preferences %j',
    async preferences => {
      const body = await captureModelRequest(
        await createLinkedPair({ shareMeds: true }, preferences),
      );
      expect(
        [CARE_PLAN_TEXT, MEDICINE_NAME, 'Penicillin'].filter(value => body.includes(value)),
      ).toEqual([]);
    },
  );
});

test('a revoked caregiver cannot ask', async () => {
  const pair = await createLinkedPair();
  await pair.patient.callFunction(revokeCaregiverContract, { email: pair.caregiver.email });
  await expect(askQuestion(pair, 'How can I help?')).rejects.toMatchObject({
    displayMessage: 'Access removed.',
  });
});

test('an account without a link cannot ask', async () => {
  const pair = { ...(await createLinkedPair()), caregiver: await createSignedInClient() };
  await expect(askQuestion(pair, 'How can I help?')).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test.each([
  ['Should she stop her steroids?', 'dosing'],
  ['He says he wants to kill himself', 'crisis'],
])('"%s" gets the fixed %s answer', async (question, concern) => {
  expect((await askQuestion(await createLinkedPair(), question)).screening.concern).toBe(concern);
});

describe('the care summary', () => {
  test('holds only the emergency fields of the profile', async () => {
    const { caregiver } = await createLinkedPair();
    // The raw response, because the app's own parsing would strip extra fields.
    const { data } = await httpsCallable(caregiver.functions, listPatientsContract.name)({});
    expect(Object.keys(data.patients[0].summary).sort()).toEqual([
      'allergies',
      'diagnosis',
      'displayName',
      'doctorName',
      'doctorPhone',
      'emergencyName',
      'emergencyPhone',
    ]);
  });

  test('shows an allergy as soon as the profile has it', async () => {
    const { patient, caregiver } = await createLinkedPair();
    await getRecordReference(admin.firestore, patient.uid, 'profile').update({
      'data.allergies': ['Latex'],
    });
    const { patients } = await caregiver.callFunction(listPatientsContract, {});
    expect(patients[0].summary.allergies).toEqual(['Latex']);
  });
});
