import type { FeatureNavigation } from '../navigation.type';

export type MindParamList = Record<never, undefined>;

export const mindNavigation: FeatureNavigation = {
  homeTiles: [
    {
      route: 'Mind',
      title: 'Mind',
      description: 'Help for hard moments',
      icon: 'head-heart-outline',
    },
  ],
};
