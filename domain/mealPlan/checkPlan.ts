import {
  capitaliseText,
  estimateFood,
  truncateText,
  type FoodContext,
  type FoodEstimate,
} from '../food';
import { GUIDANCE } from '../food/rules/guidance';
import { interpretAllergies } from '../food/rules/interpretAllergies';
import type { Meal, MealPlan } from '../records/kinds/aiModules';
import { mentionsAllergen } from './mentionsAllergen';

export interface CheckedMeal extends Meal {
  isAllowed: boolean;
  /** The food rules' reasons, when they rate the meal caution. */
  cautions: string[];
}

/** With a food allergy, an unknown ingredient or one that only may contain the allergen counts. */
function mayContainAllergen(meal: Meal, estimate: FoodEstimate, context: FoodContext): boolean {
  const foodAllergies = interpretAllergies(context.allergies);
  if (foodAllergies.length === 0) return false;
  if (estimate.unrecognised.length > 0) return true;
  // The name and any excluded food are displayed too, although they are not rated.
  if ([meal.name, ...estimate.excluded].some(text => mentionsAllergen(text, context.allergies)))
    return true;
  // An unclear entry adds a caution to every food, so it cannot distinguish between meals.
  const allergies = foodAllergies.filter(({ isUnclear }) => !isUnclear).map(({ text }) => text);
  const { guidance } = estimateFood(meal.ingredients.join(', '), { ...context, allergies });
  return guidance.includes(GUIDANCE.allergen);
}

export function checkMeal(meal: Meal, context: FoodContext): CheckedMeal {
  const estimate = estimateFood(meal.ingredients.join(', '), context);
  const isTolerated = estimate.rating === 'safe' || estimate.rating === 'caution';
  return {
    ...meal,
    isAllowed: isTolerated && !mayContainAllergen(meal, estimate, context),
    cautions: estimate.rating === 'caution' ? estimate.reasons : [],
  };
}

/** Returns each day's meals, or undefined when the plan must not be shown to this person. */
export function checkPlan(
  { days, content }: Pick<MealPlan, 'days' | 'content'>,
  context: FoodContext,
): CheckedMeal[][] | undefined {
  const checkedDays = content.map(({ meals }) => meals.map(meal => checkMeal(meal, context)));
  const isAllowed = content.length === days && checkedDays.flat().every(meal => meal.isAllowed);
  return isAllowed ? checkedDays : undefined;
}

/** A name such as "Mashed potato" implies an allergen that the listed ingredients can lack. */
export function renameIfAllergenImplied(meal: Meal, allergies: string[]): Meal {
  if (!mentionsAllergen(meal.name, allergies)) return meal;
  return {
    ...meal,
    name: capitaliseText(truncateText(meal.ingredients.slice(0, 2).join(' and '))),
  };
}

/**
 * Replaces each disallowed meal with an allowed one of the same slot from another day.
 * Returns undefined when a slot has no allowed meal.
 */
export function replaceDisallowedMeals(
  content: MealPlan['content'],
  context: FoodContext,
): MealPlan['content'] | undefined {
  const allMeals = content.flatMap(({ meals }) => meals);
  const allowedMeals = allMeals.filter(meal => checkMeal(meal, context).isAllowed);
  const listReplacements = ({ slot }: Meal): Meal[] =>
    allowedMeals.filter(meal => meal.slot === slot);
  if (allMeals.some(meal => listReplacements(meal).length === 0)) return undefined;

  return content.map(({ meals }, dayIndex) => ({
    meals: meals.map(meal => {
      if (allowedMeals.includes(meal)) return meal;
      const replacements = listReplacements(meal);
      return replacements[dayIndex % replacements.length];
    }),
  }));
}
