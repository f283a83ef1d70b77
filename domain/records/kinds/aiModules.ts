import { z } from 'zod';
import {
  defineInteger,
  defineList,
  defineRequiredText,
  defineText,
  localDateSchema,
  localDateTimeSchema,
} from '../fields';
import type { KindDefinitions } from '../kindDefinition';

const paragraphsSchema = defineList(defineText(1000), 30);

const mealSchema = z.object({
  name: defineRequiredText(120),
  ingredients: defineList(defineRequiredText(80), 20),
});

const mealPlanSchema = z.object({
  at: localDateTimeSchema,
  likedFoods: defineList(defineRequiredText(80), 40),
  days: defineInteger(1, 7),
  content: defineList(z.object({ meals: defineList(mealSchema, 6) }), 7),
});

const reportSchema = z.object({
  at: localDateTimeSchema,
  fileKey: defineRequiredText(200),
  mimeType: z.enum(['application/pdf', 'image/jpeg', 'image/png']),
  sizeBytes: defineInteger(0, 15 * 1024 * 1024),
  extractedText: defineText(50_000),
  explanation: z
    .object({ tested: paragraphsSchema, outOfRange: paragraphsSchema, questions: paragraphsSchema })
    .optional(),
  status: z.enum(['uploading', 'reading', 'explaining', 'ready', 'failed']),
});

const travelGuideSchema = z.object({
  at: localDateTimeSchema,
  destination: defineRequiredText(120),
  startDate: localDateSchema,
  endDate: localDateSchema,
  content: z.object({
    bathroomAccess: paragraphsSchema,
    foodRisks: paragraphsSchema,
    medicationCarrying: paragraphsSchema,
    insuranceChecklist: paragraphsSchema,
  }),
});

const restaurantSchema = z.object({
  name: defineRequiredText(120),
  city: defineText(120),
  rating: defineInteger(1, 5).optional(),
  note: defineText(2000),
});

export const aiModuleKinds = {
  mealPlan: { schema: mealPlanSchema },
  report: { schema: reportSchema },
  travelGuide: { schema: travelGuideSchema },
  restaurant: { schema: restaurantSchema },
} satisfies KindDefinitions;
