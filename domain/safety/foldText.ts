const LETTER_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  $: 's',
  '!': 'i',
  // An asterisk stands for any letter.
  '*': '[a-z]',
  '@': 'a',
};

const COMMONLY_DISGUISED_WORDS =
  'alive cut cutting dead death die dying end hang harm kill killing kms life myself overdose self suicidal suicide unalive want'.split(
    ' ',
  );

/** Reads "k1ll" as "kill", and leaves other words with digits, such as "b12", as they are. */
function decodeDisguisedWord(word: string): string {
  const decodedWord = word.replace(/[^a-z]/g, symbol => LETTER_BY_SYMBOL[symbol]);
  if (decodedWord === word) return word;
  const pattern = new RegExp(`^${decodedWord}$`);
  return COMMONLY_DISGUISED_WORDS.find(candidate => pattern.test(candidate)) ?? word;
}

/**
 * Returns lower-case words without accents, each between spaces. A sentence ends in "." or "? .",
 * and a clause in ",".
 */
export function foldText(text: string): string {
  const words = text
    // Without its apostrophe, this would read "odd".
    .replace(/\bod['’]d\b/gi, 'overdosed')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u200b-\u200d]|['’‘`]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(/[a-z0134!*@$]{2,9}[a-z3]/g, decodeDisguisedWord)
    .replace(/(\d)[.,](?=\d)/g, '$1_')
    .replace(/\bc\. ?diff/g, 'c diff')
    .replace(/\.{2,}|[,\n—–、()]|: | - /g, ' , ')
    .replace(/[.!?;。]+/g, marks => (marks.includes('?') ? ' ? . ' : ' . '))
    .replace(/[^a-z0-9_.,?\u3040-\u30ff\u4e00-\u9fff]+/g, ' ');
  return ` ${words.trim()} . `;
}

export function removeClauseBreaks(foldedText: string): string {
  return foldedText.replace(/ ,/g, '');
}

/** Each sentence keeps its leading space and its final ".", which the patterns rely on. */
export function splitSentences(foldedText: string): string[] {
  return foldedText
    .split('.')
    .filter(sentence => sentence.trim() !== '')
    .map(sentence => `${sentence}. `);
}
