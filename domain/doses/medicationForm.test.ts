import { FORTNIGHTLY, createMedicationData } from '../../test/support/dailyCareData';
import {
  createEmptyValues,
  isFrequentMethotrexate,
  medicationFormSchema,
  toMedicationFields,
  toMedicationValues,
} from './medicationForm';
import { stopMedication } from './regimen';

const VALUES = createEmptyValues('2026-06-01', 'Humira');
const INTERVAL = { scheduleType: 'interval', intervalCount: 2, anchorDate: '2026-06-01' };
const STEP = { from: '2026-06-08', dose: '35 mg' };

function listInvalidFields(overrides) {
  const { error } = medicationFormSchema.safeParse({ ...VALUES, ...overrides });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  ['name', { name: '  ' }],
  ['times', { times: ['08:00', ''] }],
  ['times', { times: ['08:00', '08:00'] }],
  ['weekdays', { scheduleType: 'weekdays' }],
  ['intervalCount', { ...INTERVAL, intervalCount: 53 }],
  ['intervalCount', { ...INTERVAL, intervalCount: NaN }],
  ['anchorDate', { ...INTERVAL, anchorDate: undefined }],
  ['endDate', { endDate: '2026-05-31' }],
  ['doseSteps', { doseSteps: [{ ...STEP, dose: ' ' }] }],
  ['doseSteps', { doseSteps: [STEP, STEP] }],
  ['doseSteps', { doseSteps: [STEP], endDate: '2026-06-07' }],
])('the error is beside %s for %j', (field, overrides) => {
  expect(listInvalidFields(overrides)).toEqual([field]);
});

test('a hidden field never blocks a save', () => {
  expect(listInvalidFields({ scheduleType: 'asNeeded', times: [''], intervalCount: NaN })).toEqual(
    [],
  );
});

test('a taper that was stopped before its last step can still be edited', () => {
  const stopped = stopMedication(
    createMedicationData({ doseSteps: [STEP] }),
    '2026-06-02T09:00:00',
  );
  expect(listInvalidFields(toMedicationValues(stopped, '2026-06-02'))).toEqual([]);
});

test('an interval in weeks is stored in days', () => {
  expect(toMedicationFields({ ...VALUES, ...INTERVAL }).schedule).toEqual(FORTNIGHTLY);
});

test('editing an interval schedule starts from its next date', () => {
  expect(
    toMedicationValues(createMedicationData({ schedule: FORTNIGHTLY }), '2026-06-20'),
  ).toMatchObject({
    intervalCount: 2,
    intervalUnit: 'week',
    anchorDate: '2026-06-29',
  });
});

test.each([
  [{ name: 'Methotrexate' }, true],
  [{ name: 'methotrexat 2.5mg' }, true],
  [{ name: 'Metoject', scheduleType: 'weekdays', weekdays: [1, 4] }, true],
  [{ name: 'MTX', ...INTERVAL, intervalCount: 1, intervalUnit: 'day' }, true],
  [{ name: 'MTX', ...INTERVAL, intervalCount: 1 }, false],
  [{ name: 'Methotrexate', scheduleType: 'weekdays', weekdays: [1] }, false],
  [{ name: 'Metronidazole' }, false],
])('%j needs a prescription check: %s', (overrides, expected) => {
  expect(isFrequentMethotrexate({ ...VALUES, ...overrides })).toBe(expected);
});
