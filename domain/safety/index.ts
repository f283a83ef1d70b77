import { getMostSerious, type Screening } from './concern';
import { screenEnglish } from './english';
import { foldText } from './foldText';
import { screenOtherLanguages } from './languages';

/** Returns the most serious concern in `text`. The phone and the server both run it. */
export function screenMessage(text: string): Screening {
  const foldedText = foldText(text);
  return screenOtherLanguages(foldedText).reduce(getMostSerious, screenEnglish(foldedText));
}
