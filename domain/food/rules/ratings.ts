import type { FoodRating } from '../../records/kinds/food';

export const RATING_SEVERITY: Record<FoodRating, number> = { safe: 0, caution: 1, avoid: 2 };

export function getStrictestRating(ratings: FoodRating[]): FoodRating {
  if (ratings.includes('avoid')) return 'avoid';
  return ratings.includes('caution') ? 'caution' : 'safe';
}

export function easeRating(rating: FoodRating): FoodRating {
  return rating === 'avoid' ? 'caution' : 'safe';
}
