import { createFoodContext } from '../../../test/support/foodContext';
import { estimateFood } from '../estimateFood';

test.each([
  ['milk', { medications: ['ciprofloxacin'] }, 'not checked by a pharmacist'],
  ['garlic', { dietType: 'lowFodmap' }, 'estimated by AI'],
  ['egg', { allergies: ['egg'] }, 'Your allergy list'],
  ['raw chicken', {}, 'not checked by a dietitian'],
])('the unverified rule for %s credits no publication', (query, overrides, expected) => {
  const { guidance } = estimateFood(query, createFoodContext(overrides));
  expect(guidance).toEqual([expect.stringContaining(expected)]);
});
