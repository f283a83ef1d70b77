import { z } from 'zod';
import { analyseMenuContract, MAX_MENU_DISH_COUNT } from '../../../domain/contracts/aiModules';
import { verifyMenuDishes } from '../../../domain/restaurants/menuDishes';
import { defineAiTask } from '../ai/aiTask';
import { createUnusableReplyError } from '../ai/modelClient';
import { createCallableError } from '../callable';
import { isDisplayableText } from './textChecks';

// There is no `screenRequest`: a menu's "suicide wings" are not the user's own words.
export const analyseMenuTask = defineAiTask({
  contract: analyseMenuContract,
  prompt: [
    // The extra dish marks where the description of the last rated one ends.
    `List the first ${MAX_MENU_DISH_COUNT + 1} dishes and drinks of the menu in \`text\`. Copy each \`name\` exactly as printed, even if misspelt, without its price or description.`,
    'In `ingredients`, list up to twelve ingredients, printed or usual, including sauces and hidden allergens.',
    'Use one plain English name for each, with its preparation where that matters, such as "raw onion" or "fried chicken".',
  ].join('\n'),
  replySchema: z.object({
    dishes: z.array(z.object({ name: z.string(), ingredients: z.array(z.string()) })),
  }),
  buildResponse(reply, { text }) {
    const dishes = verifyMenuDishes(text, reply.dishes).slice(0, MAX_MENU_DISH_COUNT);
    if (dishes.length === 0) {
      throw createCallableError(
        'not-found',
        'The reply names no dish from the menu',
        "Couldn't find any dishes in that. Check the text and try again.",
      );
    }
    // A rating's reasons quote unknown ingredients, so they are model text that the user sees.
    const isDisplayable = dishes.every(
      ({ ingredients }) => ingredients.length === 0 || isDisplayableText(ingredients.join('. ')),
    );
    if (!isDisplayable) throw createUnusableReplyError('an ingredient failed text screening');
    return { dishes };
  },
});
