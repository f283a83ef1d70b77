import { WORDS, findUnit, hasAnyWord, splitWords } from './vocabulary';

const MAX_HEADER_LENGTH = 120;

// Matches the namespace of "com.example.weight.start_time" and of "…TypeIdentifierBodyMass".
const NAMESPACE_PATTERN = /^(\w+\.){2,}(?=\w)|^\w+Identifier/i;

export function getHeaderWords(header: string): string[] {
  return splitWords(header.slice(0, MAX_HEADER_LENGTH).replace(NAMESPACE_PATTERN, ''));
}

/**
 * `exact` is a name such as "Body weight (kg)" or "lbs". `qualified` has further words of unknown
 * meaning, such as "Morning weight".
 */
export function matchWeightName(text: string): 'exact' | 'qualified' | undefined {
  const words = getHeaderWords(text);
  if (text.includes('%') || hasAnyWord(words, WORDS.derived)) return undefined;
  const hasWeightWord = hasAnyWord(words, WORDS.weight);
  const isExact = words.every(
    word => WORDS.weight.has(word) || WORDS.neutral.has(word) || findUnit(word),
  );
  if (hasWeightWord) return isExact ? 'exact' : 'qualified';
  const isBodyWeightUnit = (word: string): boolean => (findUnit(word) ?? 'g') !== 'g';
  return isExact && words.some(isBodyWeightUnit) ? 'exact' : undefined;
}

export function isDateOrTimeName(text: string): boolean {
  const words = getHeaderWords(text);
  return hasAnyWord(words, WORDS.date) || hasAnyWord(words, WORDS.time);
}

export function isUnitName(text: string): boolean {
  const words = getHeaderWords(text);
  return !/\d/.test(text) && words.length > 0 && words.every(findUnit);
}
