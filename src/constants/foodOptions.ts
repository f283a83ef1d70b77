import type { FoodGroup } from '../../domain/food';
import type { FoodVerdict } from '../../domain/records/kinds/food';
import type { FlareStatus } from '../../domain/records/kinds/profile';
import type { Option } from '../types/option.type';

export const FOOD_VERDICT_OPTIONS: Option<FoodVerdict>[] = [
  { value: 'sitsWell', label: 'Sits well' },
  { value: 'unsure', label: 'Unsure' },
  { value: 'trigger', label: 'Trigger' },
];

export const FLARE_STATUS_PHRASES: Record<FlareStatus, string> = {
  remission: 'in remission',
  mild: 'with mild symptoms',
  flare: 'in a flare',
};

export const FOOD_GROUP_OPTIONS: Option<FoodGroup>[] = [
  { value: 'fruit', label: 'Fruit', icon: 'food-apple-outline' },
  { value: 'vegetables', label: 'Vegetables', icon: 'carrot' },
  { value: 'grains', label: 'Bread and grains', icon: 'bread-slice-outline' },
  { value: 'meat', label: 'Meat', icon: 'food-drumstick-outline' },
  { value: 'seafood', label: 'Fish', icon: 'fish' },
  { value: 'dairy', label: 'Dairy and eggs', icon: 'egg-outline' },
  { value: 'pulses', label: 'Beans and tofu', icon: 'seed-outline' },
  { value: 'nuts', label: 'Nuts and seeds', icon: 'peanut-outline' },
  { value: 'drinks', label: 'Drinks', icon: 'coffee-outline' },
  { value: 'snacks', label: 'Snacks', icon: 'pretzel' },
  { value: 'sweets', label: 'Sweet things', icon: 'cupcake' },
  { value: 'sauces', label: 'Sauces', icon: 'soy-sauce' },
  { value: 'seasonings', label: 'Oils and spices', icon: 'shaker-outline' },
  { value: 'everydayMeals', label: 'Everyday meals', icon: 'silverware-fork-knife' },
  { value: 'europeanMeals', label: 'European', icon: 'pasta' },
  { value: 'southAsianMeals', label: 'South Asian', icon: 'bowl-mix-outline' },
  { value: 'eastAsianMeals', label: 'East Asian', icon: 'noodles' },
  { value: 'latinMeals', label: 'Latin and Caribbean', icon: 'taco' },
  { value: 'middleEasternMeals', label: 'Middle Eastern and African', icon: 'pot-steam-outline' },
];
