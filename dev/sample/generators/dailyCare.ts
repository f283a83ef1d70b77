import { listScheduledDoses, type MedicationRecord } from '../../../domain/doses/scheduledDoses';
import type { Medication } from '../../../domain/records/kinds/dailyCare';
import { addLocalDays } from '../../../domain/time/localTime';
import type { SampleDay, SampleRecord } from '../sampleRecord';

const SEVERITY_BY_STATUS = { remission: 0, mild: 2, flare: 5 };
const INFUSION_INTERVAL_DAYS = 56;
const DAYS_UNTIL_NEXT_INFUSION = 12;

function createMedication(
  fields: Pick<Medication, 'name' | 'dose' | 'startDate'> & Partial<Medication>,
): MedicationRecord & { kind: 'medication' } {
  return {
    kind: 'medication',
    id: `medication-${fields.name.replace(/\W/g, '')}-${fields.startDate}`,
    data: {
      times: ['08:00'],
      schedule: { type: 'daily' },
      doseSteps: [],
      history: [],
      active: true,
      ...fields,
    },
  };
}

function createDoseLogs(
  medication: MedicationRecord,
  { date, daysAgo }: SampleDay,
): SampleRecord[] {
  const status = daysAgo % 23 === 5 ? 'skipped' : 'taken';
  return listScheduledDoses(medication, date, new Set()).map(({ id, at, medicationId, dose }) => ({
    kind: 'doseLog',
    id,
    data: { at, medicationId, dose, status, loggedAt: at },
  }));
}

function createInfusion(date: string): SampleRecord {
  return {
    kind: 'infusion',
    data: {
      at: `${date}T10:30:00`,
      drug: 'Infliximab',
      site: 'Day unit',
      note: '',
      reminderSet: true,
    },
  };
}

function createEim({ date, daysAgo, flareStatus, noise }: SampleDay): SampleRecord {
  const isMouth = daysAgo % 3 === 0;
  return {
    kind: 'eim',
    data: {
      at: `${date}T09:15:00`,
      area: isMouth ? 'mouth' : 'joints',
      severity: SEVERITY_BY_STATUS[flareStatus] + 1 + Math.round(noise * 2),
      note: isMouth ? 'Ulcer inside the lower lip' : 'Stiff knees in the morning',
    },
  };
}

function createSymptom({ date, flareStatus, noise }: SampleDay): SampleRecord {
  const severity = SEVERITY_BY_STATUS[flareStatus] + Math.round(noise * 2);
  return {
    kind: 'symptom',
    data: {
      at: `${date}T20:30:00`,
      stoolCount: severity + 1,
      bristol: Math.min(7, 4 + Math.floor(severity / 2)),
      pain: severity,
      blood: flareStatus === 'flare' && noise > 0.5,
      urgency: severity,
      fatigue: severity + 2,
      note: '',
    },
  };
}

export function generateRecords(days: SampleDay[]): SampleRecord[] {
  const flareStarts = days.filter(
    (day, index) => day.flareStatus === 'flare' && days[index - 1]?.flareStatus !== 'flare',
  );
  const medications = [
    createMedication({ name: 'Azathioprine', dose: '100 mg', startDate: days[0].date }),
    createMedication({
      name: 'Vitamin D',
      dose: '1 tablet',
      startDate: days[0].date,
      times: ['22:00'],
    }),
    ...flareStarts.map(({ date }) =>
      createMedication({
        name: 'Prednisolone',
        dose: '40 mg',
        startDate: addLocalDays(date, 10),
        endDate: addLocalDays(date, 50),
      }),
    ),
  ];
  const infusionDates = [
    ...days
      .filter(({ daysAgo }) => (daysAgo + DAYS_UNTIL_NEXT_INFUSION) % INFUSION_INTERVAL_DAYS === 0)
      .map(({ date }) => date),
    addLocalDays(days[0].date, days[0].daysAgo + DAYS_UNTIL_NEXT_INFUSION),
  ];
  return [
    ...medications,
    ...days.flatMap(day => medications.flatMap(medication => createDoseLogs(medication, day))),
    ...infusionDates.map(createInfusion),
    ...days.filter(day => day.daysAgo % 9 !== 4).map(createSymptom),
    ...days.filter(day => day.daysAgo % 10 === 2).map(createEim),
  ];
}
