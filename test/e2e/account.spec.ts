import { MEDICINE_NAME, createSharedRecords } from '../support/caregiving';
import { expect, test } from './appDriver';

async function deleteAccount(app) {
  await app.tap('Settings');
  await app.tap(/^Delete account/);
  await app.tap('Delete my account');
  await app.tap('Delete for good');
}

function storeFile(app, uid) {
  return app.page.evaluate(
    key => window.evengut.ports.fileStore.put(key, URL.createObjectURL(new Blob(['photo']))),
    `${uid}/photo.jpg`,
  );
}

function countLocalData(app, uid) {
  return app.page.evaluate(async accountId => {
    const { keyValueStore, fileStore, notifier } = window.evengut.ports;
    return {
      keyCount: (await keyValueStore.getAllKeys()).filter(key => key.includes(accountId)).length,
      fileCount: (await fileStore.listKeys(accountId)).length,
      reminderCount: (await notifier.listScheduledIds()).length,
    };
  }, uid);
}

test('deleting the account erases this phone, and another at its next sync', async ({
  app,
  secondApp,
}) => {
  const { email, uid } = await app.signIn({
    records: [{ kind: 'weightSettings', id: 'weightSettings', data: { isReminderEnabled: true } }],
  });
  await secondApp.signIn({ email });
  for (const phone of [app, secondApp]) {
    await storeFile(phone, uid);
    await expect.poll(async () => Object.values(await countLocalData(phone, uid))).not.toContain(0);
  }

  await secondApp.setOnline(false);
  await deleteAccount(app);
  await expect(app.getText('Your account has been deleted')).toBeVisible();
  await secondApp.setOnline(true);
  await expect(secondApp.getText('Your account has been deleted')).toBeVisible();
  for (const phone of [app, secondApp]) {
    expect(await countLocalData(phone, uid)).toEqual({
      keyCount: 0,
      fileCount: 0,
      reminderCount: 0,
    });
  }
});

test('a deletion that cannot reach the server erases nothing', async ({ app }) => {
  await app.signIn();
  await app.setOnline(false);
  await app.syncNow();
  await deleteAccount(app);
  await expect(app.getText("Couldn't confirm the deletion")).toBeVisible();
  expect(await app.listRecords('profile')).toHaveLength(1);
});

test('a deletion whose answer is lost still erases the phone', async ({ app, page }) => {
  await app.signIn();
  await page.route('**/deleteAccount', async route => {
    await route.fetch();
    await route.abort();
  });
  await deleteAccount(app);
  await expect(app.getText('Your account has been deleted')).toBeVisible();
});

test('each export reaches the share sheet', async ({ app, page }) => {
  const { uid } = await app.signIn({ records: createSharedRecords() });
  await storeFile(app, uid);
  await app.tap('Settings');
  await app.tap(/^Export your data/);

  await app.tap('Share JSON file');
  const exported = await page
    .getByRole('link', { name: /\.json$/ })
    .evaluate(async link => (await fetch(link.href)).json());
  expect(exported.records.medication[0].data.name).toBe(MEDICINE_NAME);
  await page.keyboard.press('Escape');

  await app.tap('Share files');
  await expect(page.getByRole('link', { name: 'photo.jpg' })).toBeVisible();
  await page.keyboard.press('Escape');

  await app.tap('Share PDF summary');
  await expect(app.getSharedDocument()).toContainText('100 mg · Every day at 08:00');
});

test('a long form scrolls to its first invalid field', async ({ app }) => {
  await app.signIn();
  await app.tap('Settings');
  await app.tap(/Edit profile/);
  await app.fillField('Year of diagnosis', '12');
  await app.fillField("Contact's phone", 'none');
  await expect(app.getField('Year of diagnosis')).not.toBeInViewport();

  await app.tap('Save');
  await expect(app.getField('Year of diagnosis')).toBeInViewport();
});
