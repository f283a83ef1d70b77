import { z } from 'zod';
import { defineList, defineRequiredText, defineText } from '../records/fields';
import type { Contract } from './contract';

export const MAX_MEDICINE_SUGGESTION_COUNT = 3;

export const medicineSuggestionSchema = z.object({
  name: defineRequiredText(60),
  description: defineText(200),
});

export type MedicineSuggestion = z.infer<typeof medicineSuggestionSchema>;

export const suggestMedicinesContract = {
  name: 'suggestMedicines',
  request: z.object({ query: defineText(60).min(3, 'Type at least three letters.') }),
  response: z.object({
    suggestions: defineList(medicineSuggestionSchema, MAX_MEDICINE_SUGGESTION_COUNT),
    disclaimer: z.string(),
  }),
} satisfies Contract;
