import { screenNames } from '../../../domain/safety';
import { getGuardText } from '../../../domain/safety/guardReply';
import { removePhoneNumbers } from '../../../domain/safety/removePhoneNumbers';
import { screenModelText } from '../../../domain/safety/screenModelText';
import { createUnusableReplyError } from '../ai/modelClient';
import { createCallableError } from '../callable';

const NUMBER_PATTERN = /\d+(?:[.,]\d+)*/g;

/** For `screenRequest`: throws the fixed answer when a form's text raises a concern. */
export function rejectConcerningText(text: string): undefined {
  const guardText = getGuardText(screenNames(text));
  if (guardText === undefined) return undefined;
  throw createCallableError('failed-precondition', 'The request failed screening', guardText);
}

/**
 * False for empty text, dosing advice, a diagnosis or a phone number. Numbers quoted from
 * `sourceText` are exempt, because a result of 112 or a range of 115-165 resembles a phone number.
 */
export function isDisplayableText(text: string, sourceText = ''): boolean {
  const sourceNumbers = new Set<string>(sourceText.match(NUMBER_PATTERN));
  const unquotedText = text.replace(NUMBER_PATTERN, number =>
    sourceNumbers.has(number) ? '#' : number,
  );
  return (
    text.trim() !== '' &&
    screenModelText(text).concern === 'none' &&
    removePhoneNumbers(unquotedText) === unquotedText
  );
}

/** Drops the paragraphs that cannot be displayed, and throws when none remains. */
export function requireParagraphs(paragraphs: string[], sourceText?: string): string[] {
  const displayable = paragraphs.filter(paragraph => isDisplayableText(paragraph, sourceText));
  if (displayable.length === 0) throw createUnusableReplyError('a required section is empty');
  return displayable;
}
