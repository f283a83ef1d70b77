import type { z } from 'zod';
import type { LocalDateTime } from '../time/localTime';
import { localDateTimeSchema } from './fields';

/** Rejects a future time, except `savedAt`, which can be ahead of the clock after travelling west. */
export function definePastDateTime(
  getNow: () => LocalDateTime,
  savedAt?: LocalDateTime,
): z.ZodString {
  return localDateTimeSchema.refine(
    at => at === savedAt || at <= getNow(),
    "Choose a date and time that isn't in the future.",
  );
}
