import { parseDateCell } from './dateCell';

const MAX_DATE_WORD_COUNT = 5;
const LONE_SEPARATOR_PATTERN = /^[-–—:=>]+$/;
// A bracket, a unit or a meridiem belongs to the preceding word, as do the pounds after "st".
const CONTINUATION_PATTERN =
  /\t(?=[([])|(?<=\d)\t(?=(?:kgs?|lbs?|st|stones?|[ap]m)\b)|(?<=\d ?(?:st|stones?))\t(?=\d)/gi;

/** Rewrites a line such as "4 March 2025 - 70.3 kg" with a tab between its cells. */
export function convertSpacesToTabs(line: string): string {
  const words = line
    .trim()
    .split(/\s+/)
    .filter(word => !LONE_SEPARATOR_PATTERN.test(word));
  const dateEndIndex = words
    .slice(0, MAX_DATE_WORD_COUNT)
    .findIndex((_word, index) => parseDateCell(words.slice(0, index + 1).join(' ')));
  const firstCellLength = Math.max(dateEndIndex, 0) + 1;
  const cells = [words.slice(0, firstCellLength).join(' '), ...words.slice(firstCellLength)];
  return cells.join('\t').replace(CONTINUATION_PATTERN, ' ');
}
