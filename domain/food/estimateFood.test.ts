import fc from 'fast-check';
import { createFoodContext } from '../../test/support/foodContext';
import { estimateFood, listSwaps, rateFoodGroup } from '.';
import { listFoods } from './catalogue/foods';
import { RATING_SEVERITY } from './rules/ratings';

function getEstimate(query, overrides) {
  return estimateFood(query, createFoodContext(overrides));
}

function getRating(query, overrides) {
  return getEstimate(query, overrides).rating;
}

test.each([
  ['lentil soup, an apple and walnuts', {}, 'safe'],
  ['popcorn', { flareStatus: 'mild' }, 'caution'],
  ['popcorn', { flareStatus: 'flare' }, 'avoid'],
  ['raw salad', { flareStatus: 'flare' }, 'caution'],
  ['peeled apple', { flareStatus: 'flare' }, 'safe'],
  ['decaf latte', { flareStatus: 'flare' }, 'safe'],
  ['roast beef', { diagnosis: 'crohns' }, 'safe'],
  ['roast beef', { diagnosis: 'uc' }, 'caution'],
  ['brown roll', { dietType: 'lowResidue' }, 'avoid'],
  ['avocado', { dietType: 'lowFodmap' }, 'caution'],
  ['marinara', { dietType: 'lowFodmap' }, 'avoid'],
  ['marinara, no onion or garlic', { dietType: 'lowFodmap' }, 'safe'],
  ['paneer tikka', { dietType: 'vegetarian' }, 'safe'],
  ['caesar salad', { dietType: 'vegetarian' }, 'avoid'],
  ['grilled chicken salad', { gutFactors: ['stricture'] }, 'avoid'],
  ['mashed potato', { gutFactors: ['stricture'] }, 'safe'],
  ['corn on the cob', { gutFactors: ['stoma'] }, 'caution'],
  ['multigrain crackers', { gutFactors: ['stricture'] }, 'avoid'],
  ['banana peel', { gutFactors: ['stricture'] }, 'avoid'],
  ['raw beans', {}, 'caution'],
  ['chicken sashimi', {}, 'avoid'],
  ['rhubarb leaves', {}, 'avoid'],
  ['rice and zorblax', {}, 'caution'],
  ['egg timer', {}, 'unknown'],
  ['cookie jar', {}, 'unknown'],
  ['wheel nuts', {}, 'unknown'],
  ['kitchen sponge', {}, 'unknown'],
  ['vanilla sponge', {}, 'safe'],
  ['waterproof', {}, 'unknown'],
  ['bread board', {}, 'unknown'],
  ['rice, a ladle of stock', {}, 'safe'],
])('"%s" for %j is %s', (query, overrides, expectedRating) => {
  expect(getRating(query, overrides)).toBe(expectedRating);
});

test('no food rates more gently in a flare than in remission', () => {
  const invalidFoods = listFoods().filter(
    ({ name }) =>
      RATING_SEVERITY[getRating(name, { flareStatus: 'flare' })] < RATING_SEVERITY[getRating(name)],
  );
  expect(invalidFoods).toEqual([]);
});

test('text with an unrecognised part is never safe', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const { rating, unrecognised } = getEstimate(`rice, ${text}`);
      return unrecognised.length === 0 || rating !== 'safe';
    }),
  );
});

test('says when it assumes that a vegetable is cooked', () => {
  expect(getEstimate('carrots', { flareStatus: 'flare' }).reasons.join()).toContain(
    'rated as cooked',
  );
});

test('the meat of a dish gets no portion of its own', () => {
  expect(getEstimate('chicken korma').tip).toMatch(/^Korma/);
});

