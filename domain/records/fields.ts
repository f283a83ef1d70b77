import { z } from 'zod';

// The patterns are copied into firestore.rules, so they must be RE2 with balanced parentheses.
const DATE_PATTERN = '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
const TIME_PATTERN = '([01][0-9]|2[0-3]):[0-5][0-9]';

export const localDateSchema = z
  .string('Choose a date.')
  .regex(new RegExp(`^${DATE_PATTERN}$`), 'Choose a date.');

export const localDateTimeSchema = z
  .string('Choose a date and time.')
  .regex(new RegExp(`^${DATE_PATTERN}T${TIME_PATTERN}:[0-5][0-9]$`), 'Choose a date and time.');

export const timeOfDaySchema = z
  .string('Choose a time.')
  .regex(new RegExp(`^${TIME_PATTERN}$`), 'Choose a time.');

/** Accepts the empty string, which means that no number was given. */
export const phoneSchema = z
  .string()
  .trim()
  .regex(/^$|^[0-9+ ().-]{2,24}[0-9]$/, 'Enter a phone number using digits.');

export const recordIdSchema = z.string().min(1).max(200);

export function defineText(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function defineRequiredText(maxLength: number, emptyMessage = 'Fill this in.'): z.ZodString {
  return defineText(maxLength).min(1, emptyMessage);
}

export function defineInteger(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export function defineList<Item extends z.ZodType>(item: Item, maxCount: number): z.ZodArray<Item> {
  return z.array(item).max(maxCount, `Add at most ${maxCount}.`);
}
