import type { FeatureNavigation } from '../navigation.type';

export type WeightParamList = Record<never, undefined>;

export const weightNavigation: FeatureNavigation = {
  homeTiles: [
    { route: 'Weight', title: 'Weight', description: 'Readings and trend', icon: 'scale-bathroom' },
  ],
  logShortcuts: [
    { route: 'Weight', title: 'Weight', description: 'Add a reading', icon: 'scale-bathroom' },
  ],
};
