import type { NamedFood } from '../catalogue/food.type';
import { getFoodsByPhrase } from '../catalogue/foods';
import type { Token } from './lexicon';
import type { MealTerm } from './mealLexicon';
import { toPhraseKey } from './words';

/** Words that select another catalogue food when they precede a food's name. */
// prettier-ignore
const VARIETY_WORDS = [
  'brown', 'wild', 'blue', 'green', 'soft', 'ripe', 'raw', 'baked', 'dried', 'sprouted', 'deli',
  'homemade',
];

function isModifier({ term }: Token<MealTerm>): boolean {
  return term?.kind === 'filler' || term?.kind === 'qualifier' || term?.kind === 'preparation';
}

/** A modifier describes the next food or, at the end of a phrase, the previous one. */
function findDescribedIndex(tokens: Token<MealTerm>[], index: number): number {
  const endsPhrase = index === tokens.length - 1 || tokens[index + 1].term?.kind === 'separator';
  if (endsPhrase) return tokens[index - 1]?.text === ',' ? index - 2 : index - 1;
  return tokens.findIndex((token, position) => position > index && !isModifier(token));
}

/** The typed name and the names of its kind: "basmati", "white rice" and "rice". */
function listGenericNames({ food, name }: NamedFood): string[] {
  return [name, ...food.names.filter(otherName => food.name.endsWith(otherName))];
}

/** Reads "brown long grain rice", "brown basmati" and "rice, brown" as the food "brown rice". */
export function mergeVarieties(tokens: Token<MealTerm>[]): Token<MealTerm>[] {
  const mergedTokens: (Token<MealTerm> | undefined)[] = [...tokens];
  for (const [index, { text }] of tokens.entries()) {
    if (!VARIETY_WORDS.includes(text)) continue;
    const foodIndex = findDescribedIndex(tokens, index);
    const token = mergedTokens[foodIndex];
    if (token?.term?.kind !== 'food') continue;
    const [variety] = listGenericNames(token.term).flatMap(
      name => getFoodsByPhrase().get(toPhraseKey(`${text} ${name}`)) ?? [],
    );
    if (!variety || variety.food === token.term.food) continue;
    mergedTokens[foodIndex] = { ...token, term: { kind: 'food', ...variety } };
    mergedTokens[index] = undefined;
  }
  return mergedTokens.flatMap(token => token ?? []);
}
