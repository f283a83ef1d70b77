import { z } from 'zod';
import { defineRequiredText, defineText, localDateTimeSchema } from '../fields';
import type { KindDefinitions } from '../kindDefinition';
import { profileSchema } from './profile';

// Rules cannot hide a field, so the summary holds only what the emergency guide shows.
const careSummarySchema = profileSchema.pick({
  displayName: true,
  diagnosis: true,
  allergies: true,
  doctorName: true,
  doctorPhone: true,
  emergencyName: true,
  emergencyPhone: true,
});

const carePlanSchema = z.object({ text: defineText(10_000), updatedAt: localDateTimeSchema });

export const caregivingKinds = {
  carePlan: { schema: carePlanSchema, caregiverAccess: 'always', isEssential: true },
  careSummary: { schema: careSummarySchema, caregiverAccess: 'always', isEssential: true },
  cycleNote: { schema: z.object({ at: localDateTimeSchema, note: defineRequiredText(2000) }) },
} satisfies KindDefinitions;
