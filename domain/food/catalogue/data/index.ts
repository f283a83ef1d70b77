import type { CatalogueSection, FoodGroup } from '../food.type';
import { AFRICAN_MEALS } from './africanMeals';
import { ALCOHOLIC_DRINKS } from './alcoholicDrinks';
import { BAKES } from './bakes';
import { CARIBBEAN_MEALS } from './caribbeanMeals';
import { CHINESE_MEALS } from './chineseMeals';
import { DAIRY } from './dairy';
import { DESSERTS } from './desserts';
import { DRINKS } from './drinks';
import { EUROPEAN_MEALS } from './europeanMeals';
import { EVERYDAY_MEALS } from './everydayMeals';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { HAZARDS } from './hazards';
import { ITALIAN_MEALS } from './italianMeals';
import { JAPANESE_MEALS } from './japaneseMeals';
import { KOREAN_MEALS } from './koreanMeals';
import { LATIN_MEALS } from './latinMeals';
import { MEAT } from './meat';
import { MIDDLE_EASTERN_MEALS } from './middleEasternMeals';
import { NUTS } from './nuts';
import { PULSES } from './pulses';
import { REGIONAL_DRINKS } from './regionalDrinks';
import { REGIONAL_SAUCES } from './regionalSauces';
import { SANDWICHES } from './sandwiches';
import { SAUCES } from './sauces';
import { SEAFOOD } from './seafood';
import { SEASONINGS } from './seasonings';
import { SNACKS } from './snacks';
import { SOUPS } from './soups';
import { SOUTH_ASIAN_MEALS } from './southAsianMeals';
import { SOUTH_ASIAN_SNACKS } from './southAsianSnacks';
import { SOUTH_EAST_ASIAN_MEALS } from './southEastAsianMeals';
import { SUPPLEMENTS } from './supplements';
import { SWEETS } from './sweets';
import { VEGETABLES } from './vegetables';

export const CATALOGUE_SECTIONS: Record<FoodGroup, CatalogueSection[]> = {
  fruit: FRUIT,
  vegetables: VEGETABLES,
  grains: GRAINS,
  meat: MEAT,
  seafood: SEAFOOD,
  dairy: DAIRY,
  pulses: PULSES,
  nuts: NUTS,
  drinks: [...DRINKS, ...REGIONAL_DRINKS, ...ALCOHOLIC_DRINKS],
  snacks: SNACKS,
  sweets: [...BAKES, ...DESSERTS, ...SWEETS],
  sauces: [...SAUCES, ...REGIONAL_SAUCES],
  seasonings: SEASONINGS,
  supplements: SUPPLEMENTS,
  everydayMeals: [...SANDWICHES, ...SOUPS, ...EVERYDAY_MEALS],
  europeanMeals: [...ITALIAN_MEALS, ...EUROPEAN_MEALS],
  latinMeals: [...LATIN_MEALS, ...CARIBBEAN_MEALS],
  southAsianMeals: [...SOUTH_ASIAN_MEALS, ...SOUTH_ASIAN_SNACKS],
  eastAsianMeals: [...CHINESE_MEALS, ...JAPANESE_MEALS, ...KOREAN_MEALS, ...SOUTH_EAST_ASIAN_MEALS],
  middleEasternMeals: [...MIDDLE_EASTERN_MEALS, ...AFRICAN_MEALS],
  hazards: HAZARDS,
};
