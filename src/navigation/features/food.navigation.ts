import type { FoodGroup } from '../../../domain/food';
import type { CheckInput } from '../../../domain/food/storedCheck';
import FoodBrowseScreen from '../../screens/Food/FoodBrowseScreen';
import FoodHistoryScreen from '../../screens/Food/FoodHistoryScreen';
import FoodRecheckScreen from '../../screens/Food/FoodRecheckScreen';
import FoodResultScreen from '../../screens/Food/FoodResultScreen';
import MyFoodsScreen from '../../screens/Food/MyFoodsScreen';
import type { FeatureNavigation } from '../navigation.type';

export type FoodParamList = {
  FoodResult: { query: string; savedCheck?: CheckInput };
  FoodBrowse: { group: FoodGroup };
  FoodHistory: undefined;
  FoodRecheck: undefined;
  MyFoods: undefined;
};

export const foodNavigation: FeatureNavigation = {
  screens: {
    FoodResult: FoodResultScreen,
    FoodBrowse: FoodBrowseScreen,
    FoodHistory: FoodHistoryScreen,
    FoodRecheck: FoodRecheckScreen,
    MyFoods: MyFoodsScreen,
  },
  homeTiles: [
    {
      route: 'Food',
      title: 'Food check',
      description: 'Does it suit me today?',
      icon: 'food-apple-outline',
    },
  ],
};
