import { splitInterval } from '../../domain/doses/regimen';
import type { Medication, Symptom } from '../../domain/records/kinds/dailyCare';
import { WEEKDAY_OPTIONS } from '../constants/dailyCareOptions';
import { formatCount } from './format.helper';

/** Describes an entry or a daily total: "3 stools, type 6, blood, pain 4/10, urgency 2/10, ...". */
export function describeSymptoms(symptoms: Omit<Symptom, 'at' | 'note'>): string {
  return [
    formatCount(symptoms.stoolCount, 'stool'),
    symptoms.bristol && `Bristol type ${symptoms.bristol}`,
    symptoms.blood ? 'blood' : 'no blood',
    `pain ${symptoms.pain}/10`,
    `urgency ${symptoms.urgency}/10`,
    `fatigue ${symptoms.fatigue}/10`,
  ]
    .filter(Boolean)
    .join(', ');
}

function describeInterval(intervalDays: number): string {
  const { intervalCount: count, intervalUnit: unit } = splitInterval(intervalDays);
  return count === 1 ? `Every ${unit}` : `Every ${formatCount(count, unit)}`;
}

/** For example "Every day at 08:00, 20:00", "Every Fri at 09:00" or "Every 2 weeks at 20:00". */
export function describeSchedule({
  schedule,
  times,
}: Pick<Medication, 'schedule' | 'times'>): string {
  if (schedule.type === 'asNeeded') return 'As needed';
  const weekdays = WEEKDAY_OPTIONS.filter(({ value }) => schedule.weekdays?.includes(value));
  const dayTextByType = {
    daily: 'Every day',
    weekdays: `Every ${weekdays.map(({ label }) => label).join(', ')}`,
    interval: describeInterval(schedule.intervalDays ?? 1),
  };
  return `${dayTextByType[schedule.type]} at ${times.join(', ')}`;
}

export function describeDose({ name, dose }: Pick<Medication, 'name' | 'dose'>): string {
  return dose ? `${name} ${dose}` : name;
}
