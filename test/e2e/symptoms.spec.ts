import { createSymptomData } from '../support/testDevice';
import { expect, test } from './appDriver';
import { choosePhoto } from './dailyCareDriver';

test('acceptance 12: an entry deleted offline is gone from a second device after reconnecting', async ({
  app,
  secondApp,
}) => {
  const { email } = await app.signIn();
  await app.tap('Log symptoms');
  await app.fillField('Stools', '3');
  await app.tap('Save');
  await app.tap('Symptom log');
  await app.syncNow();
  await secondApp.signIn({ email });
  await secondApp.tap('Symptom log');
  await expect(secondApp.page.getByTestId('symptom-row')).toContainText('3 stools');

  await app.setOnline(false);
  await app.tap(/^Delete ./);
  await expect(app.getText('No entries yet — log your first day.')).toBeVisible();
  await secondApp.syncNow();
  expect(await secondApp.listRecords('symptom')).toHaveLength(1);

  await app.setOnline(true);
  await expect
    .poll(() => secondApp.syncNow().then(() => secondApp.listRecords('symptom')))
    .toEqual([]);
  await expect(secondApp.getText('No entries yet — log your first day.')).toBeVisible();
});

test('entries that add up to six stools with blood show the warning offline', async ({ app }) => {
  await app.signIn({ records: [{ kind: 'symptom', data: createSymptomData({ stoolCount: 5 }) }] });
  await app.setOnline(false);
  await app.setClock('2026-03-01T20:00:00');
  await app.openTab('Log something');
  await app.tap(/^Symptoms Stools/);
  await app.tap('One stool more');
  await app.selectOption('Blood');
  await app.tap('Save');
  await expect(app.getText('Today you logged 6 stools and blood')).toBeVisible();
  await expect(app.getButton('Call my IBD team')).toBeInViewport();
});

test('an edit with a count out of range keeps its other changes until it is corrected', async ({
  app,
  page,
}) => {
  await app.signIn({ records: [{ kind: 'symptom', data: createSymptomData({ bristol: 6 }) }] });
  await app.tap('Symptom log');
  await app.tap(/^1 Mar 2026/);
  await app.selectOption('Not sure');
  await app.fillField('Note', 'After a curry');
  await app.fillField('Stools', '41');
  await app.tap('Save');
  await expect(app.getText('Enter a whole number from 0 to 40.')).toBeVisible();
  await app.fillField('Stools', '4');
  await app.tap('Save');
  await expect(page.getByTestId('symptom-row')).toContainText(/4 stools, no blood.*After a curry/);
});

function listFileKeys(page, uid) {
  return page.evaluate(value => window.evengut.ports.fileStore.listKeys(value), uid);
}

async function openEimForm(app) {
  await app.tap('Beyond the gut');
  await app.tap('Add entry');
}

test('an EIM photo is checked, survives an undone delete and goes when it is removed', async ({
  app,
  page,
}) => {
  const { uid } = await app.signIn();
  await openEimForm(app);
  await app.selectOption('Skin');
  await choosePhoto(app, Buffer.from('not a picture'));
  await expect(app.getText('Choose a JPG or PNG.')).toBeVisible();
  await choosePhoto(app, await page.screenshot());
  await expect(app.getButton('Remove photo')).toBeVisible();
  await app.tap('Save');

  await app.tap(/^Delete ./);
  await app.tap('Undo');
  await app.tap(/^Skin · /);
  await expect(page.getByLabel('Photo of this entry')).toBeVisible();

  await app.tap('Remove photo');
  await app.tap('Save');
  await expect.poll(() => listFileKeys(page, uid)).toEqual([]);
});

test("an EIM form's photo survives a restart, until its draft is discarded", async ({
  app,
  page,
}) => {
  const { uid } = await app.signIn();
  await openEimForm(app);
  await choosePhoto(app, await page.screenshot());
  await expect(app.getButton('Remove photo')).toBeVisible();

  await app.launch();
  await openEimForm(app);
  await expect(page.getByLabel('Photo of this entry')).toBeVisible();

  await app.tap('Discard');
  await expect(app.getButton('Camera')).toBeVisible();
  await expect.poll(() => listFileKeys(page, uid)).toEqual([]);
});
