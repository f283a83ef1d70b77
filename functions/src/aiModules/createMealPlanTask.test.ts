import { createFoodContext } from '../../../test/support/foodContext';
import { createMealPlanTask } from './createMealPlanTask';

const PLAIN_MEAL = { name: 'Rice bowl', ingredients: ['white rice'] };

/** Returns the meal names of a one-day plan for a milk allergy. */
function listMealNames(dinner) {
  const day = { breakfast: PLAIN_MEAL, lunch: PLAIN_MEAL, dinner, snack: PLAIN_MEAL };
  const request = { days: 1, context: createFoodContext({ allergies: ['milk'] }) };
  const { content } = createMealPlanTask.buildResponse({ days: [day] }, request);
  return content[0].meals.map(({ name }) => name);
}

test('a meal made without its usual allergen is named after its ingredients', () => {
  expect(
    listMealNames({ name: 'Chicken risotto', ingredients: ['chicken', 'rice', 'olive oil'] }),
  ).toEqual(['Rice bowl', 'Rice bowl', 'Chicken and rice', 'Rice bowl']);
});

test('renaming does not allow an allergen among the ingredients', () => {
  expect(() =>
    listMealNames({ name: 'Chicken risotto', ingredients: ['chicken', 'rice', 'butter'] }),
  ).toThrow('violates the food rules');
});
