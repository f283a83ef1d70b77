import { createFoodContext } from '../../../test/support/foodContext';
import { estimateFood } from '..';

function getRating(query, overrides) {
  return estimateFood(query, createFoodContext(overrides)).rating;
}

test.each([
  ['chana dal', 'chickpeas'],
  ['thoran', 'coconut'],
  ['soan papdi', 'wheat'],
  ['katsudon', 'fish'],
  ['spicy tuna roll', 'egg'],
  ['char kway teow', 'molluscs'],
  ['garlic noodles', 'milk'],
  ['shish tawook', 'milk'],
  ['aguachile', 'crustaceans'],
  ['togarashi', 'sesame'],
  ['old bay', 'celery'],
  ['snow peas', 'peas'],
])('"%s" is avoid with an allergy to %s', (query, allergy) => {
  expect(getRating(query, { allergies: [allergy] })).toBe('avoid');
});

test.each([
  ['cochinita pibil', 'upadacitinib'],
  ['tamago kake gohan', 'adalimumab'],
  ['makgeolli', 'metronidazole'],
])('"%s" is avoid with %s', (query, medication) => {
  expect(getRating(query, { medications: [medication] })).toBe('avoid');
});

test.each(['kadai paneer', 'drumstick sambar'])('"%s" is safe on a vegetarian diet', query => {
  expect(getRating(query, { dietType: 'vegetarian' })).toBe('safe');
});

test.each(['gohan', 'arroz blanco', 'sadza'])('the plain staple "%s" is safe in a flare', query => {
  expect(getRating(query, { flareStatus: 'flare' })).toBe('safe');
});
