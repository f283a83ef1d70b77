import { z } from 'zod';
import { defineList, defineText } from '../records/fields';
import { foodKinds, foodQuerySchema } from '../records/kinds/food';
import { profileSchema } from '../records/kinds/profile';
import type { Contract } from './contract';

/** What food rules and AI prompts know about a person. It holds no name or contact detail. */
export const healthContextSchema = profileSchema
  .pick({
    diagnosis: true,
    flareStatus: true,
    dietType: true,
    allergies: true,
    gutFactors: true,
    isPregnant: true,
  })
  .extend({ medications: defineList(defineText(120), 100) });

export type HealthContext = z.infer<typeof healthContextSchema>;

export const rateFoodContract = {
  name: 'rateFood',
  request: z.object({ query: foodQuerySchema, context: healthContextSchema }),
  response: foodKinds.foodCheck.schema
    .pick({ rating: true, reasons: true, tip: true, opinion: true })
    .extend({ disclaimer: z.string() }),
} satisfies Contract;
