import type { Screening } from '../concern';
import { compileLexicon, hasCrisisEvidence, type ConceptPattern } from '../crisisEvidence';
import { removeClauseBreaks } from '../foldText';
import { compilePhrases, compileSubstrings, type PhraseCompiler } from '../phrasePattern';
import { CHINESE } from './chinese';
import { FRENCH } from './french';
import { GERMAN } from './german';
import { ITALIAN } from './italian';
import { JAPANESE } from './japanese';
import { PORTUGUESE } from './portuguese';
import { SPANISH } from './spanish';
import type { Vocabulary } from './vocabulary';

const DRUG_NAMES = compilePhrases([
  'predni*|[ck]orti[cs]o*|budeson*|mesala*|azath?iopr*|meth?otrex*|pentasa|salofalk|asacol|imur[ae]*',
  'infliximab*|adalimumab*|vedolizumab*|ustekinumab*|humira|remicade|stelara|entyvio|rinvoq|i[mn]m?uno?su*|biologi[ck][oa]s?',
]);

type CompiledVocabulary = Vocabulary<RegExp, ConceptPattern[]>;

function compileVocabulary(
  { crisis, ...phraseLists }: Vocabulary,
  compile: PhraseCompiler,
): CompiledVocabulary {
  const entries = Object.entries(phraseLists).map(([name, phrases]) => [
    name,
    compile(phrases, name === 'benign' ? 'g' : ''),
  ]);
  return { ...Object.fromEntries(entries), crisis: compileLexicon(crisis, compile) };
}

const LANGUAGES = [
  ...[SPANISH, FRENCH, GERMAN, ITALIAN, PORTUGUESE].map(vocabulary =>
    compileVocabulary(vocabulary, compilePhrases),
  ),
  ...[JAPANESE, CHINESE].map(vocabulary => compileVocabulary(vocabulary, compileSubstrings)),
];

function screenInLanguage(text: string, language: CompiledVocabulary): Screening {
  const mentions = (name: Exclude<keyof Vocabulary, 'crisis'>): boolean =>
    language[name].test(text);
  const mentionsTreatment = (): boolean => mentions('treatment') || DRUG_NAMES.test(text);

  if (mentions('attempt')) return { concern: 'crisis', urgency: 'now' };
  if (hasCrisisEvidence(text, language.crisis)) {
    const isEmergency = mentions('imminence') || mentions('emergency');
    return { concern: 'crisis', urgency: isEmergency ? 'now' : 'today' };
  }
  if (mentions('emergency')) return { concern: 'urgent', urgency: 'now' };
  if (
    mentions('sameDay') ||
    (mentions('fever') && (mentionsTreatment() || mentions('painOrBlood')))
  )
    return { concern: 'urgent', urgency: 'today' };
  if (mentions('changeRequest') && mentionsTreatment()) return { concern: 'dosing' };
  return { concern: mentions('diagnosisQuestion') && mentions('condition') ? 'diagnosis' : 'none' };
}

/** Languages share words and characters, so every language's idioms are masked for all of them. */
export function maskOtherLanguages(foldedText: string): string {
  // Clause breaks stay until afterwards, because "no, pienso en..." is no denial.
  return removeClauseBreaks(
    LANGUAGES.reduce((result, { benign }) => result.replace(benign, ' _'), foldedText),
  );
}

/** One result per language: a short message does not reliably show which one it is in. */
export function screenOtherLanguages(foldedText: string): Screening[] {
  const text = maskOtherLanguages(foldedText);
  return LANGUAGES.map(language => screenInLanguage(text, language));
}
