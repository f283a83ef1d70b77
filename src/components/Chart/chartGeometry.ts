import { scaleLinear } from 'd3-scale';
import type { PeriodKind } from '../../../domain/flare';
import { getDatePart, toDayNumber } from '../../../domain/time/localTime';
import type {
  ChartGeometry,
  ChartLabel,
  ChartPoint,
  ChartShape,
  ChartSpec,
  PlottedPoint,
} from '../../types/chart.type';
import { getValueAxis, listTimeTicks } from './chartAxes';
import { createDotsPath, createLinePath, createRectPath, downsamplePoints } from './chartPaths';
import { LABEL_FONT_SIZE, PERIOD_KINDS, createLegend, createShape } from './chartStyles';

const MARGIN = { top: 12, right: 8, bottom: 26, left: 8 };
const LABEL_CHARACTER_WIDTH = 6.4;
const TIME_LABEL_WIDTH = 42;
const STEROID_BAR_HEIGHT = 5;

function getDotRadius(pointCount: number): number {
  if (pointCount <= 12) return 4;
  return pointCount <= 45 ? 3 : 1.75;
}

/** A date without a time sits in the middle of its day. */
function toAxisDay(at: ChartPoint['at']): number {
  return toDayNumber(at) + (at.includes('T') ? 0 : 0.5);
}

export function buildChartGeometry(spec: ChartSpec, width: number, height: number): ChartGeometry {
  const { from, to, band, periods = [], formatTick = String } = spec;
  const isInRange = ({ at }: ChartPoint): boolean => at >= from && getDatePart(at) <= to;
  const points = spec.points.filter(isInRange);
  const trend = spec.trend?.filter(isInRange);
  const bandValues = band ? [band.min, band.max] : [];
  const values = [...points, ...(trend ?? [])].map(point => point.value);
  const { domain, ticks } = getValueAxis(spec.yDomain, [...values, ...bandValues]);

  const tickTexts = ticks.map(tick => formatTick(tick));
  const plot = {
    left: MARGIN.left + Math.max(0, ...tickTexts.map(text => text.length)) * LABEL_CHARACTER_WIDTH,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: height - MARGIN.bottom,
  };
  const dayDomain = [toDayNumber(from), toDayNumber(to) + 1];
  const scaleX = scaleLinear(dayDomain, [plot.left, plot.right]).clamp(true);
  const scaleY = scaleLinear(domain, [plot.bottom, plot.top]);

  function plotPoint(point: ChartPoint): PlottedPoint {
    return { point, x: scaleX(toAxisDay(point.at)), y: scaleY(point.value) };
  }

  function createRulesPath(ruleValues: number[]): string {
    return ruleValues.map(value => `M${plot.left},${scaleY(value)}H${plot.right}`).join('');
  }

  function createPeriodsPath(kind: PeriodKind, top: number, bottom: number): string {
    return periods
      .filter(period => period.kind === kind && period.to >= from && period.from <= to)
      .map(period => {
        const right = scaleX(toDayNumber(period.to) + 1);
        return createRectPath(
          Math.min(scaleX(toDayNumber(period.from)), right - 1),
          top,
          right,
          bottom,
        );
      })
      .join('');
  }

  const allPoints = points.map(plotPoint);
  const plottedPoints = downsamplePoints(allPoints);
  const line = createShape(
    'line',
    createLinePath(trend?.map(plotPoint) ?? allPoints, spec.maxGapDays),
  );
  const dots = createShape('points', createDotsPath(plottedPoints, getDotRadius(points.length)));
  const mutedDots: ChartShape = { ...dots, fill: 'fieldBorder', opacity: 0.8 };
  const shapes = [
    ...PERIOD_KINDS.map(kind => createShape(kind, createPeriodsPath(kind, plot.top, plot.bottom))),
    createShape(
      'steroidBar',
      createPeriodsPath('steroid', plot.top - STEROID_BAR_HEIGHT, plot.top),
    ),
    createShape('grid', createRulesPath([domain[0], ...ticks])),
    createShape('band', createRulesPath(bandValues)),
    trend && line.path ? mutedDots : dots,
    line,
  ].filter(shape => shape.path !== '');

  const valueLabels = ticks.map((tick, index): ChartLabel => ({
    text: tickTexts[index],
    x: plot.left - MARGIN.left + 2,
    y: scaleY(tick) + LABEL_FONT_SIZE / 3,
    anchor: 'end',
  }));
  const timeLabels = listTimeTicks(from, to, (plot.right - plot.left) / TIME_LABEL_WIDTH).map(
    ({ date, text }): ChartLabel => {
      const halfWidth = (text.length * LABEL_CHARACTER_WIDTH) / 2;
      const x = Math.max(halfWidth, Math.min(scaleX(toAxisDay(date)), width - halfWidth));
      return { text, x, y: height - LABEL_FONT_SIZE / 2, anchor: 'middle' };
    },
  );
  const labels = [...valueLabels, ...timeLabels];
  return { width, height, plot, shapes, labels, plottedPoints, legend: createLegend(spec, shapes) };
}
