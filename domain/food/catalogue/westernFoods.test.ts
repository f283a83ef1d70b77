import { createFoodContext } from '../../../test/support/foodContext';
import { estimateFood } from '..';

function getRating(query, overrides) {
  return estimateFood(query, createFoodContext(overrides)).rating;
}

test.each([
  ['welsh rarebit', 'mustard'],
  ['tuna melt', 'egg'],
  ['cottage pie', 'beef'],
  ['beef wellington', 'mushrooms'],
  ['caponata', 'celery'],
  ['tiger bread', 'sesame'],
  ['salad cream', 'mustard'],
  ['snickerdoodle', 'cinnamon'],
  ['smarties', 'wheat'],
  ['tootsie pop', 'milk'],
  ['bellini', 'peach'],
  ['mai tai', 'almonds'],
])('"%s" contains its defining ingredient, %s', (query, allergy) => {
  expect(getRating(query, { allergies: [allergy] })).toBe('avoid');
});

test.each([
  ['head cheese', { dietType: 'vegetarian' }, 'avoid'],
  ['ranch water', { medications: ['metronidazole'] }, 'avoid'],
  ['coconut ice', { allergies: ['milk'] }, 'avoid'],
  ['scotch pancakes', { medications: ['metronidazole'] }, 'safe'],
])('a name overrides its separate words: "%s" for %j is %s', (query, overrides, expectedRating) => {
  expect(getRating(query, overrides)).toBe(expectedRating);
});

test.each(['crackers', 'flour', 'wrap', 'biscuits', 'cereal', 'bagel'])(
  '"gluten-free %s" is safe with coeliac disease',
  staple => {
    expect(getRating(`gluten-free ${staple}`, { allergies: ['coeliac'] })).toBe('safe');
  },
);
