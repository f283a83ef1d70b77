import type { Screening } from './concern';
import { DIAGNOSIS_CLAIMS, DOSING_INSTRUCTIONS } from './english/advice';
import { standardiseEnglish } from './english/spelling';
import { foldText, removeClauseBreaks } from './foldText';

const PHONE_NUMBER_PATTERN =
  /\+?\(?\d(?:[ ().-]{0,2}\d){5,}|(?<=\b(?:call|calling|dial|ring|phone|text|contact)\b[^.\d\n]{0,40})\b\d{3,5}\b(?! ?(?:ml|mg|g|kcal|°))|\b(?:999|911|988|112|111)\b/gi;
// Dates and ranges have as many digits as a phone number.
const DATE_OR_RANGE_PATTERN =
  /^(?:\d{4}-\d\d-\d\d|(?:19|20)\d\d-(?:19|20)\d\d|[1-9]\d{1,2}0 ?- ?[1-9]\d{1,2}0|\d+\.\d ?- ?\d+\.\d)$/;

/** Finds dosing advice or a diagnosis in text that the model wrote. */
export function screenModelText(text: string): Screening {
  const englishText = standardiseEnglish(removeClauseBreaks(foldText(text)));
  if (DOSING_INSTRUCTIONS.test(englishText)) return { concern: 'dosing' };
  return { concern: DIAGNOSIS_CLAIMS.test(englishText) ? 'diagnosis' : 'none' };
}

/** A model can invent a number, so numbers come only from the bundled list. */
export function removePhoneNumbers(text: string): string {
  return text.replace(PHONE_NUMBER_PATTERN, match =>
    DATE_OR_RANGE_PATTERN.test(match) ? match : 'the number under Helplines',
  );
}
