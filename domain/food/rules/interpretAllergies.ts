import { identifyMedicine } from '../../medicines/identifyMedicine';
import { isMixedDish, listComponents } from '../catalogue/components';
import { ALLERGENS, type Food, type FoodAttribute, type FoodGroup } from '../catalogue/food.type';
import { getFoodsByPhrase } from '../catalogue/foods';
import { createLazyValue } from '../../lazyValue';
import { ALTERNATIVES, CONJUNCTIONS, FILLERS, NEGATIONS, PREPOSITIONS } from '../parser/grammar';
import { Lexicon, toLexiconEntries } from '../parser/lexicon';
import { splitPhrases, toPhraseKey } from '../parser/words';
import {
  ALLERGY_CLASSES,
  ALLERGY_FILLERS,
  MEDICINE_SUFFIX_PATTERN,
  NON_FOOD_ALLERGENS,
} from './allergyTerms';

// These catalogue entries stand for many foods, so an allergy to one needs clarifying.
const VAGUE_FOOD_NAMES = [
  'fruit salad',
  'mixed vegetables',
  'mixed grains',
  'curry powder',
  'herbs',
  'sauce',
  'sweetener',
  'oil',
];
/** The attribute of the dishes that may hold any food of a group, such as kiwi in a smoothie. */
const VARIABLE_ATTRIBUTES: Partial<Record<FoodGroup, FoodAttribute>> = {
  fruit: 'variableFruit',
  vegetables: 'variableVegetables',
  seasonings: 'variableSeasonings',
};
const NO_ALLERGY_PATTERN = /^(n\/a|no|-*|no (known )?(food |drug )?allerg\w+)$/i;

interface AllergyTarget {
  attributes: FoodAttribute[];
  /** Phrase keys to look for in the names of ingredients. */
  foodKeys: string[];
  /** Attributes that make a match possible, such as the allergens of a dish named as the allergy. */
  suspectedAllergens: FoodAttribute[];
}

export interface FoodAllergy extends AllergyTarget {
  /** The profile entry as typed. */
  text: string;
  isUnclear: boolean;
  /** The catalogue foods among `foodKeys`. */
  foods: Food[];
}

type AllergyTerm = Partial<AllergyTarget> & { food?: Food; isFiller?: boolean };

const getAllergyLexicon = createLazyValue(
  () =>
    new Lexicon<AllergyTerm>(
      [
        ...toLexiconEntries(
          [',', FILLERS, CONJUNCTIONS, ALTERNATIVES, PREPOSITIONS, NEGATIONS].join('|'),
          { isFiller: true },
        ),
        ...[...getFoodsByPhrase()].map(([key, { food }]): [string, AllergyTerm] => [key, { food }]),
        ...toLexiconEntries(ALLERGY_FILLERS, { isFiller: true }),
        ...toLexiconEntries(NON_FOOD_ALLERGENS, {}),
        ...ALLERGY_CLASSES.flatMap(([names, attributes, foodWords, suspectedAllergens]) =>
          toLexiconEntries(names, {
            attributes,
            suspectedAllergens,
            foodKeys: foodWords ? splitPhrases(foodWords).map(toPhraseKey) : [],
          }),
        ),
      ],
      ({ isFiller = false }) => isFiller,
    ),
);
const allergyCache = new Map<string, FoodAllergy | undefined>();

function getFoodTarget(food: Food, typedKey: string): AllergyTarget {
  const components = listComponents(food).filter(({ isOptional }) => !isOptional);
  const allergens = ALLERGENS.filter(allergen =>
    components.some(({ attributes }) => attributes.includes(allergen)),
  );
  const isMixed = isMixedDish(components);
  const sourceFoods = isMixed ? [food] : components.map(component => component.food);
  return {
    attributes: isMixed ? [] : allergens,
    suspectedAllergens: isMixed ? allergens : [],
    foodKeys:
      !isMixed && allergens.length > 0
        ? []
        : [typedKey, ...sourceFoods.map(({ name }) => toPhraseKey(name))],
  };
}

function isMedicineName(word: string): boolean {
  return MEDICINE_SUFFIX_PATTERN.test(word) || identifyMedicine(word) !== undefined;
}

function interpretAllergy(text: string): FoodAllergy | undefined {
  if (NO_ALLERGY_PATTERN.test(text.trim())) return undefined;
  const tokens = getAllergyLexicon()
    .tokeniseText(text)
    .filter(({ term }) => !term?.isFiller);
  // A medicine such as "6-MP" or "ferrous sulfate" is only identified from the whole entry.
  const isOneMedicine =
    tokens.length <= 2 &&
    !/[,;&+/]| and /i.test(text) &&
    !tokens.some(token => isMedicineName(token.text)) &&
    isMedicineName(text);
  if (isOneMedicine) return undefined;

  const unknownKeys = tokens
    .filter(token => !token.term && !isMedicineName(token.text) && !isMedicineName(token.key))
    .map(({ key }) => key);
  const targets = tokens.map(({ term, key }) =>
    term?.food ? getFoodTarget(term.food, key) : (term ?? {}),
  );
  const foodKeys = targets.flatMap(target => target.foodKeys ?? []);
  const foods = foodKeys.flatMap(key => getFoodsByPhrase().get(key)?.food ?? []);
  const allergy: FoodAllergy = {
    text,
    attributes: targets.flatMap(target => target.attributes ?? []),
    foodKeys: unknownKeys.length > 0 ? [...foodKeys, unknownKeys.join(' ')] : foodKeys,
    suspectedAllergens: [
      ...targets.flatMap(target => target.suspectedAllergens ?? []),
      ...foods.flatMap(({ group }) => VARIABLE_ATTRIBUTES[group] ?? []),
    ],
    foods,
    isUnclear:
      tokens.length === 0 ||
      unknownKeys.length > 0 ||
      tokens.some(({ term }) => term?.food && VAGUE_FOOD_NAMES.includes(term.food.name)),
  };
  return allergy.isUnclear || allergy.attributes.length + allergy.foodKeys.length > 0
    ? allergy
    : undefined;
}

/** Returns the entries that concern food or cannot be interpreted. Non-food allergies are dropped. */
export function interpretAllergies(entries: string[]): FoodAllergy[] {
  return entries.flatMap(text => {
    if (!allergyCache.has(text)) allergyCache.set(text, interpretAllergy(text));
    return allergyCache.get(text) ?? [];
  });
}
