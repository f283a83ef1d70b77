import type { CatalogueSection, FoodGroup } from '../food.type';
import { DAIRY } from './dairy';
import { DRINKS } from './drinks';
import { EAST_ASIAN_MEALS } from './eastAsianMeals';
import { EUROPEAN_MEALS } from './europeanMeals';
import { EVERYDAY_MEALS } from './everydayMeals';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { HAZARDS } from './hazards';
import { LATIN_MEALS } from './latinMeals';
import { MEAT } from './meat';
import { MIDDLE_EASTERN_MEALS } from './middleEasternMeals';
import { NUTS } from './nuts';
import { PULSES } from './pulses';
import { SAUCES } from './sauces';
import { SEAFOOD } from './seafood';
import { SEASONINGS } from './seasonings';
import { SNACKS } from './snacks';
import { SOUTH_ASIAN_MEALS } from './southAsianMeals';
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
  drinks: DRINKS,
  snacks: SNACKS,
  sweets: SWEETS,
  sauces: SAUCES,
  seasonings: SEASONINGS,
  supplements: SUPPLEMENTS,
  everydayMeals: EVERYDAY_MEALS,
  europeanMeals: EUROPEAN_MEALS,
  latinMeals: LATIN_MEALS,
  southAsianMeals: SOUTH_ASIAN_MEALS,
  eastAsianMeals: EAST_ASIAN_MEALS,
  middleEasternMeals: MIDDLE_EASTERN_MEALS,
  hazards: HAZARDS,
};
