import { createFoodContext } from '../../../test/support/foodContext';
import { estimateFood } from '../estimateFood';
import { createCheckInput, isCheckOutdated } from '../storedCheck';

const PREGNANT_CONTEXT = createFoodContext({ isPregnant: true });

test.each([
  ['wine', 'avoid'],
  ['brie', 'avoid'],
  ['pâté', 'avoid'],
  ['rare steak', 'avoid'],
  ['liver', 'avoid'],
  ['chicken liver', 'avoid'],
  ['liver and onions', 'avoid'],
  ['haggis', 'avoid'],
  ['cod liver oil', 'avoid'],
  ['swordfish', 'avoid'],
  ['sashimi', 'caution'],
  ['runny egg', 'caution'],
  ['smoked salmon', 'caution'],
  ['coffee', 'caution'],
  ['cheddar', 'safe'],
  ['chicken and rice', 'safe'],
])('in pregnancy, %s is rated %s', (query, expected) => {
  expect(estimateFood(query, PREGNANT_CONTEXT).rating).toBe(expected);
});

test('a context without isPregnant gets no pregnancy finding', () => {
  expect(estimateFood('liver', createFoodContext()).rating).toBe('safe');
});

test('"sits well" does not ease a pregnancy finding', () => {
  const myFoods = [{ name: 'brie', verdict: 'sitsWell' }];
  expect(estimateFood('brie', { ...PREGNANT_CONTEXT, myFoods }).rating).toBe('avoid');
});

test('pregnancy outdates an earlier check', () => {
  const check = createCheckInput('brie', createFoodContext());
  expect(isCheckOutdated(check, PREGNANT_CONTEXT)).toBe(true);
});
