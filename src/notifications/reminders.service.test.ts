import { createDose } from '../../domain/doses/scheduledDoses';
import { createMedicationData } from '../../test/support/dailyCareData';
import { createMemoryNotifier } from '../../test/support/memoryPorts';
import { openTestDevice } from '../../test/support/testDevice';
import { logDoses } from '../services/dailyCare/doses.service';
import { ReminderService } from './reminders.service';

test('stopping dismisses delivered notifications, which can name a medicine', async () => {
  const { store, clock } = await openTestDevice();
  const notifier = { ...createMemoryNotifier(), dismissDelivered: jest.fn() };
  await new ReminderService({ notifier, clock }, store).stop();
  expect(notifier.dismissDelivered).toHaveBeenCalled();
});

/** Two medicines share a reminder at 08:00 on 1 June, and `loggedCount` of them are then logged. */
async function logAfterReminder(loggedCount, loggedAt) {
  let now = new Date('2026-06-01T07:00:00');
  const { store, clock } = await openTestDevice({ clock: { now: () => now } });
  const notifier = { ...createMemoryNotifier(), dismissDelivered: jest.fn() };
  const service = new ReminderService({ notifier, clock }, store);
  const data = createMedicationData({ endDate: '2026-06-01' });
  const medications = await store.createMany('medication', [{ data }, { data }]);
  await service.reconcile();
  const reminderIds = await notifier.listScheduledIds();

  now = new Date(loggedAt);
  const doses = medications.map(medication => createDose(medication, '2026-06-01T08:00:00'));
  await logDoses(store, doses.slice(0, loggedCount), 'taken', now);
  await service.reconcile();
  return { reminderIds, dismissDelivered: notifier.dismissDelivered };
}

test.each(['2026-06-01T08:05:00', '2026-06-03T12:00:00'])(
  'logging every dose of a reminder at %s dismisses it and its missed-dose check',
  async loggedAt => {
    const { reminderIds, dismissDelivered } = await logAfterReminder(2, loggedAt);
    expect(dismissDelivered.mock.calls).toEqual([[reminderIds]]);
  },
);

test('a shared reminder stays while one of its doses is not logged', async () => {
  const { dismissDelivered } = await logAfterReminder(1, '2026-06-01T08:05:00');
  expect(dismissDelivered).not.toHaveBeenCalled();
});
