import type { HealthContext } from '../contracts/food';
import type { FoodRating, MyFood } from '../records/kinds/food';

export interface FoodContext extends HealthContext {
  myFoods?: Pick<MyFood, 'name' | 'verdict'>[];
}

export interface RatedIngredient {
  name: string;
  rating: FoodRating;
  isOptional: boolean;
}

export interface RatedItem {
  /** The name with its preparation, which is also its name in My foods. */
  label: string;
  rating: FoodRating;
  /** Empty unless the item is a mixed dish. */
  ingredients: RatedIngredient[];
  /** True for an ingredient that the model assumed. */
  isAssumed: boolean;
  /** True when an unknown word beside the food may change what it is. */
  isUncertain: boolean;
  /** The catalogue name. */
  foodName: string;
}

export interface FoodEstimate {
  rating: FoodRating | 'unknown';
  /** Most serious first. */
  reasons: string[];
  tip: string;
  gentlerTips: string[];
  guidance: string[];
  items: RatedItem[];
  recognised: string[];
  unrecognised: string[];
  excluded: string[];
  corrections: { typed: string; name: string }[];
  /** Profile entries that the user should reword. */
  unclearAllergies: string[];
}
