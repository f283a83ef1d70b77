import { z } from 'zod';
import { screeningSchema } from '../../safety/concern';
import {
  defineInteger,
  defineList,
  defineRequiredText,
  defineText,
  localDateTimeSchema,
  phoneSchema,
  recordIdSchema,
  timeOfDaySchema,
} from '../fields';
import type { KindDefinitions } from '../kindDefinition';
import { flareStatusSchema } from './profile';

export const MAX_THREAD_TITLE_LENGTH = 120;
const MAX_THOUGHT_TEXT_LENGTH = 2000;
export const MAX_PLAN_CONTACT_COUNT = 5;

export const chatModeSchema = z.enum(['general', 'reframing']);

const chatThreadSchema = z.object({
  at: localDateTimeSchema,
  mode: chatModeSchema,
  title: defineRequiredText(MAX_THREAD_TITLE_LENGTH),
});

export const chatTurnSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: defineRequiredText(8000),
  /** Set on an assistant turn; it decides which help is offered beneath the text. */
  screening: screeningSchema.optional(),
});

const chatMessageSchema = chatTurnSchema.extend({
  at: localDateTimeSchema,
  threadId: recordIdSchema,
});

const feelingSchema = z.enum(
  ['anxious', 'sad', 'ashamed', 'angry', 'guilty', 'lonely', 'overwhelmed', 'hopeless'],
  'Choose the closest one.',
);

export const thinkingTrapSchema = z.enum([
  'allOrNothing',
  'catastrophising',
  'fortuneTelling',
  'mindReading',
  'overgeneralising',
  'labelling',
  'selfBlame',
  'otherBlame',
  'shoulds',
  'emotionalReasoning',
  'magnifying',
  'minimising',
]);

const thoughtTextSchema = defineText(MAX_THOUGHT_TEXT_LENGTH);

export const thoughtRecordSchema = z.object({
  at: localDateTimeSchema,
  situation: defineRequiredText(MAX_THOUGHT_TEXT_LENGTH, 'A few words are enough.'),
  feeling: feelingSchema,
  strengthBefore: defineInteger(0, 100),
  thought: defineRequiredText(MAX_THOUGHT_TEXT_LENGTH, 'Write the thought as it came to you.'),
  traps: defineList(thinkingTrapSchema, thinkingTrapSchema.options.length),
  evidenceFor: thoughtTextSchema,
  evidenceAgainst: thoughtTextSchema,
  balancedThought: defineRequiredText(MAX_THOUGHT_TEXT_LENGTH, 'One sentence is enough.'),
  strengthAfter: defineInteger(0, 100),
});

export const customPatternSchema = z.object({
  inhale: defineInteger(2, 10),
  holdFull: defineInteger(0, 10),
  exhale: defineInteger(2, 12),
  holdEmpty: defineInteger(0, 10),
});

const breathingExerciseSchema = z.enum(['belly', 'box', 'fourSevenEight', 'custom', 'urgency']);

const breathingSessionSchema = z.object({
  at: localDateTimeSchema,
  exercise: breathingExerciseSchema,
  durationSeconds: defineInteger(1, 600),
  calmBefore: defineInteger(1, 5).optional(),
  calmAfter: defineInteger(1, 5).optional(),
});

export const customAffirmationSchema = z.object({
  text: defineRequiredText(240, 'Write a few words first.'),
});

const moodSchema = z.enum(['good', 'tired', 'anxious', 'low', 'ashamed', 'unsafe']);

const moodCheckInSchema = z.object({
  at: localDateTimeSchema,
  mood: moodSchema,
  flareStatus: flareStatusSchema,
});

const planContactSchema = z.object({
  name: defineRequiredText(80, 'Add a name for each number.'),
  phone: phoneSchema,
});

const planTextSchema = defineText(2000);
const planContactsSchema = defineList(planContactSchema, MAX_PLAN_CONTACT_COUNT);

export const safetyPlanSchema = z
  .object({
    warningSigns: planTextSchema,
    ownStrategies: planTextSchema,
    distractions: planTextSchema,
    supporters: planContactsSchema,
    professionals: planContactsSchema,
    saferSurroundings: planTextSchema,
  })
  .partial();

const idListSchema = defineList(recordIdSchema, 300);

const mindSettingsSchema = z
  .object({
    breathingExercise: breathingExerciseSchema,
    breathingMinutes: defineInteger(1, 10),
    customPattern: customPatternSchema,
    isEasingEnabled: z.boolean(),
    areHapticsEnabled: z.boolean(),
    affirmationReminderTime: timeOfDaySchema,
    favouriteAffirmationIds: idListSchema,
    hiddenAffirmationIds: idListSchema,
    pinnedThoughtIds: idListSchema,
  })
  .partial();

// No kind here has `caregiverAccess`: the mind tools are never shared.
export const mindKinds = {
  chatThread: { schema: chatThreadSchema, partitionField: 'mode' },
  chatMessage: { schema: chatMessageSchema, partitionField: 'threadId' },
  thoughtRecord: { schema: thoughtRecordSchema },
  breathingSession: { schema: breathingSessionSchema },
  customAffirmation: { schema: customAffirmationSchema },
  moodCheckIn: { schema: moodCheckInSchema },
  safetyPlan: { schema: safetyPlanSchema, isEssential: true },
  mindSettings: {
    schema: mindSettingsSchema,
    setFields: ['favouriteAffirmationIds', 'hiddenAffirmationIds', 'pinnedThoughtIds'],
    isEssential: true,
  },
} satisfies KindDefinitions;

export type ChatMode = z.infer<typeof chatModeSchema>;
export type ChatTurn = z.infer<typeof chatTurnSchema>;
export type Feeling = z.infer<typeof feelingSchema>;
export type ThinkingTrap = z.infer<typeof thinkingTrapSchema>;
export type ThoughtRecord = z.infer<typeof thoughtRecordSchema>;
/** The length of each phase in seconds. */
export type BreathingPattern = z.infer<typeof customPatternSchema>;
export type BreathingExercise = z.infer<typeof breathingExerciseSchema>;
export type BreathingSession = z.infer<typeof breathingSessionSchema>;
export type Mood = z.infer<typeof moodSchema>;
export type MoodCheckIn = z.infer<typeof moodCheckInSchema>;
export type PlanContact = z.infer<typeof planContactSchema>;
export type SafetyPlan = z.infer<typeof safetyPlanSchema>;
export type MindSettings = z.infer<typeof mindSettingsSchema>;
