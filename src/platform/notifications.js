import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL_ID = 'study-updates';

/**
 * @typedef {{id: string, title: string, body: string, data: Object<string, string>}} SystemNotification
 * @typedef {SystemNotification & {timestamp: number, isExact: boolean}} Trigger
 */

const toNotifeeNotification = ({ id, title, body, data }) => {
  // Android parses both texts as HTML.
  const escapeText = Platform.OS === 'android' ? escapeHtml : text => text;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // The unescaped texts are read back for comparison.
    data: { content: JSON.stringify({ title, body, data }) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  };
};

const escapeHtml = text =>
  text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');

// Android's group summaries and a push service's notifications have no `content`.
const isOwnNotification = notification => Boolean(notification?.data?.content);

const fromNotifeeNotification = ({ id, data }) => ({
  id,
  ...JSON.parse(data.content),
});

const toPermissions = async settings => ({
  isGranted:
    settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID)),
  canScheduleExact:
    settings.android.alarm !== AndroidNotificationSetting.DISABLED,
});

/** Holds a press until the navigator subscribes, which on a cold start is later. */
const createPressSubscription = () => {
  let listener = null;
  let pendingPress = null;
  let hasReadInitialNotification = false;

  const emitPress = notification => {
    if (!isOwnNotification(notification)) {
      return;
    }
    const { data } = fromNotifeeNotification(notification);
    pendingPress = listener ? null : data;
    listener?.(data);
  };
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return nextListener => {
    listener = nextListener;
    if (pendingPress) {
      listener(pendingPress);
      pendingPress = null;
    } else if (Platform.OS === 'android' && !hasReadInitialNotification) {
      notifee
        .getInitialNotification()
        .then(initial => emitPress(initial?.notification));
    }
    hasReadInitialNotification = true;
    return () => {
      listener = null;
    };
  };
};

/** Call before React mounts: it registers notifee's background event handler. */
export const createNotifications = () => ({
  getPermissions: async () =>
    toPermissions(await notifee.getNotificationSettings()),

  requestPermission: async () =>
    toPermissions(await notifee.requestPermission()),

  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  /** Creates or renames the Android channel, without which nothing is displayed. */
  prepareChannel: name =>
    notifee.createChannel({
      id: CHANNEL_ID,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),

  /** @returns {Promise<Trigger[]>} */
  listTriggers: async () =>
    (await notifee.getTriggerNotifications())
      .filter(({ notification }) => isOwnNotification(notification))
      .map(({ notification, trigger }) => ({
        ...fromNotifeeNotification(notification),
        timestamp: trigger.timestamp,
        isExact:
          trigger.alarmManager.type ===
          AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
      })),

  /** Replaces a trigger with the same `id`. Rejects when `timestamp` has passed. */
  scheduleTrigger: async ({ timestamp, isExact, ...notification }) =>
    notifee.createTriggerNotification(toNotifeeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    }),

  cancelTrigger: id => notifee.cancelTriggerNotification(id),

  /** @returns {Promise<SystemNotification[]>} */
  listDisplayed: async () =>
    (await notifee.getDisplayedNotifications())
      .map(({ notification }) => notification)
      .filter(isOwnNotification)
      .map(fromNotifeeNotification),

  display: async notification =>
    notifee.displayNotification(toNotifeeNotification(notification)),

  cancelDisplayed: id => notifee.cancelDisplayedNotification(id),

  cancelAll: () => notifee.cancelAllNotifications(),

  /** Synchronous. `listener` receives the pressed notification's `data`. */
  subscribeToPresses: createPressSubscription(),
});
