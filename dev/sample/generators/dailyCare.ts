import type { Medication } from '../../../domain/records/kinds/dailyCare';
import { addLocalDays } from '../../../domain/time/localTime';
import type { SampleDay, SampleRecord } from '../sampleRecord';

const SEVERITY_BY_STATUS = { remission: 0, mild: 2, flare: 5 };

function createMedication(
  fields: Pick<Medication, 'name' | 'dose' | 'startDate'> & Partial<Medication>,
): SampleRecord {
  return {
    kind: 'medication',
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
  return [
    createMedication({ name: 'Azathioprine', dose: '100 mg', startDate: days[0].date }),
    ...flareStarts.map(({ date }) =>
      createMedication({
        name: 'Prednisolone',
        dose: '40 mg',
        startDate: addLocalDays(date, 10),
        endDate: addLocalDays(date, 50),
        active: false,
      }),
    ),
    ...days.filter(day => day.daysAgo % 9 !== 4).map(createSymptom),
  ];
}
