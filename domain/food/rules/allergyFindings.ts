import { hasAnyAttribute, isMixedDish, type Component } from '../catalogue/components';
import { ALLERGENS, type FoodGroup } from '../catalogue/food.type';
import type { MealItem } from '../parser/mealItem';
import { toPhraseKey } from '../parser/words';
import { GUIDANCE } from './guidance';
import type { FoodAllergy } from './interpretAllergies';
import type { Finding } from './rule.type';

/** Names that contain the name of an unrelated food. */
const LOOKALIKE_KEYS = [
  'sweet potato',
  'water chestnut',
  'lemon sole',
  'vanilla bean',
  'jelly bean',
];
/** In these groups, another name describes a variety ("cherry tomato") and not an ingredient. */
const PRODUCE_GROUPS: FoodGroup[] = ['fruit', 'vegetables'];
/** A recipe this long varies from cook to cook. */
const MIN_VARIABLE_COMPONENT_COUNT = 5;
const SAVOURY_GROUPS: FoodGroup[] = ['vegetables', 'meat', 'pulses'];
/** Cooks swap and mix the foods of these groups: beef meatballs often hold pork. */
const INTERCHANGEABLE_GROUPS: FoodGroup[] = ['fruit', ...SAVOURY_GROUPS];
const SWEETENER_NAMES = ['sugar', 'honey', 'condensed milk'];
const FIXED_RECIPE_GROUPS: FoodGroup[] = ['sauces', 'fruit'];
/** These are in so many dishes that they suggest no other food of their group. */
const STAPLE_NAMES = [
  'lemon',
  'lime',
  'onion',
  'shallot',
  'spring onion',
  'potato',
  'chicken',
  'turkey',
];

export function mentionsAllergy(name: string, { foodKeys }: FoodAllergy): boolean {
  if (foodKeys.length === 0) return false;
  const nameKey = toPhraseKey(name);
  const lookalikeKey = LOOKALIKE_KEYS.find(key => nameKey.includes(key) && !foodKeys.includes(key));
  const paddedKey = ` ${lookalikeKey ? nameKey.replace(lookalikeKey, '') : nameKey} `;
  return foodKeys.some(foodKey => paddedKey.includes(` ${foodKey} `));
}

export function createAllergyFinding({ text }: FoodAllergy, component?: Component): Finding {
  return {
    rating: 'avoid',
    reason: `this matches "${text}" on your allergy list.`,
    component,
    guidance: GUIDANCE.allergen,
    isSafety: true,
  };
}

function createTraceFinding(allergy: FoodAllergy): Finding {
  const reason = `traces can remain when an ingredient is left out, and you listed "${allergy.text}". Check the label or ask.`;
  return { ...createAllergyFinding(allergy), rating: 'caution', reason };
}

/** Recipes name every major allergen, but not every seasoning, fruit, vegetable, meat or pulse. */
function mayBeUnlisted(
  { components, food: dish }: MealItem,
  { groups, isSeasoning }: FoodAllergy,
): boolean {
  const isLongRecipe = components.length >= MIN_VARIABLE_COMPONENT_COUNT;
  if (isSeasoning && isLongRecipe) return true;
  if (groups.length === 0 || FIXED_RECIPE_GROUPS.includes(dish.group) || !isMixedDish(components))
    return false;
  // Sweet dishes come in fruit flavours that their names leave out.
  const isSweet = components.some(
    ({ food }) => SWEETENER_NAMES.includes(food.name) || food.group === 'sweets',
  );
  if (isSweet && groups.includes('fruit')) return true;
  if (isLongRecipe && groups.some(group => SAVOURY_GROUPS.includes(group))) return true;
  return components.some(
    ({ food, isOptional, isTrace }) =>
      !food.recipe &&
      !isOptional &&
      !isTrace &&
      groups.includes(food.group) &&
      INTERCHANGEABLE_GROUPS.includes(food.group) &&
      !STAPLE_NAMES.includes(food.name),
  );
}

function checkComponent(component: Component, item: MealItem, allergy: FoodAllergy): Finding[] {
  const { food, attributes, isOptional, isExcluded, isTrace } = component;
  const isRoot = food === item.food;
  const isMatch =
    hasAnyAttribute(attributes, allergy.attributes) ||
    mentionsAllergy(food.name, allergy) ||
    (isRoot && !PRODUCE_GROUPS.includes(food.group) && mentionsAllergy(item.name, allergy));
  if (isExcluded) return isMatch ? [createTraceFinding(allergy)] : [];
  if (isMatch && !isOptional) return [createAllergyFinding(allergy, component)];

  const isPossible =
    isMatch ||
    hasAnyAttribute(food.possibleAllergens, allergy.attributes) ||
    (isTrace && hasAnyAttribute(food.attributes, allergy.attributes)) ||
    hasAnyAttribute(attributes, allergy.suspectedAllergens) ||
    (isRoot && mayBeUnlisted(item, allergy));
  const reason = `some recipes clash with "${allergy.text}" on your allergy list. Check the label or ask.`;
  return isPossible
    ? [{ ...createAllergyFinding(allergy, component), rating: 'caution', reason }]
    : [];
}

function isAllergenOmitted(item: MealItem, allergy: FoodAllergy): boolean {
  const omittedAllergens = ALLERGENS.filter(allergen => item.omittedAttributes.includes(allergen));
  return (
    hasAnyAttribute(omittedAllergens, allergy.attributes) ||
    item.omittedFoods.some(({ name }) => mentionsAllergy(name, allergy))
  );
}

export function listAllergyFindings(item: MealItem, allergies: FoodAllergy[]): Finding[] {
  return allergies.flatMap(allergy => [
    ...(isAllergenOmitted(item, allergy) ? [createTraceFinding(allergy)] : []),
    ...item.components.flatMap(component => checkComponent(component, item, allergy)),
  ]);
}
