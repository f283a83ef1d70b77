import type { MenuDish } from '../contracts/aiModules';
import { estimateDish, type FoodContext, type FoodEstimate } from '../food';
import { getItemLabel } from '../food/parser/mealItem';
import { parseMeal } from '../food/parser/parseMeal';
import { mentionsAllergen } from '../mealPlan/mentionsAllergen';
import { listContentLines, listNoteLines } from './menuText';

// "We cannot guarantee that dishes are nut free" is a warning, so a note's negations are ignored.
const NEGATION_PATTERN = /\b(?:free|no|not|without)\b/g;

type ModelDish = Pick<MenuDish, 'name' | 'ingredients'>;

interface LocatedDish {
  dish: ModelDish;
  startIndex: number;
  endIndex: number;
}

function normaliseText(text: string): string {
  return text
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

function listMatchIndexes(menu: string, name: string): number[] {
  const indexes: number[] = [];
  for (let index = menu.indexOf(name); index !== -1; index = menu.indexOf(name, index + 1)) {
    indexes.push(index);
  }
  return indexes;
}

function isLineStart(menu: string, index: number): boolean {
  return !/[a-z]/.test(menu.slice(menu.lastIndexOf('\n', index) + 1, index));
}

/** Longer names are located first, so that "Chicken" is not found inside "Chicken satay". */
function locateDishes(menu: string, dishes: ModelDish[]): LocatedDish[] {
  const located: LocatedDish[] = [];
  const namedDishes = dishes.filter(({ name }) => name.trim() !== '');
  for (const dish of namedDishes.sort((left, right) => right.name.length - left.name.length)) {
    const name = normaliseText(dish.name);
    const freeIndexes = listMatchIndexes(menu, name).filter(
      index => !located.some(other => index >= other.startIndex && index < other.endIndex),
    );
    if (freeIndexes.length === 0) continue;
    const startIndex = freeIndexes.find(index => isLineStart(menu, index)) ?? freeIndexes[0];
    located.push({ dish, startIndex, endIndex: startIndex + name.length });
  }
  return located.sort((left, right) => left.startIndex - right.startIndex);
}

/** `descriptions[index]` is the text from the name of `dishes[index]` to the next dish. */
function splitMenu(
  menuText: string,
  dishes: ModelDish[],
): { preamble: string; dishes: ModelDish[]; descriptions: string[] } {
  const menu = normaliseText(menuText);
  const located = locateDishes(menu, dishes);
  return {
    preamble: menu.slice(0, located[0]?.startIndex),
    dishes: located.map(({ dish }) => dish),
    descriptions: located.map(({ endIndex }, index) =>
      menu.slice(endIndex, located[index + 1]?.startIndex),
    ),
  };
}

/**
 * Keeps the model's dishes that `menuText` contains, in menu order. Adds the foods printed after
 * each name, so that an allergen on the menu counts even when the model omits it.
 */
export function verifyMenuDishes(menuText: string, modelDishes: ModelDish[]): MenuDish[] {
  const { dishes, descriptions } = splitMenu(menuText, modelDishes);
  return dishes.map((dish, index) => {
    const lines = listContentLines(descriptions[index]).map(parseMeal);
    const printedFoods = lines.flatMap(({ items }) => items.map(getItemLabel));
    return {
      name: dish.name,
      ingredients: [...new Set([...printedFoods, ...dish.ingredients])],
      unknownText: lines.flatMap(({ unrecognised }) => unrecognised).join(', '),
    };
  });
}

/** The `allergies` matched above the first dish, or by a note such as "We fry in peanut oil". */
export function listNotedAllergies(
  menuText: string,
  dishes: ModelDish[],
  allergies: string[],
): string[] {
  const { preamble, descriptions } = splitMenu(menuText, dishes);
  const notes = [...listContentLines(preamble), ...descriptions.flatMap(listNoteLines)].map(line =>
    line.replace(NEGATION_PATTERN, ','),
  );
  return allergies.filter(allergy => notes.some(note => mentionsAllergen(note, [allergy])));
}

/**
 * Unknown printed words count as part of the name, so with a food allergy they rule out safe.
 * So does any entry of `notedAllergies`.
 */
export function rateMenuDish(
  { name, ingredients, unknownText }: MenuDish,
  context: FoodContext,
  notedAllergies: string[],
): Pick<FoodEstimate, 'rating' | 'reasons' | 'tip'> {
  const estimate = estimateDish(
    { name: unknownText ? `${name}, ${unknownText}` : name, ingredients },
    context,
  );
  const { rating, reasons } = estimate;
  if (notedAllergies.length === 0 || rating === 'avoid' || rating === 'unknown') return estimate;
  const noteReasons = notedAllergies.map(
    allergy => `A note on the menu matches "${allergy}" on your allergy list.`,
  );
  return {
    rating: 'caution',
    reasons: rating === 'caution' ? [...noteReasons, ...reasons] : noteReasons,
    tip: 'Ask the staff whether the note applies to this dish.',
  };
}
