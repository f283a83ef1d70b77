import { createMemoryNotifier } from '../../test/support/memoryPorts';
import { MAX_SCHEDULED_COUNT, ReminderReconciler, selectReminders } from './reminderReconciler';

const NOW = new Date('2026-03-01T12:00:00Z');

function createReminder(hoursAhead, overrides = {}) {
  const body = { title: 'Title', text: 'Text', channel: 'doses', data: {} };
  return {
    id: `in-${hoursAhead}h`,
    at: new Date(NOW.getTime() + hoursAhead * 3_600_000),
    body,
    ...overrides,
  };
}

async function createReconciled(reminders) {
  const notifier = createMemoryNotifier();
  const reconciler = new ReminderReconciler(notifier, { now: () => NOW });
  await reconciler.reconcile(async () => reminders);
  return { notifier, reconciler, scheduleSpy: jest.spyOn(notifier, 'schedule') };
}

const HOURLY_REMINDERS = Array.from({ length: 100 }, (_unused, index) => createReminder(index + 1));

test('a reminder that is no longer expected is cancelled', async () => {
  const { notifier, reconciler } = await createReconciled([createReminder(1), createReminder(2)]);
  await reconciler.reconcile(async () => [createReminder(2)]);
  expect([...notifier.scheduled.keys()]).toEqual(['in-2h']);
});

test('a past reminder is never scheduled', async () => {
  const { notifier } = await createReconciled([createReminder(-1), createReminder(0)]);
  expect(notifier.scheduled.size).toBe(0);
});

test('a planned reminder that the system has not delivered on time is kept', async () => {
  const { notifier } = await createReconciled([createReminder(1)]);
  const laterReconciler = new ReminderReconciler(notifier, { now: () => createReminder(1.1).at });
  await laterReconciler.reconcile(async () => [createReminder(1)]);
  expect([...notifier.scheduled.keys()]).toEqual(['in-1h']);
});

test('an unchanged reminder is not scheduled again', async () => {
  const { reconciler, scheduleSpy } = await createReconciled([createReminder(1)]);
  await reconciler.reconcile(async () => [createReminder(1)]);
  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('invalidating the cache re-arms reminders that are still listed', async () => {
  const { reconciler, scheduleSpy } = await createReconciled([createReminder(1)]);
  reconciler.invalidateCache();
  await reconciler.reconcile(async () => [createReminder(1)]);
  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

test('a distant reserved reminder keeps a slot within the platform limit', () => {
  const reserved = createReminder(1000, { isReserved: true });
  const selected = selectReminders([...HOURLY_REMINDERS, reserved], NOW);
  expect(selected).toHaveLength(MAX_SCHEDULED_COUNT);
  expect(selected).toContain(reserved);
});

test('a refill prompt fires at the time of the first reminder that has no slot', () => {
  expect(selectReminders(HOURLY_REMINDERS, NOW).at(-1)).toMatchObject({
    id: 'refill',
    at: createReminder(48).at,
  });
});
