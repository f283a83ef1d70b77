import { applyPreparation, isMixedDish } from '../catalogue/components';
import type { Food } from '../catalogue/food.type';
import { PREPARATIONS, UNKNOWN_RECIPE, type Preparation } from '../catalogue/preparations';
import { isProtein, replaceDefault } from './defaultIngredients';
import { prepareItem, type MealItem } from './mealItem';

/** Blending softens raw greens less than cooked ones. */
const BLENDED_RAW: Preparation = {
  ...PREPARATIONS.blended,
  derives: { ...PREPARATIONS.blended.derives, fibrous: 'tenderFibre' },
};

/** Foods that say how the produce before them is prepared, as in "carrot juice". */
const PREPARATIONS_BY_FORM: Record<string, Preparation | undefined> = {
  juice: PREPARATIONS.strained,
  cordial: PREPARATIONS.strained,
  'sports drink': PREPARATIONS.strained,
  jello: PREPARATIONS.strained,
  'ice lolly': PREPARATIONS.strained,
  sorbet: PREPARATIONS.strained,
  smoothie: BLENDED_RAW,
  soup: PREPARATIONS.cooked,
  salad: PREPARATIONS.raw,
};

/** These dishes have no usual recipe once another food names them: "crab salad" has mayonnaise. */
// prettier-ignore
const GENERIC_DISH_NAMES = [
  'salad', 'bread', 'loaf', 'roll', 'bun', 'soup', 'stew', 'casserole', 'pie', 'bar', 'spread', 'pudding',
];
/** The food before one of these is only its flavour, as in "vanilla yogurt". */
const FLAVOURED_FOOD_PATTERN = /(milk|yogurt|kefir|porridge|oats|oil|vinegar|salt|sugar|honey)$/;
const RAW_DISH_NAMES = ['sashimi', 'steak tartare', 'carpaccio'];

/** After a dish, pulses are a side and replace nothing: "tacos beans", but "korma paneer". */
function isMainProtein(food: Food): boolean {
  return food.name === 'paneer' || (isProtein(food) && !food.attributes.includes('pulse'));
}

/** True when the two foods name a dish that has more in it: "lemon shrimp" has butter. */
function isUnknownRecipe(first: MealItem, second: MealItem): boolean {
  if (GENERIC_DISH_NAMES.includes(second.name)) return true;
  const hasKnownRecipe = isMixedDish(first.components) || isMixedDish(second.components);
  const isFlavour = second.food.group === 'drinks' || FLAVOURED_FOOD_PATTERN.test(second.food.name);
  // Two foods of one group are a variety or a list: "penne pasta", "grapes blueberries".
  return !hasKnownRecipe && !isFlavour && first.food.group !== second.food.group;
}

/** Applies what two adjacent foods say about each other, as in "paneer tikka" or "turkey sandwich". */
export function combineAdjacentItems(first: MealItem, second: MealItem): void {
  // "Spinach meatballs" are still made of meat.
  if (second.food.group !== 'meat' || isProtein(first.food)) replaceDefault(second, first.food);
  if (isMainProtein(second.food)) replaceDefault(first, second.food);
  second.components = applyPreparation(second.components, { names: '', removes: ['unspecified'] });
  if (isUnknownRecipe(first, second)) prepareItem(second, UNKNOWN_RECIPE);
  if (RAW_DISH_NAMES.includes(second.food.name)) prepareItem(first, PREPARATIONS.raw);
  const preparation = PREPARATIONS_BY_FORM[second.food.name];
  if (preparation && ['fruit', 'vegetables'].includes(first.food.group))
    prepareItem(first, preparation);
}
