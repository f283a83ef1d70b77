import type { TextFragment } from './textFragment';

// The search covers about 7° of tilt in each direction.
const SLOPE_STEP = 0.0025;
const SLOPE_STEP_COUNT = 50;
// Both are multiples of the median word height.
const ROW_TOLERANCE = 0.6;
const MIN_COLUMN_GAP = 1;

/** The y coordinate at which a line of `slope` through the fragment's centre meets x = 0. */
function getIntercept({ x, y, width, height }: TextFragment, slope: number): number {
  return y + height / 2 - slope * (x + width / 2);
}

/** Counts the pairs of fragments that share a row at `slope`, weighted by how exactly they do. */
function scoreAlignment(fragments: TextFragment[], slope: number, tolerance: number): number {
  const intercepts = Float64Array.from(fragments, fragment => getIntercept(fragment, slope)).sort();
  let score = 0;
  intercepts.forEach((intercept, index) => {
    for (let next = index + 1; intercepts[next] - intercept < tolerance; next++) {
      score += 1 - (intercepts[next] - intercept) / tolerance;
    }
  });
  return score;
}

function estimateSlope(fragments: TextFragment[], tolerance: number): number {
  let best = { slope: 0, score: scoreAlignment(fragments, 0, tolerance) };
  for (let step = 1; step <= SLOPE_STEP_COUNT; step++) {
    for (const slope of [step * SLOPE_STEP, -step * SLOPE_STEP]) {
      const score = scoreAlignment(fragments, slope, tolerance);
      if (score > best.score) best = { slope, score };
    }
  }
  return best.slope;
}

function groupIntoRows(fragments: TextFragment[], tolerance: number): TextFragment[][] {
  const slope = estimateSlope(fragments, tolerance);
  const sortedFragments = [...fragments].sort(
    (left, right) => getIntercept(left, slope) - getIntercept(right, slope),
  );
  const rows: TextFragment[][] = [];
  for (const fragment of sortedFragments) {
    const row = rows.at(-1) ?? [];
    const middle = row[Math.floor(row.length / 2)];
    if (middle && getIntercept(fragment, slope) - getIntercept(middle, slope) < tolerance) {
      row.push(fragment);
    } else {
      rows.push([fragment]);
    }
  }
  return rows;
}

/** Columns get two spaces, so that neighbouring numbers are never read as one, such as "98 115". */
function joinRow(row: TextFragment[], minColumnGap: number): string {
  const words = [...row].sort((left, right) => left.x - right.x);
  return words
    .map(({ text, x }, index) => {
      if (index === 0) return text;
      const gap = x - (words[index - 1].x + words[index - 1].width);
      return `${gap > minColumnGap ? '  ' : ' '}${text}`;
    })
    .join('');
}

/** Rebuilds the lines of one page from its word boxes, so that each table row is one line. */
export function assembleText(fragments: TextFragment[]): string {
  const words = fragments.filter(({ text }) => text.trim() !== '');
  if (words.length === 0) return '';
  const heights = Float64Array.from(words, ({ height }) => height).sort();
  const medianHeight = heights[Math.floor(heights.length / 2)];
  return groupIntoRows(words, medianHeight * ROW_TOLERANCE)
    .map(row => joinRow(row, medianHeight * MIN_COLUMN_GAP))
    .join('\n');
}

/** Recognition turns a blurred photo into stray characters, which contain no whole word. */
export function isReadableText(text: string): boolean {
  return /[A-Za-zÀ-ÿ]{4}|[A-Z]{2}\D{0,3}\d/.test(text);
}
