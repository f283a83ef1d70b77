import { FORTNIGHTLY, createMedicationData } from '../../test/support/dailyCareData';
import { listSteroidCourses } from '../flare';
import { MAX_HISTORY_COUNT } from '../records/kinds/dailyCare';
import { proposeShiftedSchedule, reviseMedication, stopMedication } from './regimen';

const NOW = '2026-06-01T12:00:00';

test('renaming a medicine adds no history', () => {
  expect(reviseMedication(createMedicationData(), { name: 'Imuran' }, NOW).history).toEqual([]);
});

test('the history stays within its limit', () => {
  let medication = createMedicationData();
  for (let index = 0; index <= MAX_HISTORY_COUNT; index++) {
    medication = reviseMedication(medication, { dose: `${index} units` }, NOW);
  }
  expect(medication.history).toHaveLength(MAX_HISTORY_COUNT);
});

test('stopping a steroid ends its shaded course that day', () => {
  const stopped = stopMedication(createMedicationData({ name: 'Prednisolone' }), NOW);
  expect(listSteroidCourses([stopped], '2026-07-01')).toEqual([
    { kind: 'steroid', from: '2026-01-01', to: '2026-06-01' },
  ]);
});

test.each([
  ['taken on its own day', FORTNIGHTLY, '2026-06-01'],
  ['followed by a later dose', FORTNIGHTLY, '2026-06-16'],
  ['of a daily medicine', { type: 'daily' }, '2026-06-02'],
])('a dose %s offers no shift', (_description, schedule, takenDate) => {
  expect(
    proposeShiftedSchedule(createMedicationData({ schedule }), '2026-06-01', takenDate),
  ).toBeUndefined();
});
