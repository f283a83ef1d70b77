import { createFoodContext } from '../../test/support/foodContext';
import { rateMenuDish, verifyMenuDishes } from './menuDishes';

/** Rates `menuText` for a peanut allergy, with a model that lists only `names`. */
function rateMenu(menuText, names) {
  const context = createFoodContext({ allergies: ['peanuts'] });
  const dishes = verifyMenuDishes(
    menuText,
    names.map(name => ({ name, ingredients: [] })),
  );
  return dishes.map(dish => [dish.name, rateMenuDish(dish, context).rating]);
}

test.each([
  'Grilled chicken, with crushed peanuts £12\nSteamed rice £3',
  'GRILLED  CHICKEN  12.50\nfinished with crushed peanuts\n\nSteamed rice',
  'Grilled chicken\n\nWith crushed peanuts\n\nSteamed rice',
  'grilled chicken with peanuts, steamed rice',
])('a printed allergen counts for its own dish in %j', menuText => {
  expect(rateMenu(menuText, ['Steamed rice', 'Grilled chicken'])).toEqual([
    ['Grilled chicken', 'avoid'],
    ['Steamed rice', 'safe'],
  ]);
});

test('an unknown printed ingredient is a caution', () => {
  expect(rateMenu('Steamed rice with zorblax', ['Steamed rice'])).toEqual([
    ['Steamed rice', 'caution'],
  ]);
});

test('a name is not located inside a longer name', () => {
  expect(rateMenu('Chicken satay\nChicken', ['Chicken', 'Chicken satay'])).toEqual([
    ['Chicken satay', 'avoid'],
    ['Chicken', 'safe'],
  ]);
});

test('drops dishes that the menu does not contain', () => {
  expect(rateMenu('Steamed rice', ['Lobster', '', 'Steamed rice'])).toEqual([
    ['Steamed rice', 'safe'],
  ]);
});
