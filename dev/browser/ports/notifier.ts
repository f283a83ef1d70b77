import type {
  NotificationBody,
  NotificationEvent,
  NotificationPermissions,
  Notifier,
} from '../../../src/ports/notifier';
import { clock } from './clock';
import { createPersistedValue } from './persistedValue';

const POLL_INTERVAL_MS = 500;
const MAX_DELIVERED_COUNT = 20;

export interface BrowserNotification {
  id: string;
  timeMs: number;
  body: NotificationBody;
}

const GRANTED: NotificationPermissions = { canNotify: true, canUseExactAlarms: true };
const scheduled = createPersistedValue<BrowserNotification[]>('scheduledNotifications', []);
const delivered = createPersistedValue<BrowserNotification[]>('deliveredNotifications', []);
const permissions = createPersistedValue('notificationPermissions', GRANTED);
let eventHandler: ((event: NotificationEvent) => Promise<void>) | undefined;

function omitById(notifications: BrowserNotification[], id: string): BrowserNotification[] {
  return notifications.filter(notification => notification.id !== id);
}

function deliverDueNotifications(): void {
  const dueNotifications = scheduled.get().filter(({ timeMs }) => timeMs <= clock.now().getTime());
  for (const notification of dueNotifications.sort((left, right) => left.timeMs - right.timeMs)) {
    scheduled.set(omitById(scheduled.get(), notification.id));
    delivered.set(
      [notification, ...omitById(delivered.get(), notification.id)].slice(0, MAX_DELIVERED_COUNT),
    );
    eventHandler?.({ type: 'delivered', data: notification.body.data });
  }
}

async function pressNotification(
  { id, body }: BrowserNotification,
  type: NotificationEvent['type'],
): Promise<void> {
  delivered.set(omitById(delivered.get(), id));
  await eventHandler?.({ type, data: body.data });
}

setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
clock.subscribe(deliverDueNotifications);

const port: Notifier = {
  schedule: async (id, at, body) =>
    scheduled.set([...omitById(scheduled.get(), id), { id, timeMs: at.getTime(), body }]),
  cancel: async id => scheduled.set(omitById(scheduled.get(), id)),
  dismissDelivered: async ids =>
    delivered.set(ids ? delivered.get().filter(({ id }) => !ids.includes(id)) : []),
  listScheduledIds: async () => scheduled.get().map(({ id }) => id),
  getPermissions: async () => permissions.get(),
  requestPermissions: async () => permissions.get(),
  openSystemSettings: async () => permissions.set(GRANTED),
  setEventHandler(handler) {
    eventHandler = handler;
  },
};

export const notifier = { ...port, scheduled, delivered, permissions, pressNotification };
