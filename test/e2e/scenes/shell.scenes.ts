import { expect } from '../appDriver';

export const LONG_PROFILE = {
  displayName: 'Maximiliana Wolfeschlegelsteinhausenbergerdorff Featherstonehaugh',
  allergies: ['Peanuts', 'Sulfasalazine and every other sulfa-containing medicine'],
  gutFactors: ['stricture', 'stoma'],
  doctorName: 'Inflammatory bowel disease specialist nurse advice line, Ward 12',
};

/** `seed` is a `SeedRequest`, or null to stay signed out. `open` leads from Home to the screen. */
export const scenes = [
  { name: 'welcome', seed: null },
  { name: 'sos-signed-out', seed: null, open: app => app.tap('SOS') },
  {
    name: 'sign-in-error',
    seed: null,
    async open(app) {
      await app.tap('Continue with email');
      await app.fillField('Email address', 'not an address');
      await app.tap('Send code');
      await expect(app.getText('Enter an email address')).toBeVisible();
    },
  },
  {
    name: 'onboarding',
    seed: { profile: null },
    async open(app) {
      await app.fillField('Your name', 'New Patient');
      await app.holdButton('Continue');
      await app.selectOption("Crohn's disease");
      await app.holdButton('Continue');
      await app.fillField('Year of diagnosis', '2020');
      await app.holdButton('Continue');
      await app.selectOption('Mild');
    },
  },
  { name: 'home-empty', seed: { profile: LONG_PROFILE } },
  { name: 'home-full', seed: { historyDays: 120 } },
  { name: 'log-sheet', open: app => app.openTab('Log something') },
  { name: 'sos', seed: { historyDays: 10 }, open: app => app.tap('SOS') },
  { name: 'sos-long', seed: { profile: LONG_PROFILE }, open: app => app.tap('SOS') },
  { name: 'settings', open: app => app.tap('Settings') },
  {
    name: 'edit-profile',
    seed: { profile: LONG_PROFILE },
    async open(app) {
      await app.tap('Settings');
      await app.tap(/^Edit profile/);
    },
  },
];
