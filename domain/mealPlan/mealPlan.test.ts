import { createFoodContext } from '../../test/support/foodContext';
import { checkMeal, checkPlan, replaceDisallowedMeals } from './checkPlan';
import { listLikedFoodSuggestions } from './likedFoods';

const PEANUT_ALLERGY = { allergies: ['peanuts'] };

function createMeal(ingredients, name = 'Lunch bowl') {
  return { slot: 'lunch', name, ingredients };
}

function createContent(...ingredients) {
  return ingredients.map(ingredient => ({ meals: [createMeal([ingredient])] }));
}

test.each([
  ['an allergen', createMeal(['rice', 'groundnut oil']), PEANUT_ALLERGY],
  ['an allergen only in its name', createMeal(['chicken'], 'Chicken satay'), PEANUT_ALLERGY],
  ['an unknown ingredient, given an allergy', createMeal(['rice', 'zorblax']), PEANUT_ALLERGY],
  ['a possible allergen', createMeal(['granola']), PEANUT_ALLERGY],
  ['an allergen after a negation', createMeal(['rice', 'no salt or', 'peanuts']), PEANUT_ALLERGY],
  ['a food to avoid', createMeal(['popcorn']), { gutFactors: ['stricture'] }],
  [
    'a trigger from My foods',
    createMeal(['banana']),
    { myFoods: [{ name: 'banana', verdict: 'trigger' }] },
  ],
  ['no ingredients', createMeal([]), {}],
])('disallows a meal with %s', (_description, meal, overrides) => {
  expect(checkMeal(meal, createFoodContext(overrides)).isAllowed).toBe(false);
});

test('allows a plain meal despite an unrelated allergy', () => {
  expect(
    checkMeal(createMeal(['salmon', 'rice']), createFoodContext(PEANUT_ALLERGY)),
  ).toMatchObject({ isAllowed: true, cautions: [] });
});

test('without a food allergy, an unknown ingredient is a caution', () => {
  expect(
    checkMeal(createMeal(['rice', 'zorblax']), createFoodContext({ allergies: ['penicillin'] })),
  ).toMatchObject({
    isAllowed: true,
    cautions: [expect.stringContaining('zorblax')],
  });
});

test('rejects a plan with the wrong number of days', () => {
  expect(
    checkPlan({ days: 3, content: createContent('rice', 'pasta') }, createFoodContext()),
  ).toBeUndefined();
});

test("replaces a disallowed meal with another day's", () => {
  expect(
    replaceDisallowedMeals(createContent('rice', 'peanuts'), createFoodContext(PEANUT_ALLERGY)),
  ).toEqual(createContent('rice', 'rice'));
});

test('gives no plan when a slot has no allowed meal', () => {
  expect(
    replaceDisallowedMeals(createContent('peanuts'), createFoodContext(PEANUT_ALLERGY)),
  ).toBeUndefined();
});

test('suggests foods that sit well first', () => {
  const myFoods = [
    { name: 'cod', verdict: 'unsure' },
    { name: 'mango', verdict: 'sitsWell' },
  ];
  expect(listLikedFoodSuggestions(createFoodContext({ myFoods }))[0]).toBe('Mango');
});

test('suggests no allergen', () => {
  expect(listLikedFoodSuggestions(createFoodContext({ allergies: ['fish'] }))).not.toContain(
    'Salmon',
  );
});
