const WORD_GAP = ' (?:[^ .]+ ){0,4}';

/**
 * Compiles phrases into one whole-word pattern for normalised text. A phrase is a regular
 * expression in which " ~ " stands for up to four words of the same sentence. Every gap is
 * bounded, so matching time is linear in the length of the text.
 */
export function compilePhrases(phrases: string[], flags?: string): RegExp {
  const source = phrases.map(phrase => phrase.split(' ~ ').join(WORD_GAP)).join('|');
  return new RegExp(` (?:${source})(?= )`, flags);
}
