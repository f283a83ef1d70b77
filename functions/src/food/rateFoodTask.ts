import { z } from 'zod';
import { rateFoodContract } from '../../../domain/contracts/food';
import { estimateFood, getStrictestRating } from '../../../domain/food';
import { foodRatingSchema } from '../../../domain/records/kinds/food';
import { defineAiTask } from '../ai/aiTask';

export const rateFoodTask = defineAiTask({
  contract: rateFoodContract,
  prompt:
    'Rate the food in `query` as safe, caution or avoid for the person in `context`, using IBD and FODMAP guidance. ' +
    'Weigh low-residue advice more strictly in a flare. Give up to three reasons and one portion tip.',
  replySchema: z.object({
    rating: foodRatingSchema,
    reasons: z.array(z.string()),
    tip: z.string(),
  }),
  buildResponse(reply, { query, context }) {
    const estimate = estimateFood(query, context);
    if (estimate.rating === 'unknown') {
      return context.allergies.length > 0
        ? { ...reply, rating: getStrictestRating([reply.rating, 'caution']) }
        : reply;
    }
    const rating = getStrictestRating([estimate.rating, reply.rating]);
    // The model may be stricter than the catalogue, never laxer.
    return rating === reply.rating
      ? {
          rating,
          reasons: [
            ...new Set([...(rating === estimate.rating ? estimate.reasons : []), ...reply.reasons]),
          ],
          tip: reply.tip,
        }
      : { rating, reasons: estimate.reasons, tip: estimate.tip };
  },
});
