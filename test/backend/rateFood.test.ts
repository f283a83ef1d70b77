import { randomInt } from 'node:crypto';
import { rateFoodContract } from '../../domain/contracts/food';
import { MEDICAL_DISCLAIMER } from '../../domain/disclaimer';
import { createSignedInClient } from '../support/backendClient';
import { controlApi } from '../support/controlApi';
import { createFoodContext } from '../support/foodContext';

const SAFE_REPLY = {
  rating: 'safe',
  reasons: ['Perfectly fine.'],
  tip: 'Perfectly fine portion.',
  ingredients: ['rice'],
};

let client;

beforeAll(async () => {
  client = await createSignedInClient();
});

/** The random quantity ties the script to this request, and the parser ignores it. */
async function rateWithScript(food, script, overrides) {
  const query = `${randomInt(1e9)} g ${food}`;
  await controlApi.scriptAiReply({ match: query, ...script });
  return client.callFunction(rateFoodContract, { query, context: createFoodContext(overrides) });
}

test('rates a dish that the catalogue lacks and returns the assumed ingredients', async () => {
  expect(await rateWithScript('zorblax', { content: SAFE_REPLY })).toMatchObject({
    rating: 'safe',
    reasons: ['Perfectly fine.'],
    opinion: { ingredients: ['rice'] },
    disclaimer: MEDICAL_DISCLAIMER,
  });
});

test('overrules a model that calls an allergen safe, and drops its text', async () => {
  const response = await rateWithScript(
    'satay',
    { content: SAFE_REPLY },
    { allergies: ['peanuts'] },
  );
  expect(response.rating).toBe('avoid');
  expect(JSON.stringify(response)).not.toContain('Perfectly fine');
});

test('finds an allergen among the assumed ingredients', async () => {
  const content = { ...SAFE_REPLY, ingredients: ['rice', 'groundnut oil'] };
  expect((await rateWithScript('zorblax', { content }, { allergies: ['peanuts'] })).rating).toBe(
    'avoid',
  );
});

test('a dish known only to the model is caution with a food allergy', async () => {
  expect(
    (await rateWithScript('zorblax', { content: SAFE_REPLY }, { allergies: ['peanuts'] })).rating,
  ).toBe('caution');
});

test('keeps a stricter rating from the model', async () => {
  const content = {
    ...SAFE_REPLY,
    rating: 'caution',
    reasons: ['Reheated rice can carry bacteria.'],
  };
  expect(await rateWithScript('rice', { content })).toMatchObject({
    rating: 'caution',
    reasons: content.reasons,
  });
});

test('waits for a slow reply', async () => {
  expect((await rateWithScript('zorblax', { content: SAFE_REPLY, delayMs: 1500 })).rating).toBe(
    'safe',
  );
});

test.each([
  ['malformed', { content: 'It is safe!' }, 'data-loss'],
  ['incomplete', { content: { rating: 'safe' } }, 'data-loss'],
  ['truncated', { content: SAFE_REPLY, finishReason: 'length' }, 'data-loss'],
  ['about no food', { content: { ...SAFE_REPLY, rating: 'unknown' } }, 'data-loss'],
  ['refused', { refusal: 'No.' }, 'failed-precondition'],
  ['an HTTP error', { httpStatus: 500 }, 'unavailable'],
])('rejects a reply that is %s', async (_description, script, code) => {
  await expect(rateWithScript('zorblax', script)).rejects.toMatchObject({ code });
});

test.each([0, 501])('rejects a query of %i characters', async length => {
  const request = { query: 'a'.repeat(length), context: createFoodContext() };
  await expect(client.callFunction(rateFoodContract, request)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
