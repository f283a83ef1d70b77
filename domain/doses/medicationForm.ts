import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { compareStrings } from '../collections';
import { identifyExactMedicine, identifyMedicine } from '../medicines/identifyMedicine';
import { defineInteger, localDateSchema } from '../records/fields';
import { medicationSchema, type Medication, type Schedule } from '../records/kinds/dailyCare';
import type { LocalDate } from '../time/localTime';
import { findNextDoseDate, splitInterval } from './regimen';

const DEFAULT_TIMES = ['08:00'];
const INTERVAL_COUNT_SCHEMAS = { day: defineInteger(1, 366), week: defineInteger(1, 52) };

// Fields that only some schedule types show are checked by `listFieldErrors`, so that a hidden
// field never blocks a save.
const valuesSchema = medicationSchema
  .pick({ name: true, dose: true, startDate: true, endDate: true })
  .extend({
    scheduleType: medicationSchema.shape.schedule.shape.type,
    times: z.array(z.string()),
    weekdays: z.array(z.number()),
    intervalCount: z.number().or(z.nan()).optional(),
    intervalUnit: z.enum(['day', 'week']),
    anchorDate: localDateSchema.optional(),
    doseSteps: z.array(z.object({ from: z.string(), dose: medicationSchema.shape.dose })),
  });

export type MedicationValues = z.infer<typeof valuesSchema>;
type FieldErrors = Partial<Record<keyof MedicationValues, string>>;

function findTimesError(times: string[]): string | undefined {
  if (times.length === 0 || times.includes('')) return 'Choose a time for each dose.';
  return new Set(times).size < times.length ? 'Choose a different time for each dose.' : undefined;
}

function findDoseStepsError({
  doseSteps,
  startDate,
  endDate,
}: MedicationValues): string | undefined {
  for (const [index, { from, dose }] of doseSteps.entries()) {
    const label = `Change ${index + 1}`;
    if (from === '' || dose === '') return `${label} needs a date and a dose.`;
    if (from < startDate) return `${label} is before the first day.`;
    if (endDate && from > endDate) return `${label} is after the last day.`;
    if (doseSteps.findIndex(step => step.from === from) < index)
      return `${label} has the same date as an earlier one.`;
  }
  return undefined;
}

function findAnchorDateError({ anchorDate, startDate }: MedicationValues): string | undefined {
  if (!anchorDate) return 'Choose the date of your next dose.';
  return anchorDate < startDate ? 'The next dose is before the first day.' : undefined;
}

function listFieldErrors(values: MedicationValues): FieldErrors {
  const { scheduleType, weekdays, intervalCount, intervalUnit, startDate, endDate } = values;
  const errors: FieldErrors = { doseSteps: findDoseStepsError(values) };
  if (endDate && endDate < startDate) errors.endDate = 'The last day is before the first day.';
  if (scheduleType !== 'asNeeded') errors.times = findTimesError(values.times);
  if (scheduleType === 'weekdays' && weekdays.length === 0)
    errors.weekdays = 'Choose at least one day.';
  if (scheduleType === 'interval') {
    const { error } = INTERVAL_COUNT_SCHEMAS[intervalUnit].safeParse(intervalCount);
    errors.intervalCount = error?.issues[0].message;
    errors.anchorDate = findAnchorDateError(values);
  }
  return errors;
}

export const medicationFormSchema = valuesSchema.superRefine((values, context) => {
  for (const [field, message] of Object.entries(listFieldErrors(values))) {
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  }
});

function toSchedule(values: Partial<MedicationValues>): Schedule {
  const { scheduleType: type = 'daily', weekdays = [], intervalCount = NaN, anchorDate } = values;
  if (type === 'weekdays') return { type, weekdays: [...weekdays].sort() };
  if (type !== 'interval') return { type };
  const intervalDays = intervalCount * (values.intervalUnit === 'week' ? daysInWeek : 1);
  return { type, intervalDays, anchorDate };
}

export function toMedicationFields(
  values: MedicationValues,
): Omit<Medication, 'active' | 'history'> {
  const { name, dose, startDate, endDate } = values;
  return {
    name,
    registryId: identifyExactMedicine(name)?.id,
    dose,
    schedule: toSchedule(values),
    times: values.scheduleType === 'asNeeded' ? [] : [...values.times].sort(),
    doseSteps: [...values.doseSteps].sort((left, right) => compareStrings(left.from, right.from)),
    startDate,
    endDate,
  };
}

export function createEmptyValues(today: LocalDate, name = ''): MedicationValues {
  return {
    name,
    dose: '',
    scheduleType: 'daily',
    times: DEFAULT_TIMES,
    weekdays: [],
    intervalUnit: 'week',
    doseSteps: [],
    startDate: today,
  };
}

export function toMedicationValues(medication: Medication, today: LocalDate): MedicationValues {
  const { name, dose, times, schedule, doseSteps, startDate, endDate } = medication;
  return {
    ...createEmptyValues(startDate, name),
    dose,
    // Stopping a taper early leaves steps that never applied, which would fail validation.
    doseSteps: doseSteps.filter(({ from }) => !endDate || from <= endDate),
    endDate,
    scheduleType: schedule.type,
    times: times.length > 0 ? times : DEFAULT_TIMES,
    weekdays: schedule.weekdays ?? [],
    ...(schedule.intervalDays !== undefined && {
      ...splitInterval(schedule.intervalDays),
      anchorDate: findNextDoseDate(medication, today) ?? schedule.anchorDate,
    }),
  };
}

/** Methotrexate is a weekly medicine in IBD, and taking it daily by mistake can be fatal. */
export function isFrequentMethotrexate(values: Partial<MedicationValues>): boolean {
  if (identifyMedicine(values.name ?? '')?.medicineClass !== 'methotrexate') return false;
  const { type, weekdays = [], intervalDays = daysInWeek } = toSchedule(values);
  return (
    type === 'daily' || type === 'asNeeded' || weekdays.length > 1 || intervalDays < daysInWeek
  );
}
