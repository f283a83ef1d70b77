import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { notifier } from './notifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const BODY = {
  title: 'Title',
  text: 'Text',
  channel: 'doses',
  hasTakenAction: true,
  data: { route: 'Home' },
};

function stubSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s the trigger is %s', async (setting, alarmType) => {
  stubSettings({ alarm: AndroidNotificationSetting[setting] });
  await notifier.schedule('id', new Date(5000), BODY);
  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: 5000,
    alarmManager: { type: AlarmType[alarmType] },
  });
});

test.each([
  ['DENIED', false],
  ['NOT_DETERMINED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('status %s gives canNotify %s', async (status, canNotify) => {
  stubSettings({ authorizationStatus: AuthorizationStatus[status] });
  expect(await notifier.getPermissions()).toMatchObject({ canNotify });
});

test.each([
  ['ACTION_PRESS', [[{ type: 'takenPressed', data: BODY.data }]]],
  ['DISMISSED', []],
])('the background event %s gives the handler calls %j', async (type, expectedCalls) => {
  const handler = jest.fn();
  notifier.setEventHandler(handler);
  const [backgroundListener] = notifee.onBackgroundEvent.mock.lastCall;
  await backgroundListener({
    type: EventType[type],
    detail: { pressAction: { id: 'taken' }, notification: { data: BODY.data } },
  });
  expect(handler.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['android', '&lt;b&gt;Iron'],
  ['ios', '<b>Iron'],
])('markup in a medicine name stays text on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);
  stubSettings({});
  await notifier.schedule('id', new Date(5000), { ...BODY, text: '<b>Iron' });
  expect(notifee.createTriggerNotification.mock.lastCall[0].body).toBe(expectedBody);
});
