import type { NamedFood } from '../catalogue/food.type';
import { getFoodsByPhrase } from '../catalogue/foods';
import { PREPARATIONS, type Preparation } from '../catalogue/preparations';
import { createLazyValue } from '../../lazyValue';
import {
  ALTERNATIVES,
  CONJUNCTIONS,
  CRUNCHY_QUALIFIERS,
  CUISINES,
  FILLERS,
  FREE_SUFFIXES,
  FRIED_CHICKEN_CHAINS,
  NEGATIONS,
  NON_FOOD_WORDS,
  OBJECT_WORDS,
  PREPOSITIONS,
  PRODUCT_SHAPES,
  QUALIFIERS,
  RECIPE_QUALIFIERS,
  SAUCE_QUALIFIERS,
  SPICED_CUISINES,
} from './grammar';
import { Lexicon, toLexiconEntries } from './lexicon';
import { ORDINARY_WORDS } from './ordinaryWords';
import { splitPhrases, toPhraseKey } from './words';

export type Separator = 'comma' | 'and' | 'or' | 'with' | 'negation';

export type FillerSense = 'product' | 'object';

export type MealTerm =
  | ({ kind: 'food' } & NamedFood)
  | { kind: 'preparation'; preparation: Preparation }
  | { kind: 'separator'; separator: Separator }
  | { kind: 'qualifier'; preparation?: Preparation }
  | { kind: 'filler'; senseAfterFood?: FillerSense }
  | { kind: 'freeSuffix' | 'nonFood' | 'ordinaryWord' };

function toSeparatorEntries(phrases: string, separator: Separator): [string, MealTerm][] {
  return toLexiconEntries<MealTerm>(phrases, { kind: 'separator', separator });
}

/** Each phrase names its own preparation ("thai chicken"), unless `effect.names` overrides that. */
function toQualifierEntries(phrases: string, effect: Partial<Preparation>): [string, MealTerm][] {
  return splitPhrases(phrases).map(phrase => [
    toPhraseKey(phrase),
    { kind: 'qualifier', preparation: { names: phrase, ...effect } },
  ]);
}

export const getMealLexicon = createLazyValue(
  () =>
    new Lexicon<MealTerm>(
      [
        ...toLexiconEntries<MealTerm>(ORDINARY_WORDS, { kind: 'ordinaryWord' }),
        ...toLexiconEntries<MealTerm>(FILLERS, { kind: 'filler' }),
        ...toLexiconEntries<MealTerm>(PRODUCT_SHAPES, {
          kind: 'filler',
          senseAfterFood: 'product',
        }),
        ...toLexiconEntries<MealTerm>(OBJECT_WORDS, { kind: 'filler', senseAfterFood: 'object' }),
        ...toLexiconEntries<MealTerm>(QUALIFIERS, { kind: 'qualifier' }),
        ...toQualifierEntries(CUISINES, { adds: ['seasoned'] }),
        ...toQualifierEntries(SPICED_CUISINES, { adds: ['seasoned', 'mildSpice'] }),
        ...toQualifierEntries(SAUCE_QUALIFIERS, {
          derives: { meat: 'seasoned', fish: 'seasoned' },
        }),
        ...toQualifierEntries(RECIPE_QUALIFIERS, { names: '', adds: ['substitutes'] }),
        ...toQualifierEntries(CRUNCHY_QUALIFIERS, {
          names: 'crunchy',
          adds: ['substitutes', 'hardPieces'],
        }),
        ...toQualifierEntries(FRIED_CHICKEN_CHAINS, {
          adds: ['substitutes'],
          derives: { poultry: 'deepFried' },
        }),
        ...toLexiconEntries<MealTerm>(NON_FOOD_WORDS, { kind: 'nonFood' }),
        ...toLexiconEntries<MealTerm>(FREE_SUFFIXES, { kind: 'freeSuffix' }),
        ...toSeparatorEntries(',', 'comma'),
        // Only "and" can continue an exclusion: "no onion but garlic" has garlic.
        ...toSeparatorEntries(CONJUNCTIONS, 'comma'),
        ...toSeparatorEntries('and', 'and'),
        ...toSeparatorEntries(ALTERNATIVES, 'or'),
        ...toSeparatorEntries(PREPOSITIONS, 'with'),
        ...toSeparatorEntries(NEGATIONS, 'negation'),
        ...Object.values<Preparation>(PREPARATIONS).flatMap(preparation =>
          toLexiconEntries<MealTerm>(preparation.names, { kind: 'preparation', preparation }),
        ),
        ...[...getFoodsByPhrase()].map(([key, namedFood]): [string, MealTerm] => [
          key,
          { kind: 'food', ...namedFood },
        ]),
      ],
      ({ kind }) => kind !== 'food' && kind !== 'preparation',
    ),
);
