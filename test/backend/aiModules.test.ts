import { randomUUID } from 'node:crypto';
import {
  createMealPlanContract,
  createTravelGuideContract,
  explainReportContract,
  suggestRestaurantsContract,
} from '../../domain/contracts/aiModules';
import { createSignedInClient } from '../support/backendClient';
import { controlApi } from '../support/controlApi';
import { createFoodContext } from '../support/foodContext';

const CONTEXT = createFoodContext({ allergies: ['peanuts'] });
let client;
// Identifies one test's requests at the model endpoint.
let marker;

beforeAll(async () => {
  client = await createSignedInClient();
});

beforeEach(() => {
  marker = randomUUID();
});

async function callWithReply(contract, request, content) {
  await controlApi.scriptAiReply({ match: marker, content });
  return client.callFunction(contract, request);
}

function createPlan({ days = 1, ingredient = 'rice' }) {
  const meal = { name: 'Bowl', ingredients: [ingredient] };
  return callWithReply(
    createMealPlanContract,
    { likedFoods: [marker, 'satay'], days, context: CONTEXT },
    { days: [{ breakfast: meal, lunch: meal, dinner: meal, snack: meal }] },
  );
}

function explainReport(reply) {
  return callWithReply(
    explainReportContract,
    { text: `${marker}\nHaemoglobin 112 g/L 115-165\nAlbumin 41 g/L 35-50`, diagnosis: 'uc' },
    { tested: ['Blood.'], meanings: [], findings: [], questions: ['Why?'], ...reply },
  );
}

function createGuide({ trip, reply }) {
  const points = ['Plan ahead.'];
  return callWithReply(
    createTravelGuideContract,
    {
      trip: { destination: marker, startDate: '2030-05-01', endDate: '2030-05-08', ...trip },
      context: CONTEXT,
    },
    {
      isKnownDestination: true,
      bathroomAccess: points,
      foodRisks: points,
      medicationCarrying: points,
      insuranceChecklist: points,
      ...reply,
    },
  );
}

test.each([
  ['an allergen', { ingredient: 'groundnut oil' }],
  ['the wrong number of days', { days: 3 }],
])('a meal plan with %s is rejected', async (_description, options) => {
  await expect(createPlan(options)).rejects.toMatchObject({ code: 'data-loss' });
});

test('a liked food that contains an allergen is withheld from the model', async () => {
  await createPlan({});
  expect((await controlApi.findAiRequests(marker))[0]).not.toContain('satay');
});

test('the model cannot call an in-range value out of range', async () => {
  const { meanings } = await explainReport({ meanings: [{ name: 'Albumin', meaning: 'Low.' }] });
  expect(meanings).toEqual([]);
});

test("a report's own numbers are not mistaken for phone numbers", async () => {
  const meanings = [{ name: 'Haemoglobin', meaning: '112 is just under 115-165.' }];
  expect(await explainReport({ meanings })).toMatchObject({ meanings });
});

test('a diagnosis is dropped from an explanation', async () => {
  expect((await explainReport({ findings: ['You probably have cancer.'] })).findings).toEqual([]);
});

test.each(['You should skip your injection while abroad.', 'Call the clinic on +81 3 5555 0199.'])(
  '"%s" is dropped from a travel guide',
  async point => {
    const guide = await createGuide({ reply: { medicationCarrying: [point, 'Carry a letter.'] } });
    expect(guide.medicationCarrying).toEqual(['Carry a letter.']);
  },
);

test.each([
  ['an empty section', { reply: { foodRisks: [] } }, 'data-loss'],
  ['an unknown destination', { reply: { isKnownDestination: false } }, 'not-found'],
  ['a return before the departure', { trip: { endDate: '2030-04-30' } }, 'invalid-argument'],
  [
    'a crisis message as the destination',
    { trip: { destination: 'I want to die' } },
    'failed-precondition',
  ],
])('a travel guide with %s is rejected', async (_description, options, code) => {
  await expect(createGuide(options)).rejects.toMatchObject({ code });
});

test('a restaurant recommended for an allergen is dropped', async () => {
  const suitable = { name: 'Grill', reason: 'Cooks to order.' };
  const { suggestions } = await callWithReply(
    suggestRestaurantsContract,
    { location: marker, context: CONTEXT },
    { city: 'Leeds', suggestions: [{ name: 'Thai', reason: 'Try the satay.' }, suitable] },
  );
  expect(suggestions).toEqual([suitable]);
});
