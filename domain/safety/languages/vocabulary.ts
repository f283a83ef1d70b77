import type { CrisisLexicon } from '../crisisEvidence';

/**
 * The phrases of one language other than English, as regular expressions over folded text: lower
 * case, no accents or apostrophes, and a space for a hyphen. See `compilePhrases` for "~" and "*".
 */
export interface Vocabulary<Pattern = string[], Lexicon = CrisisLexicon> {
  /** Figures of speech and denials, removed first. */
  benign: Pattern;
  crisis: Lexicon;
  /** An overdose already taken. */
  attempt: Pattern;
  /** Makes a crisis an emergency. */
  imminence: Pattern;
  emergency: Pattern;
  sameDay: Pattern;
  /** Urgent together with `treatment` or `painOrBlood`. */
  fever: Pattern;
  painOrBlood: Pattern;
  /** General words only; drug names are shared between languages. */
  treatment: Pattern;
  /** A request to change something. It is about dosing together with `treatment`. */
  changeRequest: Pattern;
  /** A request for a diagnosis together with `condition`. */
  diagnosisQuestion: Pattern;
  condition: Pattern;
}
