import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from '../../../src/platform/notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'reminder-1',
  title: 'Reminder',
  body: 'Eat <5 g of salt & drink water',
  data: { type: 'reminder', userId: 'user-1', visitId: 'visit-1' },
};
const TRIGGER = { ...NOTIFICATION, timestamp: 1900000000000, isExact: true };

const setSettings = (authorizationStatus, alarm) =>
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });

const getNativeNotification = async notifications => {
  await notifications.display(NOTIFICATION);
  return notifee.displayNotification.mock.lastCall[0];
};

beforeEach(() => {
  jest.clearAllMocks();
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.getInitialNotification.mockResolvedValue(null);
});

afterEach(() => jest.restoreAllMocks());

test.each([
  [-1, 1, { isGranted: false, canScheduleExact: true }],
  [0, 1, { isGranted: false, canScheduleExact: true }],
  [1, 0, { isGranted: true, canScheduleExact: false }],
  [1, -1, { isGranted: true, canScheduleExact: true }],
])(
  'maps authorizationStatus=%i and alarm=%i to %j',
  async (authorizationStatus, alarm, expected) => {
    setSettings(authorizationStatus, alarm);

    expect(await createNotifications().getPermissions()).toEqual(expected);
  },
);

test('reports a blocked channel as not granted', async () => {
  setSettings(1, 1);
  notifee.isChannelBlocked.mockResolvedValue(true);

  expect((await createNotifications().getPermissions()).isGranted).toBe(false);
});

test.each([
  [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('schedules isExact=%s with alarm type %i', async (isExact, type) => {
  await createNotifications().scheduleTrigger({ ...TRIGGER, isExact });

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: TRIGGER.timestamp,
    alarmManager: { type },
  });
});

test('lists a trigger as it was scheduled', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const notifications = createNotifications();
  await notifications.scheduleTrigger(TRIGGER);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  notifee.getTriggerNotifications.mockResolvedValue([
    { notification, trigger },
  ]);

  expect(await notifications.listTriggers()).toEqual([TRIGGER]);
});

test('displays on the prepared channel with an icon, a press action and a sound', async () => {
  const notifications = createNotifications();
  await notifications.prepareChannel('Reminders');

  expect(await getNativeNotification(notifications)).toMatchObject({
    android: {
      channelId: notifee.createChannel.mock.lastCall[0].id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
});

test.each([
  ['android', 'Eat &lt;5 g of salt &amp; drink water'],
  ['ios', 'Eat <5 g of salt & drink water'],
])('keeps markup characters as text on %s', async (os, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', os);

  const { body } = await getNativeNotification(createNotifications());

  expect(body).toBe(expectedBody);
});

test('omits displayed notifications that it did not create', async () => {
  const notifications = createNotifications();
  notifee.getDisplayedNotifications.mockResolvedValue([
    { notification: { id: 'group-summary' } },
    { notification: await getNativeNotification(notifications) },
  ]);

  expect(await notifications.listDisplayed()).toEqual([NOTIFICATION]);
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('%s', method => {
  const emitEvent = async (notifications, type) => {
    const notification = await getNativeNotification(notifications);
    await notifee[method].mock.lastCall[0]({ type, detail: { notification } });
  };

  test('delivers a press that precedes the subscription, once', async () => {
    const notifications = createNotifications();
    const listener = jest.fn();
    await emitEvent(notifications, EventType.PRESS);

    notifications.subscribeToPresses(listener)();
    notifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
  });

  test('ignores a dismissal', async () => {
    const notifications = createNotifications();
    const listener = jest.fn();
    notifications.subscribeToPresses(listener);

    await emitEvent(notifications, EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('delivers the notification that launched the app on Android, once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const notifications = createNotifications();
  notifee.getInitialNotification.mockResolvedValue({
    notification: await getNativeNotification(notifications),
  });

  const data = await new Promise(notifications.subscribeToPresses);
  notifications.subscribeToPresses(jest.fn());

  expect(data).toEqual(NOTIFICATION.data);
  expect(notifee.getInitialNotification).toHaveBeenCalledTimes(1);
});
