import { TEXT_VARIANTS } from '../constants/theme';

// The mean width of a bold letter, as a fraction of the font size.
const LETTER_WIDTH_RATIO = 0.62;
const MIN_LINE_LENGTH = 11;
const TARGET_LINE_COUNT = 6;
// Japanese and Chinese have no spaces, and wrap between characters.
const LINE_BREAK_PATTERN = /[ \u3000-\u9fff]/;

/** The largest size at which the longest word stays whole and the text fits on one screen. */
export function getPhraseFontSize(text: string, lineWidth: number): number {
  const wordLengths = text.split(LINE_BREAK_PATTERN).map(word => word.length);
  const lineLength = Math.max(MIN_LINE_LENGTH, text.length / TARGET_LINE_COUNT, ...wordLengths);
  return Math.max(lineWidth / (lineLength * LETTER_WIDTH_RATIO), TEXT_VARIANTS.heading.fontSize);
}
