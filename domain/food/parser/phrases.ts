import type { Food, NamedFood } from '../catalogue/food.type';
import { UNKNOWN_RECIPE, type Preparation } from '../catalogue/preparations';
import { ARTICLES } from './grammar';
import type { Token } from './lexicon';
import { getMealLexicon, type FillerSense, type MealTerm, type Separator } from './mealLexicon';
import { isAmbiguousName } from './ordinaryWords';
import { mergeVarieties } from './varieties';

export interface FoodMention extends NamedFood {
  token: Token<MealTerm>;
  preparations: Preparation[];
}

/** The words between two separators, such as "2 grilled chicken tacos". */
export interface Phrase {
  /** The separator before the phrase. */
  separator: Separator;
  mentions: FoodMention[];
  /** Foods followed by "free", as in "onion-free gravy". */
  absentFoods: Food[];
  /** Preparations that no food follows, as in "apple, peeled". */
  trailingPreparations: Preparation[];
  unknownWords: string[];
  /** True when a quantity or other filler precedes the first food. */
  hasLeadingFiller: boolean;
  /** True for "apple no skin", which "or seeds" may continue. */
  endsWithExclusion: boolean;
}

const EXCLUSION_PATTERN = /^(no|without) /;
const GUESSED_SPELLING: Preparation = { names: '', adds: ['guessedSpelling'] };

/** "Lemon squares" are a product and "soup ladle" an object, but "a ladle of soup" is a quantity. */
function getSenseAfterFood(tokens: Token<MealTerm>[], index: number): FillerSense | undefined {
  const term = tokens[index]?.term;
  const followsFood = tokens[index - 1]?.term?.kind === 'food';
  const isQuantity = tokens[index + 1]?.text === 'of';
  return term?.kind === 'filler' && followsFood && !isQuantity ? term.senseAfterFood : undefined;
}

function isAmbiguousPhrase(separator: Separator, tokens: Token<MealTerm>[]): boolean {
  const words = tokens.filter(({ term }) => term?.kind !== 'filler');
  return separator === 'comma' && words.length === 1 && isAmbiguousName(words[0].text);
}

function readPhrase(separator: Separator, tokens: Token<MealTerm>[]): Phrase {
  const foodIndex = tokens.findIndex(({ term }) => term?.kind === 'food');
  const hasLeadingFiller = tokens.some(
    ({ term, text }, index) =>
      index < foodIndex && term?.kind === 'filler' && !ARTICLES.includes(text),
  );
  const lastToken: Token<MealTerm> | undefined = tokens[tokens.length - 1];
  // A qualifier alone names an unknown food, unless it is only denied: "white rice, not brown".
  const isQualifierUnknown = foodIndex === -1 && separator !== 'negation';
  const phrase: Phrase = {
    separator,
    mentions: [],
    absentFoods: [],
    trailingPreparations: [],
    unknownWords: [],
    hasLeadingFiller,
    endsWithExclusion:
      lastToken?.term?.kind === 'preparation' && EXCLUSION_PATTERN.test(lastToken.key),
  };
  if (tokens.some(({ term }) => term?.kind === 'nonFood') || isAmbiguousPhrase(separator, tokens))
    return { ...phrase, unknownWords: tokens.map(({ text }) => text) };

  for (const [index, token] of tokens.entries()) {
    const { term } = token;
    if (
      !term ||
      term.kind === 'ordinaryWord' ||
      (term.kind === 'qualifier' && isQualifierUnknown)
    ) {
      phrase.unknownWords.push(token.text);
      // The pending preparations may describe the unknown food, so only the stricter ones are kept.
      phrase.trailingPreparations = phrase.trailingPreparations.filter(({ removes }) => !removes);
    } else if (getSenseAfterFood(tokens, index) === 'object') {
      phrase.unknownWords.push(token.text);
    } else if ((term.kind === 'preparation' || term.kind === 'qualifier') && term.preparation) {
      phrase.trailingPreparations.push(term.preparation);
    } else if (term.kind === 'food' && tokens[index + 1]?.term?.kind === 'freeSuffix') {
      phrase.absentFoods.push(term.food);
    } else if (term.kind === 'food') {
      const previousPreparations = phrase.mentions[phrase.mentions.length - 1]?.preparations ?? [];
      const inherited = previousPreparations.filter(({ scope }) => scope === 'phrase');
      phrase.mentions.push({
        food: term.food,
        name: term.name,
        token,
        preparations: [
          ...inherited,
          ...phrase.trailingPreparations,
          ...(getSenseAfterFood(tokens, index + 1) === 'product' ? [UNKNOWN_RECIPE] : []),
          ...(token.isGuessed ? [GUESSED_SPELLING] : []),
        ],
      });
      phrase.trailingPreparations = [];
    }
  }
  return phrase;
}

interface TokenGroup {
  separator: Separator;
  tokens: Token<MealTerm>[];
}

/** True for "breaded" in "breaded and baked cod", which describes the food after the separator. */
function isLeadingPreparation({ separator, tokens }: TokenGroup, isFirstGroup: boolean): boolean {
  return (
    (isFirstGroup || separator === 'with' || separator === 'and') &&
    tokens.length > 0 &&
    tokens.every(({ term }) => term?.kind === 'preparation')
  );
}

export function readPhrases(text: string): Phrase[] {
  const groups: TokenGroup[] = [{ separator: 'comma', tokens: [] }];
  const tokens = mergeVarieties(getMealLexicon().tokeniseText(text));
  for (const [index, token] of tokens.entries()) {
    const group = groups[groups.length - 1];
    if (token.term?.kind !== 'separator') {
      group.tokens.push(token);
      continue;
    }
    const { separator } = token.term;
    const joinsPreparations =
      (separator === 'and' || separator === 'comma') &&
      tokens[index + 1]?.term?.kind === 'preparation' &&
      isLeadingPreparation(group, groups.length === 1);
    if (!joinsPreparations) groups.push({ separator, tokens: [] });
  }
  return groups.map(group => readPhrase(group.separator, group.tokens));
}
