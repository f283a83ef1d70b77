import { suggestFoods } from '../suggestions';
import { getItemLabel } from './mealItem';
import { parseMeal } from './parseMeal';

test.each([
  ['chiken korma, rice, no naan', ['chicken', 'korma', 'rice']],
  ['2 slices of toast w/ 1.5 tbsp peanut butter', ['toast', 'peanut butter']],
  ['200g Strawberries & TOMATOES', ['strawberries', 'tomato']],
  ['butter chicken and rice', ['butter chicken', 'rice']],
  ['steak', ['steak']],
  ['beer, beef, beet', ['beer', 'beef', 'beet']],
  ['apple, peeled', ['peeled apple']],
  ['carrots (raw)', ['raw carrot']],
  ['Diet Dr. Pepper', ['diet dr pepper']],
  ['chickrn', ['chicken']],
  ['mullet', ['mullet']],
  ['icecream', ['ice cream']],
  ['coconutmilkchiapudding', ['coconut milk', 'chia pudding']],
  ['eggtoast', ['egg', 'toast']],
  ['eggsontoast', ['egg', 'toast']],
  ['thai chicken', ['thai chicken']],
  ['tea with skimmed milk', ['tea', 'milk']],
  ['creme brulee', ['crème brûlée']],
  ['curry no onion and a beer', ['curry', 'beer']],
  ['rice, not a lot of nuts', ['rice', 'nuts']],
])('reads "%s"', (text, expectedLabels) => {
  const { items, unrecognised } = parseMeal(text);
  expect({ labels: items.map(getItemLabel), unrecognised }).toEqual({
    labels: expectedLabels,
    unrecognised: [],
  });
});

test.each([
  'soap',
  'chair',
  'bear',
  'tank',
  'better',
  'insulin',
  'coal',
  'theme',
  'dishwater',
  'khachapuri',
  'beer shampoo',
  '花生',
  '🥜',
])('leaves "%s" unrecognised', text => {
  expect(parseMeal(text)).toMatchObject({ items: [], unrecognised: [text] });
});

test('a brand without a food is unrecognised', () => {
  expect(parseMeal('banana and mcdonalds').unrecognised).toEqual(['mcdonalds']);
});

test('reports each spelling correction', () => {
  expect(parseMeal('brocoli').corrections).toEqual([{ typed: 'brocoli', name: 'broccoli' }]);
});

test('an exclusion continues over "or" and "and"', () => {
  expect(parseMeal('curry without onion, no cream or ghee and garlic').excluded).toEqual([
    'onion',
    'cream',
    'ghee',
    'garlic',
  ]);
});

test.each([
  ['bana', 'banana'],
  ['rice, peanut bu', 'rice, peanut butter'],
  ['toast with avoc', 'toast with avocado'],
  ['brocoli', 'broccoli'],
])('the first suggestion completes "%s"', (text, expectedText) => {
  expect(suggestFoods(text)[0].completedText).toBe(expectedText);
});

test.each(['', ' ', 'rice, ', 'zzzz', 'hemloc'])('"%s" has no suggestions', text => {
  expect(suggestFoods(text)).toEqual([]);
});
