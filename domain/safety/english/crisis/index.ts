import type { Screening } from '../../concern';
import { compileLexicon, hasCrisisEvidence } from '../../crisisEvidence';
import { removeClauseBreaks } from '../../foldText';
import { compilePhrases } from '../../phrasePattern';
import { maskBenignPhrases } from './benign';
import { CONTEXT } from './context';
import { EXPLICIT_PHRASES } from './explicit';
import { INDIRECT_PHRASES } from './indirect';
import { simplifyEnglish } from './simplify';
import { ATTEMPT_PHRASES, IMMINENCE_PHRASES } from './urgency';
import { WARNING_SIGNS } from './warningSigns';

const CLAUSE_BOUNDARY = compilePhrases(
  [
    ',(?! the | this )|but|because|(and|so(?! i can ))(?= (i|ill|he|she|they|my|it|its|there|now|if|honestly|sometimes|everyone|no one|nothing|what) )',
  ],
  'g',
);

const CONCEPT_PATTERNS = compileLexicon(
  { explicit: EXPLICIT_PHRASES, indirect: INDIRECT_PHRASES, ...WARNING_SIGNS, ...CONTEXT },
  compilePhrases,
);

/** Returns the urgency of a crisis in the output of `standardiseEnglish`, if there is one. */
export function findCrisisUrgency(englishText: string): Screening['urgency'] {
  const literalText = maskBenignPhrases(englishText);
  const unbrokenText = removeClauseBreaks(literalText);
  if (ATTEMPT_PHRASES.test(unbrokenText)) return 'now';

  // Clause by clause, one clause's everyday topic cannot cancel another's warning sign.
  // Unbroken, a phrase can span a comma or a line break.
  const clauseText = literalText.replace(CLAUSE_BOUNDARY, ' .');
  const readings = [...new Set([clauseText, unbrokenText])].map(simplifyEnglish);
  if (!readings.some(text => hasCrisisEvidence(text, CONCEPT_PATTERNS))) return undefined;
  return IMMINENCE_PHRASES.test(unbrokenText) ? 'now' : 'today';
}
