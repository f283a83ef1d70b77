import type { Component } from '../catalogue/components';
import type { Food, FoodGroup } from '../catalogue/food.type';
import type { MealItem } from '../parser/mealItem';

type DishKind = 'sweet' | 'savoury';

/** The kinds of dish to which cooks add the foods of a group without naming them. */
const DISH_KINDS_BY_GROUP: Partial<Record<FoodGroup, DishKind[]>> = {
  fruit: ['sweet'],
  sweets: ['sweet'],
  vegetables: ['savoury'],
  meat: ['savoury'],
  pulses: ['savoury'],
  nuts: ['sweet', 'savoury'],
  seasonings: ['sweet', 'savoury'],
};
/** Foods that are used differently from the rest of their group. */
const DISH_KINDS_BY_NAME: Record<string, DishKind[] | undefined> = {
  lemon: ['sweet', 'savoury'],
  lime: ['sweet', 'savoury'],
  garlic: ['savoury'],
  chilli: ['savoury'],
  paprika: ['savoury'],
  'black pepper': ['savoury'],
};

/** A savoury recipe this long varies from cook to cook. */
const MIN_VARIABLE_COMPONENT_COUNT = 5;
const SWEETENER_NAMES = ['sugar', 'honey', 'condensed milk'];
/** Cooks swap and mix the foods of these groups: beef meatballs often hold pork. */
const INTERCHANGEABLE_GROUPS: FoodGroup[] = ['fruit', 'vegetables', 'meat', 'pulses'];
/** These are in so many dishes that they suggest no other food of their group. */
// prettier-ignore
const STAPLE_NAMES = ['lemon', 'lime', 'onion', 'shallot', 'spring onion', 'potato', 'chicken', 'turkey'];
/** Sauces and fruit dishes vary only in their seasoning. */
const FIXED_RECIPE_GROUPS: FoodGroup[] = ['sauces', 'fruit'];

function listDishKinds(components: Component[]): DishKind[] {
  const foods = components.map(({ food }) => food);
  const isSweet = foods.some(
    food => SWEETENER_NAMES.includes(food.name) || food.group === 'sweets',
  );
  const isSavoury =
    foods.length >= MIN_VARIABLE_COMPONENT_COUNT && !['sweets', 'drinks'].includes(foods[0].group);
  return [...(isSweet ? ['sweet' as const] : []), ...(isSavoury ? ['savoury' as const] : [])];
}

function isSeasoning({ name, group }: Food): boolean {
  return group === 'seasonings' || ['onion', 'lemon'].includes(name);
}

function isInterchangeable({ food, isOptional, isTrace }: Component, ingredient: Food): boolean {
  const isMainIngredient = !food.recipe && !isOptional && !isTrace;
  return (
    isMainIngredient &&
    food.group === ingredient.group &&
    INTERCHANGEABLE_GROUPS.includes(food.group) &&
    !STAPLE_NAMES.includes(food.name)
  );
}

/**
 * True when cooks may add `ingredient` to a dish whose catalogue recipe lacks it. Recipes name every
 * major allergen, but not every fruit, vegetable, meat, pulse, seed or seasoning.
 */
export function mayHoldUnlisted({ components, food: dish }: MealItem, ingredient: Food): boolean {
  const isSingleIngredient = components.filter(({ food }) => !food.recipe).length <= 1;
  if (isSingleIngredient) return false;
  if (FIXED_RECIPE_GROUPS.includes(dish.group) && !isSeasoning(ingredient)) return false;
  const ingredientKinds =
    DISH_KINDS_BY_NAME[ingredient.name] ?? DISH_KINDS_BY_GROUP[ingredient.group] ?? [];
  return (
    listDishKinds(components).some(kind => ingredientKinds.includes(kind)) ||
    components.some(component => isInterchangeable(component, ingredient))
  );
}
