import { z } from 'zod';
import { careSummarySchema, sharingSchema } from '../caregiving/sharing';
import { assistantContract, chatRequestSchema } from './assistant';
import type { Contract } from './contract';
import { emailSchema } from './signIn';

const addressSchema = z.object({ email: emailSchema });

const invitationSchema = addressSchema.extend(sharingSchema.shape);

const caregiverSchema = invitationSchema.extend({
  status: z.enum(['invited', 'expired', 'active']),
});

/** Every change answers with the whole list, so the phone shows only what the server has saved. */
const caregiverListSchema = z.object({ caregivers: z.array(caregiverSchema) });

const linkedPatientSchema = sharingSchema.extend({
  patientId: z.uuid(),
  summary: careSummarySchema,
  /** The patient's own AI choice. Without it, Q&A gets nothing about the patient. */
  hasAiConsent: z.boolean(),
});

const patientListSchema = z.object({
  patients: z.array(linkedPatientSchema),
  /** The addresses of patients who recently revoked the caller's access. */
  revokedBy: z.array(z.string()),
});

export type Invitation = z.infer<typeof invitationSchema>;
export type Caregiver = z.infer<typeof caregiverSchema>;
export type CaregiverList = z.infer<typeof caregiverListSchema>;
export type LinkedPatient = z.infer<typeof linkedPatientSchema>;
export type PatientList = z.infer<typeof patientListSchema>;

export const listCaregiversContract = {
  name: 'listCaregivers',
  request: z.object({}),
  response: caregiverListSchema,
} satisfies Contract;

export const inviteCaregiverContract = {
  name: 'inviteCaregiver',
  request: invitationSchema,
  response: caregiverListSchema,
} satisfies Contract;

/** An omitted switch keeps its value, so a phone with an outdated list cannot turn it back on. */
export const updateSharingContract = {
  name: 'updateSharing',
  request: addressSchema.extend(sharingSchema.partial().shape),
  response: caregiverListSchema,
} satisfies Contract;

export const revokeCaregiverContract = {
  name: 'revokeCaregiver',
  request: addressSchema,
  response: caregiverListSchema,
} satisfies Contract;

export const listPatientsContract = {
  name: 'listPatients',
  request: z.object({}),
  response: patientListSchema,
} satisfies Contract;

/** Has no context field: the server builds the context from the link. */
export const caregiverAssistantContract = {
  name: 'caregiverAssistant',
  request: chatRequestSchema.extend({ patientId: z.uuid() }),
  response: assistantContract.response,
} satisfies Contract;
