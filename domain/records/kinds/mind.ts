import { z } from 'zod';
import { defineRequiredText, localDateTimeSchema, recordIdSchema } from '../fields';
import type { KindDefinitions } from '../kindDefinition';

const chatThreadSchema = z.object({
  at: localDateTimeSchema,
  mode: z.enum(['general', 'reframing']),
  title: defineRequiredText(120),
});

const chatMessageSchema = z.object({
  at: localDateTimeSchema,
  threadId: recordIdSchema,
  role: z.enum(['user', 'assistant']),
  text: defineRequiredText(8000),
});

export const mindKinds = {
  chatThread: { schema: chatThreadSchema },
  chatMessage: { schema: chatMessageSchema, partitionField: 'threadId' },
} satisfies KindDefinitions;
