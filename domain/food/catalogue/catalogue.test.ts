import * as grammar from '../parser/grammar';
import { isAmbiguousName, ORDINARY_WORDS } from '../parser/ordinaryWords';
import { parseMeal } from '../parser/parseMeal';
import { splitPhrases, toPhraseKey } from '../parser/words';
import { hasAnyAttribute, listComponents } from './components';
import { FODMAP_GROUPS } from './food.type';
import { getFoodsByPhrase, listFoods } from './foods';
import { PREPARATIONS } from './preparations';

const foods = listFoods();

function listInvalidNames(isInvalid) {
  return foods.flatMap(food => food.names.filter(name => isInvalid(food, name)));
}

test('holds at least 1,000 foods', () => {
  expect(foods.length).toBeGreaterThanOrEqual(1000);
});

test('no two names share a key', () => {
  const keys = foods.flatMap(food => food.names.map(toPhraseKey));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every unambiguous name parses to its own food and nothing else', () => {
  const invalidNames = listInvalidNames((food, name) => {
    if (name !== food.name && isAmbiguousName(name)) return false;
    const { items, unrecognised } = parseMeal(name);
    return items.length !== 1 || items[0].food !== food || unrecognised.length > 0;
  });
  expect(invalidNames).toEqual([]);
});

test('no name shadows a grammar word or a preparation', () => {
  const phraseLists = [
    ...Object.values(grammar).flat(),
    ORDINARY_WORDS,
    ...Object.values(PREPARATIONS).map(({ names }) => names),
  ];
  expect(
    phraseLists.flatMap(splitPhrases).filter(phrase => getFoodsByPhrase().has(toPhraseKey(phrase))),
  ).toEqual([]);
});

test('every recipe resolves to catalogue foods', () => {
  expect(listInvalidNames(food => food.recipe && listComponents(food).length < 2)).toEqual([]);
});

test('every swap is fully recognised', () => {
  expect(
    [...new Set(foods.map(food => food.swaps))].flatMap(swaps => parseMeal(swaps).unrecognised),
  ).toEqual([]);
});

test('every low-FODMAP serving belongs to a food with a FODMAP group', () => {
  expect(
    listInvalidNames(
      food => food.lowFodmapServing && !hasAnyAttribute(food.attributes, FODMAP_GROUPS),
    ),
  ).toEqual([]);
});

test.each([
  ['peanut', /peanut|groundnut|satay/],
  ['treeNut', /almond|cashew|walnut|pecan|hazelnut|pistachio|macadamia/],
  ['sesame', /sesame|tahini/],
  ['crustacean', /shrimp|prawn|lobster/],
  ['egg', /\begg(?! ?plant)/],
  ['wheat', /\bwheat\b/],
  ['soy', /\bsoya?\b|tofu/],
  ['milk', /(?<!cashew |vegan )cheese|paneer/],
])('every name that mentions %s carries that allergen', (allergen, pattern) => {
  const invalidNames = listInvalidNames(
    (food, name) =>
      pattern.test(name.toLowerCase()) &&
      !listComponents(food).some(({ attributes }) => attributes.includes(allergen)),
  );
  expect(invalidNames).toEqual([]);
});

test('importing the food API builds no index', async () => {
  await jest.isolateModulesAsync(async () => {
    const { CATALOGUE_SECTIONS } = await import('./data');
    const getFruit = jest.fn(() => []);
    Object.defineProperty(CATALOGUE_SECTIONS, 'fruit', { get: getFruit });

    const { suggestFoods } = await import('..');
    expect(getFruit).not.toHaveBeenCalled();

    suggestFoods('ri');
    expect(getFruit).toHaveBeenCalledTimes(1);
  });
});
