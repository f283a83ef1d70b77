import type { ModelOpinion } from '../records/kinds/food';
import { quoteText } from './displayText';
import type { FoodContext, FoodEstimate } from './estimate.type';
import { estimateMeal, listUnrecognisedFindings, type ModelAdditions } from './estimateFood';
import { getItemKey, type MealItem } from './parser/mealItem';
import { parseMeal, type ParsedMeal } from './parser/parseMeal';
import { GUIDANCE } from './rules/guidance';
import { createRuleSet } from './rules/itemFindings';
import { RATING_SEVERITY } from './rules/ratings';

const DEFAULT_MODEL_REASON = 'The AI gave this rating from the usual recipe.';

/** A bare "apple" from the model must not undo the user's "peeled apple" or "no onion". */
function isAlreadyRated(assumedItem: MealItem, meal: ParsedMeal): boolean {
  const isPlain = meal.unrecognised.length === 0 && assumedItem.preparationNames.length === 0;
  return meal.items.some(
    item =>
      (!item.isUncertain && getItemKey(item) === getItemKey(assumedItem)) ||
      (isPlain &&
        item.components.some(({ food, isOptional }) => food === assumedItem.food && !isOptional)),
  );
}

function checkIngredients(
  meal: ParsedMeal,
  ingredients: string[],
  context: FoodContext,
): ModelAdditions {
  const ruleSet = createRuleSet(context);
  const parsedIngredients = ingredients.map(parseMeal);
  const assumedItems = parsedIngredients
    .flatMap(({ items }) => items)
    .filter(item => !isAlreadyRated(item, meal));
  const findings = listUnrecognisedFindings(
    parsedIngredients.flatMap(({ unrecognised }) => unrecognised),
    ruleSet,
  );
  const isKnownOnlyToModel = meal.unrecognised.length > 0 || meal.items.length === 0;
  if (isKnownOnlyToModel && assumedItems.length > 0 && ruleSet.allergies.length > 0) {
    findings.push({
      rating: 'caution',
      subject: meal.unrecognised.length > 0 ? quoteText(meal.unrecognised.join(', ')) : 'this dish',
      reason: "the ingredients are the AI's guess, so check the label or ask about your allergy.",
      guidance: GUIDANCE.allergen,
      isSafety: true,
    });
  }
  return { assumedItems, findings, explainsUnrecognised: assumedItems.length > 0 };
}

/**
 * Rates a dish from its name and the ingredients that a model listed for it. With a food allergy,
 * a dish whose name the catalogue does not fully recognise is caution at best.
 */
export function estimateDish(
  dish: { name: string; ingredients: string[] },
  context: FoodContext,
): FoodEstimate {
  const meal = parseMeal(dish.name);
  return estimateMeal(meal, context, checkIngredients(meal, dish.ingredients, context));
}

/** Combines the rules with a model's opinion, which may be stricter than the rules but never laxer. */
export function applyModelOpinion(
  query: string,
  opinion: ModelOpinion,
  context: FoodContext,
): FoodEstimate {
  const meal = parseMeal(query);
  const additions = checkIngredients(meal, opinion.ingredients, context);
  const estimate = estimateMeal(meal, context, additions);
  // The model never sees My foods, so it is compared with the rating that ignores them.
  const generalRating = estimateMeal(meal, { ...context, myFoods: [] }, additions).rating;

  if (estimate.rating !== 'unknown' && generalRating !== 'unknown') {
    const severity = RATING_SEVERITY[opinion.rating];
    const isStricter =
      severity > Math.max(RATING_SEVERITY[generalRating], RATING_SEVERITY[estimate.rating]);
    if (!isStricter && opinion.rating !== estimate.rating) return estimate;
  } else if (opinion.rating === 'safe') {
    // No ingredient could be checked, so nothing supports the model's rating.
    return estimate;
  }

  const newReasons = opinion.reasons.filter(reason => !estimate.reasons.includes(reason));
  const reasons =
    newReasons.length === 0 && opinion.rating !== estimate.rating
      ? [DEFAULT_MODEL_REASON]
      : newReasons;
  return estimateMeal(meal, context, {
    ...additions,
    findings: [
      ...additions.findings,
      ...reasons.map(reason => ({ rating: opinion.rating, reason })),
    ],
    tip: meal.unrecognised.length > 0 ? opinion.tip : undefined,
  });
}
