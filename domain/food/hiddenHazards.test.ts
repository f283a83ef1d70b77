import { createFoodContext } from '../../test/support/foodContext';
import { estimateFood } from '.';

const LOW_RESIDUE = { dietType: 'lowResidue' };
const LOW_FODMAP = { dietType: 'lowFodmap' };
const VEGETARIAN = { dietType: 'vegetarian' };
const MILK_ALLERGY = { allergies: ['milk'] };
const COELIAC = { allergies: ['coeliac'] };
const BIOLOGIC = { medications: ['Humira'] };

describe.each([
  [
    'a variety word apart from its food',
    [
      ['brown long grain rice', LOW_RESIDUE, 'avoid'],
      ['brown spaghetti', LOW_RESIDUE, 'avoid'],
      ['potato, baked', LOW_RESIDUE, 'avoid'],
      ['brown eggs', LOW_RESIDUE, 'safe'],
      ['potato, green veg', {}, 'safe'],
      ['raw blackcurrants', {}, 'safe'],
    ],
  ],
  [
    'a word that implies a food',
    [
      ['tuna on wholemeal', COELIAC, 'avoid'],
      ['turkey footlong', COELIAC, 'caution'],
      ['sticky chicken', COELIAC, 'caution'],
      ['sticky dates', COELIAC, 'safe'],
      ['tea with a splash', MILK_ALLERGY, 'avoid'],
      ['oats milk banana', MILK_ALLERGY, 'avoid'],
    ],
  ],
  [
    'a preparation that leaves an infection risk',
    [
      ['2 eggs, poached', BIOLOGIC, 'caution'],
      ['poached salmon', BIOLOGIC, 'safe'],
      ['grilled ribeye, medium', BIOLOGIC, 'caution'],
      ['medium latte', BIOLOGIC, 'safe'],
      ['sprouted chickpeas', BIOLOGIC, 'caution'],
      ['raw apple juice', BIOLOGIC, 'caution'],
    ],
  ],
  [
    'an exclusion or a replacement',
    [
      ['pad thai, no meat', VEGETARIAN, 'avoid'],
      ['lasagne, no meat', VEGETARIAN, 'safe'],
      ['mushroom chicken pie', VEGETARIAN, 'avoid'],
      ['quorn chilli con carne', VEGETARIAN, 'safe'],
      ['scallop nigiri', BIOLOGIC, 'avoid'],
      ['marinara, no onion but garlic', LOW_FODMAP, 'avoid'],
      ['porridge made with almond milk', MILK_ALLERGY, 'safe'],
      ['porridge made with water', MILK_ALLERGY, 'safe'],
      ['latte with water', MILK_ALLERGY, 'avoid'],
    ],
  ],
  [
    'a word that resembles another',
    [
      ['stale prawns', {}, 'unknown'],
      ['lemon poppy muffin', LOW_RESIDUE, 'avoid'],
      ['vegetarian chilli', LOW_FODMAP, 'avoid'],
    ],
  ],
  [
    'a profile entry that names a class',
    [
      ['steak', { allergies: ['animal products'] }, 'avoid'],
      ['grapefruit', { medications: ['JAK inhibitor'] }, 'caution'],
      ['brie', { medications: ['mesalazine and steroids'] }, 'avoid'],
      ['yogurt', { medications: ['levofloxacin'] }, 'caution'],
    ],
  ],
])('%s', (_kind, cases) => {
  test.each(cases)('"%s" for %j is %s', (query, overrides, expectedRating) => {
    expect(estimateFood(query, createFoodContext(overrides)).rating).toBe(expectedRating);
  });
});
