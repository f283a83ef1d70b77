import { listCurrentMedicines } from '../../../domain/medicines/currentMedicines';
import { createInfusionData } from '../../../test/support/dailyCareData';
import { openTestDevice } from '../../../test/support/testDevice';
import { loadTreatments } from '../sosCard.service';
import { resumeInfusionDrug, saveInfusion, stopInfusionDrug } from './infusions.service';

const TODAY = '2026-06-01';

let store;

beforeEach(async () => {
  ({ store } = await openTestDevice());
  await saveInfusion(store, createInfusionData({ at: '2026-03-01T10:00:00', drug: 'Remicade' }));
});

async function listCurrentNames() {
  return listCurrentMedicines(await loadTreatments(store), TODAY).map(({ name }) => name);
}

test('a stopped drug stays stopped after its booked appointment is deleted', async () => {
  const booking = await store.create('infusion', createInfusionData());
  await stopInfusionDrug(store, 'Infliximab', TODAY);
  await store.remove([booking.id]);
  expect(await listCurrentNames()).toEqual([]);
});

test('a stopped drug can be marked as current again', async () => {
  await stopInfusionDrug(store, 'Remicade', TODAY);
  await resumeInfusionDrug(store, 'Remicade');
  expect(await listCurrentNames()).toEqual(['Remicade']);
});

test.each([
  ['2026-05-01T10:00:00', []],
  ['2026-07-01T10:00:00', ['Infliximab']],
])('after a stop, adding an appointment at %s makes %j current', async (at, expectedNames) => {
  await stopInfusionDrug(store, 'Remicade', TODAY);
  await saveInfusion(store, createInfusionData({ at }));
  expect(await listCurrentNames()).toEqual(expectedNames);
});

test('a stopped drug stays stopped after its latest past appointment is deleted', async () => {
  const latest = await store.create('infusion', createInfusionData({ at: '2026-05-01T10:00:00' }));
  await stopInfusionDrug(store, 'Infliximab', TODAY);
  await store.remove([latest.id]);
  expect(await listCurrentNames()).toEqual([]);
});
