import { createFoodContext } from '../../test/support/foodContext';
import { estimateFood } from '.';

function expectRating(query, overrides, expectedRating) {
  expect(estimateFood(query, createFoodContext(overrides)).rating).toBe(expectedRating);
}

test.each([
  ['thai chicken', { allergies: ['peanuts'] }, 'caution'],
  ['keto pancakes', { allergies: ['almonds'] }, 'caution'],
  ['crab salad', { allergies: ['egg'] }, 'caution'],
  ['sauteed mushrooms', { allergies: ['milk'] }, 'caution'],
  ['sauteed mushrooms', { allergies: ['peanuts'] }, 'safe'],
  ['planters honey roasted', { allergies: ['peanuts'] }, 'avoid'],
  ['coffee with 2%', { allergies: ['milk'] }, 'avoid'],
  ['creamed corn', { allergies: ['milk'] }, 'avoid'],
  ['bbq chicken', { dietType: 'lowFodmap' }, 'caution'],
  ['popeyes chicken sandwich', { flareStatus: 'flare' }, 'avoid'],
  ['oat clusters', { gutFactors: ['stricture'] }, 'avoid'],
])('a description implies ingredients: "%s" for %j is %s', expectRating);

test.each([
  ['lemon shrimp', { allergies: ['milk'] }, 'caution'],
  ['apricot chicken', { allergies: ['wheat'] }, 'caution'],
  ['almond drops', { allergies: ['egg'] }, 'caution'],
  ['lemon shrimp', {}, 'safe'],
  ['shrimp with lemon', { allergies: ['milk'] }, 'safe'],
  ['vanilla yogurt', { allergies: ['egg'] }, 'safe'],
  ['grapes blueberries', { allergies: ['egg'] }, 'safe'],
  ['grapes cup of blueberries', { allergies: ['egg'] }, 'safe'],
])('a recipe that the catalogue lacks may hold an allergen: "%s" for %j is %s', expectRating);

test.each([
  ['mochu', {}, 'caution'],
  ['chiken', { flareStatus: 'flare' }, 'safe'],
  ['polennta', { dietType: 'vegetarian' }, 'safe'],
])('a short word may be an unknown food and not a typo: "%s" for %j is %s', expectRating);

test.each([
  ['fish with neither garlic nor onion', { dietType: 'lowFodmap' }, 'safe'],
  ['porridge without nuts or seeds', { gutFactors: ['stricture'] }, 'safe'],
  ['omelette, onion removed', { dietType: 'lowFodmap' }, 'safe'],
  ['white rice not brown', { dietType: 'lowResidue' }, 'safe'],
  ['seedless raspberry jam', { dietType: 'lowResidue' }, 'safe'],
  ['GF pasta', { allergies: ['coeliac'] }, 'safe'],
  ['latte no foam', { dietType: 'lowFodmap' }, 'avoid'],
  ['omelette, no yolk', { allergies: ['egg'] }, 'avoid'],
  ['wheat-free rye bread', { allergies: ['coeliac'] }, 'avoid'],
  ['apple no skin and seeds', { gutFactors: ['stricture'] }, 'avoid'],
])('an exclusion removes only what it names: "%s" for %j is %s', expectRating);

test.each([
  ['sponge cake', { allergies: ['coconut'] }, 'caution'],
  ['sponge cake', { allergies: ['garlic'] }, 'safe'],
  ['osso buco', { allergies: ['citrus'] }, 'caution'],
  ['coronation chicken', { allergies: ['mango'] }, 'caution'],
  ['scrambled eggs on white toast', { allergies: ['kiwi'] }, 'safe'],
  ['lassi', { allergies: ['mango'] }, 'caution'],
  ['hot cross bun', { allergies: ['orange'] }, 'caution'],
  ['green smoothie', { allergies: ['kiwi'] }, 'caution'],
  ['meatballs', { allergies: ['pork'] }, 'caution'],
  ['vegetable soup', { allergies: ['mushrooms'] }, 'caution'],
  ['chicken broth', { allergies: ['garlic'] }, 'caution'],
  ['veal', { allergies: ['beef'] }, 'avoid'],
  ['hummus', { allergies: ['kiwi'] }, 'safe'],
  ['mashed potato', { allergies: ['tomato'] }, 'safe'],
  ['lasagne', { allergies: ['chocolate'] }, 'safe'],
])('a recipe may omit a non-major allergen: "%s" for %j is %s', expectRating);

test.each([
  ['mashed potato', 'caution'],
  ['dairy-free yogurt', 'safe'],
  ['bbq chicken', 'safe'],
])('"%s" with lactose intolerance is %s', (query, expectedRating) => {
  expectRating(query, { allergies: ['lactose'] }, expectedRating);
});

test.each([
  ['chicken marsala', { medications: ['Flagyl'] }, 'caution'],
  ['risotto', { medications: ['Flagyl'] }, 'caution'],
  ['pho', { medications: ['Humira'] }, 'caution'],
  ['pulao', { gutFactors: ['stoma'] }, 'caution'],
  ['pesto', { dietType: 'vegetarian' }, 'caution'],
  ['spinach meatballs', { dietType: 'vegetarian' }, 'avoid'],
])('an unnamed ingredient keeps its warning: "%s" for %j is %s', expectRating);

test.each([
  ['steak and rice, rare', { medications: ['Humira'] }, 'avoid'],
  ['rare grilled steak', { medications: ['Humira'] }, 'avoid'],
  ['undercooked lemon chicken', {}, 'avoid'],
  ['breaded and baked cod', { allergies: ['wheat'] }, 'avoid'],
  ['not decaf latte', { flareStatus: 'flare' }, 'caution'],
  ['salmon not cooked through', { medications: ['Humira'] }, 'avoid'],
  ['lightly cooked eggs', { medications: ['Humira'] }, 'caution'],
  ['farm fresh milk', { medications: ['Humira'] }, 'caution'],
  ['hard cola', { medications: ['Flagyl'] }, 'avoid'],
  ['hard cheese', { medications: ['Flagyl'] }, 'safe'],
  ['korma paneer', { dietType: 'vegetarian' }, 'safe'],
  ['kale smoothie', { flareStatus: 'flare' }, 'caution'],
  ['cherry jello', { dietType: 'lowResidue' }, 'safe'],
])('a preparation applies to the right food: "%s" for %j is %s', expectRating);

test.each([
  ['grapefruit', 'prednisone Rinvoq', 'avoid'],
  ['brie', 'mycophenolate', 'avoid'],
  ['brie', 'Zorblax', 'caution'],
  ['multivitamin', 'Cipro', 'caution'],
  ['vitamin D', 'Pentasa', 'safe'],
  ['ashwagandha', 'Pentasa', 'caution'],
])('"%s" with the medicine entry "%s" is %s', (query, medication, expectedRating) => {
  expectRating(query, { medications: [medication] }, expectedRating);
});
