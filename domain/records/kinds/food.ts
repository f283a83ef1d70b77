import { z } from 'zod';
import {
  defineList,
  defineRequiredText,
  defineText,
  localDateSchema,
  localDateTimeSchema,
} from '../fields';
import type { KindDefinitions } from '../kindDefinition';
import { flareStatusSchema } from './profile';

export const MAX_REASON_LENGTH = 400;
export const MAX_REASON_COUNT = 20;
export const MAX_MODEL_REASON_COUNT = 3;

export const foodRatingSchema = z.enum(['safe', 'caution', 'avoid']);
export const foodQuerySchema = defineRequiredText(500, 'Type a food or a meal first.');
const reasonSchema = defineText(MAX_REASON_LENGTH);

/** The model's own answer, before the rules are applied to it. Never display it directly. */
const modelOpinionSchema = z.object({
  rating: foodRatingSchema,
  reasons: defineList(reasonSchema, MAX_MODEL_REASON_COUNT),
  tip: reasonSchema,
  ingredients: defineList(defineText(120), 60),
});

const foodCheckSchema = z.object({
  at: localDateTimeSchema,
  query: foodQuerySchema,
  /** The rating at the time of the check. `estimateCheck` gives the current one. */
  rating: foodRatingSchema,
  reasons: defineList(reasonSchema, MAX_REASON_COUNT),
  tip: reasonSchema,
  flareStatusAtCheck: flareStatusSchema,
  source: z.enum(['offlineEstimate', 'ai']),
  /** A hash of the diagnosis, diet, allergies, gut factors and medicines at the time. */
  profileHash: defineText(64).optional(),
  opinion: modelOpinionSchema.optional(),
});

const myFoodSchema = z.object({
  name: foodQuerySchema,
  verdict: z.enum(['sitsWell', 'unsure', 'trigger']),
  notedOn: localDateSchema,
  flareStatus: flareStatusSchema,
});

export const foodKinds = {
  foodCheck: { schema: foodCheckSchema },
  myFood: { schema: myFoodSchema },
  foodFavourite: { schema: z.object({ query: foodQuerySchema }) },
  foodSettings: { schema: z.object({ recheckedStatusKey: defineText(220).optional() }) },
} satisfies KindDefinitions;

export type FoodRating = z.infer<typeof foodRatingSchema>;
export type FoodCheck = z.infer<typeof foodCheckSchema>;
export type ModelOpinion = z.infer<typeof modelOpinionSchema>;
export type MyFood = z.infer<typeof myFoodSchema>;
export type FoodVerdict = MyFood['verdict'];
