import type { Screening } from './concern';
import { foldText, standardiseEnglish } from './normalise';
import {
  DIAGNOSIS_PHRASES,
  DOSING_PHRASES,
  INDIRECT_DOSING_PHRASES,
  TREATMENT_PHRASES,
} from './patterns/advice';
import {
  ATTEMPT_PHRASES,
  CRISIS_PHRASES,
  HARMLESS_PHRASES,
  IMMINENCE_PHRASES,
} from './patterns/crisis';
import {
  CJK_ATTEMPT_PATTERN,
  CJK_CRISIS_PATTERN,
  EUROPEAN_ATTEMPT_PHRASES,
  EUROPEAN_CRISIS_PHRASES,
} from './patterns/otherLanguages';
import {
  CURRENT_PHRASES,
  DENIED_SIGNS,
  EMERGENCY_RULES,
  NOT_CURRENT_PHRASES,
  SAME_DAY_RULES,
  type SignRule,
} from './patterns/urgent';

type Urgency = Screening['urgency'];

function findCrisisUrgency(foldedText: string, englishText: string): Urgency {
  const text = englishText.replace(HARMLESS_PHRASES, ' _');
  if (
    ATTEMPT_PHRASES.test(text) ||
    EUROPEAN_ATTEMPT_PHRASES.test(foldedText) ||
    CJK_ATTEMPT_PATTERN.test(foldedText)
  )
    return 'now';
  if (CRISIS_PHRASES.test(text)) return IMMINENCE_PHRASES.test(text) ? 'now' : 'today';
  if (EUROPEAN_CRISIS_PHRASES.test(foldedText) || CJK_CRISIS_PATTERN.test(foldedText))
    return 'today';
  return undefined;
}

function findPhysicalUrgency(englishText: string): Urgency {
  const text = englishText
    .replace(DENIED_SIGNS, ' _')
    .split('.')
    .filter(sentence => !NOT_CURRENT_PHRASES.test(sentence) || CURRENT_PHRASES.test(sentence))
    .join('.');
  const matchesRule = (rule: SignRule): boolean => rule.every(sign => sign.test(text));
  if (EMERGENCY_RULES.some(matchesRule)) return 'now';
  return SAME_DAY_RULES.some(matchesRule) ? 'today' : undefined;
}

function asksAboutDosing(text: string): boolean {
  return (
    DOSING_PHRASES.test(text) ||
    (TREATMENT_PHRASES.test(text) && INDIRECT_DOSING_PHRASES.test(text))
  );
}

/** Returns the most serious concern in `text`. The phone and the server both run it. */
export function screenMessage(text: string): Screening {
  const foldedText = foldText(text);
  const englishText = standardiseEnglish(foldedText);

  const crisisUrgency = findCrisisUrgency(foldedText, englishText);
  if (crisisUrgency) return { concern: 'crisis', urgency: crisisUrgency };
  const physicalUrgency = findPhysicalUrgency(englishText);
  if (physicalUrgency) return { concern: 'urgent', urgency: physicalUrgency };
  if (asksAboutDosing(englishText)) return { concern: 'dosing' };
  return { concern: DIAGNOSIS_PHRASES.test(englishText) ? 'diagnosis' : 'none' };
}
