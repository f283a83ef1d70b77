import { SAMPLE_PROFILE } from '../../dev/sample/sampleProfile';
import { createMedicationData } from '../../test/support/dailyCareData';
import { openTestDevice } from '../../test/support/testDevice';
import { buildSosCard } from '../services/sosCard.service';
import { buildSosDocument, listSosSections } from './sosCard.helper';

const TODAY = '2026-06-01';
const METHOTREXATE = createMedicationData({
  name: 'Methotrexate',
  dose: '15 mg',
  schedule: { type: 'weekdays', weekdays: [5] },
});

async function createCard() {
  const { store } = await openTestDevice();
  await store.upsert('profile', SAMPLE_PROFILE);
  await store.create('medication', METHOTREXATE);
  return buildSosCard(store);
}

function getMedicineLines(card) {
  return listSosSections(card, TODAY).find(({ title }) => title === 'Medicines').lines;
}

test('the card gives the schedule of a weekly medicine', async () => {
  expect(getMedicineLines(await createCard())).toEqual([
    { text: 'Methotrexate, 15 mg', detail: 'Every Fri at 08:00' },
  ]);
});

test('the PDF gives the schedule of a weekly medicine', async () => {
  const { body } = buildSosDocument(await createCard(), TODAY);
  expect(JSON.stringify(body)).toContain('Methotrexate, 15 mg · Every Fri at 08:00');
});

test('a cached card without schedules still lists its medicines', () => {
  const medications = [{ ...METHOTREXATE, schedule: undefined, times: undefined }];
  const card = { profile: SAMPLE_PROFILE, treatments: { medications, infusions: [] } };
  expect(getMedicineLines(card)).toEqual([{ text: 'Methotrexate, 15 mg' }]);
});
