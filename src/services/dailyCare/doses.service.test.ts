import { FORTNIGHTLY } from '../../../test/support/dailyCareData';
import { openReminderDevice } from '../../../test/support/reminderDevice';

const NOON = '2026-06-01T12:00';

test.each([
  ['07:59', 'upcoming'],
  ['08:00', 'due'],
  ['10:00', 'due'],
  ['10:01', 'missed'],
])('at %s an 08:00 dose is %s', async (time, expectedStatus) => {
  const device = await openReminderDevice(`2026-06-01T${time}`, {});
  expect(await device.listStatuses()).toEqual([`08:00 ${expectedStatus}`]);
});

test('a new medicine has no missed doses from before it was added', async () => {
  const device = await openReminderDevice(NOON, {
    times: ['08:00', '11:00', '20:00'],
    trackedFrom: `${NOON}:00`,
  });
  expect(await device.listStatuses()).toEqual(['11:00 due', '20:00 upcoming']);
});

test('an undone log can be logged again', async () => {
  const device = await openReminderDevice(NOON, {});
  await device.logFirstDose('skipped');
  await device.store.remove([(await device.listDoses())[0].id]);
  await device.logFirstDose('taken');
  expect(await device.listStatuses()).toEqual(['08:00 takenLate']);
});

test.each([
  { times: ['09:00', '21:00'] },
  { dose: '50 mg' },
  { doseSteps: [{ from: '2026-05-01', dose: '50 mg' }] },
  { schedule: FORTNIGHTLY },
  { startDate: '2026-06-01' },
  { endDate: '2026-05-01' },
  { active: false },
])("the edit %j leaves yesterday's doses as they were", async changes => {
  const device = await openReminderDevice(NOON, {});
  await device.editMedication(changes);
  expect(await device.listDoses('2026-05-31')).toMatchObject([
    { at: '2026-05-31T08:00:00', dose: '100 mg', status: 'missed' },
  ]);
});

test.each([
  [['08:00'], ['20:00'], ['08:00 missed']],
  [['16:00'], ['09:00'], ['09:00 missed']],
  [['11:00'], ['20:00'], ['20:00 upcoming']],
  [['20:00'], ['08:00', '20:00'], ['20:00 upcoming']],
  [['08:00'], ['08:00', '20:00'], ['08:00 missed', '20:00 upcoming']],
  [['08:00', '20:00'], ['20:00'], ['08:00 missed', '20:00 upcoming']],
  [['08:00', '20:00'], ['08:00'], ['08:00 missed']],
  [
    ['08:00', '20:00'],
    ['13:00', '23:00'],
    ['08:00 missed', '23:00 upcoming'],
  ],
])('changing %j to %j at noon gives %j that day', async (times, revisedTimes, expected) => {
  const device = await openReminderDevice(NOON, { times });
  await device.editMedication({ times: revisedTimes });
  expect(await device.listStatuses()).toEqual(expected);
});

test('moving the time of a dose that was taken early does not repeat it', async () => {
  const device = await openReminderDevice(NOON, { times: ['13:00'] });
  await device.logFirstDose();
  await device.editMedication({ times: ['17:50'] });
  expect(await device.listTriggerTimes('dose', 1)).toEqual(['2026-06-02T17:50']);
});

test('of several edits in a day, the last one applies', async () => {
  const device = await openReminderDevice(NOON, { times: ['16:00'] });
  await device.editMedication({ times: ['17:00'] });
  await device.editMedication({ times: ['18:00'], dose: '50 mg' });
  expect(await device.listDoses()).toMatchObject([{ at: '2026-06-01T18:00:00', dose: '50 mg' }]);
});

test('an as-needed medicine is never due or missed', async () => {
  const device = await openReminderDevice(NOON, { schedule: { type: 'asNeeded' } });
  expect(await device.listDoses()).toEqual([]);
});
