import { hasAnyAttribute, type Component } from '../catalogue/components';
import type { Food, FoodGroup } from '../catalogue/food.type';
import { excludeComponents, type MealItem } from './mealItem';
import { splitWords } from './words';

const PROTEIN_GROUPS: FoodGroup[] = ['meat', 'seafood', 'pulses'];
// prettier-ignore
const OTHER_MAIN_INGREDIENTS = [
  'mixed vegetables', 'paneer', 'egg', 'mushroom', 'potato', 'aubergine', 'cauliflower', 'sweet potato',
  'pumpkin', 'butternut squash', 'spinach', 'okra', 'jackfruit', 'halloumi', 'falafel',
];

export function isProtein(food: Food): boolean {
  return PROTEIN_GROUPS.includes(food.group);
}

function isMilk(food: Food): boolean {
  return /(^| )milk$/.test(food.name) && food.name !== 'condensed milk';
}

export function isMilkOrWater(food: Food): boolean {
  return isMilk(food) || food.name === 'water';
}

function isMeatSubstitute({ group, attributes }: Food): boolean {
  return group === 'pulses' && !attributes.includes('pulse');
}

function canReplace(replacement: Food, component: Component, dishName: string): boolean {
  const { defaultFood, isOptional } = component;
  if (!defaultFood || replacement === defaultFood) return false;
  // Porridge can be made with water, but a latte cannot.
  if (isMilk(defaultFood)) return isOptional ? isMilkOrWater(replacement) : isMilk(replacement);
  // "Mushroom chicken pie" keeps the meat that it names, unlike "Quorn chilli con carne".
  if (splitWords(dishName).some(word => defaultFood.names.includes(word)))
    return isMeatSubstitute(replacement);
  // Another fish or a scallop in sushi is just as raw, so the default stays.
  const isSeafood = hasAnyAttribute(replacement.attributes, ['fish', 'mollusc']);
  if (isSeafood && defaultFood.attributes.includes('fish')) return false;
  return isProtein(replacement) || OTHER_MAIN_INGREDIENTS.includes(replacement.name);
}

/** Removes the default protein or milk that `replacement` stands in for: "tofu tacos" have no beef. */
export function replaceDefault(item: MealItem, replacement: Food): void {
  const isReplaced = (component: Component): boolean =>
    canReplace(replacement, component, item.name);
  // Optional milk was never in "porridge with oat milk", so it leaves no traces to warn of.
  item.components = item.components.filter(
    component => !(component.isOptional && isMilk(component.food) && isReplaced(component)),
  );
  excludeComponents(item, isReplaced);
}
