import { expect } from '../appDriver';
import {
  chooseImportFile,
  createSettingsRecord,
  createWeightRecord,
  getWeightChart,
  openImport,
  openWeightOptions,
} from '../weightDriver';

const LONG_NOTE = 'Weighed at the infusion unit, with shoes and a winter coat on. '.repeat(6);
const STONES = createSettingsRecord('preferences', { weightUnit: 'st' });
const AGREED_RANGE = createSettingsRecord('weightSettings', {
  agreedRange: { minKg: 62, maxKg: 66 },
});
const IMPORT_TEXT = `Date,Weight,Profile,Note\n2024-03-01,71.2,Sam,"${LONG_NOTE}"\n2024-03-08,70.8\n2024-13-40,70`;

async function openChart(app) {
  await app.openTab('Weight');
  await getWeightChart(app).click();
}

async function openImportQuestion(app) {
  await openImport(app);
  await chooseImportFile(app, IMPORT_TEXT);
  await expect(app.getText('Which readings are yours?')).toBeVisible();
}

export const scenes = [
  { name: 'empty', open: app => app.openTab('Weight') },
  {
    name: 'full',
    seed: { historyDays: 200, profile: { heightCm: 168 }, records: [AGREED_RANGE] },
    open: openChart,
  },
  {
    name: 'loss-watch',
    seed: {
      records: [
        STONES,
        createWeightRecord(5, 70),
        createWeightRecord(1, 66, { isConfirmed: true, note: LONG_NOTE.trim() }),
      ],
    },
    open: app => app.openTab('Weight'),
  },
  {
    name: 'entry',
    seed: { records: [STONES, createWeightRecord(3, 68.4)] },
    async open(app) {
      await app.openTab('Weight');
      await app.tap('Add reading');
      await expect(app.getField('Weight in stones')).toBeVisible();
    },
  },
  {
    name: 'options',
    seed: { records: [AGREED_RANGE] },
    async open(app) {
      await openWeightOptions(app);
      await app.page.getByRole('switch', { name: 'Weekly reminder' }).click();
    },
  },
  {
    name: 'agreed-range',
    seed: { records: [AGREED_RANGE] },
    async open(app) {
      await openWeightOptions(app);
      await app.tap(/^Agreed range/);
    },
  },
  { name: 'import-question', open: openImportQuestion },
  {
    name: 'import-preview',
    async open(app) {
      await openImportQuestion(app);
      await app.holdButton('They are all mine');
      await app.tap('Kilograms');
      await expect(app.getButton('Add 2 readings')).toBeVisible();
    },
  },
];
