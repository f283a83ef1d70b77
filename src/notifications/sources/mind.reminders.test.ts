import { toLocalDateTime } from '../../../domain/time/localTime';
import { openTestDevice } from '../../../test/support/testDevice';
import { mindReminderSources } from './mind.reminders';

async function planReminderTimes(settings) {
  const { store } = await openTestDevice();
  await store.upsert('mindSettings', settings);
  const reminders = await mindReminderSources[0].planReminders({
    store,
    now: new Date(2026, 2, 28, 7),
  });
  return reminders.map(({ at }) => toLocalDateTime(at));
}

test('the affirmation reminder is off by default', async () => {
  expect(await planReminderTimes({})).toEqual([]);
});

test('the affirmation reminder comes daily at the chosen local time', async () => {
  const times = await planReminderTimes({ affirmationReminderTime: '09:30' });
  expect(times.slice(0, 2)).toEqual(['2026-03-28T09:30:00', '2026-03-29T09:30:00']);
});
