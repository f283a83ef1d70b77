import { standardiseWord } from './spelling';

const LETTER_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  '!': 'i',
  '*': 'i',
  '@': 'a',
};

const PHRASE_SPELLINGS: [RegExp, string][] = [
  [/ (my|him|her) self(?= )/g, ' $1self'],
  [/ any (?:more|longer)(?= )/g, ' anymore'],
  [/ (want|going|need) 2(?= )/g, ' $1 to'],
  [/ (?:throwing|threw|thrown|throw|throws) up(?= )/g, ' vomiting'],
  [/ un alive(?= )/g, ' kill'],
  [/ medicine(?: medicine)+(?= )/g, ' medicine'],
];

/** Returns lower-case words without accents, each between spaces, and "." for a sentence's end. */
export function foldText(text: string): string {
  const words = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u200b-\u200d]|['’‘`]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(
      /\b(k|d|su|suic|de|mys|l)([013!*@])(?=ll|e\b|c[i1!*]d|d|ad|lf|fe)/g,
      (_match, prefix, symbol) => prefix + LETTER_BY_SYMBOL[symbol],
    )
    .replace(/(\d)[.,](?=\d)/g, '$1_')
    .replace(/[.!?;。]+/g, ' . ')
    .replace(/[^a-z0-9_.\u3040-\u30ff\u4e00-\u9fff]+/g, ' ');
  return ` ${words.trim()} . `;
}

/** Rewrites the output of `foldText` in the vocabulary that the English patterns use. */
export function standardiseEnglish(foldedText: string): string {
  return PHRASE_SPELLINGS.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    foldedText.split(' ').map(standardiseWord).join(' '),
  );
}
