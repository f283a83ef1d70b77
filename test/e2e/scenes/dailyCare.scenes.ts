import { FORTNIGHTLY } from '../../support/dailyCareData';
import { createSymptomData } from '../../support/testDevice';
import { AI_CONSENT_RECORD, expect } from '../appDriver';
import { createMedicationRecord, openMedicationForm } from '../dailyCareDriver';

const FLARE_DAY_TIME = '2026-06-03T13:10:00';
const FLARE_DAY_SEED = {
  records: [
    createMedicationRecord({ times: ['13:00'] }),
    createMedicationRecord({ name: 'Humira', dose: '40 mg pen', schedule: FORTNIGHTLY }),
    createMedicationRecord({
      name: 'Paracetamol',
      dose: '',
      times: [],
      schedule: { type: 'asNeeded' },
    }),
    createMedicationRecord({
      name: 'Mesalazine gastro-resistant prolonged-release granules',
      dose: '1 sachet with a glass of water',
      times: ['13:00', '21:00'],
    }),
    createMedicationRecord({ name: 'Prednisolone', active: false, endDate: '2026-03-01' }),
    {
      kind: 'symptom',
      data: createSymptomData({
        at: '2026-06-03T09:00:00',
        stoolCount: 12,
        blood: true,
        pain: 10,
        fatigue: 7,
      }),
    },
  ],
};

export const scenes = [
  { name: 'home-warning', seed: FLARE_DAY_SEED, open: app => app.setClock(FLARE_DAY_TIME) },
  { name: 'symptoms', seed: { historyDays: 40 }, open: app => app.tap('Symptom log') },
  {
    name: 'symptom-entry',
    async open(app) {
      await app.tap('Log symptoms');
      await app.selectOption('Type 4: Smooth');
    },
  },
  { name: 'medications-empty', open: app => app.tap('Medications') },
  {
    name: 'medications',
    seed: FLARE_DAY_SEED,
    async open(app) {
      await app.setClock(FLARE_DAY_TIME);
      await app.tap('Medications');
      await app.tap('Taken: Azathioprine, 13:00');
      await app.tap('Log dose: Paracetamol');
      await expect(app.getButton(/^Undo: Paracetamol/)).toBeVisible();
    },
  },
  {
    name: 'medication-entry',
    async open(app) {
      await openMedicationForm(app);
      await app.fillField('Name', 'hum');
      await app.tap(/^Humira/);
      await app.selectOption('Every few days or weeks');
      await app.tap('Add a dose change');
      await app.tap('Save');
      await expect(app.getText('Change 1 needs a date and a dose.')).toBeVisible();
    },
  },
  {
    name: 'drug-lookup',
    seed: { records: [AI_CONSENT_RECORD] },
    async open(app) {
      await app.tap('Medications');
      await app.tap('Look up a medicine');
      await app.fillField('Medicine', 'met');
      await expect(app.getText('Metformin')).toBeVisible();
    },
  },
  { name: 'infusions', seed: { historyDays: 50 }, open: app => app.tap('Infusions') },
  {
    name: 'infusion-entry',
    seed: { historyDays: 5 },
    async open(app) {
      await app.tap('Infusions');
      await app.tap('Add appointment');
    },
  },
  {
    name: 'eim',
    seed: { historyDays: 70 },
    async open(app) {
      await app.tap('Beyond the gut');
      await app.selectOption('Joints');
    },
  },
  {
    name: 'eim-entry',
    async open(app) {
      await app.tap('Beyond the gut');
      await app.tap('Add entry');
      await app.selectOption('Eyes');
      await expect(app.getText('needs same-day care')).toBeVisible();
    },
  },
];
