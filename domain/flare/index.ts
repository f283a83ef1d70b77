import { compareStrings } from '../collections';
import type { MedicationCourse } from '../medicines/currentMedicines';
import { identifyMedicine, isSteroid } from '../medicines/identifyMedicine';
import type { RecordData } from '../records';
import { addLocalDays, getDatePart, type LocalDate } from '../time/localTime';

export type PeriodKind = 'mild' | 'flare' | 'steroid';

/** Both dates are inclusive. A period that is still running ends today. */
export interface IllnessPeriod {
  kind: PeriodKind;
  from: LocalDate;
  to: LocalDate;
}

export const PERIOD_LABELS: Record<PeriodKind, string> = {
  mild: 'Mild symptoms',
  flare: 'Flare',
  steroid: 'Steroids',
};

/** Joins consecutive periods of one kind that overlap or touch. */
function mergePeriods(periods: IllnessPeriod[]): IllnessPeriod[] {
  const merged: IllnessPeriod[] = [];
  for (const period of [...periods].sort((left, right) => compareStrings(left.from, right.from))) {
    const previous = merged[merged.length - 1];
    if (previous?.kind !== period.kind || period.from > addLocalDays(previous.to, 1)) {
      merged.push({ ...period });
    } else if (period.to > previous.to) {
      previous.to = period.to;
    }
  }
  return merged;
}

/** `changes` are oldest first. A day has the status set last on it, so a corrected tap leaves no period. */
export function listFlarePeriods(
  changes: RecordData<'flareChange'>[],
  today: LocalDate,
): IllnessPeriod[] {
  const statusByDate = new Map(
    changes.map(({ at, flareStatus }) => [getDatePart(at), flareStatus]),
  );
  const days = [...statusByDate].filter(([date]) => date <= today);
  return mergePeriods(
    days.flatMap(([from, status], index) => {
      if (status === 'remission') return [];
      const nextDate = days[index + 1]?.[0];
      return [{ kind: status, from, to: nextDate ? addLocalDays(nextDate, -1) : today }];
    }),
  );
}

export function listSteroidCourses(
  medications: Pick<MedicationCourse, 'name' | 'startDate' | 'endDate'>[],
  today: LocalDate,
): IllnessPeriod[] {
  return mergePeriods(
    medications.flatMap(({ name, startDate, endDate = today }): IllnessPeriod[] => {
      const medicine = identifyMedicine(name);
      const to = endDate < today ? endDate : today;
      return medicine && isSteroid(medicine) && startDate <= to
        ? [{ kind: 'steroid', from: startDate, to }]
        : [];
    }),
  );
}
