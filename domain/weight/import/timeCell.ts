export interface TimeOfDay {
  /** `HH:mm:ss`. */
  time: string;
  /** False for any other offset, whose clock time is already the local time of the weighing. */
  isUtc: boolean;
}

const MERIDIEM = '[ap]\\.?\\s?m\\b\\.?|午前|午後|上午|下午|오전|오후';
// Zone abbreviations end in T, as do some month names, which can also follow a time.
const ZONE_NAME = '(?!o[cktu]t|sep?t|mrt)(?:z|utc|uhr|hrs|[a-z]{1,3}t)\\b';
const ZONE = `(?:${ZONE_NAME})?\\s*(?:[+-]\\d{1,2}(?::?\\d{2})?)?`;
const TIME_PATTERN = new RegExp(
  `^(${MERIDIEM})?\\s*(\\d{1,2})(?:[:.h](\\d{1,2})(?:[:.](\\d{1,2})(?:[.,]\\d+)?)?)?` +
    `\\s*(${MERIDIEM})?\\s*(${ZONE})\\s*(?:[([].*)?$`,
  'i',
);
const EMBEDDED_TIME_PATTERN = new RegExp(
  `(?:(?:午前|午後|上午|下午|오전|오후)\\s*)?\\d{1,2}(?:[:h]\\d{1,2}(?::\\d{1,2}(?:[.,]\\d+)?)?` +
    `\\s*(?:${MERIDIEM})?|\\s*[ap]m\\b)\\s*${ZONE}\\s*(?:[([].*)?`,
  'i',
);
const TRAILING_DOTTED_TIME_PATTERN = /^(.{8,}\s)(\d{1,2}\.\d{2}(?:\.\d{2})?(?:\s*[ap]m)?)$/i;
const AFTERNOON_PATTERN = /^(p|午後|下午|오후)/i;
const UTC_PATTERN = /^(z|utc|gmt)?\s*([+-]00?:?(00)?)?$/i;

export function padTwoDigits(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** Parses text that holds a time of day and nothing else. */
export function parseTimeCell(text: string): TimeOfDay | undefined {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const [, prefix, hourText, minuteText, second = '0', suffix, zone] = match;
  const meridiem = prefix ?? suffix;
  if (minuteText === undefined && !meridiem) return undefined;
  const minute = minuteText ?? '0';
  let hour = Number(hourText);
  if (meridiem && hour <= 12) hour = (hour % 12) + (AFTERNOON_PATTERN.test(meridiem) ? 12 : 0);
  if (hour > 23 || Number(minute) > 59 || Number(second) > 59) return undefined;
  return {
    time: `${padTwoDigits(hour)}:${padTwoDigits(minute)}:${padTwoDigits(second)}`,
    isUtc: zone !== '' && UTC_PATTERN.test(zone),
  };
}

/** Stricter than `parseTimeCell`, which also accepts a decimal number such as 7.30. */
export function isClockTime(text: string): boolean {
  return /\d[:h]\d|\d\s*[ap]m/i.test(text) && parseTimeCell(text) !== undefined;
}

export function splitDateAndTime(text: string): { dateText: string; timeText?: string } {
  const dottedMatch = TRAILING_DOTTED_TIME_PATTERN.exec(text);
  if (dottedMatch && /\d/.test(dottedMatch[1]))
    return { dateText: dottedMatch[1], timeText: dottedMatch[2] };
  const timeText = EMBEDDED_TIME_PATTERN.exec(text)?.[0];
  return { dateText: timeText ? text.replace(timeText, ' ') : text, timeText };
}
