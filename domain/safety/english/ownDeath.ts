import { defineSign } from '../phrasePattern';
import { CLAUSE_END } from './crisisTerms';

const OWN_DEATH = defineSign(
  `(?:i|me|ill) (?:[a-z]+ ){0,2}(?:die|died)|i ~ (?:be|am|was|were) dead${CLAUSE_END}|my (?:own )?death`,
  `(?:to|than|and|or) die${CLAUSE_END}|(?:than|about|of|but|except|by|to|for) (?:dying|death|being dead)${CLAUSE_END}`,
  'not (?:care|mind|bothered) (?:if|whether) i (?:survive|live|wake up|make it)(?= [.]| or)',
);

const OTHER_READINGS = defineSign(
  'scared|afraid|terrified|frightened|fears?|worr*|anxi*|panic*|nightmares?|risk',
  '(?:nearly|almost|could have|thought i|feel like|felt like|feels like) ~ (?:die|died|dead)',
  '(?:will|can|could|might|am|would) i ~ die',
);

/** The writer's own death counts as a crisis unless the sentence is a fear, a question or a near miss. */
export function speaksOfOwnDeath(sentence: string): boolean {
  return OWN_DEATH.test(sentence) && !OTHER_READINGS.test(sentence);
}
