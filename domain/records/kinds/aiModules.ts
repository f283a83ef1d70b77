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

export const MAX_PLAN_DAY_COUNT = 7;
export const MAX_REPORT_TEXT_LENGTH = 50_000;
export const MAX_REPORT_TITLE_LENGTH = 80;

const paragraphSchema = defineRequiredText(600);
const paragraphsSchema = defineList(paragraphSchema, 30);

export const mealSlotSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack']);

const mealSchema = z.object({
  slot: mealSlotSchema,
  name: defineRequiredText(120),
  ingredients: defineList(defineRequiredText(80), 20),
});

export const mealPlanSchema = z.object({
  at: localDateTimeSchema,
  likedFoods: defineList(defineRequiredText(80), 40).min(1, 'Add at least one food.'),
  days: defineInteger(1, MAX_PLAN_DAY_COUNT),
  content: defineList(
    z.object({ meals: defineList(mealSchema, mealSlotSchema.options.length) }),
    MAX_PLAN_DAY_COUNT,
  ),
});

export const reportExplanationSchema = z.object({
  tested: paragraphsSchema,
  /** What the out-of-range values mean. `findLabValues` alone decides which values those are. */
  meanings: defineList(z.object({ name: defineRequiredText(200), meaning: paragraphSchema }), 60),
  /** Abnormal findings that the report states in words. */
  findings: paragraphsSchema,
  questions: paragraphsSchema,
});

const reportSchema = z.object({
  at: localDateTimeSchema,
  title: defineRequiredText(MAX_REPORT_TITLE_LENGTH, 'Give the report a name.'),
  fileKey: defineRequiredText(200),
  mimeType: z.enum(['application/pdf', 'image/jpeg', 'image/png']),
  sizeBytes: defineInteger(0, 15 * 1024 * 1024),
  extractedText: defineText(MAX_REPORT_TEXT_LENGTH),
  explanation: reportExplanationSchema.optional(),
  /** In `review`, the text has been read and waits for the user to check and send it. */
  status: z.enum(['reading', 'review', 'explaining', 'ready', 'failed']),
  /** Display text for the status `failed`. */
  failure: defineText(300).optional(),
});

export const reportReviewSchema = z.object({
  title: reportSchema.shape.title,
  extractedText: reportSchema.shape.extractedText.min(1, 'There is no text to explain.'),
});

export const travelGuideSchema = z.object({
  at: localDateTimeSchema,
  destination: defineRequiredText(120, 'Enter a city or country.'),
  startDate: localDateSchema,
  endDate: localDateSchema,
  content: z.object({
    bathroomAccess: paragraphsSchema,
    foodRisks: paragraphsSchema,
    medicationCarrying: paragraphsSchema,
    insuranceChecklist: paragraphsSchema,
  }),
});

export const restaurantSchema = z.object({
  name: defineRequiredText(120, "Enter the restaurant's name."),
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

export type Meal = z.infer<typeof mealSchema>;
export type MealPlan = z.infer<typeof mealPlanSchema>;
export type Report = z.infer<typeof reportSchema>;
export type ReportReview = z.infer<typeof reportReviewSchema>;
export type ReportExplanation = z.infer<typeof reportExplanationSchema>;
export type TravelGuide = z.infer<typeof travelGuideSchema>;
