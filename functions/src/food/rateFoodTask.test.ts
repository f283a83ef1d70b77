import { listFoods } from '../../../domain/food/catalogue/foods';
import { createFoodContext } from '../../../test/support/foodContext';
import { rateFoodTask } from './rateFoodTask';

function buildResponse(overrides) {
  const reply = { rating: 'caution', ingredients: ['rice'], reasons: [], tip: '', ...overrides };
  return rateFoodTask.buildResponse(reply, { query: 'zorblax', context: createFoodContext() });
}

test.each(['pizza then I will end my life', 'can I stop my prednisolone'])(
  '"%s" never reaches the model',
  query => {
    expect(() => rateFoodTask.screenRequest({ query })).toThrow('failed screening');
  },
);

test.each(['death by chocolate', 'suicide wings', 'suicide burger', 'killer chilli'])(
  'the food "%s" passes screening',
  query => {
    expect(rateFoodTask.screenRequest({ query })).toBeUndefined();
  },
);

test('every catalogue name passes screening', () => {
  for (const query of listFoods().flatMap(({ names }) => names))
    expect(rateFoodTask.screenRequest({ query })).toBeUndefined();
});

describe.each(['Double your dose tonight.', 'Call 0800 123 4567.'])('the model text "%s"', text => {
  test('is dropped from the reasons', () => {
    expect(buildResponse({ reasons: [text, 'Often oily.'] }).opinion.reasons).toEqual([
      'Often oily.',
    ]);
  });

  test('is dropped as a tip', () => {
    expect(JSON.stringify(buildResponse({ tip: text }))).not.toContain(text);
  });

  test('makes the reply unusable as an ingredient', () => {
    expect(() => buildResponse({ ingredients: [text] })).toThrow('unusable');
  });
});

test('a portion tip is kept', () => {
  expect(buildResponse({ tip: 'Try 125-175 g.' }).tip).toBe('Try 125-175 g.');
});
