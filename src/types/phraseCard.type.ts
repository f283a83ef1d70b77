/** Text to show to another person: a travel phrase or a script for restaurant staff. */
export interface PhraseCard {
  title: string;
  text: string;
  /** The BCP 47 tag of `text`, when it is not English. */
  language?: string;
  pronunciation?: string;
  english?: string;
}
