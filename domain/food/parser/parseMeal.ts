import type { Food } from '../catalogue/food.type';
import { PREPARATIONS, type Preparation } from '../catalogue/preparations';
import { combineAdjacentItems } from './adjacentItems';
import { isMilkOrWater, replaceDefault } from './defaultIngredients';
import {
  createMealItem,
  excludeIngredient,
  hasIngredient,
  isChangedByPreparation,
  prepareItem,
  type MealItem,
} from './mealItem';
import { readPhrases, type FoodMention, type Phrase } from './phrases';

const DONENESS_PREPARATIONS: Preparation[] = [
  PREPARATIONS.medium,
  PREPARATIONS.rare,
  PREPARATIONS.runny,
  PREPARATIONS.undercooked,
];

export interface ParsedMeal {
  items: MealItem[];
  /** Names of the foods that the text leaves out. */
  excluded: string[];
  unrecognised: string[];
  corrections: { typed: string; name: string }[];
}

/** Doneness is applied last, so that "grilled" does not undo "rare" in "rare grilled steak". */
function sortPreparations(preparations: Preparation[]): Preparation[] {
  return [
    ...new Set(preparations.filter(preparation => !DONENESS_PREPARATIONS.includes(preparation))),
    ...DONENESS_PREPARATIONS.filter(preparation => preparations.includes(preparation)),
  ];
}

function createItems(mentions: FoodMention[]): MealItem[] {
  const items = mentions.map(({ food, name, preparations }) => {
    const item = createMealItem(food, name);
    for (const preparation of sortPreparations(preparations)) prepareItem(item, preparation);
    return item;
  });
  items.slice(1).forEach((item, index) => combineAdjacentItems(items[index], item));
  return items;
}

/** "No onion and garlic" continues an exclusion; "no onion and a beer" adds a drink. */
function isExclusion(phrase: Phrase, followsExclusion: boolean, dish: MealItem[]): boolean {
  const [mention] = phrase.mentions;
  if (!mention || phrase.unknownWords.length > 0 || phrase.hasLeadingFiller) return false;
  const isIngredient = dish.some(item => hasIngredient(item, mention.food));
  if (phrase.separator === 'negation') return isIngredient || mention.preparations.length === 0;
  return (
    followsExclusion && (phrase.separator === 'or' || (phrase.separator === 'and' && isIngredient))
  );
}

/** "Not decaf coffee" is coffee: a negation that excludes no food cancels its gentler preparations. */
function listIncludedMentions(
  { mentions, separator }: Phrase,
  isExcluding: boolean,
): FoodMention[] {
  if (isExcluding) return mentions.slice(1);
  if (separator !== 'negation') return mentions;
  return mentions.map(mention => ({
    ...mention,
    preparations: mention.preparations.filter(({ removes }) => !removes),
  }));
}

/**
 * Applies "apple, peeled" to the apple and "steak and rice, rare" to the steak.
 * "Not fried" and "fried <unknown>" describe nothing.
 */
function applyTrailingPreparations(phrase: Phrase, items: MealItem[]): void {
  const nearestItems = [...items].reverse();
  if (items.length === 0 || phrase.separator === 'negation') return;
  if (phrase.mentions.length === 0 && phrase.unknownWords.length > 0) return;
  for (const preparation of sortPreparations(phrase.trailingPreparations)) {
    const target = DONENESS_PREPARATIONS.includes(preparation)
      ? nearestItems.find(item => isChangedByPreparation(item, preparation))
      : nearestItems[0];
    if (target) prepareItem(target, preparation);
  }
}

/** An exclusion changes only the dish beside it, and never removes a food that was typed itself. */
export function parseMeal(text: string): ParsedMeal {
  const meal: ParsedMeal = { items: [], excluded: [], unrecognised: [], corrections: [] };
  let dish: MealItem[] = [];
  let followsExclusion = false;
  let followsFood = false;

  function excludeFood(food: Food, items: MealItem[]): void {
    meal.excluded.push(food.name);
    for (const item of items) excludeIngredient(item, food);
  }

  for (const phrase of readPhrases(text)) {
    const isExcluding = isExclusion(phrase, followsExclusion, dish);
    const items = createItems(listIncludedMentions(phrase, isExcluding));
    // "Burger no onion fries" changes the burger, and "curry, no onion pizza" the pizza.
    if (isExcluding)
      excludeFood(phrase.mentions[0].food, followsFood || items.length === 0 ? dish : items);
    if (phrase.separator === 'with' && items.length > 0 && isMilkOrWater(items[0].food)) {
      for (const item of dish) replaceDefault(item, items[0].food);
    }
    if (items.length > 0) dish = phrase.separator === 'with' ? [...dish, ...items] : items;
    for (const food of phrase.absentFoods) excludeFood(food, items.length > 0 ? items : dish);
    followsExclusion = isExcluding || phrase.endsWithExclusion;
    followsFood = phrase.mentions.length > 0;
    for (const item of items) item.isUncertain = phrase.unknownWords.length > 0;

    meal.items.push(...items);
    applyTrailingPreparations(phrase, meal.items);
    if (phrase.unknownWords.length > 0) meal.unrecognised.push(phrase.unknownWords.join(' '));
    for (const { token, name } of phrase.mentions) {
      if (token.isCorrected) meal.corrections.push({ typed: token.text, name });
    }
  }
  return meal;
}