describe('allergies', () => {
  test.each([
    ['pesto pasta', 'tree nuts', 'avoid'],
    ['pad thai', 'penuts', 'avoid'],
    ['pesto', 'tree nutts', 'avoid'],
    ['beer', 'coeliac', 'avoid'],
    ['green curry', 'shelfish', 'avoid'],
    ['ketchup', 'tomatoes', 'avoid'],
    ['peanuts', 'penicillin and peanuts (anaphylaxis)', 'avoid'],
    ['pad thai, satay no peanuts', 'peanuts', 'avoid'],
    ['lactose-free yogurt', 'dairy', 'avoid'],
    ['zorblax', 'zorblax', 'avoid'],
    ['satay, no peanuts', 'peanuts', 'caution'],
    ['salad without nuts', 'nuts', 'caution'],
    ['gluten-free pizza', 'celiac disease', 'caution'],
    ['ice cream', 'walnuts', 'caution'],
    ['rice', 'red dye 40', 'caution'],
    ['rice', 'some fruits', 'caution'],
    ['rice', 'latex, pollen and bee stings', 'safe'],
    ['rice', 'Remicade', 'safe'],
    ['rice', '6-MP', 'safe'],
    ['dried apricots', 'sulfa drugs', 'safe'],
    ['black pepper', 'bell peppers', 'safe'],
    ['nutmeg', 'nuts', 'safe'],
    ['cherry tomatoes', 'cherries', 'safe'],
    ['cheddar', 'lactose intolerance', 'safe'],
  ])('"%s" with "%s" is %s', (query, allergy, expectedRating) => {
    expect(getRating(query, { allergies: [allergy] })).toBe(expectedRating);
  });

  test('names the allergy that needs clarifying', () => {
    expect(getEstimate('rice', { allergies: ['MSG', 'latex'] }).unclearAllergies).toEqual(['MSG']);
  });

  test('a safe rating says that unnamed ingredients were not checked', () => {
    expect(getEstimate('baked salmon', { allergies: ['milk'] }).reasons.join()).toContain(
      'sauce, marinade or butter',
    );
  });

  test('a possible allergen is the first reason among equal ratings', () => {
    const { reasons } = getEstimate('bacon, granola', { allergies: ['peanuts'] });
    expect(reasons[0]).toContain('allergy list');
  });

  test('offers no portion and no gentler version of an allergen', () => {
    const estimate = getEstimate('peanuts', { allergies: ['peanuts'], flareStatus: 'flare' });
    expect(estimate).toMatchObject({
      gentlerTips: [],
      tip: expect.stringContaining('something else'),
    });
  });
});

test.each([
  ['pomelo', 'Rinvoq 15mg', 'avoid'],
  ['grapefruit', 'Humira and tacrolimus', 'avoid'],
  ['grapefruit', 'simvastatin', 'caution'],
  ['grapefruit', 'mesalazine, simvastatin', 'caution'],
  ['wine on metronidazole', 'Pentasa', 'avoid'],
  ['lager', 'Flagyl', 'avoid'],
  ['ginger beer', 'Flagyl', 'safe'],
  ['brie', 'Skyrizi', 'avoid'],
  ['brie', 'Pentasa', 'safe'],
])('"%s" while taking %s is %s', (query, medication, expectedRating) => {
  expect(getRating(query, { medications: [medication] })).toBe(expectedRating);
});

describe('My foods', () => {
  test('"sits well" eases a rating and says so', () => {
    const estimate = getEstimate('zucchini', {
      flareStatus: 'mild',
      myFoods: [{ name: 'courgette', verdict: 'sitsWell' }],
    });
    expect(estimate).toMatchObject({
      rating: 'safe',
      reasons: [expect.stringContaining('sits well')],
    });
  });

  test.each([
    ['almonds', { allergies: ['nuts'] }],
    ['almonds', { gutFactors: ['stricture'] }],
    ['grapefruit', { medications: ['budesonide'] }],
  ])('"sits well" does not ease %s for %j', (name, overrides) => {
    expect(getRating(name, { ...overrides, myFoods: [{ name, verdict: 'sitsWell' }] })).toBe(
      'avoid',
    );
  });

  test('"sits well" does not carry over to a harsher preparation', () => {
    expect(
      getRating('raw carrot', {
        flareStatus: 'flare',
        myFoods: [{ name: 'carrot', verdict: 'sitsWell' }],
      }),
    ).toBe('caution');
  });

  test('the stricter of two verdicts on one food applies', () => {
    const myFoods = [
      { name: 'zucchini', verdict: 'trigger' },
      { name: 'courgette', verdict: 'sitsWell' },
    ];
    expect(getRating('courgette', { myFoods })).toBe('avoid');
  });

  test('a trigger is found inside a dish', () => {
    expect(getRating('risotto', { myFoods: [{ name: 'onion', verdict: 'trigger' }] })).toBe(
      'avoid',
    );
  });
});

test('swaps skip what is not safe for this person', () => {
  const context = createFoodContext({ allergies: ['milk', 'nuts'] });
  expect(listSwaps(estimateFood('milk', context), context)).toEqual(['rice milk', 'oat milk']);
});

test('browsing gives each food the rating that a check gives it', () => {
  const context = createFoodContext({ flareStatus: 'flare', allergies: ['kiwi'] });
  const foods = rateFoodGroup('fruit', context);
  expect(foods.map(({ rating }) => rating)).toEqual(
    foods.map(({ name }) => estimateFood(name, context).rating),
  );
});
