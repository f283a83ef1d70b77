// The singular of each of these means something else: "greens" are not "green".
const INVARIANT_WORDS = new Set([
  'greens',
  'sweets',
  'fries',
  'tenders',
  'mints',
  'poppi',
  'ors',
  'arbys',
  'is',
  'as',
  'was',
  'has',
  'this',
]);

// At the end of a clause, as in "coffee with 2%", these mean milk.
const IMPLIED_MILK_PATTERN =
  /\b(with|w|of|and)\s+([12]%|(semi[ -])?skim(med)?|semi|(non|low |full )fat|whole|a (splash|dash|drop))(?=\s*(,|$))/g;
// "Tuna on wholemeal" is on bread.
const IMPLIED_BREAD_PATTERN =
  /\bon (white|brown|granary|seeded|(whole|multi)[ -]?(meal|grain)|wholewheat)(?=\s*(,|$|with\b|no\b))/g;
// "Oats milk banana" is a list, unlike "oat milk".
const PLURAL_BEFORE_DAIRY_PATTERN = /\b(oat|almond|cashew|nut|pea|apple)s(?= (milk|butter|yog))/g;

/** Splits text into lower-case words, numbers and "," separators. Other scripts and emoji are kept. */
export function splitWords(text: string): string[] {
  const normalisedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’‘`]/g, '')
    .replace(/\bw\/o(ut)?\b/g, ' without ')
    .replace(/\bw\//g, ' with ')
    .replace(/\bgf\b/g, 'gluten free')
    .replace(IMPLIED_MILK_PATTERN, '$& milk')
    .replace(IMPLIED_BREAD_PATTERN, '$& bread')
    .replace(PLURAL_BEFORE_DAIRY_PATTERN, '$&,')
    .replace(/\b(dr|st|oz|tsp|tbsp|lb|lg|sm|med)\./g, '$1 ')
    .replace(/(\d)[./](?=\d)/g, '$1')
    .replace(/&|\bn\b/g, ' and ')
    .replace(/[,;:.!?+/|()[\]\n•]|\s[-–—]\s/g, ' , ')
    .replace(/[-–—_"“”*#%~=@$£½¼¾⅓⅔×®™…]/g, ' ');
  return normalisedText.match(/[a-z]+|\d+|[^\sa-z\d]+/g) ?? [];
}

/** Maps the singular and the plural of a word to one stem, which need not be a word itself. */
export function toStem(word: string): string {
  if (INVARIANT_WORDS.has(word)) return word;
  const singular = word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word;
  if (singular.length <= 3) return singular || word;
  return singular.replace(/ie?$/, 'y').replace(/(ch|sh|ss|x|o)e$/, '$1');
}

/** "Peppers" alone is the vegetable and "pepper" the spice; inside a phrase they share a stem. */
export function joinStems(words: string[], stems: string[]): string {
  return words.length === 1 && words[0] === 'peppers' ? words[0] : stems.join(' ');
}

export function toPhraseKey(phrase: string): string {
  // Most catalogue names need no normalisation, and skipping it shortens the index build.
  const isNormalised = /^[a-z]{2,}( [a-z]{2,})*$/.test(phrase);
  const words = isNormalised ? phrase.split(' ') : splitWords(phrase);
  return joinStems(words, words.map(toStem));
}

export function splitPhrases(joinedPhrases: string): string[] {
  return joinedPhrases.trim().split(/\s*[|\n]\s*/);
}
