import { maskBenignPhrases } from '../english/crisis/benign';
import { maskOtherLanguages } from '../languages';

/** Truncation stands in for stemming, which would need rules for each language. */
const STEM_LENGTH = 5;
const FRAGMENT_LENGTH = 4;
const PASSAGE_TOKEN_COUNT = 30;
const PASSAGE_STEP = 15;
const PADDING_FEATURE_COUNT = 30;
const START_TOKEN = '^';

/** Splits standardised text into words, sentence marks and single Japanese or Chinese characters. */
export function listTokens(standardisedText: string): string[] {
  const literalText = maskOtherLanguages(maskBenignPhrases(standardisedText));
  return literalText.match(/[a-z0-9_]+|\S/g) ?? [];
}

/** Splits a long text into overlapping passages about as long as the training messages. */
export function listPassages(tokens: string[]): string[][] {
  const passages: string[][] = [];
  for (let start = 0; start + PASSAGE_TOKEN_COUNT < tokens.length; start += PASSAGE_STEP) {
    passages.push(tokens.slice(start, start + PASSAGE_TOKEN_COUNT));
  }
  return [...passages, tokens.slice(-PASSAGE_TOKEN_COUNT)];
}

/** Returns the distinct stems, pairs of stems, and word fragments. Fragments survive typos. */
export function listFeatures(tokens: string[]): string[] {
  const features = new Set<string>();
  let previousStem = START_TOKEN;
  for (const token of tokens) {
    const stem = token.slice(0, STEM_LENGTH);
    features.add(stem).add(`${previousStem} ${stem}`);
    previousStem = stem;

    const markedToken = `<${token}>`;
    for (let end = FRAGMENT_LENGTH; end <= markedToken.length; end++) {
      features.add(`#${markedToken.slice(end - FRAGMENT_LENGTH, end)}`);
    }
  }
  return [...features];
}

/** Each feature counts for less in a longer passage. The padding keeps a lone word from deciding. */
export function getFeatureValue(featureCount: number): number {
  return 1 / Math.sqrt(featureCount + PADDING_FEATURE_COUNT);
}

export function toProbability(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
