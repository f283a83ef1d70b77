import type { Meal } from '../../../domain/records/kinds/aiModules';
import { addLocalDays } from '../../../domain/time/localTime';
import type { SampleDay, SampleRecord } from '../sampleRecord';

const REPORT_TEXT = `Name: [removed]
Haemoglobin  108  g/L  115 - 165
White cell count  7.1  10^9/L  4.0 - 11.0
Vitamin B12  430  ng/L  200 - 900
CRP  18  H  mg/L  <5
Folate  7.2  ug/L`;

function createDay(protein: string): { meals: Meal[] } {
  const ingredient = protein.toLowerCase();
  return {
    meals: [
      { slot: 'breakfast', name: 'Banana porridge', ingredients: ['oats', 'milk', 'banana'] },
      { slot: 'lunch', name: 'Eggs on toast', ingredients: ['scrambled eggs', 'white toast'] },
      {
        slot: 'dinner',
        name: `${protein} rice bowl`,
        ingredients: [ingredient, 'white rice', 'cooked carrot'],
      },
      { slot: 'snack', name: 'Yoghurt and melon', ingredients: ['yoghurt', 'melon'] },
    ],
  };
}

/** One meal plan, report, travel guide and saved place. */
export function generateRecords(days: SampleDay[]): SampleRecord[] {
  const date = days.find(({ daysAgo }) => daysAgo === 5)?.date;
  if (!date) return [];
  const at = `${date}T10:00:00`;
  const likedFoods = ['Salmon', 'Chicken', 'Tofu'];
  return [
    { kind: 'mealPlan', data: { at, likedFoods, days: 3, content: likedFoods.map(createDay) } },
    {
      kind: 'report',
      data: {
        at,
        title: 'Clinic blood test',
        fileKey: 'sample/blood-test.jpg',
        mimeType: 'image/jpeg',
        sizeBytes: 480_000,
        extractedText: REPORT_TEXT,
        status: 'ready',
        explanation: {
          tested: ['Your blood count, two vitamins and CRP, which is a marker of inflammation.'],
          meanings: [
            {
              name: 'Haemoglobin',
              meaning: 'This carries oxygen. A low level can leave you tired.',
            },
            {
              name: 'CRP',
              meaning: 'This rises with inflammation or infection anywhere in the body.',
            },
          ],
          findings: [],
          questions: ['Should my iron be checked?', 'When should these tests be repeated?'],
        },
      },
    },
    {
      kind: 'travelGuide',
      data: {
        at,
        destination: 'Lisbon',
        startDate: addLocalDays(date, 30),
        endDate: addLocalDays(date, 37),
        content: {
          bathroomAccess: [
            'Look for signs that say WC.',
            'Cafés may ask you to buy something first.',
          ],
          foodRisks: ['Shellfish is common, so ask for it well cooked.'],
          medicationCarrying: [
            'Pack medicines in your hand luggage, with a letter from your team.',
          ],
          insuranceChecklist: ["Declare your Crohn's disease and your surgery."],
        },
      },
    },
    {
      kind: 'restaurant',
      data: {
        name: 'Sample Bistro',
        city: 'Leeds',
        rating: 4,
        note: 'Happy to cook fish plain. Two toilets on the ground floor.',
      },
    },
  ];
}
