import {
  CASED_CLINICAL_WORDS,
  CLINICAL_TERM_PATTERN,
  CLINICAL_WORDS,
  ROLE_WORDS,
  TITLES,
} from './nameVocabulary';

export const REPLACEMENT = '[removed]';

const CONTEXT_LENGTH = 40;
const WORD_PATTERN = /(?:[OD]['’])?[A-Za-zÀ-\u1fff\u3040-\ud7ff]{2,}/g;
// Punctuation and initials between two words of one name.
const NAME_GAP_PATTERN = /^[ ,-]+(?:[A-Z][. ]+)*$/;
const TRAILING_TITLE_PATTERN = new RegExp(`\\b(?:${TITLES.join('|')})[. ]+(?:[a-z][. ]+)*$`, 'i');

/** Adjacent name words in a text. */
interface Mention {
  words: string[];
  startIndex: number;
  endIndex: number;
}

function toWordKey(word: string): string {
  return word
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

function listWordKeys(name: string): string[] {
  return (name.match(WORD_PATTERN) ?? []).map(toWordKey).filter(key => !TITLES.includes(key));
}

function findMentions(text: string, nameKeys: Set<string>): Mention[] {
  const mentions: Mention[] = [];
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    if (!nameKeys.has(toWordKey(word))) continue;
    if (CLINICAL_TERM_PATTERN.test(text.slice(index, index + CONTEXT_LENGTH))) continue;
    const endIndex = index + word.length;
    const previous = mentions.at(-1);
    if (previous && NAME_GAP_PATTERN.test(text.slice(previous.endIndex, index))) {
      previous.words.push(word);
      previous.endIndex = endIndex;
    } else {
      mentions.push({ words: [word], startIndex: index, endIndex });
    }
  }
  return mentions;
}

function isClinicalWord(word: string): boolean {
  const key = word.toLowerCase();
  return CASED_CLINICAL_WORDS.has(word) || CLINICAL_WORDS.has(key) || ROLE_WORDS.has(key);
}

/** A clinical word such as "Low" is a name only after a title or beside another name word. */
function isName({ words, startIndex }: Mention, text: string): boolean {
  const precedingText = text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  return (
    !words.every(isClinicalWord) ||
    new Set(words.map(toWordKey)).size > 1 ||
    TRAILING_TITLE_PATTERN.test(precedingText)
  );
}

/** Replaces each word of the given names, whatever its letter case or accents. */
export function redactNames(text: string, patientName: string, contactNames: string[]): string {
  const nameKeys = new Set([
    ...listWordKeys(patientName),
    ...contactNames.flatMap(listWordKeys).filter(key => !ROLE_WORDS.has(key)),
  ]);
  let redactedText = '';
  let copiedLength = 0;
  for (const mention of findMentions(text, nameKeys)) {
    if (!isName(mention, text)) continue;
    redactedText += text.slice(copiedLength, mention.startIndex) + REPLACEMENT;
    copiedLength = mention.endIndex;
  }
  return redactedText + text.slice(copiedLength);
}
