import type { IllnessPeriod } from '../../domain/flare';
import type { LocalDate, LocalDateTime } from '../../domain/time/localTime';
import type { ColorName } from '../constants/theme';

export interface ChartPoint {
  at: LocalDate | LocalDateTime;
  value: number;
}

export interface ChartSpec {
  /** The inclusive range of the time axis. Points outside it are not drawn. */
  from: LocalDate;
  to: LocalDate;
  /** Oldest first. A line joins them unless there is a `trend`. */
  points: ChartPoint[];
  /** Names the points in the legend. */
  pointLabel: string;
  trend?: ChartPoint[];
  /** The line breaks between points that are more than this many calendar days apart. */
  maxGapDays: number;
  /** A fixed axis, or one fitted to the values that covers at least `minSpan`. */
  yDomain:
    { min: number; max: number; ticks?: number[] } | { minSpan: number; tickSteps?: number[] };
  formatTick?(value: number): string;
  periods?: IllnessPeriod[];
  /** A horizontal band, such as an agreed range. */
  band?: { min: number; max: number; label: string };
}

export interface PlottedPoint {
  point: ChartPoint;
  x: number;
  y: number;
}

export interface ShapeStyle {
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  dashArray?: string;
  opacity?: number;
}

export interface ChartShape extends ShapeStyle {
  id: string;
  /** SVG path data. */
  path: string;
}

export interface ChartLabel {
  text: string;
  x: number;
  y: number;
  anchor: 'middle' | 'end';
}

export interface ChartDrawing {
  width: number;
  height: number;
  shapes: ChartShape[];
  labels: ChartLabel[];
}

/** What the screen and the PDF both draw. */
export interface ChartGeometry extends ChartDrawing {
  /** The points that are drawn, after downsampling. */
  plottedPoints: PlottedPoint[];
  legend: { label: string; swatch: ChartDrawing }[];
  plot: { left: number; right: number; top: number; bottom: number };
}
