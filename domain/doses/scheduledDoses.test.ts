import { createMedicationData } from '../../test/support/dailyCareData';
import { listScheduledDoses } from './scheduledDoses';

const DATE = '2026-06-06';
const MORNING_LOG_IDS = new Set([`doseLog-medication1-${DATE}T08:00:00`]);

function listTimesAfterEdit({ before, after, editedAt }) {
  const history = [{ ...createMedicationData({ times: before }), until: editedAt }];
  const medication = { id: 'medication1', data: createMedicationData({ times: after, history }) };
  return listScheduledDoses(medication, DATE, MORNING_LOG_IDS).map(({ at }) => at.slice(11, 16));
}

test('a dose taken a day early is not asked for again after its time is edited', () => {
  expect(
    listTimesAfterEdit({ before: ['08:00'], after: ['20:00'], editedAt: '2026-06-05T12:00:00' }),
  ).toEqual(['08:00']);
});

test('a taken dose counts towards a reduced daily total', () => {
  expect(
    listTimesAfterEdit({
      before: ['08:00', '20:00'],
      after: ['20:00'],
      editedAt: `${DATE}T12:00:00`,
    }),
  ).toEqual(['08:00']);
});
