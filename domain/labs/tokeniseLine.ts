const NUMBER_SOURCE = String.raw`(?:\d+(?:[.,']\d+)*|\.\d+)`;
export const SPACED_NUMBER_SOURCE = String.raw`(?:\d{1,3}(?: \d{3})+(?!\d)|${NUMBER_SOURCE})`;

type TokenType = 'date' | 'name' | 'unit' | 'interval' | 'limit' | 'number' | 'word';

export interface Token {
  type: TokenType;
  text: string;
  /** The index of `text` in the normalised line. */
  index: number;
}

const DATE_SOURCES = [
  String.raw`\d{1,4}/\d{1,2}/\d{2,4}|\d{1,2}\.\d{1,2}\.\d{2,4}|\d{4}-\d\d-\d\d|\d\d-\d\d-\d{4}`,
  String.raw`\d{1,2}[ -](?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[ -]\d{2,4}|\d+:\d+`,
];
const NAME_WITH_DIGITS_SOURCES = [
  String.raw`(?:1,)?(?:25|17)[- ]?\(?(?:oh|(?:di)?hydroxy)[a-z]*\)?`,
  String.raw`\d-[a-z]{2,}|ca[- ]?(?:19-9|15-3|125)\b|b[- ]12\b|(?:alpha|beta) [12](?= [a-z]{4})`,
];
const UNIT_SOURCES = [
  // Powers of ten, including the forms in which recognition returns a caret or a superscript.
  String.raw`(?:[x*] ?)?10(?: ?[\^*e~a°'"”%?]{1,2}\d{0,2}|[⁰¹²³⁶⁹]+)/[a-zµ]+[3³]?`,
  String.raw`10\d?[^\s\d.,-]{1,3}(?:9|1?2)/?l\b`,
  String.raw`(?:[x*] ?)?10 ?(?:\d?(?:9|12)/[l1]\b|[36]/(?:[µu]l|mm[3³]))|[x*] ?10\S*|10\^\d+`,
  String.raw`[a-zµ%]*/[^\s()[\]<>;,]*(?:,73)?(?: ?m\^?[2²])?|%|(?:fl|pg)\b`,
];

function createTokeniser(number: string): (line: string) => Token[] {
  const signed = String.raw`(?:(?<![^\s([])[-+])?${number}`;
  // At each index, the first matching type wins.
  const sources: [TokenType, string][] = [
    ['date', DATE_SOURCES.join('|')],
    ['name', NAME_WITH_DIGITS_SOURCES.join('|')],
    ['unit', UNIT_SOURCES.join('|')],
    ['interval', String.raw`${signed} *(?:-{1,2}|~|to|bis|à) *\+?${number}`],
    ['limit', `[<>]=? *${number}`],
    ['number', signed],
    ['word', String.raw`[a-zµÀ-ÿ][^\s()[\]<>:;=*]*|[↑↓*]`],
  ];
  const pattern = new RegExp(sources.map(([, source]) => `(${source})`).join('|'), 'gi');
  return line =>
    [...line.matchAll(pattern)].map(match => ({
      type: sources[match.slice(1).findIndex(Boolean)][0],
      text: match[0],
      index: match.index ?? 0,
    }));
}

export const tokeniseLine = createTokeniser(NUMBER_SOURCE);
/** Reads "150 000" as one number. */
export const tokeniseSpacedLine = createTokeniser(SPACED_NUMBER_SOURCE);

export function normaliseLine(line: string): string {
  return line
    .replace(/[\t|]/g, '  ')
    .replace(/\s/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/μ/g, 'µ')
    .replace(/×/g, 'x')
    .replace(/’/g, "'")
    .replace(/≤|< ?(?:or|\/) ?=|\bup ?to(?= *\d)|(?<!\d ?)\bbis(?= *\d)/gi, '<=')
    .replace(/≥|> ?(?:or|\/) ?=/gi, '>=')
    .replace(/\b(?:less than|below|under)(?= *\d)/gi, '<')
    .replace(/\b(?:(?:greater|more) than|above|over)(?= *\d)/gi, '>')
    .replace(/ ?\/ ?/g, '/')
    .trim();
}
