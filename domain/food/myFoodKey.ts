import { getItemKey } from './parser/mealItem';
import { parseMeal } from './parser/parseMeal';

const keyCache = new Map<string, string>();

/** Gives "zucchini" and "Courgettes" one key, so that a verdict on one applies to the other. */
export function getMyFoodKey(name: string): string {
  let key = keyCache.get(name);
  if (key === undefined) {
    const { items, unrecognised } = parseMeal(name);
    key =
      items.length === 1 && unrecognised.length === 0 ? getItemKey(items[0]) : name.toLowerCase();
    keyCache.set(name, key);
  }
  return key;
}
