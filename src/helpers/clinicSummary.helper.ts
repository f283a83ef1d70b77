import type { PeriodKind } from '../../domain/flare';
import {
  computeDailyMean,
  listDailyTotals,
  type DailyTotal,
  type SymptomMeasure,
} from '../../domain/symptoms';
import { addLocalDays } from '../../domain/time/localTime';
import { renderChartHtml } from '../components/Chart/chartHtml';
import { EIM_AREA_OPTIONS } from '../constants/dailyCareOptions';
import {
  DIET_TYPE_OPTIONS,
  FLARE_STATUS_OPTIONS,
  GUT_FACTOR_OPTIONS,
} from '../constants/profileOptions';
import type { ClinicSummary } from '../types/clinicSummary.type';
import { formatDate } from './format.helper';
import { html, type Html, type HtmlValue } from './html.helper';
import { getOptionLabel } from './option.helper';
import { renderTable, type PdfDocument } from './pdf.helper';
import { NONE_RECORDED, describeDiagnosis } from './sosCard.helper';
import { listInfusionLines, listTreatmentLines } from './treatmentList.helper';
import { buildWeightChartSpec, formatDatedWeight } from './weight/weightChart.helper';

const MAX_EIM_COUNT = 8;
const MAX_NOTE_COUNT = 5;
const NOTHING_LOGGED = html`<p>Nothing logged in this period.</p>`;

const STYLE = html`<style>
  table, p { font-size: 9.5pt; }
  th, td { padding: 2pt 6pt; }
  td { min-width: 0; }
  td:first-child { width: 100pt; }
  section { break-inside: avoid; }
</style>`;

function renderSection(title: string, content: HtmlValue): Html {
  return html`<section><h2>${title}</h2>${content}</section>`;
}

function renderBackground({ profile, weightSeries }: ClinicSummary): Html {
  const listPeriods = (kind: PeriodKind): string[] =>
    weightSeries.periods
      .filter(period => period.kind === kind)
      .map(({ from, to }) => `${formatDate(from)} to ${formatDate(to)}`);
  const facts = {
    'Status today': [
      getOptionLabel(FLARE_STATUS_OPTIONS, profile.flareStatus),
      profile.isPregnant && 'pregnant',
    ],
    Allergies: profile.allergies,
    'Surgeries and gut': [
      ...profile.gutFactors.map(factor => getOptionLabel(GUT_FACTOR_OPTIONS, factor)),
      ...profile.surgeries,
    ],
    Diet: [getOptionLabel(DIET_TYPE_OPTIONS, profile.dietType)],
    'Recent flares': listPeriods('flare'),
    'Recent steroids': listPeriods('steroid'),
    'Doctor or IBD team': [profile.doctorName, profile.doctorPhone],
  };
  return renderTable(
    [],
    Object.entries(facts).map(([label, values]) => [
      label,
      values.filter(Boolean).join('; ') || NONE_RECORDED,
    ]),
  );
}

function renderTreatments(summary: ClinicSummary): Html {
  const lines = [
    ...listTreatmentLines(summary, summary.today),
    ...listInfusionLines(summary.infusions, summary.today),
  ];
  if (lines.length === 0) return html`<p>${NONE_RECORDED}</p>`;
  return renderTable(
    [],
    lines.map(({ name, details }) => [name, details]),
  );
}

function formatWeekCells(totals: DailyTotal[]): string[] {
  if (totals.length === 0) return ['0', '–', '–', '–', '–', '–'];
  const formatMean = (measure: SymptomMeasure): string =>
    computeDailyMean(totals, measure).toFixed(1);
  const bloodDayCount = totals.filter(total => total.blood).length;
  return [
    String(totals.length),
    formatMean('stoolCount'),
    String(bloodDayCount),
    formatMean('pain'),
    formatMean('urgency'),
    formatMean('fatigue'),
  ];
}

function renderSymptoms({ symptoms, from, today }: ClinicSummary): Html {
  if (symptoms.length === 0) return NOTHING_LOGGED;
  const totals = listDailyTotals(symptoms);
  const rows: string[][] = [];
  for (let start = from; start <= today; start = addLocalDays(start, 7)) {
    const end = addLocalDays(start, 6);
    rows.push([
      formatDate(start),
      ...formatWeekCells(totals.filter(({ date }) => date >= start && date <= end)),
    ]);
  }
  return html`${renderTable(['Week from', 'Days logged', 'Stools a day', 'Days with blood', 'Pain', 'Urgency', 'Fatigue'], rows)}
    <small>Means over logged days only. Pain, urgency and fatigue use each day's highest score, from 0 to 10.</small>`;
}

function renderWeight({ weightSeries }: ClinicSummary): Html {
  const { readings } = weightSeries;
  if (readings.length === 0) return NOTHING_LOGGED;
  const latest = formatDatedWeight(readings[readings.length - 1], 'kg');
  if (readings.length === 1) return html`<p>${latest}</p>`;
  return html`<p>From ${formatDatedWeight(readings[0], 'kg')} to ${latest}</p>
    ${renderChartHtml(buildWeightChartSpec(weightSeries, { unit: 'kg' }))}`;
}

function renderLatestRows(rows: string[][], maxCount: number): Html {
  if (rows.length === 0) return NOTHING_LOGGED;
  return html`${renderTable([], rows.slice(0, maxCount))}
    ${rows.length > maxCount && html`<small>The latest ${maxCount} of ${rows.length}.</small>`}`;
}

/** Leaves out mood, thoughts, chats and cycle notes, which a patient may not want on a clinic file. */
export function buildClinicSummaryPdf(summary: ClinicSummary): PdfDocument {
  const { profile, from, today, eims, symptoms } = summary;
  const eimRows = eims.map(({ at, area, severity, note }) => [
    formatDate(at),
    `${getOptionLabel(EIM_AREA_OPTIONS, area)}, ${severity}/10. ${note}`,
  ]);
  const noteRows = symptoms
    .filter(({ note }) => note !== '')
    .map(({ at, note }) => [formatDate(at), note]);
  const sections = [
    renderSection('Background', renderBackground(summary)),
    renderSection('Current medicines', renderTreatments(summary)),
    renderSection('Symptoms', renderSymptoms(summary)),
    renderSection('Weight', renderWeight(summary)),
    renderSection('Symptoms outside the gut', renderLatestRows(eimRows, MAX_EIM_COUNT)),
    renderSection('Symptom notes', renderLatestRows(noteRows, MAX_NOTE_COUNT)),
  ];
  return {
    title: 'Clinic summary',
    subtitle: `${profile.displayName} · ${describeDiagnosis(profile)}`,
    body: html`${STYLE}<p>Recorded by the patient, ${formatDate(from)} to ${formatDate(today)}.</p>${sections}`,
  };
}
