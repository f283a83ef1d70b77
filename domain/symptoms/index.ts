import { compareStrings } from '../collections';
import type { Symptom } from '../records/kinds/dailyCare';
import { addLocalDays, getDatePart, type LocalDate } from '../time/localTime';

const BLOODY_STOOL_THRESHOLD = 6;
const SEVERE_PAIN_THRESHOLD = 8;

export type SymptomMeasure = 'stoolCount' | 'pain' | 'urgency' | 'fatigue';
type WarningSign = 'bloodyStools' | 'severePain';

/** Stools are summed. Each score is the day's highest, and `blood` is true if any entry has it. */
export interface DailyTotal extends Record<SymptomMeasure, number> {
  date: LocalDate;
  blood: boolean;
}

export interface SymptomWarning {
  total: DailyTotal;
  signs: WarningSign[];
}

/** Returns one total per logged day, oldest first. A day without entries has no total. */
export function listDailyTotals(entries: Symptom[]): DailyTotal[] {
  const totalByDate = new Map<LocalDate, DailyTotal>();
  for (const entry of entries) {
    const date = getDatePart(entry.at);
    const total = totalByDate.get(date);
    totalByDate.set(date, {
      date,
      stoolCount: entry.stoolCount + (total?.stoolCount ?? 0),
      pain: Math.max(entry.pain, total?.pain ?? 0),
      urgency: Math.max(entry.urgency, total?.urgency ?? 0),
      fatigue: Math.max(entry.fatigue, total?.fatigue ?? 0),
      blood: entry.blood || (total?.blood ?? false),
    });
  }
  return [...totalByDate.values()].sort((left, right) => compareStrings(left.date, right.date));
}

/** The mean over logged days. `totals` must not be empty. */
export function computeDailyMean(totals: DailyTotal[], measure: SymptomMeasure): number {
  return totals.reduce((sum, total) => sum + total[measure], 0) / totals.length;
}

function listWarningSigns(total: DailyTotal): WarningSign[] {
  const signs: WarningSign[] = [];
  if (total.blood && total.stoolCount >= BLOODY_STOOL_THRESHOLD) signs.push('bloodyStools');
  if (total.pain >= SEVERE_PAIN_THRESHOLD) signs.push('severePain');
  return signs;
}

/** Covers yesterday too, because people log the morning after and a night spans two dates. */
export function findSymptomWarning(
  totals: DailyTotal[],
  today: LocalDate,
): SymptomWarning | undefined {
  const yesterday = addLocalDays(today, -1);
  return totals
    .filter(({ date }) => date >= yesterday)
    .map(total => ({ total, signs: listWarningSigns(total) }))
    .filter(({ signs }) => signs.length > 0)
    .pop();
}
