import { z } from 'zod';
import {
  MAX_MEDICINE_SUGGESTION_COUNT,
  medicineSuggestionSchema,
  suggestMedicinesContract,
  type MedicineSuggestion,
} from '../../../domain/contracts/medicines';
import { MEDICAL_DISCLAIMER } from '../../../domain/disclaimer';
import { identifyExactMedicine, searchMedicines } from '../../../domain/medicines/identifyMedicine';
import { screenNames } from '../../../domain/safety';
import { screenModelText } from '../../../domain/safety/screenModelText';
import { defineAiTask } from '../ai/aiTask';

// Matches amounts, frequencies and phone numbers, but not names such as "B12", "5-ASA" or "IL-23".
const QUANTITY_PATTERN = /(?<![\w-])\d(?!-[a-z])|\b(?:once|twice|times a|daily|weekly)\b/i;

function isFreeOfAdvice(text: string): boolean {
  return !QUANTITY_PATTERN.test(text) && screenModelText(text).concern === 'none';
}

/** The bundled description wins, and a model's description that gives advice is dropped. */
function getCheckedDescription({ name, description }: MedicineSuggestion): string {
  return (
    identifyExactMedicine(name)?.description ?? (isFreeOfAdvice(description) ? description : '')
  );
}

export const suggestMedicinesTask = defineAiTask({
  contract: suggestMedicinesContract,
  prompt: [
    '`query` is the start of a medicine name, possibly misspelt. List up to five real medicines that it could be, by generic or brand name, most likely first. List none if unsure.',
    'In `description`, say in one sentence of at most 20 words what the medicine is for. Never give a strength, dose or frequency.',
  ].join('\n'),
  replySchema: z.object({
    suggestions: z.array(z.object({ name: z.string(), description: z.string() })),
  }),
  screenRequest({ query }) {
    if (screenNames(query).concern === 'none') return undefined;
    return { suggestions: [], disclaimer: MEDICAL_DISCLAIMER };
  },
  buildResponse(reply, { query }) {
    const listedNames = new Set(searchMedicines(query).map(({ name }) => name.toLowerCase()));
    const suggestions: MedicineSuggestion[] = [];
    for (const item of reply.suggestions) {
      const { data } = medicineSuggestionSchema.safeParse({
        ...item,
        description: getCheckedDescription(item),
      });
      if (!data || !isFreeOfAdvice(data.name) || listedNames.has(data.name.toLowerCase())) continue;
      listedNames.add(data.name.toLowerCase());
      suggestions.push(data);
    }
    return {
      suggestions: suggestions.slice(0, MAX_MEDICINE_SUGGESTION_COUNT),
      disclaimer: MEDICAL_DISCLAIMER,
    };
  },
});
