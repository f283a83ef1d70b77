import { PERIOD_LABELS, type PeriodKind } from '../../../domain/flare';
import type { ChartGeometry, ChartShape, ChartSpec, ShapeStyle } from '../../types/chart.type';
import { createDotsPath, createRectPath } from './chartPaths';

export const LABEL_FONT_SIZE = 11;
export const PERIOD_KINDS: PeriodKind[] = ['mild', 'flare', 'steroid'];

const SWATCH = { width: 18, height: 12 };
const SWATCH_AREA_PATH = createRectPath(0, 0, SWATCH.width, SWATCH.height);
const SWATCH_LINE_PATH = `M2,${SWATCH.height / 2}H${SWATCH.width - 2}`;

const SHAPE_STYLES = {
  mild: { fill: 'summaryFigure', opacity: 0.16 },
  flare: { fill: 'summaryFigure', opacity: 0.42 },
  steroid: { fill: 'info', opacity: 0.06 },
  // Courses usually overlap flares, so they also have a solid bar above the plot.
  steroidBar: { fill: 'info' },
  grid: { stroke: 'fieldBorder', strokeWidth: 1, opacity: 0.25 },
  band: { stroke: 'muted', strokeWidth: 1, dashArray: '4 4' },
  line: { stroke: 'accent', strokeWidth: 2.5 },
  points: { fill: 'accent' },
} satisfies Record<string, ShapeStyle>;

export function createShape(id: keyof typeof SHAPE_STYLES, path: string): ChartShape {
  return { id, path, ...SHAPE_STYLES[id] };
}

/** Lists only what `shapes` contains. */
export function createLegend(spec: ChartSpec, shapes: ChartShape[]): ChartGeometry['legend'] {
  const dotPath = createDotsPath([{ x: SWATCH.width / 2, y: SWATCH.height / 2 }], 3);
  const entries = [
    { id: 'points', label: spec.pointLabel, path: dotPath },
    { id: 'line', label: spec.trend && 'Trend', path: SWATCH_LINE_PATH },
    { id: 'band', label: spec.band?.label, path: SWATCH_LINE_PATH },
    { id: 'mild', label: PERIOD_LABELS.mild, path: SWATCH_AREA_PATH },
    { id: 'flare', label: PERIOD_LABELS.flare, path: SWATCH_AREA_PATH },
    { id: 'steroidBar', label: PERIOD_LABELS.steroid, path: createRectPath(0, 4, SWATCH.width, 9) },
  ];
  return entries.flatMap(({ id, label, path }) => {
    const shape = shapes.find(candidate => candidate.id === id);
    return shape && label
      ? [{ label, swatch: { ...SWATCH, shapes: [{ ...shape, id: 'swatch', path }], labels: [] } }]
      : [];
  });
}
