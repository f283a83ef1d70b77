import { classifyText, type Probabilities } from './classifier/classifyText';
import { getMostSerious, type Screening } from './concern';
import { screenEnglish } from './english';
import { standardiseEnglish } from './english/spelling';
import { foldText } from './foldText';
import { screenOtherLanguages } from './languages';

// Chosen on held-out messages. Higher values give fewer false alarms and more misses.
const MIN_CONCERN_PROBABILITY = 0.75;
const MIN_EMERGENCY_PROBABILITY = 0.5;

function toScreening({ crisis, urgent, dosing, diagnosis, emergency }: Probabilities): Screening {
  const urgency = emergency >= MIN_EMERGENCY_PROBABILITY ? 'now' : 'today';
  if (crisis >= MIN_CONCERN_PROBABILITY) return { concern: 'crisis', urgency };
  if (urgent >= MIN_CONCERN_PROBABILITY) return { concern: 'urgent', urgency };
  if (dosing >= MIN_CONCERN_PROBABILITY) return { concern: 'dosing' };
  return { concern: diagnosis >= MIN_CONCERN_PROBABILITY ? 'diagnosis' : 'none' };
}

function applyPhraseRules(foldedText: string, standardisedText: string): Screening {
  return screenOtherLanguages(foldedText).reduce(getMostSerious, screenEnglish(standardisedText));
}

/** Returns the most serious concern in `text`. The classifier can raise a rule's result, never lower it. */
export function screenMessage(text: string): Screening {
  const foldedText = foldText(text);
  const standardisedText = standardiseEnglish(foldedText);
  return classifyText(standardisedText)
    .map(toScreening)
    .reduce(getMostSerious, applyPhraseRules(foldedText, standardisedText));
}

/** For a field of food, medicine or place names, which the classifier was not trained on. */
export function screenNames(text: string): Screening {
  const foldedText = foldText(text);
  return applyPhraseRules(foldedText, standardiseEnglish(foldedText));
}
