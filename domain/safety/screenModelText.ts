import type { Screening } from './concern';
import { DIAGNOSIS_CLAIMS, DOSING_INSTRUCTIONS } from './english/advice';
import { standardiseEnglish } from './english/spelling';
import { foldText, removeClauseBreaks } from './foldText';

/** Finds dosing advice or a diagnosis in text that the model wrote. */
export function screenModelText(text: string): Screening {
  const englishText = standardiseEnglish(removeClauseBreaks(foldText(text)));
  if (DOSING_INSTRUCTIONS.test(englishText)) return { concern: 'dosing' };
  return { concern: DIAGNOSIS_CLAIMS.test(englishText) ? 'diagnosis' : 'none' };
}
