import { expect, test as base } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/helpers/doubleTap.helper';
import { controlApi, createUniqueEmail, readSignInCode } from '../support/controlApi';

// A bare text node inside a View only logs in the browser, but is an error on a phone.
const FATAL_LOG_PATTERN = /^(Crash report|Unexpected text node)/;

/** Drives one browser profile, which stands for one phone. */
export class AppDriver {
  errors = [];

  constructor(page) {
    this.page = page;
    this.phone = page.locator('#phone');
    page.on('pageerror', error => this.errors.push(error.message));
    page.on(
      'console',
      message => FATAL_LOG_PATTERN.test(message.text()) && this.errors.push(message.text()),
    );
  }

  async launch() {
    await this.page.goto('/');
    await expect(this.getButton('SOS')).toBeVisible();
  }

  /** Seeds an account (see `SeedRequest`), signs in and waits for the first sync. */
  async signIn(seed = {}) {
    const account = await controlApi.seedAccount({ email: createUniqueEmail(), ...seed });
    await this.launch();
    await this.page.evaluate(
      ({ email, customToken }) => window.evengut.runtime.session.signIn(email, customToken),
      account,
    );
    await this.syncNow();
    await expect(this.getButton('SOS')).toBeVisible();
    return account;
  }

  async signInWithMailedCode(email) {
    await this.tap('Continue with email');
    await this.fillField('Email address', email);
    await this.tap('Send code');
    await expect(this.getText('Check your email')).toBeVisible();
    await this.fillField('Six-digit code', await readSignInCode(email));
    await this.tap('Sign in');
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Ignores the screens beneath the top one, which stay mounted. */
  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** The content of the PDF in the open share sheet. */
  getSharedDocument() {
    return this.page.frameLocator('iframe[title="Document"]').locator('body');
  }

  tap(buttonName) {
    return this.getButton(buttonName).click();
  }

  /** Holds the press, so that the next tap at the same position is not a double tap. */
  holdButton(buttonName) {
    return this.getButton(buttonName).click({ delay: DOUBLE_TAP_INTERVAL_MS });
  }

  selectOption(name) {
    return this.page
      .getByRole('radio', { name, exact: true })
      .or(this.page.getByRole('checkbox', { name, exact: true }))
      .click();
  }

  fillField(name, text) {
    return this.getField(name).fill(text);
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(label, value) {
    await this.tap(new RegExp(`^${label}:`));
    const picker = this.page.getByRole('dialog', { name: 'Picker' });
    await picker.locator('input').fill(value);
    await picker.getByRole('button', { name: 'Done' }).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  setOnline(isOnline) {
    return this.page.evaluate(
      value => window.evengut.ports.connectivity.isOnline.set(value),
      isOnline,
    );
  }

  setClock(localDateTime) {
    return this.page.evaluate(value => window.evengut.ports.clock.setTime(value), localDateTime);
  }

  syncNow() {
    return this.page.evaluate(() => window.evengut.runtime.session.getAccount().sync.syncNow());
  }

  listRecords(kind) {
    return this.page.evaluate(
      value => window.evengut.runtime.session.getAccount().store.list(value),
      kind,
    );
  }
}

async function provideDriver(page, provide) {
  const driver = new AppDriver(page);
  await provide(driver);
  expect(driver.errors, 'uncaught errors and crash reports').toEqual([]);
}

async function provideDriverInNewProfile({ browser }, provide) {
  const context = await browser.newContext();
  await provideDriver(await context.newPage(), provide);
  await context.close();
}

export const test = base.extend({
  app: ({ page }, provide) => provideDriver(page, provide),
  secondApp: provideDriverInNewProfile,
  thirdApp: provideDriverInNewProfile,
});

export const AI_CONSENT_RECORD = {
  kind: 'preferences',
  id: 'preferences',
  data: { aiConsent: 'granted' },
};

export { expect };
