import { MEDICAL_DISCLAIMER } from '../../domain/disclaimer';
import { controlApi } from '../support/controlApi';
import { createPhoto, PEANUT_ALLERGY_SEED, pickFile } from './aiModulesDriver';
import { expect, test } from './appDriver';

test('acceptance 06: a 3-day meal plan is shared as a document with the chosen foods', async ({
  app,
}) => {
  await app.signIn(PEANUT_ALLERGY_SEED);
  await app.tap('Meal plans');
  await app.tap('New plan');
  await app.tap('Add Salmon');
  await app.fillField('Foods you like', 'turkey, peanut butter');
  await app.selectOption('3');
  await app.tap('Make my plan');
  await app.tap('Regenerate');
  await expect(app.getText('New plan ready')).toBeVisible();
  await app.tap('Share PDF');

  const sharedDocument = app.getSharedDocument();
  await expect(sharedDocument.locator('h2')).toHaveText(['Day 1', 'Day 2', 'Day 3']);
  const meals = (await sharedDocument.locator('table').allTextContents()).join();
  expect(meals).toMatch(/Salmon.*Turkey/);
  expect(meals).not.toMatch(/peanut/i);
  await expect(sharedDocument).toContainText(MEDICAL_DISCLAIMER);
});

test('acceptance 08: a phrase card opens full screen offline', async ({ app, page }) => {
  await app.signIn();
  await app.setOnline(false);
  await app.tap('Travel');
  await app.tap(/^Phrase cards/);
  await app.selectOption('Japanese');
  await app.tap(/^Where is the toilet/);

  const card = page.getByTestId('screen-PhraseCard');
  await expect(card).toHaveText(/トイレはどこですか？Toire wa doko desu ka\?Where is the toilet\?/);
  expect(await card.boundingBox()).toEqual(await app.phone.boundingBox());
  const fontSize = await app
    .getText('トイレはどこですか')
    .evaluate(node => getComputedStyle(node).fontSize);
  expect(parseFloat(fontSize)).toBeGreaterThan(40);
});

test('a travel guide is retried after a malformed reply, then read and shared offline', async ({
  app,
}) => {
  const { uid } = await app.signIn(PEANUT_ALLERGY_SEED);
  const destination = `<i>Lisbon</i> ${uid}`;
  await controlApi.scriptAiReply({ match: uid, content: 'Have a good trip!' });
  await app.tap('Travel');
  await app.tap('Plan a trip');
  await app.fillField('Destination', destination);
  await app.pickDateTime('Leaving', '2040-05-01');
  await app.pickDateTime('Returning', '2040-05-08');
  await app.tap('Write my guide');
  await expect(app.getText("Couldn't make sense of the answer")).toBeVisible();
  expect(await app.listRecords('travelGuide')).toEqual([]);

  await app.tap('Write my guide');
  await expect(app.getText('Bathroom access')).toBeVisible();
  await app.setOnline(false);
  await app.tap('Back');
  await app.tap(/^<i>Lisbon/);
  await app.tap('Share PDF');
  await expect(app.getSharedDocument().locator('h1, h2')).toHaveText([
    `Travel guide: ${destination}`,
    'Bathroom access',
    'Food risks',
    'Carrying medication',
    'Insurance checklist',
  ]);
});

test('a place suggested near a rounded location is saved and rated', async ({ app, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 53.80076, longitude: -1.54908 });
  await app.signIn(PEANUT_ALLERGY_SEED);
  await app.tap('Restaurants');
  await app.tap(/^Find a place/);
  await app.tap('Use my location');
  await expect(app.getText('Verify before visiting')).toHaveCount(2);
  expect(await controlApi.findAiRequests('53.80076')).toEqual([]);

  await app.tap('Save Sample Grill');
  await app.tap('Back');
  await app.tap(/^Sample Grill/);
  await app.selectOption('4 stars');
  await app.tap('Save');
  await expect(app.getText('4 out of 5')).toBeVisible();
});

test('each dish of a photographed menu is rated by the food rules', async ({ app, page }) => {
  await app.signIn(PEANUT_ALLERGY_SEED);
  await app.tap('Restaurants');
  await app.tap(/^Check a menu/);
  await pickFile(
    app,
    'Camera',
    await createPhoto(app, 'Grilled chicken 12.50<br>with crushed peanuts<br>Steamed rice 3.00'),
  );
  await expect(app.getField('Menu text')).toHaveValue(/Steamed rice/);
  await app.tap('Rate the dishes');
  await expect(page.getByTestId('dish')).toHaveText([
    /Grilled chicken.*Avoid.*allergy/,
    /Steamed rice.*Safe/,
  ]);
});
