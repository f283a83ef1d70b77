import { z } from 'zod';
import { rateFoodContract } from '../../../domain/contracts/food';
import { MEDICAL_DISCLAIMER } from '../../../domain/disclaimer';
import { applyModelOpinion, estimateFood } from '../../../domain/food';
import {
  foodRatingSchema,
  MAX_MODEL_REASON_COUNT,
  type ModelOpinion,
} from '../../../domain/records/kinds/food';
import { defineAiTask } from '../ai/aiTask';
import { createUnusableReplyError } from '../ai/modelClient';
import { isDisplayableText, rejectConcerningText } from '../aiModules/textChecks';

const replySchema = z.object({
  ingredients: z.array(z.string()),
  rating: z.enum([...foodRatingSchema.options, 'unknown']),
  reasons: z.array(z.string()),
  tip: z.string(),
});

function toOpinion({
  rating,
  reasons,
  tip,
  ingredients,
}: z.infer<typeof replySchema>): ModelOpinion | undefined {
  if (rating === 'unknown') return undefined;
  // Unknown ingredients are quoted to the user, and dropping one could hide an allergen.
  if (ingredients.some(name => name.trim() !== '' && !isDisplayableText(name)))
    throw createUnusableReplyError('an ingredient failed text screening');
  return {
    ingredients,
    rating,
    reasons: reasons.filter(reason => isDisplayableText(reason)).slice(0, MAX_MODEL_REASON_COUNT),
    tip: isDisplayableText(tip) ? tip : '',
  };
}

export const rateFoodTask = defineAiTask({
  contract: rateFoodContract,
  prompt: [
    'Rate the food in `query` as safe, caution or avoid for the person in `context`, using IBD and FODMAP guidance.',
    '`medications` includes any that ended in the last few days, so never say that one is being taken.',
    'Weigh low-residue advice more strictly in a flare. Ordinary healthy food in remission is safe: needless restriction does harm.',
    'In `ingredients`, list up to 30 ingredients of the usual recipe, including sauces and hidden allergens, and omitting what the query leaves out.',
    'For a single plain food, such as cheddar or bread, list only that food.',
    'Use one plain English name for each, with its preparation where that matters, such as "raw onion" or "peeled apple".',
    'Give up to three one-sentence reasons and a one-sentence portion tip.',
    'If any part of `query` is not a food or drink that you know, the rating is unknown.',
  ].join('\n'),
  replySchema,
  screenRequest: ({ query }) => rejectConcerningText(query),
  buildResponse(reply, { query, context }) {
    const opinion = toOpinion(reply);
    const { rating, reasons, tip } = opinion
      ? applyModelOpinion(query, opinion, context)
      : estimateFood(query, context);
    if (rating === 'unknown') throw createUnusableReplyError('it names no food that can be rated');
    const response = { rating, reasons, tip, disclaimer: MEDICAL_DISCLAIMER };
    if (!opinion) return response;
    // The text of an overruled opinion argues for the wrong rating, so it stays on the server.
    return {
      ...response,
      opinion: opinion.rating === rating ? opinion : { ...opinion, reasons: [], tip: '' },
    };
  },
});
