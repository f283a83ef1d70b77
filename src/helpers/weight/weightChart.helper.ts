import type { WeightUnit } from '../../../domain/records/kinds/weight';
import { getDatePart } from '../../../domain/time/localTime';
import { findHighest, findLowest, type WeightPoint } from '../../../domain/weight/reading';
import { MAX_TREND_GAP_DAYS } from '../../../domain/weight/trend';
import { convertFromKg, formatWeight, splitStones } from '../../../domain/weight/units';
import type { ChartPoint, ChartSpec } from '../../types/chart.type';
import type { WeightPreferences, WeightSeries } from '../../types/weight.type';
import { formatCount, formatDate } from '../format.helper';

// A narrower axis would make ordinary day-to-day variation look dramatic.
const MIN_AXIS_SPAN_KG = 4;
const STONE_TICK_STEPS_LB = [2, 7, 14, 28, 70];

function formatAxisTick(amount: number, unit: WeightUnit): string {
  if (unit !== 'st') return `${amount} ${unit}`;
  const { stones, pounds } = splitStones(amount, 0);
  return `${stones} st ${pounds}`;
}

export function buildWeightChartSpec(
  series: WeightSeries,
  preferences: WeightPreferences,
): ChartSpec {
  const { unit, agreedRange, areNumbersHidden } = preferences;
  const toPoint = ({ at, kg }: WeightPoint): ChartPoint => ({ at, value: convertFromKg(kg, unit) });
  return {
    from: series.from,
    to: series.to,
    points: series.readings.map(toPoint),
    pointLabel: 'Reading',
    trend: series.trend.map(toPoint),
    maxGapDays: MAX_TREND_GAP_DAYS,
    yDomain: {
      minSpan: convertFromKg(MIN_AXIS_SPAN_KG, unit),
      tickSteps: unit === 'st' ? STONE_TICK_STEPS_LB : undefined,
    },
    formatTick: amount => (areNumbersHidden ? '' : formatAxisTick(amount, unit)),
    periods: series.periods,
    band: agreedRange && {
      min: convertFromKg(agreedRange.minKg, unit),
      max: convertFromKg(agreedRange.maxKg, unit),
      label: 'Agreed range',
    },
  };
}

export function formatDatedWeight({ at, kg }: WeightPoint, unit: WeightUnit): string {
  return `${formatWeight(kg, unit)} on ${formatDate(at)}`;
}

function describeReadings({ readings }: WeightSeries, unit: WeightUnit): string {
  const latest = `Latest ${formatDatedWeight(readings[readings.length - 1], unit)}.`;
  if (readings.length === 1) return latest;
  return (
    `First ${formatDatedWeight(readings[0], unit)}. ${latest} ` +
    `Lowest ${formatDatedWeight(findLowest(readings), unit)}. ` +
    `Highest ${formatDatedWeight(findHighest(readings), unit)}.`
  );
}

/** The chart in words, for screen readers. */
export function describeWeightChart(series: WeightSeries, preferences: WeightPreferences): string {
  const { from, to, readings, periods } = series;
  const flareCount = periods.filter(period => period.kind === 'flare').length;
  const courseCount = periods.filter(period => period.kind === 'steroid').length;
  const sentences = [
    `Weight chart from ${formatDate(from)} to ${formatDate(to)} with ${formatCount(readings.length, 'reading')}.`,
    readings.length > 0 &&
      !preferences.areNumbersHidden &&
      describeReadings(series, preferences.unit),
    flareCount > 0 && `It covers ${formatCount(flareCount, 'flare')}.`,
    courseCount > 0 && `It covers ${formatCount(courseCount, 'steroid course')}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns undefined when the chart shows no steroid course. */
export function describeSteroidEffect(
  { periods, readings }: WeightSeries,
  { unit, areNumbersHidden }: WeightPreferences,
): string | undefined {
  const course = periods.filter(period => period.kind === 'steroid').pop();
  if (!course) return undefined;
  const advice = 'Weight often changes on steroids. Talk to your team before changing them.';
  const baseline = readings.filter(reading => getDatePart(reading.at) <= course.from).pop();
  return baseline && !areNumbersHidden
    ? `Your last reading before steroids was ${formatDatedWeight(baseline, unit)}. ${advice}`
    : advice;
}
