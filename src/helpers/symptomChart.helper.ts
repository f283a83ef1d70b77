import { computeDailyMean, type DailyTotal, type SymptomMeasure } from '../../domain/symptoms';
import { addLocalDays, type LocalDate } from '../../domain/time/localTime';
import type { ChartSpec } from '../types/chart.type';
import { formatCount } from './format.helper';

const CHART_DAY_COUNT = 30;
const MIN_STOOL_AXIS_MAX = 6;

export const SCORE_AXIS = { min: 0, max: 10, ticks: [0, 5, 10] };

export function getChartStart(today: LocalDate): LocalDate {
  return addLocalDays(today, 1 - CHART_DAY_COUNT);
}

export function formatMeasure(measure: SymptomMeasure, value: number): string {
  return measure === 'stoolCount' ? formatCount(value, 'stool') : `${measure} ${value}/10`;
}

function createStoolAxis(totals: DailyTotal[]): ChartSpec['yDomain'] {
  const highest = Math.max(MIN_STOOL_AXIS_MAX, ...totals.map(({ stoolCount }) => stoolCount));
  const middle = Math.ceil(highest / 2);
  return { min: 0, max: 2 * middle, ticks: [0, middle, 2 * middle] };
}

export function buildSymptomChartSpec(
  totals: DailyTotal[],
  measure: SymptomMeasure,
  today: LocalDate,
): ChartSpec {
  const isCount = measure === 'stoolCount';
  return {
    from: getChartStart(today),
    to: today,
    points: totals.map(total => ({ at: total.date, value: total[measure] })),
    pointLabel: isCount ? 'Stools a day' : `Worst ${measure} of the day`,
    maxGapDays: 1,
    yDomain: isCount ? createStoolAxis(totals) : SCORE_AXIS,
  };
}

export function describeSymptomChart(totals: DailyTotal[], measure: SymptomMeasure): string {
  if (totals.length === 0) return 'No days logged.';
  const mean = Math.round(computeDailyMean(totals, measure) * 10) / 10;
  const bloodDayCount = totals.filter(({ blood }) => blood).length;
  const bloodText =
    bloodDayCount === 0 ? 'No blood logged.' : `Blood on ${formatCount(bloodDayCount, 'day')}.`;
  return `Average over ${formatCount(totals.length, 'logged day')}: ${formatMeasure(measure, mean)}. ${bloodText}`;
}
