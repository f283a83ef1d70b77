import type { FoodRating } from '../../records/kinds/food';
import type { FoodRule } from './rule.type';

export const RATING_SEVERITY: Record<FoodRating, number> = { safe: 0, caution: 1, avoid: 2 };

/** The ratings of a food that is not known exactly, for the people who must avoid many foods. */
export const RESTRICTED_CAUTION: FoodRule['ratings'] = {
  flare: 'caution',
  stricture: 'caution',
  lowResidue: 'caution',
  lowFodmap: 'caution',
  vegetarian: 'caution',
};

export function getStrictestRating(ratings: FoodRating[]): FoodRating {
  if (ratings.includes('avoid')) return 'avoid';
  return ratings.includes('caution') ? 'caution' : 'safe';
}

export function easeRating(rating: FoodRating): FoodRating {
  return rating === 'avoid' ? 'caution' : 'safe';
}
