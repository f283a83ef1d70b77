import { createSpellingCorrector, isGuess, type SpellingCorrector } from './spelling';
import { joinStems, splitPhrases, splitWords, toPhraseKey, toStem } from './words';

const MAX_PHRASE_WORDS = 5;
const MIN_COMPOUND_LENGTH = 7;
const MIN_PART_LENGTH = 2;
const TWO_LETTER_PARTS = ['of', 'on', 'in', 'pb'];
const MAX_PART_LENGTH = 14;

export interface Token<Term> {
  /** The words as typed, in lower case. */
  text: string;
  /** The stems after spelling correction. */
  key: string;
  /** Undefined for an unknown word. */
  term: Term | undefined;
  isCorrected: boolean;
  /** True for a correction that may be wrong. */
  isGuessed: boolean;
}

export function toLexiconEntries<Term>(joinedPhrases: string, term: Term): [string, Term][] {
  return splitPhrases(joinedPhrases).map(phrase => [toPhraseKey(phrase), term]);
}

/** Splits text into known phrases. Of two entries with the same key, the later one wins. */
export class Lexicon<Term> {
  private readonly terms: Map<string, Term>;
  private readonly stemCounts = new Map<string, number>();
  readonly correctSpelling: SpellingCorrector;

  /** A typo is never corrected to an ignored term, which would hide an unknown word. */
  constructor(
    entries: [key: string, term: Term][],
    private readonly isIgnored: (term: Term) => boolean,
  ) {
    this.terms = new Map(entries);
    const { stemCounts } = this;
    for (const [key, term] of [...this.terms]) {
      const stems = key.split(' ');
      for (const stem of stems)
        stemCounts.set(stem, (stemCounts.get(stem) ?? 0) + (isIgnored(term) ? 0 : 1));
      if (stems.length !== 2) continue;
      // Two-word phrases are often typed as one word, in which a stem's final "y" may be "i".
      for (const joinedKey of [stems.join(''), stems[0].replace(/y$/, 'i') + stems[1]]) {
        if (!this.terms.has(joinedKey)) this.terms.set(joinedKey, term);
      }
    }
    this.correctSpelling = createSpellingCorrector(stemCounts);
  }

  /** Splits `text` into phrases and unknown words, dropping quantities. */
  tokeniseText(text: string): Token<Term>[] {
    const words = splitWords(text).flatMap(word => this.splitCompound(word));
    return this.tokeniseWords(words).filter(token => token.term || !/^\d+$/.test(token.text));
  }

  /** Picks the split with the fewest unknown words, then the longest phrases from the left. */
  private tokeniseWords(words: string[]): Token<Term>[] {
    const typedStems = words.map(toStem);
    const stems = typedStems.map(stem =>
      this.terms.has(stem) ? stem : (this.correctSpelling(stem) ?? stem),
    );

    // splits[start] is the best split of the words from `start` to the end.
    const splits: { unknownCount: number; tokens: Token<Term>[] }[] = [];
    splits[words.length] = { unknownCount: 0, tokens: [] };
    for (let start = words.length - 1; start >= 0; start--) {
      for (let end = Math.min(words.length, start + MAX_PHRASE_WORDS); end > start; end--) {
        const phraseWords = words.slice(start, end);
        const key = joinStems(phraseWords, stems.slice(start, end));
        const term = this.terms.get(key);
        if (!term && phraseWords.length > 1) continue;
        const unknownCount = (term ? 0 : 1) + splits[end].unknownCount;
        if (splits[start] && splits[start].unknownCount <= unknownCount) continue;
        const typedKey = joinStems(phraseWords, typedStems.slice(start, end));
        const isCorrected = key !== typedKey;
        // In a longer phrase, the other words confirm the correction.
        const isGuessed =
          isCorrected &&
          phraseWords.length === 1 &&
          isGuess(typedKey, key, this.stemCounts.get(key) ?? 0);
        // A guess must not hide an unknown word: "stale" is not "style".
        const isRejected = isGuessed && term !== undefined && this.isIgnored(term);
        const token = {
          text: phraseWords.join(' '),
          key,
          term: isRejected ? undefined : term,
          isCorrected,
          isGuessed,
        };
        splits[start] = { unknownCount, tokens: [token, ...splits[end].tokens] };
      }
    }
    return splits[0].tokens;
  }

  /** Splits words that were typed without spaces, when the parts form known phrases. */
  private splitCompound(word: string): string[] {
    const stem = toStem(word);
    const isKnown = this.terms.has(stem) || this.stemCounts.has(stem);
    if (word.length < MIN_COMPOUND_LENGTH || isKnown || this.correctSpelling(stem)) return [word];
    const partsByStart = new Map<number, string[]>([[word.length, []]]);
    for (let start = word.length - MIN_PART_LENGTH; start >= 0; start--) {
      for (let length = MIN_PART_LENGTH; length <= MAX_PART_LENGTH; length++) {
        const part = word.slice(start, start + length);
        const laterParts = partsByStart.get(start + length);
        const isWord =
          part.length > MIN_PART_LENGTH
            ? this.stemCounts.has(toStem(part))
            : TWO_LETTER_PARTS.includes(part);
        if (laterParts && isWord) partsByStart.set(start, [part, ...laterParts]);
      }
    }
    const parts = partsByStart.get(0) ?? [];
    const terms = this.tokeniseWords(parts).map(({ term }) => term);
    const meaningfulCount = terms.filter(term => term && !this.isIgnored(term)).length;
    // One food and a filler are often a word of their own, such as "waterproof".
    const isMeaningful = meaningfulCount > 1 || (meaningfulCount === 1 && terms.length === 1);
    return isMeaningful && terms.every(Boolean) ? parts : [word];
  }
}
