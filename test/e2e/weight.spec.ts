import { readFile } from 'node:fs/promises';
import { expect, test } from './appDriver';
import {
  chooseImportFile,
  createWeightRecord,
  getDateDaysAgo,
  getWeightChart,
  openImport,
  openWeightOptions,
} from './weightDriver';

async function listEntries(app) {
  return (await app.listRecords('weight')).map(record => record.data);
}

test('acceptance 05: 19 kg is refused, and 72.4 appears on the chart', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('Log something');
  await app.tap('Weight Add a reading');
  await app.fillField('Weight in kilograms', '19');
  await app.tap('Save');
  await expect(app.getText('Enter a weight from 20 to 400 kg.')).toBeVisible();

  await app.fillField('Weight in kilograms', '72.4');
  await app.tap('Save');
  await expect(getWeightChart(app).getByTestId('chart-points')).toBeVisible();
  await getWeightChart(app).click();
  await expect(page.getByTestId('chart-readout')).toContainText('72.4 kg · Today');
  await app.syncNow();
  expect(await app.listRecords('weight')).toMatchObject([
    { data: { kg: 72.4 }, syncState: 'synced' },
  ]);
});

test('field report 5: pounds read the same in the list, the chart and the PDF', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openTab('Weight');
  await app.tap('Add reading');
  await app.selectOption('Pounds');
  await app.fillField('Weight in pounds', '175.4');
  await app.tap('Save');
  await expect(page.getByTestId('weight-row')).toContainText('175.4 lb');
  await expect(getWeightChart(app)).toHaveAccessibleName(/Latest 175\.4 lb/);
  await app.tap('Share clinic PDF');
  await expect(app.getSharedDocument()).toContainText('175.4 lb (79.6 kg)');
});

test('field report 6: switching units while editing keeps the entered value', async ({ app }) => {
  const record = createWeightRecord(1, 68, { enteredValue: 150, enteredUnit: 'lb' });
  await app.signIn({ records: [record] });
  await app.openTab('Weight');
  await app.tap(/^68\.0 kg/);
  for (const unit of ['Stones', 'Kilograms', 'Pounds']) await app.selectOption(unit);
  await expect(app.getField('Weight in pounds')).toHaveValue('150.0');
  await app.selectOption('Kilograms');
  await app.fillField('Note', 'New scales');
  await app.tap('Save');
  await expect.poll(() => listEntries(app)).toEqual([{ ...record.data, note: 'New scales' }]);
});

test('a confirmed loss shows on Home until it is acknowledged', async ({ app }) => {
  await app.signIn({ records: [createWeightRecord(20, 70)] });
  await app.openTab('Weight');
  await app.tap('Add reading');
  await expect(app.getField('Weight in kilograms')).toHaveValue('70.0');
  await app.fillField('Weight in kilograms', '64,4');
  await app.tap('Save');
  await app.tap('Change it');
  expect(await listEntries(app)).toHaveLength(1);
  await app.tap('Save');
  await app.tap('Yes, save it');

  await app.openTab('Home');
  await expect(app.getText('That is 5.6 kg (8.0%) lower.')).toBeVisible();
  await expect(app.getButton('Call my IBD team')).toBeVisible();
  await app.tap('Got it');
  await expect(app.getText('Worth telling your IBD team')).toHaveCount(0);
});

test('hiding the numbers removes every weight from the screen but keeps the advice', async ({
  app,
  page,
}) => {
  await app.signIn({ records: [createWeightRecord(60, 70), createWeightRecord(1, 66)] });
  await openWeightOptions(app);
  await page.getByRole('switch', { name: 'Hide the numbers' }).click();
  await app.tap('Back');
  await expect(app.getText('Your weight is noticeably lower')).toBeVisible();
  await expect(getWeightChart(app)).not.toHaveAccessibleName(/kg/);
  await expect(page.getByTestId('screen-Weight')).not.toContainText(/kg|%/);
});

test('an exported file restores a deleted reading, and that import can be undone', async ({
  app,
  page,
}) => {
  const records = [createWeightRecord(1, 70.2, { note: '=SUM(A1)' }), createWeightRecord(9, 70)];
  await app.signIn({ records });
  await openWeightOptions(app);
  await app.tap(/^Export as CSV/);
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: /\.csv$/ }).click();
  const text = await readFile(await (await download).path(), 'utf8');
  await page.keyboard.press('Escape');
  await app.tap('Back');
  await app.tap('Delete reading: Yesterday, 07:30');

  await openImport(app);
  await chooseImportFile(app, text);
  await app.tap('Add 1 reading');
  await expect.poll(() => listEntries(app)).toEqual(records.map(record => record.data));
  await openImport(app);
  await app.tap(/^Undo import:/);
  await app.tap('Undo import');
  await expect.poll(() => listEntries(app)).toEqual([records[1].data]);
});

test('field report 12: ten years of readings import with progress and draw', async ({
  app,
  page,
}) => {
  const lines = Array.from(
    { length: 3650 },
    (_, index) => `${getDateDaysAgo(index + 1)},${(70 + 3 * Math.sin(index / 200)).toFixed(1)}`,
  );
  await app.signIn();
  await app.setOnline(false);
  await openImport(app);
  await chooseImportFile(app, ['Date,Weight (kg)', ...lines].join('\n'));
  await app.tap('Add 3650 readings');
  await expect(page.getByRole('progressbar', { name: 'Adding readings' })).toBeVisible();
  await app.selectOption('All');
  await expect(getWeightChart(app)).toHaveAccessibleName(/3650 readings/);
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('field report 9: an imported UTC time is local, also after a restart', async ({ app }) => {
    await app.signIn();
    await openImport(app);
    await chooseImportFile(app, '2024-11-23T23:30:00Z,85.2');
    await app.tap('Kilograms');
    await app.tap('Add 1 reading');
    await expect(app.getText('Latest · 24 Nov 2024, 00:30')).toBeVisible();
    await app.launch();
    await app.openTab('Weight');
    await expect(app.getText('Latest · 24 Nov 2024, 00:30')).toBeVisible();
  });
});

test('field report 8: a reading keeps its date in another time zone', async ({ app, page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await app.signIn();
  await app.openTab('Weight');
  await app.tap('Add reading');
  await app.fillField('Weight in kilograms', '70');
  await app.pickDateTime('When, date', '2024-04-20');
  await app.pickDateTime('When, time', '22:00');
  await app.tap('Save');
  await expect(app.getText('Latest · 20 Apr 2024, 22:00')).toBeVisible();

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await app.launch();
  await app.openTab('Weight');
  await expect(app.getText('Latest · 20 Apr 2024, 22:00')).toBeVisible();
});
