import { createUniqueEmail, readSignInCode } from '../support/controlApi';
import { expect, test } from './appDriver';

async function chooseAndContinue(app, option) {
  await app.selectOption(option);
  await app.holdButton('Continue');
}

async function fillAndContinue(app, field, text) {
  await app.fillField(field, text);
  await app.holdButton('Continue');
}

test('acceptance 01: a new account finishes onboarding and has an empty log and an SOS card', async ({
  app,
}) => {
  await app.launch();
  await app.signInWithMailedCode(createUniqueEmail());
  await fillAndContinue(app, 'Your name', 'New Patient');
  await chooseAndContinue(app, 'Ulcerative colitis');
  await fillAndContinue(app, 'Year of diagnosis', '2021');
  await app.holdButton('Continue');
  await expect(app.getText('Choose one.')).toBeVisible();
  await expect(app.getText('Check your answer to continue.')).toBeInViewport();
  await chooseAndContinue(app, 'Remission');
  await chooseAndContinue(app, 'Pouch');
  await chooseAndContinue(app, 'Low-FODMAP');
  await fillAndContinue(app, 'Allergies', 'Kiwi');
  await chooseAndContinue(app, 'Female');
  await expect(app.getButton('Country: United Kingdom')).toBeVisible();
  await app.holdButton('Continue');
  await app.fillField("Contact's name", 'Mum');
  await fillAndContinue(app, "Contact's phone", '07700 900456');
  await app.holdButton('Start using Evengut');
  await expect(app.getText('Tick the box to continue.')).toBeVisible();
  await app.selectOption('I understand, and I am 16 or over');
  await app.tap('Start using Evengut');

  await expect(app.getText('No entries yet')).toBeVisible();
  await app.tap('SOS');
  for (const text of [
    'New Patient',
    'Ulcerative colitis, diagnosed 2021',
    'Kiwi',
    'Pouch',
    '07700 900456',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
  await expect(app.getButton('Call Mum')).toBeVisible();
  await expect(app.getButton('Edit my details')).toBeVisible();
});

test('onboarding resumes at the same question after a restart', async ({ app }) => {
  await app.signIn({ profile: null });
  await fillAndContinue(app, 'Your name', 'New Patient');
  await expect(app.getText('Which condition do you have?')).toBeVisible();
  await app.syncNow();

  await app.launch();
  await app.tap('Back');
  await expect(app.getField('Your name')).toHaveValue('New Patient');
});

test('a wrong code shows an error until a new code is sent, 30 seconds later', async ({ app }) => {
  const email = createUniqueEmail();
  await app.launch();
  await app.tap('Continue with email');
  await app.fillField('Email address', email);
  await app.tap('Send code');
  await expect(app.getButton(/Send a new code in \d+ s/)).toBeDisabled();
  await app.fillField(
    'Six-digit code',
    (await readSignInCode(email)) === '000000' ? '000001' : '000000',
  );
  await app.tap('Sign in');

  await expect(app.getText('That code is wrong or has expired.')).toBeVisible();
  await app.setClock(Date.now() + 31_000);
  await app.tap('Send a new code');
  await expect(app.getField('Six-digit code')).toHaveValue('');
  await expect(app.getText('That code is wrong or has expired.')).toBeHidden();
});
