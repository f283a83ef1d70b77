export const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_ROW_COUNT = 50_000;
const MAX_LINE_LENGTH = 20_000;

export const FILE_TOO_LARGE_MESSAGE =
  'This file is over 10 MB. Export only your weight, or a shorter period, and try again.';

const NOT_CSV_MESSAGE =
  "This isn't a CSV text file. Save or export it as CSV (UTF-8) and try again.";

/** Checks what can be known without splitting `text`. Returns the message for the user. */
export function findTextRefusal(text: string): string | undefined {
  if (text.length > MAX_FILE_BYTES) return FILE_TOO_LARGE_MESSAGE;
  const isMarkupOrJson = /^(<[?!a-z]|\{|\[\s*[{[]|%PDF)/i.test(text.trimStart());
  return isMarkupOrJson || text.includes('\0') ? NOT_CSV_MESSAGE : undefined;
}

/** `dataLines` are the `lines` that contain a digit, so headers and empty rows do not count. */
export function findLinesRefusal(lines: string[], dataLines: string[]): string | undefined {
  if (dataLines.length === 0) return 'This file has no readings in it.';
  const textLineCount = lines.filter(line => /[^\s,;"]/.test(line)).length - dataLines.length;
  if (Math.max(dataLines.length, textLineCount) > MAX_ROW_COUNT)
    return 'This file has over 50,000 rows. Split it into smaller files and import each one.';
  return lines.some(line => line.length > MAX_LINE_LENGTH) ? NOT_CSV_MESSAGE : undefined;
}
