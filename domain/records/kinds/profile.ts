import { z } from 'zod';
import {
  defineInteger,
  defineList,
  defineRequiredText,
  defineText,
  localDateTimeSchema,
  phoneSchema,
} from '../fields';
import type { KindDefinitions } from '../kindDefinition';
import { weightUnitSchema } from './weight';

export const diagnosisSchema = z.enum(['crohns', 'uc', 'unspecified'], 'Choose one.');
export const dietTypeSchema = z.enum(
  ['none', 'lowFodmap', 'lowResidue', 'vegetarian', 'other'],
  'Choose one.',
);
export const flareStatusSchema = z.enum(['remission', 'mild', 'flare'], 'Choose one.');
export const gutFactorSchema = z.enum(['stricture', 'stoma', 'pouch']);
export const sexSchema = z.enum(['female', 'male', 'other', 'undisclosed'], 'Choose one.');
export const countrySchema = z
  .string('Choose your country.')
  .regex(/^[A-Z]{2}$/, 'Choose your country.');

const HEIGHT_MESSAGE = 'Enter a height from 100 to 250 cm.';

export const profileSchema = z.object({
  displayName: defineRequiredText(80, 'Enter your name.'),
  diagnosis: diagnosisSchema,
  diagnosisYear: defineInteger(1930, 2100).optional(),
  dietType: dietTypeSchema,
  sex: sexSchema,
  country: countrySchema,
  gutFactors: defineList(gutFactorSchema, 3),
  allergies: defineList(defineRequiredText(80), 100),
  surgeries: defineList(defineRequiredText(120), 100),
  doctorName: defineText(80),
  doctorPhone: phoneSchema,
  emergencyName: defineText(80),
  emergencyPhone: phoneSchema,
  flareStatus: flareStatusSchema,
  disclaimerAcceptedAt: localDateTimeSchema,
  heightCm: z.number(HEIGHT_MESSAGE).min(100, HEIGHT_MESSAGE).max(250, HEIGHT_MESSAGE).optional(),
  birthYear: defineInteger(1900, 2100).optional(),
  isPregnant: z.boolean().optional(),
});

// Every field is optional, so a phone that creates the record overwrites no other phone's choices.
const preferencesSchema = z.object({
  aiConsent: z.enum(['granted', 'declined']).optional(),
  weightUnit: weightUnitSchema.optional(),
  areDoseRemindersEnabled: z.boolean().optional(),
  areDrugNamesOnLockScreen: z.boolean().optional(),
});

export const profileKinds = {
  profile: {
    schema: profileSchema,
    setFields: ['allergies', 'surgeries', 'gutFactors'],
    isEssential: true,
  },
  preferences: { schema: preferencesSchema, isEssential: true },
  flareChange: { schema: z.object({ at: localDateTimeSchema, flareStatus: flareStatusSchema }) },
} satisfies KindDefinitions;

export type Profile = z.infer<typeof profileSchema>;
export type Diagnosis = z.infer<typeof diagnosisSchema>;
export type DietType = z.infer<typeof dietTypeSchema>;
export type FlareStatus = z.infer<typeof flareStatusSchema>;
export type GutFactor = z.infer<typeof gutFactorSchema>;
export type Sex = z.infer<typeof sexSchema>;
