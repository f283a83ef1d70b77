import { z } from 'zod';
import {
  MAX_RESTAURANT_SUGGESTION_COUNT,
  suggestRestaurantsContract,
} from '../../../domain/contracts/aiModules';
import { mentionsAllergen } from '../../../domain/mealPlan/mentionsAllergen';
import { defineAiTask } from '../ai/aiTask';
import { createUnusableReplyError } from '../ai/modelClient';
import { createCallableError } from '../callable';
import { isDisplayableText, rejectConcerningText } from './textChecks';

export const suggestRestaurantsTask = defineAiTask({
  contract: suggestRestaurantsContract,
  prompt: [
    '`location` is a city, or coordinates rounded to about 11 km. Put the name of that town or city in `city`.',
    `Suggest up to ${MAX_RESTAURANT_SUGGESTION_COUNT} established restaurants or chains there that are likely to suit the person in \`context\`. Never invent one; give none if you know none.`,
    'In `reason`, say in at most 25 words why its style of cooking may suit. Name no dish or allergen, and give no address, opening hours or promise of safety.',
  ].join('\n'),
  replySchema: z.object({
    city: z.string(),
    suggestions: z.array(z.object({ name: z.string(), reason: z.string() })),
  }),
  screenRequest: ({ location }) =>
    typeof location === 'string' ? rejectConcerningText(location) : undefined,
  buildResponse(reply, { context }) {
    const suggestions = reply.suggestions
      .filter(({ name, reason }) => isDisplayableText(name) && isDisplayableText(reason))
      .filter(({ reason }) => !mentionsAllergen(reason, context.allergies))
      .slice(0, MAX_RESTAURANT_SUGGESTION_COUNT);
    if (suggestions.length === 0) {
      throw createCallableError(
        'not-found',
        'The reply has no usable suggestion',
        'No suggestions for that place. Check the spelling, or try the nearest city.',
      );
    }
    if (!isDisplayableText(reply.city))
      throw createUnusableReplyError('city failed text screening');
    return { city: reply.city, suggestions };
  },
});
