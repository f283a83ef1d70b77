/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { proposeShiftedSchedule } from '../../../domain/doses/regimen';
import { FORTNIGHTLY, createMedicationData } from '../../../test/support/dailyCareData';
import { openReminderDevice } from '../../../test/support/reminderDevice';

beforeEach(() => setTimeZone('Europe/London'));

test('field report 16: after flying east, every reminder is at 08:00 local time', async () => {
  const device = await openReminderDevice('2026-01-10T12:00', {});
  setTimeZone('Asia/Tokyo');
  device.setTime('2026-01-11T09:00');
  const times = await device.listTriggerTimes('dose');
  expect(new Set(times.map(time => time.slice(11)))).toEqual(new Set(['08:00']));
});

test('field report 16: after flying west, a dose that was taken does not come round again', async () => {
  setTimeZone('Asia/Tokyo');
  const device = await openReminderDevice('2026-01-11T08:05', {});
  await device.logFirstDose();
  setTimeZone('America/Los_Angeles');
  device.setTime('2026-01-11T06:00');
  expect(await device.listStatuses()).toEqual(['08:00 taken']);
  expect(await device.listTriggerTimes('', 1)).toEqual(['2026-01-12T08:00']);
});

test('field report 17: a fortnightly reminder keeps its time across a clock change', async () => {
  const schedule = { ...FORTNIGHTLY, anchorDate: '2026-03-23' };
  const device = await openReminderDevice('2026-03-24T12:00', { schedule, times: ['20:00'] });
  const [next] = await device.listTriggers('dose');
  expect(next.at).toEqual(new Date('2026-04-06T20:00+01:00'));
});

test.each([
  ['2026-03-28T12:00', ['2026-03-29T02:00+01:00', '2026-03-30T01:30+01:00']],
  ['2026-10-24T12:00', ['2026-10-25T01:30+01:00', '2026-10-26T01:30+00:00']],
])('field report 18: a 01:30 dose reminds once on the night after %s', async (now, expected) => {
  const device = await openReminderDevice(now, { times: ['01:30'] });
  const triggers = await device.listTriggers('dose');
  expect(triggers.slice(0, 2).map(({ at }) => at)).toEqual(expected.map(at => new Date(at)));
});

test('field report 18: the repeated hour does not schedule its dose again', async () => {
  const device = await openReminderDevice('2026-10-25T01:10+00:00', { times: ['01:30'] });
  expect(await device.listTriggerTimes('dose', 1)).toEqual(['2026-10-26T01:30']);
});

test("field report 19: a dose marked after midnight does not use up the next day's", async () => {
  const device = await openReminderDevice('2026-06-02T00:20', { times: ['23:00'] });
  await device.logFirstDose();
  expect(await device.listStatuses('2026-06-01')).toEqual(['23:00 taken']);
  expect(await device.listTriggerTimes('', 1)).toEqual(['2026-06-02T23:00']);
});

test('field report 20: moving a time leaves one dose and one reminder', async () => {
  const device = await openReminderDevice('2026-06-01T12:00', { times: ['16:00'] });
  await device.editMedication({ times: ['17:50'] });
  expect(await device.listStatuses()).toEqual(['17:50 upcoming']);
  expect(await device.listTriggerTimes('dose', 2)).toEqual([
    '2026-06-01T17:50',
    '2026-06-02T17:50',
  ]);
});

test('field report 21: after a force-stop the dose is due and reminders are restored once', async () => {
  const device = await openReminderDevice('2026-06-01T07:00', {});
  device.setTime('2026-06-01T08:30');
  await device.restart();
  expect(await device.listStatuses()).toEqual(['08:00 due']);
  expect(await device.listTriggerTimes('', 3)).toEqual([
    '2026-06-01T10:00',
    '2026-06-02T08:00',
    '2026-06-02T10:00',
  ]);
});

test('field report 22: after a reboot only the untaken medicine is due, and both remind tomorrow', async () => {
  const device = await openReminderDevice('2026-06-01T08:05', {}, { name: 'Mesalazine' });
  await device.logFirstDose();
  device.setTime('2026-06-01T08:10');
  await device.restart();
  expect(await device.listStatuses()).toEqual(['08:00 taken', '08:00 due']);
  const [tomorrow] = await device.listTriggers('dose');
  expect(tomorrow.body.text).toBe('Your 2 medicines for 08:00 are due.');
});

test('field report 23: a taper starts on its first day and names only the current step', async () => {
  const device = await openReminderDevice('2026-05-28T07:00', {
    name: 'Prednisolone',
    dose: '40 mg',
    startDate: '2026-06-01',
    doseSteps: [{ from: '2026-06-08', dose: '35 mg' }],
  });
  await device.store.upsert('preferences', { areDrugNamesOnLockScreen: true });
  expect(await device.listTriggerTimes('', 1)).toEqual(['2026-06-01T08:00']);
  expect((await device.listTriggers('dose')).slice(6, 8).map(({ body }) => body.text)).toEqual([
    'Your 08:00 dose is due. Prednisolone 40 mg',
    'Your 08:00 dose is due. Prednisolone 35 mg',
  ]);
});

test('field report 24: a late injection leaves the next date alone', async () => {
  const device = await openReminderDevice('2026-06-03T12:00', { schedule: FORTNIGHTLY });
  await device.logFirstDose();
  expect(await device.listStatuses('2026-06-01')).toEqual(['08:00 takenLate']);
  expect(await device.listTriggerTimes('dose', 1)).toEqual(['2026-06-15T08:00']);
});

test('field report 24: the user can choose to count from the late injection', async () => {
  const medication = createMedicationData({ schedule: FORTNIGHTLY });
  const device = await openReminderDevice('2026-06-03T12:00', medication);
  const { schedule } = proposeShiftedSchedule(medication, '2026-06-01', '2026-06-03');
  await device.editMedication({ schedule });
  expect(await device.listTriggerTimes('dose', 2)).toEqual([
    '2026-06-17T08:00',
    '2026-07-01T08:00',
  ]);
});

test("field report 25: a delayed dose does not move tomorrow's reminder", async () => {
  const device = await openReminderDevice('2026-06-01T08:40', { times: ['07:00'] });
  await device.logFirstDose();
  expect(await device.listTriggerTimes('', 1)).toEqual(['2026-06-02T07:00']);
});

test('chosen weekdays are local weekdays west of UTC', async () => {
  setTimeZone('America/Los_Angeles');
  const device = await openReminderDevice('2026-06-01T12:00', {
    schedule: { type: 'weekdays', weekdays: [0, 4] },
  });
  expect(await device.listTriggerTimes('dose', 2)).toEqual([
    '2026-06-04T08:00',
    '2026-06-07T08:00',
  ]);
});
