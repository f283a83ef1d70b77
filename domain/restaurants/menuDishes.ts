import type { MenuDish } from '../contracts/aiModules';
import { estimateDish, type FoodContext, type FoodEstimate } from '../food';
import { getItemLabel } from '../food/parser/mealItem';
import { parseMeal } from '../food/parser/parseMeal';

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

/**
 * Keeps the model's dishes that `menuText` contains, in menu order. Adds the foods printed after
 * each name, so that an allergen on the menu counts even when the model omits it.
 */
export function verifyMenuDishes(menuText: string, dishes: ModelDish[]): MenuDish[] {
  const menu = normaliseText(menuText);
  const located = locateDishes(menu, dishes);
  return located.map(({ dish, endIndex }, index) => {
    const description = menu.slice(endIndex, located[index + 1]?.startIndex);
    const lines = description.split('\n').map(parseMeal);
    const printedFoods = lines.flatMap(({ items }) => items.map(getItemLabel));
    return {
      name: dish.name,
      ingredients: [...new Set([...printedFoods, ...dish.ingredients])],
      unknownText: lines.flatMap(({ unrecognised }) => unrecognised).join(', '),
    };
  });
}

/** Unknown printed words count as part of the name, so with a food allergy they rule out safe. */
export function rateMenuDish(
  { name, ingredients, unknownText }: MenuDish,
  context: FoodContext,
): FoodEstimate {
  return estimateDish(
    { name: unknownText ? `${name}, ${unknownText}` : name, ingredients },
    context,
  );
}
