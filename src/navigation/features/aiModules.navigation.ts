import type { MenuDish } from '../../../domain/contracts/aiModules';
import AssistantScreen from '../../screens/Chat/AssistantScreen';
import MealPlanScreen from '../../screens/MealPlan/MealPlanScreen';
import MealPlansScreen from '../../screens/MealPlan/MealPlansScreen';
import NewMealPlanScreen from '../../screens/MealPlan/NewMealPlanScreen';
import ReportScreen from '../../screens/Reports/ReportScreen';
import ReportsScreen from '../../screens/Reports/ReportsScreen';
import EditRestaurantScreen from '../../screens/Restaurants/EditRestaurantScreen';
import MenuResultScreen from '../../screens/Restaurants/MenuResultScreen';
import MenuScreen from '../../screens/Restaurants/MenuScreen';
import RestaurantSearchScreen from '../../screens/Restaurants/RestaurantSearchScreen';
import RestaurantsScreen from '../../screens/Restaurants/RestaurantsScreen';
import StaffScriptsScreen from '../../screens/Restaurants/StaffScriptsScreen';
import NewTravelGuideScreen from '../../screens/Travel/NewTravelGuideScreen';
import PhraseCardScreen from '../../screens/Travel/PhraseCardScreen';
import PhrasesScreen from '../../screens/Travel/PhrasesScreen';
import TravelGuideScreen from '../../screens/Travel/TravelGuideScreen';
import TravelScreen from '../../screens/Travel/TravelScreen';
import type { PhraseCard } from '../../types/phraseCard.type';
import type { FeatureNavigation } from '../navigation.type';

export type AiModulesParamList = {
  Assistant: { threadId: string } | undefined;
  MealPlans: undefined;
  NewMealPlan: undefined;
  MealPlan: { id: string };
  Reports: undefined;
  Report: { id: string; isCorrecting?: boolean };
  Travel: undefined;
  NewTravelGuide: undefined;
  TravelGuide: { id: string };
  Phrases: undefined;
  PhraseCard: PhraseCard;
  Restaurants: undefined;
  RestaurantSearch: undefined;
  EditRestaurant: { id: string } | undefined;
  Menu: undefined;
  MenuResult: { menuText: string; dishes: MenuDish[] };
  StaffScripts: undefined;
};

export const aiModulesNavigation: FeatureNavigation = {
  screens: {
    Assistant: AssistantScreen,
    MealPlans: MealPlansScreen,
    NewMealPlan: NewMealPlanScreen,
    MealPlan: MealPlanScreen,
    Reports: ReportsScreen,
    Report: ReportScreen,
    Travel: TravelScreen,
    NewTravelGuide: NewTravelGuideScreen,
    TravelGuide: TravelGuideScreen,
    Phrases: PhrasesScreen,
    PhraseCard: PhraseCardScreen,
    Restaurants: RestaurantsScreen,
    RestaurantSearch: RestaurantSearchScreen,
    EditRestaurant: EditRestaurantScreen,
    Menu: MenuScreen,
    MenuResult: MenuResultScreen,
    StaffScripts: StaffScriptsScreen,
  },
  homeTiles: [
    { route: 'Assistant', title: 'Assistant', description: 'Ask at any hour', icon: 'creation' },
    {
      route: 'MealPlans',
      title: 'Meal plans',
      description: 'From foods you like',
      icon: 'calendar-heart',
    },
    {
      route: 'Reports',
      title: 'Reports',
      description: 'Results in plain words',
      icon: 'file-document-outline',
    },
    { route: 'Travel', title: 'Travel', description: 'Guides and phrases', icon: 'airplane' },
    {
      route: 'Restaurants',
      title: 'Restaurants',
      description: 'Menus and places',
      icon: 'silverware-fork-knife',
    },
  ],
};
