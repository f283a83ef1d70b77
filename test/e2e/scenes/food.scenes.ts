import { expect } from '../appDriver';
import { closeHelplineSheet } from '../mindDriver';

const HISTORY_SEED = { historyDays: 30 };
const FLARE_SEED = { ...HISTORY_SEED, profile: { flareStatus: 'flare' } };
const LONG_QUERY = `a very large bowl of granola with unsweetened almond milk, ${'zorblax'.repeat(12)}, and a grapefruit`;

async function submitQuery(app, query) {
  await app.openTab('Food');
  await app.fillField('Food or meal', query);
  await app.tap('Check');
}

async function checkFoodOffline(app, query) {
  await app.setOnline(false);
  await submitQuery(app, query);
  await expect(app.getText('What we understood')).toBeVisible();
}

async function openFromFoodTab(app, buttonName) {
  await app.openTab('Food');
  await app.tap(buttonName);
}

export const scenes = [
  {
    name: 'empty-typing',
    async open(app) {
      await app.openTab('Food');
      await app.fillField('Food or meal', 'rice and chick');
    },
  },
  { name: 'full', seed: FLARE_SEED, open: app => app.openTab('Food') },
  {
    name: 'result',
    seed: { profile: { flareStatus: 'flare' } },
    open: app => checkFoodOffline(app, 'chiken korma, rice, no naan'),
  },
  {
    name: 'result-long',
    seed: {
      profile: { allergies: ['Tree nuts', 'Some food colourings'], gutFactors: ['stricture'] },
    },
    open: app => checkFoodOffline(app, LONG_QUERY),
  },
  { name: 'result-unrated', open: app => checkFoodOffline(app, 'zorblax yogurt') },
  {
    name: 'result-crisis',
    async open(app) {
      await submitQuery(app, 'pizza then I will end my life');
      await closeHelplineSheet(app);
    },
  },
  {
    name: 'browse',
    seed: { profile: { flareStatus: 'flare' } },
    open: app => openFromFoodTab(app, 'Fruit'),
  },
  { name: 'history', seed: HISTORY_SEED, open: app => openFromFoodTab(app, 'History') },
  { name: 'recheck', seed: FLARE_SEED, open: app => openFromFoodTab(app, 'Re-check') },
  { name: 'my-foods', seed: HISTORY_SEED, open: app => openFromFoodTab(app, 'My foods') },
];
