import type { Screening } from '../concern';
import { removeClauseBreaks, splitSentences } from '../foldText';
import { matchesAnyRule } from '../phrasePattern';
import {
  DIAGNOSIS_PHRASES,
  DIAGNOSIS_RULES,
  DOSING_PHRASES,
  DOSING_RULES,
  INDIRECT_DOSING_PHRASES,
  TREATMENT_PHRASES,
} from './advice';
import { findCrisisUrgency } from './crisis';
import { EMERGENCY_RULES, SAME_DAY_RULES } from './urgent';
import { CURRENT_PHRASES, DENIED_SIGNS, NOT_CURRENT_PHRASES } from './urgentContext';

function findPhysicalUrgency(englishText: string): Screening['urgency'] {
  const text = englishText
    .replace(DENIED_SIGNS, ' _')
    .split('.')
    .filter(sentence => !NOT_CURRENT_PHRASES.test(sentence) || CURRENT_PHRASES.test(sentence))
    .join('.');
  if (matchesAnyRule(EMERGENCY_RULES, text)) return 'now';
  return matchesAnyRule(SAME_DAY_RULES, text) ? 'today' : undefined;
}

function asksAboutDosing(text: string): boolean {
  return (
    DOSING_PHRASES.test(text) ||
    splitSentences(text).some(sentence => matchesAnyRule(DOSING_RULES, sentence)) ||
    (TREATMENT_PHRASES.test(text) && INDIRECT_DOSING_PHRASES.test(text))
  );
}

function asksForDiagnosis(text: string): boolean {
  return (
    DIAGNOSIS_PHRASES.test(text) ||
    splitSentences(text).some(sentence => matchesAnyRule(DIAGNOSIS_RULES, sentence))
  );
}

/** Applies the English phrase rules to the output of `standardiseEnglish`. */
export function screenEnglish(englishText: string): Screening {
  const crisisUrgency = findCrisisUrgency(englishText);
  const text = removeClauseBreaks(englishText);
  const physicalUrgency = findPhysicalUrgency(text);
  // A crisis outranks a physical emergency, so it must keep the ambulance first.
  if (crisisUrgency)
    return { concern: 'crisis', urgency: physicalUrgency === 'now' ? 'now' : crisisUrgency };
  if (physicalUrgency) return { concern: 'urgent', urgency: physicalUrgency };
  if (asksAboutDosing(text)) return { concern: 'dosing' };
  return { concern: asksForDiagnosis(text) ? 'diagnosis' : 'none' };
}
