import { z } from 'zod';
import { defineList, defineRequiredText, localDateSchema } from '../records/fields';
import { dailyCareKinds } from '../records/kinds/dailyCare';
import {
  chatModeSchema,
  chatTurnSchema,
  thinkingTrapSchema,
  thoughtRecordSchema,
} from '../records/kinds/mind';
import { profileSchema } from '../records/kinds/profile';
import { screeningSchema } from '../safety/concern';
import type { Contract } from './contract';
import { healthContextSchema } from './food';

export const MAX_HISTORY_TURN_COUNT = 12;
export const MAX_SUGGESTION_COUNT = 3;
export const SYMPTOM_CONTEXT_DAY_COUNT = 14;

/** What every chat mode sends. */
export const chatRequestSchema = z.object({
  question: defineRequiredText(2000, 'Type a message first.'),
  /** Earlier turns, oldest first. */
  history: defineList(chatTurnSchema.pick({ role: true, text: true }), MAX_HISTORY_TURN_COUNT),
});

const chatReplySchema = z.object({ text: chatTurnSchema.shape.text, screening: screeningSchema });

export type ChatRequest = z.infer<typeof chatRequestSchema>;
export type ChatReply = z.infer<typeof chatReplySchema>;

const dailyTotalSchema = dailyCareKinds.symptom.schema
  .pick({ pain: true, blood: true, urgency: true, fatigue: true })
  .extend({ date: localDateSchema, stoolCount: z.int().min(0) });

export const assistantContract = {
  name: 'assistant',
  request: chatRequestSchema.extend({
    mode: chatModeSchema,
    context: healthContextSchema.optional(),
    medicalHistory: profileSchema
      .pick({ diagnosisYear: true, sex: true })
      // Redaction can make an entry longer than the profile allows.
      .extend({ surgeries: defineList(defineRequiredText(500), 100) })
      .optional(),
    /** Notes are left out, because they can name people. */
    symptoms: z
      .object({
        today: localDateSchema,
        dailyTotals: defineList(dailyTotalSchema, SYMPTOM_CONTEXT_DAY_COUNT),
      })
      .optional(),
  }),
  response: chatReplySchema,
} satisfies Contract;

export const suggestReframesContract = {
  name: 'suggestReframes',
  request: thoughtRecordSchema.pick({
    situation: true,
    feeling: true,
    thought: true,
    traps: true,
    evidenceFor: true,
    evidenceAgainst: true,
  }),
  /** Both lists are empty when `screening` has a concern. */
  response: z.object({
    screening: screeningSchema,
    traps: defineList(thinkingTrapSchema, MAX_SUGGESTION_COUNT),
    reframes: defineList(defineRequiredText(600), MAX_SUGGESTION_COUNT),
  }),
} satisfies Contract;
