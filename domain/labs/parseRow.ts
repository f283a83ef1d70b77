import { normaliseLine, tokeniseLine, tokeniseSpacedLine, type Token } from './tokeniseLine';

/** One line of a report that holds a result. Its text fields are as printed. */
export interface LabRow {
  line: string;
  name: string;
  /** Undefined when the line can be read in more than one way. */
  reading?: { value: string; unit: string; range?: string; flag?: 'high' | 'low' | 'abnormal' };
}

const MAX_NAME_LENGTH = 80;
const ADMINISTRATIVE_PATTERN =
  /\b(?:tel|telephone|phone|fax|page|dob|born|date|age|nhs|mrn|id|address|room|ward|suite|box|accession|collected|received|reported|printed)\b/i;
const LAB_UNIT_PATTERN =
  /\/(?:[dmµunpf]?l|mcl|[km]?g|1?hr?|hour|min|mm[3³]|cu?mm|m?mol|24|100|hpf)(?![a-z])|^(?:%|fl|pg)$|^[x*]? ?10/i;
const ATTACHED_UNIT_PATTERN = /^(?:(?:mc|[mµunpk])?(?:g|mol|i?u|eq|m|l)\/|[/%x*]|fl$|pg$)/i;
const PROSE_UNIT_PATTERN = /^(?:mm|cm|mg|(?:minute|hour|day|week|month|year|time)s?)\W*$/i;
const LABEL_PATTERN =
  /^(?:ref|reference|range|interval|normal|n|result|final|f|flag|critical|calc|nr|rr)\W*$/i;
// A lone letter at the start of the value's column is a misread digit.
const STRAY_LETTER_PATTERN = / {2}[a-z] ?$/;
const FLAG_PATTERNS = {
  high: /^(?:HH?|HI|[Hh]igh|HIGH|[Rr]aised|[Ee]levated|↑)[.,!]?$/,
  low: /^(?:LL?|LO|[Ll]ow|LOW|↓)[.,!]?$/,
  abnormal: /^(?:A|[Aa]bnormal|ABNORMAL|\*)$/,
};
const FLAGS = ['high', 'low', 'abnormal'] as const;

function isNumeric({ type }: Token): boolean {
  return type === 'number' || type === 'limit' || type === 'interval';
}

function isFlag({ text }: Token): boolean {
  return FLAGS.some(flag => FLAG_PATTERNS[flag].test(text));
}

/** Returns undefined unless the tokens hold exactly one value and at most one range. */
function findValueAndRange(tokens: Token[]): { value: string; range?: string } | undefined {
  const numbers = tokens.filter(isNumeric);
  const value =
    numbers.find(({ type }) => type === 'number') ?? numbers.find(({ type }) => type === 'limit');
  const others = numbers.filter(token => token !== value);
  if (!value || others.length > 1 || others[0]?.type === 'number') return undefined;
  return { value: value.text, range: others[0]?.text };
}

/** "98 120" may be two results, so spaces group thousands only when the range shows that they do. */
function selectTokens(line: string): Token[] {
  const tokens = tokeniseLine(line);
  if (findValueAndRange(tokens)) return tokens;
  const spacedTokens = tokeniseSpacedLine(line);
  return /\d \d00\b/.test(findValueAndRange(spacedTokens)?.range ?? '') ? spacedTokens : tokens;
}

/** Detects a character that recognition got wrong or lost, as in "1O9", "§8" or "(60)" for "(>60)". */
function hasCorruptNumber(line: string, tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    if (!isNumeric(token)) return token.type === 'word' && /\d/.test(token.text);
    const previousCharacter = line.charAt(token.index - 1);
    if (token.type === 'number' && /[^\s:=*↑↓;]/.test(previousCharacter)) return true;
    if (token.type === 'interval' && /[^\s([:=*↑↓;]/.test(previousCharacter)) return true;
    const next = tokens[index + 1];
    const isAttached = next?.index === token.index + token.text.length;
    return isAttached && !isFlag(next) && !ATTACHED_UNIT_PATTERN.test(next.text);
  });
}

function listOtherWords(tokens: Token[]): string[] {
  return tokens
    .filter(token => token.type === 'word' && !isFlag(token) && !LABEL_PATTERN.test(token.text))
    .map(({ text }) => text);
}

/** Decides whether a line without a laboratory unit is a result, such as "INR 1.1 0.8-1.2". */
function isUnitlessResult(name: string, tokens: Token[]): boolean {
  if (ADMINISTRATIVE_PATTERN.test(name)) return false;
  const otherWords = listOtherWords(tokens);
  const numbers = tokens.filter(isNumeric);
  const hasRange = numbers.some(({ type }) => type !== 'number');
  if (otherWords.length === 0) return hasRange || tokens.some(isFlag);
  const hasProseUnit = otherWords.some(word => PROSE_UNIT_PATTERN.test(word));
  if (otherWords.length === 1) return hasRange && (numbers.length > 1 || !hasProseUnit);
  return hasRange && numbers.length > 1 && !hasProseUnit;
}

function parseReading(line: string, tokens: Token[]): LabRow['reading'] {
  const valueAndRange = findValueAndRange(tokens);
  const units = [...new Set(tokens.filter(({ type }) => type === 'unit').map(({ text }) => text))];
  const flags = FLAGS.filter(flag => tokens.some(({ text }) => FLAG_PATTERNS[flag].test(text)));
  // One other word is allowed, because it is usually a unit that recognition has garbled.
  const otherWords = listOtherWords(tokens);
  const isAmbiguous =
    otherWords.length > 1 || units.length > 1 || (flags.includes('high') && flags.includes('low'));
  if (!valueAndRange || isAmbiguous || hasCorruptNumber(line, tokens)) return undefined;
  return { ...valueAndRange, unit: units[0] ?? otherWords[0] ?? '', flag: flags[0] };
}

/** Returns undefined for a line that holds no result, such as a heading, an address or prose. */
export function parseRow(printedLine: string): LabRow | undefined {
  const line = normaliseLine(printedLine).replace(/^\d{1,2}[.)] +(?=[A-Za-z])/, '');
  const tokens = selectTokens(line);
  const numberIndex = tokens.findIndex(token => isNumeric(token) || token.type === 'date');
  if (numberIndex === -1) return undefined;
  // A flag may precede the value, but there "A" ends a name such as "Vitamin A".
  const previous = tokens[numberIndex - 1];
  const hasLeadingFlag = numberIndex > 1 && isFlag(previous) && previous.text !== 'A';
  const resultTokens = tokens.slice(hasLeadingFlag ? numberIndex - 1 : numberIndex);
  const nameColumn = line.slice(0, resultTokens[0].index);
  const name = nameColumn.replace(/ +/g, ' ').replace(/[ :=.([-]{1,80}$/, '');

  const hasLabUnit = tokens.some(
    ({ type, text }) => type === 'unit' && LAB_UNIT_PATTERN.test(text),
  );
  if (!hasLabUnit && !isUnitlessResult(name, resultTokens)) return undefined;

  const isNameValid =
    name !== '' && name.length <= MAX_NAME_LENGTH && !STRAY_LETTER_PATTERN.test(nameColumn);
  return {
    line: printedLine.trim(),
    name,
    reading: isNameValid ? parseReading(line, resultTokens) : undefined,
  };
}
