import {
  inviteCaregiverContract,
  listCaregiversContract,
  listPatientsContract,
  revokeCaregiverContract,
  updateSharingContract,
} from '../../../domain/contracts/caregiving';
import { defineAiCallable } from '../ai/aiCallable';
import { defineAccountCallable } from '../callable';
import { SMTP_URL } from '../config';
import { smtpMailer } from '../mail/smtpMailer';
import { caregiverAssistantTask } from './caregiverAssistantTask';
import { loadCaregiverList, revokeAccess, saveSharing } from './caregivers';
import { sendInvitation } from './invitations';
import { loadPatientList } from './patients';

export const listCaregivers = defineAccountCallable(listCaregiversContract, {}, (_request, uid) =>
  loadCaregiverList(uid),
);

export const inviteCaregiver = defineAccountCallable(
  inviteCaregiverContract,
  { secrets: [SMTP_URL] },
  async (invitation, uid) => {
    await sendInvitation(smtpMailer, uid, invitation);
    return loadCaregiverList(uid);
  },
);

export const updateSharing = defineAccountCallable(
  updateSharingContract,
  {},
  async ({ email, ...changes }, uid) => {
    await saveSharing(uid, email, changes);
    return loadCaregiverList(uid);
  },
);

export const revokeCaregiver = defineAccountCallable(
  revokeCaregiverContract,
  {},
  async ({ email }, uid) => {
    await revokeAccess(uid, email);
    return loadCaregiverList(uid);
  },
);

export const listPatients = defineAccountCallable(listPatientsContract, {}, (_request, uid) =>
  loadPatientList(uid),
);

export const caregiverAssistant = defineAiCallable(caregiverAssistantTask);
