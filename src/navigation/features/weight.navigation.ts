import WeightEntryScreen from '../../screens/Weight/WeightEntryScreen';
import WeightImportScreen from '../../screens/Weight/WeightImportScreen';
import WeightOptionsScreen from '../../screens/Weight/WeightOptionsScreen';
import WeightRangeScreen from '../../screens/Weight/WeightRangeScreen';
import type { FeatureNavigation } from '../navigation.type';

export type WeightParamList = {
  /** Without an id, it adds a reading. */
  WeightEntry: { id: string } | undefined;
  WeightOptions: undefined;
  WeightRange: undefined;
  WeightImport: undefined;
};

export const weightNavigation: FeatureNavigation = {
  screens: {
    WeightEntry: WeightEntryScreen,
    WeightOptions: WeightOptionsScreen,
    WeightRange: WeightRangeScreen,
    WeightImport: WeightImportScreen,
  },
  homeTiles: [
    { route: 'Weight', title: 'Weight', description: 'Readings and trend', icon: 'scale-bathroom' },
  ],
  logShortcuts: [
    { route: 'WeightEntry', title: 'Weight', description: 'Add a reading', icon: 'scale-bathroom' },
  ],
};
