import { z } from 'zod';
import { defineList, defineRequiredText, defineText, localDateTimeSchema } from '../fields';
import type { KindDefinitions } from '../kindDefinition';
import { flareStatusSchema } from './profile';

export const foodRatingSchema = z.enum(['safe', 'caution', 'avoid']);
export const foodQuerySchema = defineRequiredText(500, 'Type a food or a meal first.');

const foodCheckSchema = z.object({
  at: localDateTimeSchema,
  query: foodQuerySchema,
  rating: foodRatingSchema,
  reasons: defineList(defineText(400), 20),
  tip: defineText(400),
  flareStatusAtCheck: flareStatusSchema,
  source: z.enum(['offlineEstimate', 'ai']),
});

export const foodKinds = {
  foodCheck: { schema: foodCheckSchema },
} satisfies KindDefinitions;

export type FoodRating = z.infer<typeof foodRatingSchema>;
