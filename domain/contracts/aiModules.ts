import { z } from 'zod';
import { defineList, defineRequiredText, defineText } from '../records/fields';
import {
  mealPlanSchema,
  reportExplanationSchema,
  reportReviewSchema,
  restaurantSchema,
  travelGuideSchema,
} from '../records/kinds/aiModules';
import { foodKinds } from '../records/kinds/food';
import { coordinatesSchema } from '../restaurants/coordinates';
import { tripSchema } from '../travel/trip';
import type { Contract } from './contract';
import { healthContextSchema } from './food';

export const MAX_MENU_LENGTH = 4000;
export const MAX_MENU_DISH_COUNT = 30;
export const MAX_RESTAURANT_SUGGESTION_COUNT = 6;

const myFoodsSchema = defineList(foodKinds.myFood.schema.pick({ name: true, verdict: true }), 5000);

export const createMealPlanContract = {
  name: 'createMealPlan',
  request: mealPlanSchema
    .pick({ likedFoods: true, days: true })
    .extend({ context: healthContextSchema.extend({ myFoods: myFoodsSchema.optional() }) }),
  response: mealPlanSchema.pick({ content: true }),
} satisfies Contract;

export const explainReportContract = {
  name: 'explainReport',
  request: z.object({
    text: reportReviewSchema.shape.extractedText,
    diagnosis: healthContextSchema.shape.diagnosis,
  }),
  response: reportExplanationSchema,
} satisfies Contract;

export const createTravelGuideContract = {
  name: 'createTravelGuide',
  request: z.object({ trip: tripSchema, context: healthContextSchema }),
  response: travelGuideSchema.shape.content,
} satisfies Contract;

const citySchema = defineRequiredText(120, 'Enter a city.');

export const suggestRestaurantsContract = {
  name: 'suggestRestaurants',
  request: z.object({
    location: z.union([citySchema, coordinatesSchema]),
    context: healthContextSchema.omit({ medications: true }),
  }),
  response: z.object({
    city: citySchema,
    suggestions: defineList(
      z.object({ name: restaurantSchema.shape.name, reason: defineRequiredText(400) }),
      MAX_RESTAURANT_SUGGESTION_COUNT,
    ),
  }),
} satisfies Contract;

const menuDishSchema = z.object({
  name: defineRequiredText(200),
  ingredients: defineList(defineText(120), 500),
  /** The words of the printed description that the food catalogue does not know. */
  unknownText: defineText(2 * MAX_MENU_LENGTH),
});

export type MenuDish = z.infer<typeof menuDishSchema>;

/** The phone rates the dishes, so the request holds no health data. */
export const analyseMenuContract = {
  name: 'analyseMenu',
  request: z.object({
    text: defineRequiredText(MAX_MENU_LENGTH, 'Paste or photograph a menu first.'),
  }),
  response: z.object({ dishes: defineList(menuDishSchema, MAX_MENU_DISH_COUNT) }),
} satisfies Contract;
