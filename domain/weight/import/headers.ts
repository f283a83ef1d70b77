import { WORDS, findUnit, hasAnyWord, splitWords } from './vocabulary';

const MAX_HEADER_LENGTH = 120;

// Matches the namespace of "com.example.weight.start_time" and of "…TypeIdentifierBodyMass".
const NAMESPACE_PATTERN = /^(\w+\.){2,}(?=\w)|^\w+Identifier/i;

// Lower-casing a header such as "WeightKg" or "EndDate" removes the boundary between its words.
const COMPOUND_PATTERN = /^(.{3,})(kgs?|lbs?|pounds|date|time)$/;

// The same for "UserId" and "FirstName".
const IDENTIFIER_COMPOUND_PATTERN = /^(.{3,}?)(id|no|nr|number|name|email)$/;

export function getHeaderWords(header: string): string[] {
  return splitWords(header.slice(0, MAX_HEADER_LENGTH).replace(NAMESPACE_PATTERN, '')).flatMap(
    word => COMPOUND_PATTERN.exec(word)?.slice(1) ?? word,
  );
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

export function isPlainDateName(text: string): boolean {
  const words = getHeaderWords(text).filter(word => word !== 'start');
  return words.length > 0 && words.every(word => WORDS.date.has(word) || WORDS.time.has(word));
}

export function isPersonName(text: string): boolean {
  const words = getHeaderWords(text).flatMap(word =>
    WORDS.person.has(word) ? word : (IDENTIFIER_COMPOUND_PATTERN.exec(word)?.slice(1) ?? word),
  );
  if ([WORDS.weight, WORDS.note, WORDS.personalValue].some(group => hasAnyWord(words, group)))
    return false;
  const isPlainName =
    hasAnyWord(words, WORDS.name) &&
    words.every(word => WORDS.name.has(word) || WORDS.nameQualifier.has(word));
  return isPlainName || hasAnyWord(words, WORDS.person);
}

export function isUnitName(text: string): boolean {
  const words = getHeaderWords(text);
  return !/\d/.test(text) && words.length > 0 && words.every(findUnit);
}
