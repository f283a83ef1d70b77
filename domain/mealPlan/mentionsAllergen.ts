import { estimateFood } from '../food';
import { GUIDANCE } from '../food/rules/guidance';

/** True when `text` names a food that matches `allergies`, or a dish whose usual recipe has one. */
export function mentionsAllergen(text: string, allergies: string[]): boolean {
  const { rating, guidance } = estimateFood(text, {
    diagnosis: 'unspecified',
    flareStatus: 'remission',
    dietType: 'none',
    gutFactors: [],
    medications: [],
    allergies,
  });
  return rating === 'avoid' && guidance.includes(GUIDANCE.allergen);
}
