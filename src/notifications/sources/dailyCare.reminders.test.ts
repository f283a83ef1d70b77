import { FORTNIGHTLY, createInfusionData } from '../../../test/support/dailyCareData';
import { openReminderDevice } from '../../../test/support/reminderDevice';
import { MAX_SCHEDULED_COUNT } from '../reminderReconciler';

const MORNING = '2026-06-01T07:00';

async function pressTaken(device, trigger) {
  await device.reminders.handleEvent({ type: 'takenPressed', data: trigger.body.data });
}

test('medicines due together share one reminder and one missed-dose check', async () => {
  const device = await openReminderDevice(MORNING, {}, { name: 'Mesalazine' });
  expect(await device.listTriggerTimes('', 3)).toEqual([
    '2026-06-01T08:00',
    '2026-06-01T10:00',
    '2026-06-02T08:00',
  ]);
});

test('the Taken action logs each dose of the reminder and cancels its check', async () => {
  const device = await openReminderDevice(MORNING, { times: ['08:00', '20:00'] }, { name: 'Iron' });
  const [reminder] = await device.listTriggers();
  device.setTime('2026-06-01T08:01');
  await pressTaken(device, reminder);
  expect(await device.listStatuses()).toEqual(['08:00 taken', '08:00 taken', '20:00 upcoming']);
  expect(await device.listTriggerTimes('', 1)).toEqual(['2026-06-01T20:00']);
});

test('the Taken action does not overwrite a dose that was skipped in the app', async () => {
  const device = await openReminderDevice(MORNING, {}, { name: 'Iron' });
  const [reminder] = await device.listTriggers();
  await device.logFirstDose('skipped');
  await pressTaken(device, reminder);
  expect(await device.listStatuses()).toEqual(['08:00 skipped', '08:00 taken']);
});

test('no notification holds a drug name or site by default', async () => {
  const device = await openReminderDevice(MORNING, {});
  await device.store.create('infusion', createInfusionData());
  const triggers = await device.listTriggers();
  expect(triggers).toHaveLength(MAX_SCHEDULED_COUNT);
  expect(JSON.stringify(triggers)).not.toMatch(/Azathioprine|100 mg|Infliximab|Day unit/);
});

test('deactivating cancels every reminder, including the check of a due dose', async () => {
  const device = await openReminderDevice('2026-06-01T08:30', {});
  await device.editMedication({ active: false });
  expect(await device.listTriggers()).toEqual([]);
});

test('turning dose reminders off leaves the infusion reminder at 18:00 the day before', async () => {
  const device = await openReminderDevice(MORNING, {});
  await device.store.create('infusion', createInfusionData());
  await device.store.upsert('preferences', { areDoseRemindersEnabled: false });
  expect(await device.listTriggerTimes()).toEqual(['2026-06-09T18:00']);
});

test('an infusion whose reminder is off schedules nothing', async () => {
  const device = await openReminderDevice(MORNING);
  await device.store.create('infusion', createInfusionData({ reminderSet: false }));
  expect(await device.listTriggers()).toEqual([]);
});

test('frequent doses leave a slot for a distant injection and the next infusion', async () => {
  const device = await openReminderDevice(
    MORNING,
    { times: ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'] },
    { name: 'Stelara', schedule: { ...FORTNIGHTLY, anchorDate: '2026-08-20' } },
  );
  await device.store.create('infusion', createInfusionData({ at: '2026-07-27T10:00:00' }));
  const times = await device.listTriggerTimes();
  expect(times).toHaveLength(MAX_SCHEDULED_COUNT);
  expect(times.slice(-2)).toEqual(['2026-07-26T18:00', '2026-08-20T08:00']);
});

test.each([
  [undefined, 1],
  ['2026-06-07', 0],
])('a course with end date %s has %i refill prompts', async (endDate, expectedCount) => {
  const device = await openReminderDevice(MORNING, { endDate });
  expect(await device.listTriggers('refill')).toHaveLength(expectedCount);
});
