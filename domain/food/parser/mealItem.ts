import { applyPreparation, listComponents, type Component } from '../catalogue/components';
import type { Food, FoodAttribute, FoodGroup, NamedFood } from '../catalogue/food.type';
import { PREPARATIONS, type Preparation } from '../catalogue/preparations';
import { splitPhrases } from './words';

const PROTEIN_GROUPS: FoodGroup[] = ['meat', 'seafood', 'pulses'];
const OTHER_MAIN_INGREDIENTS = [
  'mixed vegetables',
  'paneer',
  'egg',
  'mushroom',
  'potato',
  'aubergine',
  'cauliflower',
  'sweet potato',
  'pumpkin',
  'butternut squash',
  'spinach',
  'okra',
  'jackfruit',
  'halloumi',
  'falafel',
];

/** Foods that say how the produce before them is prepared, as in "carrot juice". */
const PREPARATIONS_BY_FORM: Record<string, Preparation | undefined> = {
  juice: PREPARATIONS.strained,
  cordial: PREPARATIONS.strained,
  'sports drink': PREPARATIONS.strained,
  jello: PREPARATIONS.strained,
  'ice lolly': PREPARATIONS.strained,
  sorbet: PREPARATIONS.strained,
  smoothie: PREPARATIONS.blended,
  soup: PREPARATIONS.cooked,
  salad: PREPARATIONS.raw,
};

/** After another food, these name a recipe that the catalogue lacks: "crab salad" has mayonnaise. */
const GENERIC_DISH_NAMES = [
  'salad',
  'bread',
  'loaf',
  'roll',
  'bun',
  'soup',
  'stew',
  'casserole',
  'pie',
];
const RAW_DISH_NAMES = ['sashimi', 'steak tartare', 'carpaccio'];

/** One food of a meal, as prepared. `name` is the name that was typed. */
export interface MealItem extends NamedFood {
  components: Component[];
  /** Names of the preparations that changed the food. */
  preparationNames: string[];
  /** What the text says is absent, whether or not the usual recipe has it. */
  omittedAttributes: FoodAttribute[];
  omittedFoods: Food[];
  /** True when an unknown word beside the food may change what it is: "shoe cream". */
  isUncertain: boolean;
}

export function createMealItem(food: Food, name = food.name): MealItem {
  return {
    food,
    name,
    components: listComponents(food),
    preparationNames: [],
    omittedAttributes: [],
    omittedFoods: [],
    isUncertain: false,
  };
}

/** The displayed name, such as "raw zucchini". */
export function getItemLabel(item: MealItem): string {
  return [...item.preparationNames, item.name].join(' ');
}

/** Identifies a food and its preparation across regional names. */
export function getItemKey(item: MealItem): string {
  return [...[...item.preparationNames].sort(), item.food.name].join(' ');
}

export function isChangedByPreparation(item: MealItem, preparation: Preparation): boolean {
  return applyPreparation(item.components, preparation).some(
    ({ attributes }, index) => attributes.join() !== item.components[index].attributes.join(),
  );
}

export function prepareItem(item: MealItem, preparation: Preparation): void {
  const isChanged = isChangedByPreparation(item, preparation);
  const [name] = splitPhrases(preparation.names);
  if (isChanged && name && !item.preparationNames.includes(name)) item.preparationNames.push(name);
  item.omittedAttributes.push(...(preparation.removes ?? []));
  item.components = applyPreparation(item.components, preparation);
}

/** A variety counts as its parent food: "no cheese" removes mozzarella. */
function isPartOf(component: Component, food: Food): boolean {
  return component.path.slice(1).some(parent => parent === food || parent.recipe === food.name);
}

function excludeComponents(item: MealItem, isMatch: (component: Component) => boolean): void {
  item.components = item.components.map(component =>
    isMatch(component) ? { ...component, isExcluded: true } : component,
  );
}

export function hasIngredient(item: MealItem, food: Food): boolean {
  return item.components.some(component => isPartOf(component, food));
}

export function excludeIngredient(item: MealItem, food: Food): void {
  excludeComponents(item, component => isPartOf(component, food));
  item.omittedFoods.push(food);
  item.omittedAttributes.push(
    ...listComponents(food).flatMap(({ attributes, isOptional }) => (isOptional ? [] : attributes)),
  );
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
  return (
    PROTEIN_GROUPS.includes(replacement.group) || OTHER_MAIN_INGREDIENTS.includes(replacement.name)
  );
}

/** Removes the default protein or milk that `replacement` stands in for: "tofu tacos" have no beef. */
export function replaceDefault(item: MealItem, replacement: Food): void {
  excludeComponents(
    item,
    ({ defaultFood }) => defaultFood !== undefined && canReplace(replacement, defaultFood),
  );
}

/** Applies what two adjacent foods say about each other, as in "paneer tikka" or "turkey sandwich". */
export function combineAdjacentItems(first: MealItem, second: MealItem): void {
  // "Spinach meatballs" are still made of meat.
  if (second.food.group !== 'meat' || PROTEIN_GROUPS.includes(first.food.group))
    replaceDefault(second, first.food);
  if (PROTEIN_GROUPS.includes(second.food.group) && !second.food.attributes.includes('pulse')) {
    replaceDefault(first, second.food);
  }
  second.components = applyPreparation(second.components, {
    names: '',
    removes: ['unspecified'],
    adds: GENERIC_DISH_NAMES.includes(second.name) ? ['substitutes'] : [],
  });
  if (RAW_DISH_NAMES.includes(second.food.name)) prepareItem(first, PREPARATIONS.raw);
  const preparation = PREPARATIONS_BY_FORM[second.food.name];
  if (preparation && ['fruit', 'vegetables'].includes(first.food.group))
    prepareItem(first, preparation);
}
