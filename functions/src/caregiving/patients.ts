import { careSummarySchema } from '../../../domain/caregiving/sharing';
import type { LinkedPatient, PatientList } from '../../../domain/contracts/caregiving';
import { getHeadReference, getRecordReference } from '../accounts';
import { firestore } from '../admin';
import { acceptInvitations, type LinkDocument } from './links';

/** Resolves to undefined when the link gives no access or the patient's account is being deleted. */
export async function loadLinkedPatient({
  patientId,
  status,
  shareMeds,
  shareSymptoms,
}: LinkDocument): Promise<LinkedPatient | undefined> {
  if (status !== 'active') return undefined;
  const [head, profile, preferences] = await firestore.getAll(
    getHeadReference(firestore, patientId),
    getRecordReference(firestore, patientId, 'profile'),
    getRecordReference(firestore, patientId, 'preferences'),
  );
  if (!head.exists) return undefined;
  // One patient's unreadable profile must not hide the caregiver's other patients.
  const summary = careSummarySchema.safeParse(profile.get('data')).data;
  const hasAiConsent = preferences.get('data.aiConsent') === 'granted';
  return summary && { patientId, shareMeds, shareSymptoms, summary, hasAiConsent };
}

export async function loadPatientList(caregiverId: string): Promise<PatientList> {
  // An account that is already signed in when it is invited never calls verifyCode.
  await acceptInvitations(firestore, caregiverId);
  const { docs } = await firestore
    .collection('careLinks')
    .where('caregiverId', '==', caregiverId)
    .get();
  const links = docs.map(snapshot => snapshot.data() as LinkDocument);
  const patients = await Promise.all(links.map(loadLinkedPatient));
  return {
    patients: patients
      .filter(patient => patient !== undefined)
      .sort((left, right) => left.summary.displayName.localeCompare(right.summary.displayName)),
    revokedBy: links.filter(link => link.status === 'revoked').map(link => link.patientEmail),
  };
}
