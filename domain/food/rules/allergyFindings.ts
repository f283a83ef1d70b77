import { hasAnyAttribute, type Component } from '../catalogue/components';
import { ALLERGENS, type FoodGroup } from '../catalogue/food.type';
import type { MealItem } from '../parser/mealItem';
import { toPhraseKey } from '../parser/words';
import { GUIDANCE } from './guidance';
import type { FoodAllergy } from './interpretAllergies';
import type { Finding } from './rule.type';
import { mayHoldUnlisted } from './unlistedIngredients';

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
    (isRoot && allergy.foods.some(allergen => mayHoldUnlisted(item, allergen)));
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
