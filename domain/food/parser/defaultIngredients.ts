import type { Food, FoodGroup } from '../catalogue/food.type';
import { excludeComponents, type MealItem } from './mealItem';

const PROTEIN_GROUPS: FoodGroup[] = ['meat', 'seafood', 'pulses'];
// prettier-ignore
const OTHER_MAIN_INGREDIENTS = [
  'mixed vegetables', 'paneer', 'egg', 'mushroom', 'potato', 'aubergine', 'cauliflower', 'sweet potato',
  'pumpkin', 'butternut squash', 'spinach', 'okra', 'jackfruit', 'halloumi', 'falafel',
];

export function isProtein(food: Food): boolean {
  return PROTEIN_GROUPS.includes(food.group);
}

export function isMilk(food: Food): boolean {
  return /(^| )milk$/.test(food.name) && food.name !== 'condensed milk';
}

function canReplace(replacement: Food, defaultFood: Food): boolean {
  if (replacement === defaultFood) return false;
  if (isMilk(defaultFood)) return isMilk(replacement);
  // Another fish in sushi is just as raw, so the default stays.
  if (replacement.attributes.includes('fish') && defaultFood.attributes.includes('fish'))
    return false;
  return isProtein(replacement) || OTHER_MAIN_INGREDIENTS.includes(replacement.name);
}

/** Removes the default protein or milk that `replacement` stands in for: "tofu tacos" have no beef. */
export function replaceDefault(item: MealItem, replacement: Food): void {
  excludeComponents(
    item,
    ({ defaultFood }) => defaultFood !== undefined && canReplace(replacement, defaultFood),
  );
}
