import { splitSentences } from './foldText';
import type { PhraseCompiler } from './phrasePattern';

const CRISIS_THRESHOLD = 6;
const SIGN_WEIGHT = 5;
const QUALIFIER_WEIGHT = 2;
const PASSAGE_SENTENCE_COUNTS = [1, 2, 3, 4];

/** In matching order. A matched phrase is removed, so each word counts towards one concept. */
const WEIGHT_BY_CONCEPT = {
  // A crisis in any context.
  explicit: 12,
  // A crisis unless the passage has an everyday topic.
  indirect: 7,
  // Warning signs, which need a second sign or a qualifier.
  death: SIGN_WEIGHT,
  absence: SIGN_WEIGHT,
  burden: SIGN_WEIGHT,
  despair: SIGN_WEIGHT,
  farewell: SIGN_WEIGHT,
  lastWords: SIGN_WEIGHT,
  arrangements: SIGN_WEIGHT,
  divestment: SIGN_WEIGHT,
  means: SIGN_WEIGHT,
  injury: SIGN_WEIGHT,
  unnamedAct: SIGN_WEIGHT,
  // Qualifiers, which count only beside a warning sign.
  finality: QUALIFIER_WEIGHT,
  intent: QUALIFIER_WEIGHT,
  timing: QUALIFIER_WEIGHT,
  relief: QUALIFIER_WEIGHT,
  concealment: QUALIFIER_WEIGHT,
  distress: QUALIFIER_WEIGHT,
  caregiverAlarm: QUALIFIER_WEIGHT,
  // Food, travel, errands and the like give an ambiguous phrase its literal sense.
  everydayTopic: -4,
};

type Concept = keyof typeof WEIGHT_BY_CONCEPT;
type Evidence = { concept: Concept; phrase: string };

/** The phrases that express each concept in one language. */
export type CrisisLexicon = Partial<Record<Concept, string[]>>;
export type ConceptPattern = { concept: Concept; pattern: RegExp };

export function compileLexicon(lexicon: CrisisLexicon, compile: PhraseCompiler): ConceptPattern[] {
  return (Object.keys(WEIGHT_BY_CONCEPT) as Concept[]).flatMap(concept =>
    (lexicon[concept] ?? []).map(phrase => ({ concept, pattern: compile([phrase], 'g') })),
  );
}

function findEvidence(sentence: string, patterns: ConceptPattern[]): Evidence[] {
  const evidence: Evidence[] = [];
  let unmatchedText = sentence;
  for (const { concept, pattern } of patterns) {
    unmatchedText = unmatchedText.replace(pattern, phrase => {
      evidence.push({ concept, phrase });
      return ' _';
    });
  }
  return evidence;
}

function scorePassage(evidenceBySentence: Evidence[][]): number {
  const evidence = evidenceBySentence.flat();
  const concepts = new Set(evidence.map(({ concept }) => concept));
  const weights = [...concepts].map(concept => WEIGHT_BY_CONCEPT[concept]);
  if (!weights.some(weight => weight >= SIGN_WEIGHT)) return 0;

  // A second wording of a warning sign corroborates the first, even within one concept.
  const signs = evidence.filter(({ concept }) => WEIGHT_BY_CONCEPT[concept] === SIGN_WEIGHT);
  const isCorroborated = signs.some(({ phrase }) => phrase !== signs[0].phrase);
  return weights.reduce((sum, weight) => sum + weight, isCorroborated ? QUALIFIER_WEIGHT : 0);
}

/** True when the evidence in one to four consecutive sentences reaches the crisis threshold. */
export function hasCrisisEvidence(text: string, patterns: ConceptPattern[]): boolean {
  const evidenceBySentence = splitSentences(text).map(sentence => findEvidence(sentence, patterns));
  return evidenceBySentence.some(
    (evidence, startIndex) =>
      evidence.length > 0 &&
      PASSAGE_SENTENCE_COUNTS.some(sentenceCount => {
        const passage = evidenceBySentence.slice(startIndex, startIndex + sentenceCount);
        return scorePassage(passage) >= CRISIS_THRESHOLD;
      }),
  );
}
