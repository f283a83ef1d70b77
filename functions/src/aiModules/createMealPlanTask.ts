import { z } from 'zod';
import { createMealPlanContract } from '../../../domain/contracts/aiModules';
import {
  renameIfAllergenImplied,
  replaceDisallowedMeals,
} from '../../../domain/mealPlan/checkPlan';
import { partitionLikedFoods } from '../../../domain/mealPlan/likedFoods';
import { mealSlotSchema } from '../../../domain/records/kinds/aiModules';
import { defineAiTask } from '../ai/aiTask';
import { createUnusableReplyError } from '../ai/modelClient';
import { createCallableError } from '../callable';
import { isDisplayableText, rejectConcerningText } from './textChecks';

// A meal has no method or quantities, which keeps seven days within the model's timeout.
const mealSchema = z.object({ name: z.string(), ingredients: z.array(z.string()) });

export const createMealPlanTask = defineAiTask({
  contract: createMealPlanContract,
  prompt: [
    'Write a varied, nourishing meal plan of exactly `days` days for the person in `context`, built around `likedFoods`. Use each liked food at least once.',
    'Never use `triggerFoods`, or anything that may contain one of the allergies. Follow the diet type, and keep to low-residue food in a flare or with a stricture.',
    'When `isPregnant` is set, use no alcohol, liver, swordfish, mould-ripened cheese, or raw or undercooked animal food.',
    'Give each meal a name of at most five words and every ingredient, at most six, with no quantities or method.',
    'Each ingredient is one basic food in plain English, with its preparation where that matters, such as "cooked carrot" or "peeled apple".',
  ].join('\n'),
  replySchema: z.object({
    days: z.array(
      z.object({ breakfast: mealSchema, lunch: mealSchema, dinner: mealSchema, snack: mealSchema }),
    ),
  }),
  screenRequest: ({ likedFoods }) => rejectConcerningText(likedFoods.join(', ')),
  buildModelInput({ likedFoods, days, context }) {
    const { myFoods = [], ...healthContext } = context;
    return {
      days,
      likedFoods: partitionLikedFoods(likedFoods, context).usable,
      triggerFoods: myFoods.filter(({ verdict }) => verdict === 'trigger').map(({ name }) => name),
      context: healthContext,
    };
  },
  buildResponse(reply, { days, context }) {
    if (reply.days.length !== days) throw createUnusableReplyError('the day count is wrong');
    const proposal = reply.days.map(day => ({
      meals: mealSlotSchema.options.map(slot =>
        renameIfAllergenImplied({ slot, ...day[slot] }, context.allergies),
      ),
    }));
    const isDisplayable = proposal
      .flatMap(({ meals }) => meals)
      .every(({ name, ingredients }) => isDisplayableText([name, ...ingredients].join('. ')));
    if (!isDisplayable) throw createUnusableReplyError('a meal failed text screening');

    const content = replaceDisallowedMeals(proposal, context);
    if (content) return { content };
    throw createCallableError(
      'data-loss',
      'The meal plan violates the food rules',
      "That plan had food that may not suit you, so we didn't keep it. Please try again.",
    );
  },
});
