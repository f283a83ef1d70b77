import { z } from 'zod';
import type { Contract } from './contract';

const roleSchema = z.enum(['patient', 'caregiver']);

/** Decides which onboarding an account gets. Access to a patient comes only from a care link. */
export type Role = z.infer<typeof roleSchema>;

export const requestRoleContract = {
  name: 'requestRole',
  request: z.object({ role: roleSchema }),
  response: z.object({}),
} satisfies Contract;

/** `uid` must be the caller's, so a phone cannot delete an account other than the one it shows. */
export const deleteAccountContract = {
  name: 'deleteAccount',
  request: z.object({ uid: z.uuid() }),
  response: z.object({}),
} satisfies Contract;

/** Needs no sign-in, because a deleted account has none. */
export const getDeletionStatusContract = {
  name: 'getDeletionStatus',
  request: z.object({ uid: z.uuid() }),
  response: z.object({ isDeleted: z.boolean() }),
} satisfies Contract;
