import { z } from 'zod';
import { defineRequiredText, defineText, localDateTimeSchema } from '../fields';
import type { KindDefinitions } from '../kindDefinition';
import { profileSchema } from './profile';

export const carePlanSchema = z.object({
  text: defineText(10_000),
  updatedAt: localDateTimeSchema,
});

/** What an account without a patient profile gives instead. */
export const caregiverProfileSchema = profileSchema.pick({
  country: true,
  disclaimerAcceptedAt: true,
});

export const cycleNoteSchema = z.object({
  at: localDateTimeSchema,
  phase: z.enum(['before', 'during', 'between', 'unsure'], 'Choose one.'),
  note: defineRequiredText(2000, 'Write what you noticed.'),
});

export const caregivingKinds = {
  carePlan: { schema: carePlanSchema, caregiverAccess: 'always', isEssential: true },
  caregiverProfile: { schema: caregiverProfileSchema, isEssential: true },
  cycleNote: { schema: cycleNoteSchema },
} satisfies KindDefinitions;

export type CaregiverProfile = z.infer<typeof caregiverProfileSchema>;
export type CycleNote = z.infer<typeof cycleNoteSchema>;
