import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';
import type {
  NotificationBody,
  NotificationEvent,
  NotificationPermissions,
  Notifier,
} from '../src/ports/notifier';

const TAKEN_ACTION = { id: 'taken', title: 'Taken' };
const DOSE_CATEGORY_ID = 'dose';

const CHANNELS: Record<
  NotificationBody['channel'],
  { name: string; importance: AndroidImportance }
> = {
  doses: { name: 'Medicine reminders', importance: AndroidImportance.HIGH },
  appointments: { name: 'Appointments', importance: AndroidImportance.HIGH },
  wellbeing: { name: 'Gentle reminders', importance: AndroidImportance.DEFAULT },
};

function toPermissions(settings: NotificationSettings): NotificationPermissions {
  return {
    canNotify: settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    canUseExactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

// Notifee renders notification text as HTML on Android only.
function escapeForAndroid(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

function getEventType({ type, detail }: Event): NotificationEvent['type'] | undefined {
  if (type === EventType.DELIVERED) return 'delivered';
  if (type === EventType.PRESS) return 'pressed';
  return type === EventType.ACTION_PRESS && detail.pressAction?.id === TAKEN_ACTION.id
    ? 'takenPressed'
    : undefined;
}

export const notifier: Notifier = {
  async schedule(id, at, body) {
    const channelId = await notifee.createChannel({
      id: body.channel,
      sound: 'default',
      ...CHANNELS[body.channel],
    });
    if (body.hasTakenAction)
      await notifee.setNotificationCategories([{ id: DOSE_CATEGORY_ID, actions: [TAKEN_ACTION] }]);
    // Android 12 and later silently ignore an exact alarm that lacks permission.
    const { canUseExactAlarms } = await notifier.getPermissions();
    await notifee.createTriggerNotification(
      {
        id,
        title: escapeForAndroid(body.title),
        body: escapeForAndroid(body.text),
        data: body.data,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          visibility: AndroidVisibility.PRIVATE,
          pressAction: { id: 'default' },
          actions: body.hasTakenAction
            ? [{ title: TAKEN_ACTION.title, pressAction: { id: TAKEN_ACTION.id } }]
            : [],
        },
        ios: { sound: 'default', ...(body.hasTakenAction && { categoryId: DOSE_CATEGORY_ID }) },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at.getTime(),
        alarmManager: {
          type: canUseExactAlarms
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  },

  cancel: id => notifee.cancelTriggerNotification(id),
  dismissDelivered: ids => notifee.cancelDisplayedNotifications(ids),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  getPermissions: async () => toPermissions(await notifee.getNotificationSettings()),
  requestPermissions: async () => toPermissions(await notifee.requestPermission()),

  openSystemSettings(page) {
    if (Platform.OS === 'ios') return Linking.openSettings();
    return page === 'exactAlarms'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },

  setEventHandler(handler) {
    async function forwardEvent(event: Event): Promise<void> {
      const type = getEventType(event);
      if (type)
        await handler({
          type,
          data: (event.detail.notification?.data ?? {}) as Record<string, string>,
        });
    }
    notifee.onForegroundEvent(forwardEvent);
    notifee.onBackgroundEvent(forwardEvent);
  },
};
