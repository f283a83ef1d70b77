import { expect, test } from './appDriver';

async function editDoctorName(app, name) {
  await app.tap('Settings');
  await app.tap(/^Edit profile/);
  await app.fillField("Doctor's or team's name", name);
}

async function signOut(app, rowName, confirmLabel) {
  await app.tap('Settings');
  await app.tap(rowName);
  await app.tap(confirmLabel);
  await expect(app.getButton('Continue with email')).toBeVisible();
}

test('SOS opens offline after a restart', async ({ app }) => {
  await app.signIn();
  await app.setOnline(false);
  await app.launch();
  await app.tap('SOS');
  await expect(app.getText('Penicillin')).toBeVisible();
});

test('Home and SOS open while every network request hangs', async ({ app, page }) => {
  await app.signIn();
  await page.route(
    url => url.hostname === '127.0.0.1',
    () => {},
  );
  await app.launch();
  await expect(app.getText('How is your gut today?')).toBeVisible();
  await app.tap('SOS');
  await expect(app.getText('Penicillin')).toBeVisible();
  expect(await page.evaluate(() => window.evengut.runtime.session.authUid.get())).toBeUndefined();
});

test('an offline profile edit reaches the SOS card at once and a second phone after reconnecting', async ({
  app,
  secondApp,
}) => {
  const { email } = await app.signIn();
  await app.setOnline(false);
  await editDoctorName(app, 'Ward 12');
  await app.tap('Save');
  await expect(app.getText(/\d changes? waiting to sync/)).toBeVisible();
  await app.tap('SOS');
  await expect(app.getButton('Call Ward 12')).toBeVisible();

  await app.tap('Back');
  await app.setOnline(true);
  await expect(app.getText('Nothing waiting to sync')).toBeVisible();
  await secondApp.signIn({ email });
  await secondApp.tap('SOS');
  await expect(secondApp.getButton('Call Ward 12')).toBeVisible();
});

test('a full disk shows an error and keeps the form content', async ({ app, page }) => {
  await app.signIn();
  await editDoctorName(app, 'Ward 12');
  await page.evaluate(() => {
    window.evengut.ports.keyValueStore.setMany = () => Promise.reject(new Error('SQLITE_FULL'));
  });
  await app.tap('Save');
  await expect(app.getText('Your phone may be out of space')).toBeVisible();
  await expect(app.getField("Doctor's or team's name")).toHaveValue('Ward 12');
});

test('a lost sign-in asks to sign in again and keeps the data', async ({ app, page }) => {
  await app.signIn();
  await page.evaluate(() => window.evengut.ports.firebase.auth.signOut());
  await expect(app.getButton('Sign in again')).toBeVisible();
  await expect(app.getText('Sample Patient')).toBeVisible();
});

test('the SOS card stays after signing out, until another account signs in', async ({ app }) => {
  await app.signIn();
  await signOut(app, /^Sign out Keeps/, 'Sign out');
  await app.launch();
  await app.tap('SOS');
  await expect(app.getText('Penicillin')).toBeVisible();

  await app.signIn({ profile: null });
  await expect(app.getField('Your name')).toBeVisible();
  await app.tap('SOS');
  await expect(app.getText('No emergency card yet')).toBeVisible();
});

test('signing out and erasing leaves no key of the account on the phone', async ({ app, page }) => {
  const { uid } = await app.signIn({ historyDays: 10 });
  await signOut(app, /^Sign out and erase/, 'Erase');
  const keys = await page.evaluate(() => window.evengut.ports.keyValueStore.getAllKeys());
  expect(keys.filter(key => key.includes(uid))).toEqual([]);
});

test('the printable SOS card shows markup in a name as text', async ({ app }) => {
  await app.signIn({ profile: { displayName: '<b>Bold</b> Patient' } });
  await app.tap('SOS');
  await app.tap('Print or share this card');
  await expect(app.getSharedDocument()).toContainText('<b>Bold</b> Patient');
});

test('an abandoned edit is restored with a notice and can be discarded', async ({ app }) => {
  await app.signIn();
  await editDoctorName(app, 'Ward 12');
  await app.tap('Back');
  await app.tap(/^Edit profile/);
  await expect(app.getField("Doctor's or team's name")).toHaveValue('Ward 12');

  await app.tap('Discard');
  await expect(app.getField("Doctor's or team's name")).toHaveValue('IBD nurse line');
});
