import { z } from 'zod';
import { defineText, localDateTimeSchema } from '../fields';
import type { KindDefinitions } from '../kindDefinition';

const RANGE_MESSAGE = 'Enter a weight from 20 to 400 kg.';

const weightSchema = z.object({
  at: localDateTimeSchema,
  kg: z.number(RANGE_MESSAGE).min(20, RANGE_MESSAGE).max(400, RANGE_MESSAGE),
  enteredValue: z.number().min(0).max(1000),
  enteredUnit: z.enum(['kg', 'lb', 'st']),
  note: defineText(500).optional(),
});

export const weightKinds = {
  weight: { schema: weightSchema },
} satisfies KindDefinitions;
