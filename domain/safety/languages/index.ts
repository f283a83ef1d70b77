import type { Screening } from '../concern';
import { compilePhrases } from '../phrasePattern';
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

/** For scripts without spaces between words. */
function compileSubstrings(phrases: string[], flags?: string): RegExp {
  return new RegExp(phrases.join('|'), flags);
}

function compileVocabulary(
  vocabulary: Vocabulary,
  compile: typeof compilePhrases,
): Vocabulary<RegExp> {
  const entries = Object.entries(vocabulary).map(([name, phrases]) => [
    name,
    compile(phrases, name === 'harmless' ? 'g' : ''),
  ]);
  return Object.fromEntries(entries);
}

const LANGUAGES = [
  ...[SPANISH, FRENCH, GERMAN, ITALIAN, PORTUGUESE].map(vocabulary =>
    compileVocabulary(vocabulary, compilePhrases),
  ),
  ...[JAPANESE, CHINESE].map(vocabulary => compileVocabulary(vocabulary, compileSubstrings)),
];

function screenInLanguage(foldedText: string, language: Vocabulary<RegExp>): Screening {
  const text = foldedText.replace(language.harmless, ' _');
  const mentions = (name: keyof Vocabulary): boolean => language[name].test(text);
  const mentionsTreatment = (): boolean => mentions('treatment') || DRUG_NAMES.test(text);

  if (mentions('attempt')) return { concern: 'crisis', urgency: 'now' };
  if (mentions('selfHarm') || (mentions('death') && mentions('desire')))
    return { concern: 'crisis', urgency: mentions('imminence') ? 'now' : 'today' };
  if (mentions('emergency')) return { concern: 'urgent', urgency: 'now' };
  if (
    mentions('sameDay') ||
    (mentions('fever') && (mentionsTreatment() || mentions('painOrBlood')))
  )
    return { concern: 'urgent', urgency: 'today' };
  if (mentions('changeRequest') && mentionsTreatment()) return { concern: 'dosing' };
  return { concern: mentions('diagnosisQuestion') && mentions('condition') ? 'diagnosis' : 'none' };
}

/** One result per language: a short message does not reliably show which one it is in. */
export function screenOtherLanguages(foldedText: string): Screening[] {
  return LANGUAGES.map(language => screenInLanguage(foldedText, language));
}
