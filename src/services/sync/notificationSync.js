import { i18n } from '../../i18n';
import { applyEach } from '../../utils/applyEach';
import { logError } from '../../utils/logError';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { createSerialQueue } from '../../utils/serialQueue';
import { createStore } from '../../utils/store';
import { getLocaleStore } from '../locale';
import { syncReminders } from '../reminders/syncReminders';
import { syncUpdates } from '../reminders/syncUpdates';
import { hasPushService } from './pushRegistration';
import { readSyncInputs } from './syncInputs';

const getQueue = memoizeByObject(createSerialQueue);

/** Takes an account. The permissions are null until they are first read. */
export const getNotificationStatusStore = memoizeByObject(() =>
  createStore({ isGranted: null, canScheduleExact: null, hasFailed: false }),
);

const reconcileNotifications = async (
  { platform, account },
  { shouldReschedule },
) => {
  const { notifications, appState } = platform;
  const permissions = await notifications.getPermissions();
  getNotificationStatusStore(account).setState(permissions);
  const { me, visits, rows } = readSyncInputs(account);
  if (!me) {
    return;
  }
  const isEnabled = me.pushEnabled && permissions.isGranted;
  if (isEnabled) {
    await notifications.prepareChannel(i18n.t('reminders.system.channelName'));
  }
  const textOptions = {
    userId: account.userId,
    formatters: getLocaleStore(platform).getFormatters(),
    showDetails: me.showNotificationDetails,
  };
  const reminderOptions = {
    ...textOptions,
    visits: isEnabled ? visits : [],
    isExact: permissions.canScheduleExact,
    shouldReschedule,
  };
  const updateOptions = {
    ...textOptions,
    rows,
    isEnabled,
    shouldRaise:
      appState.getState() !== 'active' && !hasPushService(account, me),
  };
  const { preferences } = account;
  await applyEach(
    [
      () =>
        reminderOptions.visits && syncReminders(notifications, reminderOptions),
      () => rows && syncUpdates({ notifications, preferences }, updateOptions),
    ],
    runStep => runStep(),
  );
};

/** Reconciles triggers and the tray with the cached server data. Never rejects. */
export const runNotificationSync = (context, options) =>
  getQueue(context.account)(async () => {
    if (context.account.isClosed) {
      return;
    }
    const statusStore = getNotificationStatusStore(context.account);
    try {
      await reconcileNotifications(context, options);
      statusStore.setState({ hasFailed: false });
    } catch (error) {
      logError('runNotificationSync', error);
      statusStore.setState({ hasFailed: true });
    }
  });

/** Cancels everything, after any sync in flight has ended. */
export const stopNotificationSync = ({ platform, account, reason }) =>
  getQueue(account)(async () => {
    const { notifications } = platform;
    await notifications.cancelAll();
    const { me } = readSyncInputs(account);
    const hadReminders =
      me?.pushEnabled &&
      me.enrolments.some(({ status }) => status === 'active');
    if (reason === 'expired' && hadReminders) {
      await notifications.display({
        id: 'session-expired',
        title: i18n.t('reminders.system.stoppedTitle'),
        body: i18n.t('reminders.system.stoppedBody'),
        data: { type: 'sessionExpired' },
      });
    }
  });
