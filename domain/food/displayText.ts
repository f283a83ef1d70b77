const MAX_DISPLAY_LENGTH = 60;

export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Counts code points, so that no emoji is cut in half. */
export function truncateText(text: string, maxLength = MAX_DISPLAY_LENGTH): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

export function quoteText(text: string): string {
  return `"${truncateText(text)}"`;
}
