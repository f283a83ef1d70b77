import { z } from 'zod';
import { defineInteger, defineText, localDateTimeSchema, timeOfDaySchema } from '../fields';
import type { KindDefinitions } from '../kindDefinition';

export const MIN_KG = 20;
export const MAX_KG = 400;
export const MAX_NOTE_LENGTH = 2000;

const RANGE_MESSAGE = `Enter a weight from ${MIN_KG} to ${MAX_KG} kg.`;

const kgSchema = z.number(RANGE_MESSAGE).min(MIN_KG, RANGE_MESSAGE).max(MAX_KG, RANGE_MESSAGE);

export const weightUnitSchema = z.enum(['kg', 'lb', 'st']);

const weightSchema = z.object({
  at: localDateTimeSchema,
  /** Rounded to one decimal. Calculations use the entered value, which loses no precision. */
  kg: kgSchema,
  enteredValue: z.number().min(0).max(1000),
  /** Stones and pounds are stored as their total in pounds. */
  enteredUnit: z.enum(['kg', 'lb']),
  note: defineText(MAX_NOTE_LENGTH).optional(),
  /** The user answered yes to "Is this right?". */
  isConfirmed: z.boolean().optional(),
});

// The latest reading at the time of the response.
const respondedReadingShape = { at: localDateTimeSchema, kg: kgSchema };

const weightSettingsSchema = z.object({
  areNumbersHidden: z.boolean().optional(),
  isReminderEnabled: z.boolean().optional(),
  /** 0 is Sunday. */
  reminderWeekday: defineInteger(0, 6).optional(),
  reminderTime: timeOfDaySchema.optional(),
  agreedRange: z.object({ minKg: kgSchema, maxKg: kgSchema }).optional(),
  lossResponse: z
    .object({
      ...respondedReadingShape,
      answer: z.enum(['acknowledged', 'planned']),
      level: z.enum(['routine', 'prompt']),
      lossPercent: z.number().min(0).max(100),
      hasLowBmi: z.boolean(),
    })
    .optional(),
  rapidDropResponse: z
    .object({ ...respondedReadingShape, answer: z.enum(['signs', 'noSigns', 'adviceRead']) })
    .optional(),
});

export const weightKinds = {
  weight: {
    schema: weightSchema,
    indexedFields: ['enteredValue', 'enteredUnit', 'isConfirmed'] as const,
  },
  // Essential, so that a new phone knows to hide the numbers before any reading arrives.
  weightSettings: { schema: weightSettingsSchema, isEssential: true },
} satisfies KindDefinitions;

export type WeightEntry = z.infer<typeof weightSchema>;
export type WeightSettings = z.infer<typeof weightSettingsSchema>;
export type WeightUnit = z.infer<typeof weightUnitSchema>;
