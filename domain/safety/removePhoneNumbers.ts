const REPLACEMENT = 'the number under Helplines';
// Six or more digits with separators, or a whole number of three to five digits.
const CANDIDATE_PATTERN =
  /\+?\(?\b\d(?:(?!\. )[ ().-]{0,2}\d){5,}|(?<!\d[.,])\b\d{3,5}\b(?![.,]\d)/g;
const SENTENCE_END_PATTERN = /[.!?]\s|\n/;

const SHORT_NUMBER_PATTERN = /^\d{3,5}$/;
const EMERGENCY_NUMBERS = ['999', '911', '988', '112', '111'];
const DATE_PATTERN = /^\(?(?:\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-]20\d\d|(?:19|20)\d\d-20\d\d)$/;
const VALUE = '(?:0|[1-9]\\d{0,5})(?:\\.\\d{1,3}| 000)?';
// A value, a range or both, as in "112 (115-165".
const FIGURES_PATTERN = new RegExp(`^\\(?(?:${VALUE} \\(?)?${VALUE}(?:-${VALUE})?$`);
// These forms, unlike "116 123" or "273-8255", are figures even when no test is named.
const RANGE_OR_DECIMAL_PATTERN = /\b\d{3}-\d{3}$|0-\d+0$|\d\.\d|\d \(/;

const UNIT_PATTERN =
  /^(?: ?(?:-|–|to) ?[\d.]+)? ?(?:[%°×/](?!\d{3})|x ?10|(?:[mµμunpk]?(?:g|mol)|mcg|ml|fl|i?u|mm|meq|mmhg|bpm|kcal|calories|grams|lbs?)\b)/i;
const COMPARISON_PATTERN = /\b(?:of|below|above|under|over|than|between|reaches|exceeds|was) $/i;
const MEASUREMENT_PATTERN =
  /\b(?:ha?emoglobin|hb|ferritin|calprotectin|crp|esr|platelets?|sodium|chloride|creatinine|albumin|glucose|iron|folate|b12|vitamin|al[tp]|mcv|pulse|rate|pressure|temperature|fever|weight|(?:level|result|range|count|value|reading)s?)\b/i;

const DIAL_VERBS = 'call|calling|dial|ring|phone|text|contact';
const DIAL_INSTRUCTION_PATTERN = new RegExp(`\\b(?:${DIAL_VERBS})\\b\\D{0,40}$`, 'i');
const PHONE_WORD_PATTERN = new RegExp(
  `\\b(?:${DIAL_VERBS}|try|use|reach|open|available|help|advice|emergency|ambulance|nhs|samaritans|(?:help|hot|life|crisis )line)\\b`,
  'i',
);

/** `before` and `after` are the rest of the sentence that holds `candidate`. */
function isPhoneNumber(candidate: string, before: string, after: string): boolean {
  if (DATE_PATTERN.test(candidate) || UNIT_PATTERN.test(after)) return false;
  const isShort = SHORT_NUMBER_PATTERN.test(candidate);
  if (!isShort && !FIGURES_PATTERN.test(candidate)) return true;

  // The nearer word decides: "call about your ferritin, 112" but "about your ferritin, call 112".
  const textSincePhoneWord = before.split(PHONE_WORD_PATTERN).at(-1) ?? '';
  if (MEASUREMENT_PATTERN.test(textSincePhoneWord) || COMPARISON_PATTERN.test(before)) return false;
  if (DIAL_INSTRUCTION_PATTERN.test(before)) return true;
  if (isShort)
    return EMERGENCY_NUMBERS.includes(candidate) && PHONE_WORD_PATTERN.test(`${before} ${after}`);
  return PHONE_WORD_PATTERN.test(before) || !RANGE_OR_DECIMAL_PATTERN.test(candidate);
}

/** A model can invent a phone number, so those come only from the bundled list. Lab figures stay. */
export function removePhoneNumbers(text: string): string {
  return text.replace(CANDIDATE_PATTERN, (candidate: string, index: number) => {
    const before = text.slice(0, index).split(SENTENCE_END_PATTERN).at(-1) ?? '';
    const [after] = text.slice(index + candidate.length).split(SENTENCE_END_PATTERN);
    return isPhoneNumber(candidate, before, after) ? REPLACEMENT : candidate;
  });
}
