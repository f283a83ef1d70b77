import { scaleLinear } from 'd3-scale';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addLocalDays, toDayNumber, type LocalDate } from '../../../domain/time/localTime';
import type { ChartSpec } from '../../types/chart.type';

const VALUE_TICK_COUNT = 4;
const MAX_VALUE_TICK_COUNT = 7;
const VALUE_PADDING_RATIO = 0.25;
const DAY_STEPS = [1, 2, 3, 7, 14, 21];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120, 240];
const MAX_MONTH_STEP = 600;
const DAYS_PER_MONTH = 31;
const MAX_DAY_TICK_SPAN = 75;

interface TimeTick {
  date: LocalDate;
  text: string;
}

/** Uses the smallest of `tickSteps` that fits, or else a round decimal step. */
function listValueTicks([min, max]: number[], tickSteps: number[] = []): number[] {
  const step = tickSteps.find(candidate => (max - min) / candidate <= MAX_VALUE_TICK_COUNT);
  if (step === undefined) return scaleLinear().domain([min, max]).ticks(VALUE_TICK_COUNT);
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_unused, index) => (firstIndex + index) * step);
}

export function getValueAxis(
  yDomain: ChartSpec['yDomain'],
  values: number[],
): { domain: number[]; ticks: number[] } {
  if ('min' in yDomain) {
    const domain = [yDomain.min, yDomain.max];
    return { domain, ticks: yDomain.ticks ?? listValueTicks(domain) };
  }
  if (values.length === 0) return { domain: [0, 1], ticks: [] };
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  const padding = Math.max((max - min) * VALUE_PADDING_RATIO, (yDomain.minSpan - (max - min)) / 2);
  const domain = [Math.floor(min - padding), Math.ceil(max + padding)];
  return { domain, ticks: listValueTicks(domain, yDomain.tickSteps) };
}

function createTick(date: LocalDate, pattern: string): TimeTick {
  return { date, text: format(parseISO(date), pattern) };
}

function toMonthNumber(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function listMonthTicks(from: LocalDate, to: LocalDate, monthStep: number): TimeTick[] {
  const ticks: TimeTick[] = [];
  const firstMonth = Math.ceil(toMonthNumber(from) / monthStep) * monthStep;
  for (let month = firstMonth; month <= toMonthNumber(to); month += monthStep) {
    const date = `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
    if (date >= from) ticks.push(createTick(date, month % 12 === 0 ? 'yyyy' : 'MMM'));
  }
  return ticks;
}

/** Lists evenly spaced days, month starts or year starts, about `maxCount` at most. */
export function listTimeTicks(from: LocalDate, to: LocalDate, maxCount: number): TimeTick[] {
  const dayCount = toDayNumber(to) - toDayNumber(from) + 1;
  const dayStep = DAY_STEPS.find(step => dayCount / step <= maxCount);
  if (dayStep !== undefined && dayCount <= MAX_DAY_TICK_SPAN) {
    return Array.from({ length: Math.ceil(dayCount / dayStep) }, (_unused, index) =>
      createTick(addLocalDays(from, index * dayStep), 'd MMM'),
    );
  }
  const monthStep = MONTH_STEPS.find(step => dayCount / DAYS_PER_MONTH / step <= maxCount);
  return listMonthTicks(from, to, monthStep ?? MAX_MONTH_STEP);
}
