const LETTER_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  '!': 'i',
  '*': 'i',
  '@': 'a',
};

/** Returns lower-case words without accents, each between spaces. A sentence ends in "." or "? .". */
export function foldText(text: string): string {
  const words = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u200b-\u200d]|['’‘`]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(
      /\b(k|d|su|suic|de|mys|l|w)([013!*@])(?=ll|nt|e\b|c[i1!*]d|d|ad|lf|fe)/g,
      (_match, prefix, symbol) => prefix + LETTER_BY_SYMBOL[symbol],
    )
    .replace(/(\d)[.,](?=\d)/g, '$1_')
    .replace(/\bc\. ?diff/g, 'c diff')
    .replace(/\.{2,}/g, ' ')
    .replace(/[.!?;。]+/g, marks => (marks.includes('?') ? ' ? . ' : ' . '))
    .replace(/[^a-z0-9_.?\u3040-\u30ff\u4e00-\u9fff]+/g, ' ');
  return ` ${words.trim()} . `;
}
