const WORD_GAP = ' (?:[^ .]+ ){0,4}';
const CHARACTER_GAP = '[^.]{0,8}';
const ANY_ENDING = '[a-z]{0,12}';

/** Matches when each of its patterns matches somewhere in the text. */
export type CombinedRule = RegExp[];
export type PhraseCompiler = (phrases: string[], flags?: string) => RegExp;

/** Makes every plain group non-capturing, so that phrases can omit the "?:". */
function joinPhrases(phrases: string[]): string {
  return phrases.join('|').replace(/\((?!\?)/g, '(?:');
}

/**
 * Compiles phrases into one whole-word pattern for folded text. A phrase is a regular expression
 * in which " ~ " stands for up to four words of the same sentence, and "*" for any word ending.
 * Both are bounded, so matching time is linear in the length of the text.
 */
export function compilePhrases(phrases: string[], flags?: string): RegExp {
  const source = joinPhrases(phrases).split(' ~ ').join(WORD_GAP).split('*').join(ANY_ENDING);
  return new RegExp(` (?:${source})(?= )`, flags);
}

/** For scripts without spaces between words, where " ~ " stands for up to eight characters. */
export function compileSubstrings(phrases: string[], flags?: string): RegExp {
  return new RegExp(joinPhrases(phrases).split(' ~ ').join(CHARACTER_GAP), flags);
}

/** Returns a phrase that matches `first` close to `second`, in either order. */
export function pairPhrases(first: string, second: string): string {
  return `(?:${first}) ~ (?:${second})|(?:${second}) ~ (?:${first})`;
}

export function defineSign(...phrases: string[]): RegExp {
  return compilePhrases(phrases);
}

export function matchesAnyRule(rules: CombinedRule[], text: string): boolean {
  return rules.some(rule => rule.every(sign => sign.test(text)));
}
