import { controlApi } from '../support/controlApi';
import { AI_CONSENT_RECORD, expect, test } from './appDriver';

async function openFoodTab(app, profile = {}) {
  await app.signIn({ profile, records: [AI_CONSENT_RECORD] });
  await app.openTab('Food');
}

async function checkFood(app, query) {
  await app.fillField('Food or meal', query);
  await app.tap('Check');
  return app.page.getByTestId('food-result');
}

function expectCheckCount(app, count) {
  return expect.poll(() => app.listRecords('foodCheck')).toHaveLength(count);
}

test('acceptance 02: raw salad in a flare is rated caution or avoid and saved once', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.selectOption('Flare');
  await app.openTab('Food');
  const result = await checkFood(app, 'raw salad');
  await app.tap('Use AI');

  await expect(result).toContainText('checked with AI');
  await expect(result).toContainText(/Caution|Avoid/);
  await expect(result).toContainText('raw fibre');
  await app.tap('Back');
  await app.tap('History');
  await expect(
    page.getByTestId('screen-FoodHistory').getByTestId('food-history-entry'),
  ).toHaveCount(1);
});

test('an offline check is saved, and can be found, deleted and restored', async ({ app }) => {
  await openFoodTab(app);
  await app.setOnline(false);
  await app.fillField('Food or meal', 'bana');
  await app.tap('Complete with banana');
  await app.tap('Check');
  await expect(app.getText('offline estimate')).toBeVisible();
  await expect(app.getText('General information only')).toBeVisible();

  await app.tap('Back');
  await app.tap('History');
  await app.fillField('Search your checks', 'BAN');
  await app.tap('Delete banana');
  await expect(app.getText('No checks match')).toBeVisible();
  await app.tap('Undo');
  await expectCheckCount(app, 1);
});

test('invalid text and an unusable reply store nothing', async ({ app }) => {
  await openFoodTab(app);
  await checkFood(app, ' ');
  await expect(app.getText('Type a food or a meal first.')).toBeVisible();
  await checkFood(app, 'rice '.repeat(101));
  await expect(app.getText('Use at most 500 characters.')).toBeVisible();

  await controlApi.scriptAiReply({ match: '731 g rice', content: '{"rating":' });
  const result = await checkFood(app, '731 g rice');
  await expect(app.getText("Couldn't rate this — try rephrasing")).toBeVisible();
  await expect(result).toContainText('offline estimate');
  await expectCheckCount(app, 0);
});

test('the estimate shows at once, and a slow reply is added to the same entry', async ({ app }) => {
  await openFoodTab(app);
  const content = {
    rating: 'caution',
    reasons: ['That is a very large helping.'],
    tip: '',
    ingredients: [],
  };
  await controlApi.scriptAiReply({ match: '942 g rice', content, delayMs: 2500 });

  const result = await checkFood(app, '942 g rice');
  await expect(result).toContainText('Safe');
  await expect(result).toContainText('That is a very large helping.');
  await expectCheckCount(app, 1);
});

test('a trigger changes later ratings and appears in the PDF', async ({ app }) => {
  await openFoodTab(app);
  await checkFood(app, 'onions');
  await app.selectOption('Trigger');
  await app.tap('Back');
  await expect(await checkFood(app, 'risotto')).toContainText(
    'Onion (in risotto): you marked this as a trigger',
  );

  await app.tap('Back');
  await app.tap('My foods');
  await app.tap('Export PDF for a dietitian');
  await expect(app.getSharedDocument()).toContainText(/Trigger \(1\).*Onion/);
});

test('a change of status offers a re-check that lists what moved', async ({ app, page }) => {
  await openFoodTab(app);
  await checkFood(app, 'popcorn');
  await expectCheckCount(app, 1);
  await app.tap('Back');
  await app.openTab('Home');
  await app.selectOption('Flare');
  await app.openTab('Food');
  await app.tap('Re-check');

  await expect(page.getByTestId('screen-FoodRecheck')).toContainText(
    /Popcorn.*Avoid.*was safe in remission/,
  );
  await app.tap('Back');
  await expect(app.getButton('Re-check')).toBeHidden();
});

test('a new allergy replaces the stored rating of a recent check', async ({ app, page }) => {
  await openFoodTab(app);
  await expect(await checkFood(app, 'hummus')).toContainText('Safe');
  await expectCheckCount(app, 1);
  await app.tap('Back');

  await page.evaluate(() =>
    window.evengut.runtime.session.getAccount().store.upsert('profile', { allergies: ['sesame'] }),
  );

  await expect(page.getByTestId('food-history-entry')).toContainText('Avoid');
});

test('a favourite starts a new check from the Food tab', async ({ app }) => {
  await openFoodTab(app);
  await checkFood(app, 'porridge');
  await app.tap('Add to favourites');
  await app.tap('Back');
  await app.tap('Porridge');

  await expect(app.getButton('Remove from favourites')).toBeVisible();
  await expectCheckCount(app, 2);
});
