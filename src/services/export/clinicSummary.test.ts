import { SAMPLE_PROFILE } from '../../../dev/sample/sampleProfile';
import { createSymptomData, openTestDevice } from '../../../test/support/testDevice';
import { buildClinicSummaryPdf } from '../../helpers/clinicSummary.helper';
import { loadClinicSummary } from './clinicSummary.service';

const TODAY = '2026-03-01';

async function renderSummary(symptoms) {
  const { store } = await openTestDevice();
  await store.upsert('profile', SAMPLE_PROFILE);
  for (const symptom of symptoms) await store.create('symptom', createSymptomData(symptom));
  return buildClinicSummaryPdf(await loadClinicSummary(store, TODAY)).body.markup;
}

test("a week's stool mean sums each day and skips unlogged days", async () => {
  const markup = await renderSummary([
    { at: '2026-02-23T08:00:00', stoolCount: 2 },
    { at: '2026-03-01T08:00:00', stoolCount: 3, blood: true },
    { at: '2026-03-01T20:00:00', stoolCount: 4, blood: true },
  ]);
  expect(markup).toContain('<td>23 Feb 2026</td><td>2</td><td>4.5</td><td>1</td>');
});

test('a week without entries shows no mean', async () => {
  expect(await renderSummary([{}])).toContain('<td>16 Feb 2026</td><td>0</td><td>–</td>');
});

test('entries older than twelve weeks are left out', async () => {
  expect(await renderSummary([{ at: '2025-12-07T23:00:00', note: 'Old note' }])).not.toContain(
    'Old note',
  );
});

test('markup in a note stays text', async () => {
  expect(await renderSummary([{ note: '<b>bad</b>' }])).toContain('&lt;b&gt;bad&lt;/b&gt;');
});
