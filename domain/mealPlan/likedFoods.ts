import { capitaliseText, estimateFood, type FoodContext } from '../food';
import { mealPlanSchema } from '../records/kinds/aiModules';

const MAX_SUGGESTION_COUNT = 20;
const STAPLE_FOODS = ['chicken', 'salmon', 'eggs', 'tofu', 'rice', 'pasta', 'potato', 'banana'];

/** Splits liked foods into those that a plan may use and those that the food rules rate avoid. */
export function partitionLikedFoods(
  likedFoods: string[],
  context: FoodContext,
): { usable: string[]; excluded: string[] } {
  const excluded = likedFoods.filter(food => estimateFood(food, context).rating === 'avoid');
  return { usable: likedFoods.filter(food => !excluded.includes(food)), excluded };
}

/** Foods that sit well in My foods, then staples, without any that the food rules rate avoid. */
export function listLikedFoodSuggestions(context: FoodContext): string[] {
  const myFoodNames = (context.myFoods ?? [])
    .filter(({ verdict }) => verdict === 'sitsWell')
    .map(({ name }) => name)
    .filter(name => mealPlanSchema.shape.likedFoods.element.safeParse(name).success);
  const names = [...new Set([...myFoodNames, ...STAPLE_FOODS].map(capitaliseText))];
  return partitionLikedFoods(names.slice(0, MAX_SUGGESTION_COUNT), context).usable;
}
