import type { FeatureNavigation } from '../navigation.type';

export type FoodParamList = Record<never, undefined>;

export const foodNavigation: FeatureNavigation = {
  homeTiles: [
    {
      route: 'Food',
      title: 'Food check',
      description: 'Does it suit me today?',
      icon: 'food-apple-outline',
    },
  ],
};
