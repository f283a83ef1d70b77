import { getFavouriteId, getMyFoodId } from '../../../domain/food/recordIds';
import { createCheckInput, createFoodCheck } from '../../../domain/food/storedCheck';
import type { FoodVerdict } from '../../../domain/records/kinds/food';
import { SAMPLE_PROFILE } from '../sampleProfile';
import type { SampleDay, SampleRecord } from '../sampleRecord';

const CHECK_INTERVAL_DAYS = 3;
const QUERIES = [
  'salmon, rice and carrots',
  'fish and chips',
  'porridge with banana',
  'chicken korma, rice, no naan',
  'popcorn',
  'flat white',
  'greek salad',
  'scrambled eggs on toast',
  'pad thai',
  'lentil soup',
];
const FAVOURITES = ['porridge with banana', 'flat white'];
const VERDICTS: [name: string, verdict: FoodVerdict][] = [
  ['banana', 'sitsWell'],
  ['salmon', 'sitsWell'],
  ['porridge', 'sitsWell'],
  ['mushroom', 'unsure'],
  ['sweetcorn', 'trigger'],
];

export function generateRecords(days: SampleDay[]): SampleRecord[] {
  const checks = days
    .filter(({ daysAgo }) => daysAgo % CHECK_INTERVAL_DAYS === 1)
    .flatMap(({ date, daysAgo, flareStatus }) => {
      const context = { ...SAMPLE_PROFILE, flareStatus, medications: [] };
      const query = QUERIES[Math.floor(daysAgo / CHECK_INTERVAL_DAYS) % QUERIES.length];
      return createFoodCheck(createCheckInput(query, context), context, `${date}T12:30:00`) ?? [];
    });
  const { date: notedOn, flareStatus } = days[days.length - 1];
  return [
    ...checks.map((data): SampleRecord => ({ kind: 'foodCheck', data })),
    ...FAVOURITES.map((query): SampleRecord => ({
      kind: 'foodFavourite',
      id: getFavouriteId(query),
      data: { query },
    })),
    ...VERDICTS.map(([name, verdict]): SampleRecord => ({
      kind: 'myFood',
      id: getMyFoodId(name),
      data: { name, verdict, notedOn, flareStatus },
    })),
  ];
}
