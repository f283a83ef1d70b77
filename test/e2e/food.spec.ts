import { expect, test } from './appDriver';

test('acceptance 02: raw salad in a flare is rated caution or avoid and saved once', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.selectOption('Flare');
  await app.openTab('Food');
  await app.fillField('Food or meal', 'raw salad');
  await app.tap('Check');
  await app.tap('Use AI');

  await expect(page.getByTestId('food-result')).toContainText(/Caution|Avoid/);
  await expect(page.getByTestId('food-result')).toContainText('raw fibre');
  await expect(page.getByTestId('food-history-entry')).toHaveCount(1);
});
