import { compareStrings } from '../collections';
import type { FoodRating } from '../records/kinds/food';
import type { FoodGroup } from './catalogue/food.type';
import { getFood, listFoods } from './catalogue/foods';
import type { FoodContext, FoodEstimate } from './estimate.type';
import { estimateFood, listUnclearAllergyFindings } from './estimateFood';
import { createMealItem } from './parser/mealItem';
import { createRuleSet, getFindingsRating, listItemFindings } from './rules/itemFindings';

const MAX_SWAP_COUNT = 3;
const DEFAULT_SWAPS =
  'chicken and rice, omelette, salmon and potatoes, tofu and rice, rice porridge';

interface RatedFood {
  name: string;
  otherNames: string[];
  rating: FoodRating;
}

export function rateFoodGroup(group: FoodGroup, context: FoodContext): RatedFood[] {
  const ruleSet = createRuleSet(context);
  const sharedFindings = listUnclearAllergyFindings(ruleSet);
  return listFoods()
    .filter(food => food.group === group)
    .map(food => ({
      name: food.name,
      otherNames: food.names.slice(1),
      rating: getFindingsRating([
        ...sharedFindings,
        ...listItemFindings(createMealItem(food), ruleSet),
      ]),
    }))
    .sort((left, right) => compareStrings(left.name.toLowerCase(), right.name.toLowerCase()));
}

/** Lists foods that are safe for this person and could replace the item that decided the rating. */
export function listSwaps({ rating, items }: FoodEstimate, context: FoodContext): string[] {
  const decidingItems = items.filter(item => item.rating === rating);
  if (rating === 'safe' || decidingItems.length === 0) return [];
  const names = decidingItems
    .flatMap(item => (item.isAssumed ? DEFAULT_SWAPS : getFood(item.foodName).swaps).split(', '))
    .filter(name => !items.some(item => item.foodName === name));
  return [...new Set(names)]
    .filter(name => estimateFood(name, context).rating === 'safe')
    .slice(0, MAX_SWAP_COUNT);
}
