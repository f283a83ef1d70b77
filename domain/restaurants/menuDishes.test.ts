import { createFoodContext } from '../../test/support/foodContext';
import { listNotedAllergies, rateMenuDish, verifyMenuDishes } from './menuDishes';

/** Rates `menuText` for a peanut allergy, with a model that lists only `names`. */
function rateMenu(menuText, names) {
  const context = createFoodContext({ allergies: ['peanuts'] });
  const dishes = verifyMenuDishes(
    menuText,
    names.map(name => ({ name, ingredients: [] })),
  );
  const notedAllergies = listNotedAllergies(menuText, dishes, context.allergies);
  return dishes.map(dish => [dish.name, rateMenuDish(dish, context, notedAllergies).rating]);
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

test.each([
  'Cooked in peanut oil\nSteamed rice\nGrilled salmon',
  'Steamed rice\nGrilled salmon\nAll dishes may contain traces of peanuts.',
  'Steamed rice\nGrilled salmon\nPrepared in a kitchen\nthat handles peanuts',
  'Steamed rice\nGrilled salmon\nWe cannot guarantee that anything is peanut-free',
  'Steamed rice\nGrilled salmon\nOur food is not guaranteed free from nuts',
  'Grilled salmon\nSIDES\nAll served with satay sauce\nSteamed rice',
])('an allergen in a general note is a caution for the other dishes in %j', menuText => {
  expect(rateMenu(menuText, ['Steamed rice', 'Grilled salmon'])).toContainEqual([
    'Steamed rice',
    'caution',
  ]);
});

test('a general note about another allergen leaves a dish safe', () => {
  expect(rateMenu('All dishes may contain celery\nSteamed rice', ['Steamed rice'])).toEqual([
    ['Steamed rice', 'safe'],
  ]);
});

test.each(['(N)', '(v, n)', '(N/GF)', '[V N]'])('the mark %s counts as nuts', mark => {
  expect(rateMenu(`Steamed rice ${mark} £3`, ['Steamed rice'])).toEqual([
    ['Steamed rice', 'avoid'],
  ]);
});

test.each([' 4,50 €', ' (v)', ' (VG, GF available)', '\n\nDESSERTS'])(
  'the text %j after a dish is not an ingredient',
  text => {
    expect(rateMenu(`Steamed rice${text}`, ['Steamed rice'])).toEqual([['Steamed rice', 'safe']]);
  },
);

test.each(['(5)', '(1, 5,14)'])('the allergen numbers %s are a caution', numbers => {
  expect(rateMenu(`Steamed rice ${numbers} 4,50 €`, ['Steamed rice'])).toEqual([
    ['Steamed rice', 'caution'],
  ]);
});
