import { PEANUT_ALLERGY_SEED } from '../aiModulesDriver';
import { expect } from '../appDriver';
import { createTapSequence } from '../tapSequence';

const HISTORY_SEED = { historyDays: 7 };
const LONG_PLACE_RECORD = {
  kind: 'restaurant',
  data: {
    name: 'The Old Station Master’s Dining Rooms and Riverside Terrace',
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    note: '',
  },
};
const MENU_TEXT =
  'Chicken satay £7\nGrilled salmon - with rice £16\nSlow-cooked lamb vindaloo with pickled onions £14\nZorblax £5';

function defineScene(name, seed, ...steps) {
  return { name, seed, open: createTapSequence(...steps) };
}

export const scenes = [
  defineScene('assistant', {}, 'Assistant'),
  defineScene('meal-plans-empty', {}, 'Meal plans'),
  defineScene('meal-plan-form', {}, 'Meal plans', 'New plan', 'Add Salmon'),
  defineScene('meal-plan', HISTORY_SEED, 'Meal plans', /^3-day meal plan/),
  defineScene('reports', HISTORY_SEED, 'Reports'),
  defineScene('report', HISTORY_SEED, 'Reports', /^Clinic blood test/),
  defineScene(
    'report-text',
    HISTORY_SEED,
    'Reports',
    /^Clinic blood test/,
    'See or correct the text',
  ),
  defineScene('travel-empty', {}, 'Travel'),
  defineScene('travel-form', {}, 'Travel', 'Plan a trip', 'Write my guide'),
  defineScene('travel-guide', HISTORY_SEED, 'Travel', /^Lisbon/),
  defineScene('phrases', {}, 'Travel', /^Phrase cards/, app => app.selectOption('Arabic')),
  defineScene(
    'phrase-card',
    {},
    'Travel',
    /^Phrase cards/,
    app => app.selectOption('German'),
    /^I have a chronic/,
  ),
  defineScene('restaurants', { ...HISTORY_SEED, records: [LONG_PLACE_RECORD] }, 'Restaurants'),
  defineScene('restaurant-form', HISTORY_SEED, 'Restaurants', /^Sample Bistro/),
  defineScene(
    'restaurant-search',
    PEANUT_ALLERGY_SEED,
    'Restaurants',
    /^Find a place/,
    app => app.fillField('City', 'Leeds'),
    'Suggest places',
    'Save Sample Grill',
  ),
  defineScene('menu', {}, 'Restaurants', /^Check a menu/),
  defineScene(
    'menu-result',
    PEANUT_ALLERGY_SEED,
    'Restaurants',
    /^Check a menu/,
    app => app.fillField('Menu text', MENU_TEXT),
    'Rate the dishes',
    app => expect(app.getText('Not rated')).toBeVisible(),
  ),
  defineScene('staff-scripts', PEANUT_ALLERGY_SEED, 'Restaurants', /^Cards for staff/),
];
