import type { ReactElement } from 'react';
import type { FoodRating } from '../../domain/records/kinds/food';
import Badge, { type BadgeProps } from './Badge';

export const RATING_BADGES: Record<FoodRating | 'unknown', BadgeProps> = {
  safe: { label: 'Safe', tone: 'safe', icon: 'check-circle' },
  caution: { label: 'Caution', tone: 'caution', icon: 'alert' },
  avoid: { label: 'Avoid', tone: 'danger', icon: 'close-octagon' },
  unknown: { label: 'Not rated', tone: 'neutral', icon: 'help-circle' },
};

export default function RatingBadge({
  rating,
  isLarge,
}: {
  rating: FoodRating | 'unknown';
  isLarge?: boolean;
}): ReactElement {
  return <Badge {...RATING_BADGES[rating]} isLarge={isLarge} />;
}
