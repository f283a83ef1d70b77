import { createFoodContext } from '../../test/support/foodContext';
import { foodKinds } from '../records/kinds/food';
import { applyModelOpinion, estimateDish } from '.';
import { listFoods } from './catalogue/foods';
import { createCheckInput, createFoodCheck, estimateCheck } from './storedCheck';

const context = createFoodContext();

function createOpinion(rating, ingredients = []) {
  return { rating, ingredients, reasons: ['Model reason.'], tip: 'Model tip.' };
}

test.each([
  [['rice', 'chicken'], {}, 'safe'],
  [['rice', 'chicken'], { allergies: ['penicillin'] }, 'safe'],
  [['rice', 'chicken'], { allergies: ['sesame'] }, 'caution'],
  [['rice', 'tahini'], { allergies: ['sesame'] }, 'avoid'],
  [['rice', 'quuxberry'], {}, 'caution'],
  [[], {}, 'unknown'],
])('an unknown dish of %j for %j is %s', (ingredients, overrides, expectedRating) => {
  expect(estimateDish({ name: 'zorblax', ingredients }, createFoodContext(overrides)).rating).toBe(
    expectedRating,
  );
});

test('an opinion that ignores the unrecognised part cannot make it safe', () => {
  expect(
    applyModelOpinion('rice and zorblax', createOpinion('safe', ['rice']), context).rating,
  ).toBe('caution');
});

test('an assumed ingredient does not undo a typed preparation', () => {
  const flareContext = createFoodContext({ flareStatus: 'flare' });
  expect(
    applyModelOpinion('peeled apple', createOpinion('safe', ['apple']), flareContext).rating,
  ).toBe('safe');
});

test('an opinion that only repeats the rules does not cancel "sits well"', () => {
  const personalContext = createFoodContext({
    flareStatus: 'mild',
    myFoods: [{ name: 'coffee', verdict: 'sitsWell' }],
  });
  expect(applyModelOpinion('coffee', createOpinion('caution'), personalContext).rating).toBe(
    'safe',
  );
});

test('a new allergy applies to the assumed ingredients of a stored check', () => {
  const check = createCheckInput('zorblax', context, createOpinion('safe', ['egg']));
  expect(estimateCheck(check, createFoodContext({ allergies: ['egg'] })).rating).toBe('avoid');
});

test('a warning from the model alone survives a change of status', () => {
  const check = createCheckInput('zorblax', context, createOpinion('avoid', ['rice']));
  expect(estimateCheck(check, createFoodContext({ flareStatus: 'flare' })).rating).toBe('avoid');
});

test('a warning that the rules gave for a flare lifts in remission', () => {
  const check = createCheckInput(
    'popcorn',
    createFoodContext({ flareStatus: 'flare' }),
    createOpinion('avoid'),
  );
  expect(estimateCheck(check, context).rating).toBe('safe');
});

test('a check of the longest query fits the record schema', () => {
  const strictContext = createFoodContext({
    flareStatus: 'flare',
    dietType: 'lowFodmap',
    gutFactors: ['stricture', 'stoma'],
    allergies: ['soy', 'egg', 'x'.repeat(80)],
  });
  const query = listFoods()
    .filter(({ group }) => group === 'eastAsianMeals')
    .map(({ name }) => name)
    .join()
    .slice(0, 500);
  const check = createFoodCheck(
    createCheckInput(query, strictContext),
    strictContext,
    '2026-03-01T08:00:00',
  );
  expect(foodKinds.foodCheck.schema.safeParse(check).error).toBeUndefined();
});
