import type { Food } from './catalogue/food.type';
import { listFoods } from './catalogue/foods';
import { createLazyValue } from '../lazyValue';
import { getMealLexicon } from './parser/mealLexicon';
import { isAmbiguousName } from './parser/ordinaryWords';
import { splitWords, toStem } from './parser/words';

const MAX_SUGGESTION_COUNT = 4;
const MAX_FRAGMENT_WORDS = 3;
const BUCKET_KEY_LENGTH = 2;
const ALIAS_RANK_PENALTY = 6;
const INNER_WORD_RANK_PENALTY = 100;

interface FoodSuggestion {
  name: string;
  /** The typed text with its last words completed to `name`. */
  completedText: string;
}

interface IndexEntry {
  /** The normalised name, from one of its words to the end. */
  suffix: string;
  name: string;
  food: Food;
  rank: number;
}

const getBuckets = createLazyValue(() => {
  const buckets = new Map<string, IndexEntry[]>();
  for (const food of listFoods().filter(({ group }) => group !== 'hazards')) {
    for (const name of food.names.filter(alias => !isAmbiguousName(alias))) {
      const words = splitWords(name);
      words.forEach((_word, index) => {
        const suffix = words.slice(index).join(' ');
        const rank =
          name.length +
          (name === food.name ? 0 : ALIAS_RANK_PENALTY) +
          (index === 0 ? 0 : INNER_WORD_RANK_PENALTY);
        const key = suffix.slice(0, BUCKET_KEY_LENGTH);
        const bucket = buckets.get(key) ?? [];
        bucket.push({ suffix, name, food, rank });
        buckets.set(key, bucket);
      });
    }
  }
  buckets.forEach(bucket => bucket.sort((left, right) => left.rank - right.rank));
  return buckets;
});

function findNames(prefix: string): string[] {
  if (prefix.trim().length < BUCKET_KEY_LENGTH) return [];
  const namesByFood = new Map<Food, string>();
  for (const { suffix, name, food } of getBuckets().get(prefix.slice(0, BUCKET_KEY_LENGTH)) ?? []) {
    if (suffix.startsWith(prefix) && !namesByFood.has(food)) namesByFood.set(food, name);
    if (namesByFood.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...namesByFood.values()];
}

function findNamesForTypo(word: string): string[] {
  const stem = getMealLexicon().correctSpelling(toStem(word));
  // A stem's final "y" may stand for "i" or "ie" in the name.
  return stem ? findNames(stem.replace(/y$/, '')) : [];
}

/** Completes the food that is being typed at the end of `text`, preferring the longest fragment. */
export function suggestFoods(text: string): FoodSuggestion[] {
  const lastClause = text.split(/[,;+\n]/).pop() ?? '';
  const typedWords = (lastClause.match(/\S+\s*/g) ?? []).slice(-MAX_FRAGMENT_WORDS);
  for (let start = 0; start < typedWords.length; start++) {
    const fragment = typedWords.slice(start).join('');
    const prefix = splitWords(fragment).join(' ');
    const isLastWord = start === typedWords.length - 1;
    const exactNames = findNames(fragment.endsWith(' ') ? `${prefix} ` : prefix);
    const names = exactNames.length === 0 && isLastWord ? findNamesForTypo(prefix) : exactNames;
    const precedingText = text.slice(0, -fragment.length);
    if (names.length > 0) return names.map(name => ({ name, completedText: precedingText + name }));
  }
  return [];
}
