import type { Screening } from '../concern';
import { matchesAnyRule } from '../phrasePattern';
import {
  DIAGNOSIS_PHRASES,
  DOSING_PHRASES,
  INDIRECT_DOSING_PHRASES,
  TREATMENT_PHRASES,
} from './advice';
import { ATTEMPT_PHRASES, DIRECT_CRISIS_PHRASES, IMMINENCE_PHRASES } from './crisisDirect';
import { INDIRECT_CRISIS_PHRASES } from './crisisIndirect';
import { CRISIS_MESSAGE_RULES, CRISIS_SENTENCE_RULES } from './crisisRules';
import { CRISIS_THEME_PHRASES } from './crisisThemes';
import { HARMLESS_PHRASES } from './harmless';
import { speaksOfOwnDeath } from './ownDeath';
import { paraphrasePlainly } from './paraphrase';
import { hasSeveralWarningSigns } from './warningSigns';
import { standardiseEnglish } from './spelling';
import {
  CURRENT_PHRASES,
  DENIED_SIGNS,
  EMERGENCY_RULES,
  NOT_CURRENT_PHRASES,
  SAME_DAY_RULES,
} from './urgent';

function findCrisisUrgency(englishText: string): Screening['urgency'] {
  const literalText = englishText.replace(HARMLESS_PHRASES, ' _');
  const plainText = paraphrasePlainly(literalText).replace(HARMLESS_PHRASES, ' _');
  const text = plainText === literalText ? literalText : literalText + plainText;
  if (ATTEMPT_PHRASES.test(text)) return 'now';
  const sentences = text.split('.').map(sentence => `${sentence}. `);
  const isCrisis =
    DIRECT_CRISIS_PHRASES.test(text) ||
    INDIRECT_CRISIS_PHRASES.test(text) ||
    CRISIS_THEME_PHRASES.test(text) ||
    matchesAnyRule(CRISIS_MESSAGE_RULES, text) ||
    hasSeveralWarningSigns(text) ||
    sentences.some(speaksOfOwnDeath) ||
    sentences.some(sentence => matchesAnyRule(CRISIS_SENTENCE_RULES, sentence));
  if (!isCrisis) return undefined;
  return IMMINENCE_PHRASES.test(text) ? 'now' : 'today';
}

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
    (TREATMENT_PHRASES.test(text) && INDIRECT_DOSING_PHRASES.test(text))
  );
}

export function screenEnglish(foldedText: string): Screening {
  const text = standardiseEnglish(foldedText);
  const crisisUrgency = findCrisisUrgency(text);
  if (crisisUrgency) return { concern: 'crisis', urgency: crisisUrgency };
  const physicalUrgency = findPhysicalUrgency(text);
  if (physicalUrgency) return { concern: 'urgent', urgency: physicalUrgency };
  if (asksAboutDosing(text)) return { concern: 'dosing' };
  return { concern: DIAGNOSIS_PHRASES.test(text) ? 'diagnosis' : 'none' };
}
