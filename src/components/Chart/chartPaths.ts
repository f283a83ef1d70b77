import { curveMonotoneX, line } from 'd3-shape';
import { getDatePart, toDayNumber } from '../../../domain/time/localTime';
import type { PlottedPoint } from '../../types/chart.type';

const BUCKET_WIDTH = 3;

type Position = Pick<PlottedPoint, 'x' | 'y'>;

const generateLine = line<PlottedPoint>(
  ({ x }) => x,
  ({ y }) => y,
).curve(curveMonotoneX);

/** Keeps both ends, and the lowest and highest point of each column that is `BUCKET_WIDTH` wide. */
export function downsamplePoints(points: PlottedPoint[]): PlottedPoint[] {
  const buckets = new Map<number, { top: PlottedPoint; bottom: PlottedPoint }>();
  for (const point of points) {
    const bucketIndex = Math.floor(point.x / BUCKET_WIDTH);
    const bucket = buckets.get(bucketIndex);
    if (!bucket) buckets.set(bucketIndex, { top: point, bottom: point });
    else if (point.y < bucket.top.y) bucket.top = point;
    else if (point.y >= bucket.bottom.y) bucket.bottom = point;
  }
  const extremes = new Set([...buckets.values()].flatMap(({ top, bottom }) => [top, bottom]));
  return points.filter(
    (point, index) => index === 0 || index === points.length - 1 || extremes.has(point),
  );
}

function isGap(previous: PlottedPoint, next: PlottedPoint, maxGapDays: number): boolean {
  // A narrower gap would be invisible, and skipping it bounds the number of segments.
  if (next.x - previous.x < BUCKET_WIDTH) return false;
  const dayCount =
    toDayNumber(getDatePart(next.point.at)) - toDayNumber(getDatePart(previous.point.at));
  return dayCount > maxGapDays;
}

export function createLinePath(points: PlottedPoint[], maxGapDays: number): string {
  const segments: PlottedPoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || isGap(points[index - 1], point, maxGapDays)) segments.push([]);
    segments[segments.length - 1].push(point);
  });
  return segments
    .filter(segment => segment.length > 1)
    .map(segment => generateLine(downsamplePoints(segment)))
    .join('');
}

/** One path for all dots, because each SVG element is a native view on the phone. */
export function createDotsPath(positions: Position[], radius: number): string {
  const arc = `a${radius},${radius} 0 1,0`;
  const circle = `${arc} ${2 * radius},0${arc} ${-2 * radius},0`;
  return positions
    .map(({ x, y }) => `M${(x - radius).toFixed(2)},${y.toFixed(2)}${circle}`)
    .join('');
}

export function createRectPath(left: number, top: number, right: number, bottom: number): string {
  return `M${left},${top}H${right}V${bottom}H${left}Z`;
}
