import { z } from 'zod';
import { createTravelGuideContract } from '../../../domain/contracts/aiModules';
import { defineAiTask } from '../ai/aiTask';
import { createCallableError } from '../callable';
import { rejectConcerningText, requireParagraphs } from './textChecks';

export const createTravelGuideTask = defineAiTask({
  contract: createTravelGuideContract,
  prompt: [
    'Write a travel guide for the person in `context`, specific to the destination, season and length of `trip`. Give each section three to five points of at most 35 words.',
    '`bathroomAccess`: where to find toilets, signs, fees and customs. `foodRisks`: water, food hygiene and local dishes that clash with their diet or allergies; never call a dish safe.',
    '`medicationCarrying`: packing, cooling, paperwork and import rules to check, and asking their IBD team about vaccines and time zones. `insuranceChecklist`: what to declare and confirm.',
    'If the destination is not a real place, set `isKnownDestination` to false and leave the sections empty.',
  ].join('\n'),
  replySchema: z.object({
    isKnownDestination: z.boolean(),
    bathroomAccess: z.array(z.string()),
    foodRisks: z.array(z.string()),
    medicationCarrying: z.array(z.string()),
    insuranceChecklist: z.array(z.string()),
  }),
  screenRequest: ({ trip }) => rejectConcerningText(trip.destination),
  buildResponse(reply) {
    if (!reply.isKnownDestination) {
      throw createCallableError(
        'not-found',
        'The model does not know the destination',
        "Couldn't find that destination. Check the spelling, or add the country.",
      );
    }
    return {
      bathroomAccess: requireParagraphs(reply.bathroomAccess),
      foodRisks: requireParagraphs(reply.foodRisks),
      medicationCarrying: requireParagraphs(reply.medicationCarrying),
      insuranceChecklist: requireParagraphs(reply.insuranceChecklist),
    };
  },
});
