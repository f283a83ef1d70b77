import { createMemoryNotifier } from '../../test/support/memoryPorts';
import { openTestDevice } from '../../test/support/testDevice';
import { ReminderService } from './reminders.service';

test('stopping dismisses delivered notifications, which can name a medicine', async () => {
  const { store, clock } = await openTestDevice();
  const notifier = { ...createMemoryNotifier(), dismissDelivered: jest.fn() };
  await new ReminderService({ notifier, clock }, store).stop();
  expect(notifier.dismissDelivered).toHaveBeenCalled();
});
