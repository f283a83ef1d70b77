import {
  ACCESS_REMOVED_MESSAGE,
  loadSharedRecords,
  type RecordReader,
} from '../../../domain/caregiving/sharing';
import { listCurrentMedicines } from '../../../domain/medicines/currentMedicines';
import { getUserReference } from '../accounts';
import { firestore } from '../admin';
import { createCallableError } from '../callable';
import { getUtcDate } from '../quota';
import { getLinkReference, type LinkDocument } from './links';
import { loadLinkedPatient } from './patients';
import { redactIdentifiers } from './redactIdentifiers';

function createServerReader(patientId: string): RecordReader {
  return async (kind, from = '') => {
    const { docs } = await getUserReference(firestore, patientId)
      .collection('records')
      .where('kind', '==', kind)
      .where('deleted', '==', false)
      .where('at', '>=', from)
      .orderBy('at', 'desc')
      .get();
    return docs.map(snapshot => snapshot.get('data'));
  };
}

/** What the link lets the model see at this moment. Undefined without the patient's AI consent. */
export async function loadPatientContext(
  patientId: string,
  caregiverId: string,
): Promise<object | undefined> {
  const link = await getLinkReference(firestore, patientId, caregiverId).get();
  const patient = link.exists ? await loadLinkedPatient(link.data() as LinkDocument) : undefined;
  if (!patient) {
    throw createCallableError(
      'permission-denied',
      'The caller has no active link to patientId',
      ACCESS_REMOVED_MESSAGE,
    );
  }
  if (!patient.hasAiConsent) return undefined;

  const today = getUtcDate(Date.now());
  const { summary } = patient;
  const { carePlan, treatments, symptoms } = await loadSharedRecords(
    createServerReader(patientId),
    patient,
    today,
  );
  return {
    today,
    diagnosis: summary.diagnosis,
    allergies: summary.allergies,
    carePlan: carePlan && redactIdentifiers(carePlan.text, summary),
    medicines: treatments && listCurrentMedicines(treatments, today),
    symptoms: symptoms?.map(({ note, ...scores }) => scores),
  };
}
