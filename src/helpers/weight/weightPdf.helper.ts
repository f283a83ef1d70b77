import { PERIOD_LABELS, type IllnessPeriod, type PeriodKind } from '../../../domain/flare';
import type { Profile } from '../../../domain/records/kinds/profile';
import type { WeightEntry, WeightUnit } from '../../../domain/records/kinds/weight';
import { computeBmi } from '../../../domain/weight/bmi';
import type { LossFinding } from '../../../domain/weight/lossWatch.type';
import { findHighest, findLowest } from '../../../domain/weight/reading';
import type { WeightChange, WeightSummary } from '../../../domain/weight/summary';
import {
  formatChange,
  formatPercentChange,
  formatWeight,
  getExactKg,
} from '../../../domain/weight/units';
import { renderChartHtml } from '../../components/Chart/chartHtml';
import { DIAGNOSIS_OPTIONS } from '../../constants/profileOptions';
import type { WeightPreferences, WeightSeries } from '../../types/weight.type';
import { formatCount, formatDate } from '../format.helper';
import { html, type Html } from '../html.helper';
import { getOptionLabel } from '../option.helper';
import { renderTable, type PdfDocument } from '../pdf.helper';
import { buildWeightChartSpec, formatDatedWeight } from './weightChart.helper';
import { formatAgreedRange, formatBmi } from './weightText.helper';

// These limits keep the document on one page.
export const PDF_ENTRY_COUNT = 5;
const MAX_PERIOD_COUNT = 2;

const STYLE = html`<style>
  table, p { font-size: 9.5pt; }
  p { margin: 2pt 0; }
  h2 { margin-top: 9pt; }
  th, td { padding: 2pt 6pt; }
  .note { width: 300pt; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
</style>`;

interface WeightReport {
  profile: Profile;
  preferences: WeightPreferences;
  summary: WeightSummary;
  series: WeightSeries;
  loss: LossFinding | undefined;
  /** Newest first. */
  latestEntries: WeightEntry[];
}

/** Clinics work in kilograms, so other units get them alongside. */
function formatClinicWeight(kg: number, unit: WeightUnit): string {
  const text = formatWeight(kg, unit);
  return unit === 'kg' ? text : `${text} (${formatWeight(kg, 'kg')})`;
}

function formatChangeCell({ difference }: WeightChange, unit: WeightUnit): string {
  if (!difference) return 'No reading from then';
  const { kg, percent, baseline } = difference;
  return `${formatChange(kg, unit)} (${formatPercentChange(percent)})\nsince ${formatDate(baseline.at)}`;
}

function formatPeriods(periods: IllnessPeriod[], kind: PeriodKind): string {
  const texts = periods
    .filter(period => period.kind === kind)
    .map(({ from, to }) => `${formatDate(from)} to ${formatDate(to)}`);
  const omittedCount = texts.length - MAX_PERIOD_COUNT;
  return (
    texts.slice(-MAX_PERIOD_COUNT).join('; ') +
    (omittedCount > 0 ? `; ${omittedCount} earlier` : '')
  );
}

function formatLoss(loss: LossFinding | undefined, unit: WeightUnit): string | undefined {
  if (!loss?.drop) return undefined;
  const suffix = loss.answer === 'planned' ? ', marked as planned by the patient' : '';
  return `${loss.drop.percent.toFixed(1)}% from ${formatDatedWeight(loss.drop.baseline, unit)}${suffix}`;
}

function renderFacts({ profile, preferences, summary, series, loss }: WeightReport): Html[] {
  const { unit } = preferences;
  const { readings, periods } = series;
  const bmi = computeBmi(summary.latest.kg, profile, series.to);
  const extremes = readings.length > 1 ? [findLowest(readings), findHighest(readings)] : [];
  const facts = {
    'Loss within six months': formatLoss(loss, unit),
    'Lowest and highest': extremes.map(reading => formatDatedWeight(reading, unit)).join('; '),
    BMI: bmi && `${formatBmi(bmi)} (height ${profile.heightCm} cm)`,
    Pregnant: profile.isPregnant && 'Yes',
    'Agreed range': formatAgreedRange(preferences),
    [`${PERIOD_LABELS.flare} (self-reported)`]: formatPeriods(periods, 'flare'),
    [PERIOD_LABELS.steroid]: formatPeriods(periods, 'steroid'),
  };
  return Object.entries(facts).flatMap(([label, value]) =>
    value ? html`<p><b>${label}:</b> ${value}</p>` : [],
  );
}

export function buildWeightPdf(report: WeightReport): PdfDocument {
  const { profile, preferences, summary, series, latestEntries } = report;
  const { unit } = preferences;
  const summaryTable = renderTable(
    [
      'Latest',
      'Trend',
      ...summary.changes.map(({ monthCount }) => formatCount(monthCount, 'month')),
    ],
    [
      [
        `${formatClinicWeight(summary.latest.kg, unit)}\n${formatDate(summary.latest.at)}`,
        formatWeight(summary.trendKg, unit),
        ...summary.changes.map(change => formatChangeCell(change, unit)),
      ],
    ],
  );
  const entryRows = latestEntries.map(entry => [
    formatDate(entry.at),
    formatClinicWeight(getExactKg(entry), unit),
    html`<div class="note">${entry.note}</div>`,
  ]);
  return {
    title: 'Weight summary',
    subtitle: `${profile.displayName} · ${getOptionLabel(DIAGNOSIS_OPTIONS, profile.diagnosis)}`,
    body: html`${STYLE}${summaryTable}
      <h2>${formatDate(series.from)} to ${formatDate(series.to)}, ${formatCount(series.readings.length, 'reading')}</h2>
      ${renderChartHtml(buildWeightChartSpec(series, { ...preferences, areNumbersHidden: false }))}
      ${renderFacts(report)}
      <h2>Latest readings</h2>
      ${renderTable(['Date', 'Weight', 'Note'], entryRows)}`,
  };
}
