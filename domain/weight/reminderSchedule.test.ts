import { listReminderTimes } from './reminderSchedule';

const MONDAY_MORNING = '2026-03-23T07:00:00';
const ENABLED = { isReminderEnabled: true };

test('is off by default', () => {
  expect(listReminderTimes({}, MONDAY_MORNING)).toEqual([]);
});

test('repeats weekly at the chosen day and time', () => {
  const settings = { ...ENABLED, reminderWeekday: 0, reminderTime: '09:30' };
  expect(listReminderTimes(settings, MONDAY_MORNING).slice(0, 2)).toEqual([
    '2026-03-29T09:30:00',
    '2026-04-05T09:30:00',
  ]);
});

test('omits a time that has passed', () => {
  expect(listReminderTimes(ENABLED, '2026-03-23T08:00:00')[0]).toBe('2026-03-30T08:00:00');
});

test('omits a day that already has a reading', () => {
  expect(listReminderTimes(ENABLED, MONDAY_MORNING, MONDAY_MORNING)[0]).toBe('2026-03-30T08:00:00');
});
