import { expect, test } from './appDriver';

test('a cycle note keeps its chosen date through an edit', async ({ app }) => {
  await app.signIn();
  await app.tap("Women's health");
  await app.tap(/^Cycle notes/);
  await app.tap('Add a note');
  await app.fillField('What you noticed', 'Cramps');
  await app.selectOption('During period');
  await app.pickDateTime('Date', '2025-02-03');
  await app.tap('Save');
  await app.tap(/^3 Feb 2025/);
  await app.fillField('What you noticed', 'Cramps all day');
  await app.tap('Save');
  await expect(app.getButton('3 Feb 2025 During period Cramps all day')).toBeVisible();
});

test('the pelvic floor timer runs the chosen repetitions', async ({ app }) => {
  await app.signIn();
  await app.tap('Pelvic floor');
  await app.tap('Set up the timer');
  await app.tap('Increase Repetitions');
  await app.tap('Start');
  await expect(app.getText('Squeeze and lift')).toBeVisible();
  await app.setClock(Date.now() + 120_000);
  await expect(app.getText('9 repetitions done')).toBeVisible();
});
