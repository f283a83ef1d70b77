import { addLocalDays, toLocalDate } from '../../domain/time/localTime';

export const MEDICINE_NAME = 'Azathioprine';
export const INFUSION_DRUG = 'Vedolizumab';
export const CARE_PLAN_TEXT = 'Keep the bathroom free and bring me soup.';
export const SYMPTOM_NOTE = 'Worse after breakfast';

/** One record of each kind that a caregiver can be shown. */
export function createSharedRecords() {
  const at = `${addLocalDays(toLocalDate(new Date()), -2)}T08:00:00`;
  return [
    { kind: 'carePlan', id: 'carePlan', data: { text: CARE_PLAN_TEXT, updatedAt: at } },
    {
      kind: 'medication',
      data: {
        name: MEDICINE_NAME,
        dose: '100 mg',
        times: ['08:00'],
        schedule: { type: 'daily' },
        doseSteps: [],
        active: true,
        startDate: '2020-01-01',
        history: [],
      },
    },
    {
      kind: 'infusion',
      data: { at, site: 'Day unit', note: '', drug: INFUSION_DRUG, reminderSet: false },
    },
    {
      kind: 'symptom',
      data: {
        at,
        stoolCount: 4,
        pain: 3,
        blood: false,
        urgency: 5,
        fatigue: 6,
        note: SYMPTOM_NOTE,
      },
    },
  ];
}
