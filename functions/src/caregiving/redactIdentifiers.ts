import type { CareSummary } from '../../../domain/caregiving/sharing';

const EMAIL_PATTERN = /[^\s@]{1,64}@[^\s@]+/g;
const PHONE_PATTERN = /\+?\d(?:[ ().-]{0,2}\d){6,}/g;
const WORD_PATTERN = /[\p{L}\p{M}]{2,}/gu;
// Words in a contact's name that identify nobody, and that a care plan needs.
const ROLE_WORDS = new Set([
  'the',
  'and',
  'my',
  'ibd',
  'dr',
  'doctor',
  'nurse',
  'team',
  'line',
  'clinic',
  'hospital',
]);

/** Stricter than the lab redactor, because a care plan names people by one word and quotes any number. */
export function redactIdentifiers(
  text: string,
  { displayName, emergencyName, doctorName }: CareSummary,
): string {
  const nameWords = `${displayName} ${emergencyName} ${doctorName}`.match(WORD_PATTERN) ?? [];
  let redacted = text.replace(EMAIL_PATTERN, '[email]').replace(PHONE_PATTERN, '[number]');
  for (const word of nameWords) {
    if (ROLE_WORDS.has(word.toLowerCase())) continue;
    // Only cased letters extend a word, because Chinese and Japanese have no spaces.
    redacted = redacted.replace(new RegExp(`(?<!\\p{LC})${word}(?!\\p{LC})`, 'giu'), '[name]');
  }
  return redacted;
}
