import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { syncDevice } from '../../services/sync/deviceSync';
import { getNotificationStatusStore } from '../../services/sync/notificationSync';
import { useMe, useUpdateMe } from '../account/useMe';
import { usePreference } from '../usePreference';
import { useStoreState } from '../useStoreState';
import { useSyncContext } from './useSyncContext';

export const OPT_IN_ANSWERED_PREFERENCE = 'isPushOptInAnswered';

// Android does not distinguish a refusal from a permission that was never requested.
const REFUSAL_PREFERENCE = 'wasNotificationPermissionRefused';

const requestPermission = async context => {
  const { platform, account } = context;
  const permissions = await platform.notifications.requestPermission();
  await account.preferences.set(REFUSAL_PREFERENCE, !permissions.isGranted);
  getNotificationStatusStore(account).setState(permissions);
  syncDevice(context);
};

/**
 * Returns a mutation for the account's pushEnabled and showNotificationDetails.
 * A refused permission still stores pushEnabled, so that allowing it in the
 * system settings is enough.
 */
export const useSavePushSettings = () => {
  const context = useSyncContext();
  const updateMe = useUpdateMe();
  return useMutation({
    mutationFn: async changes => {
      if (changes.pushEnabled) {
        await requestPermission(context);
      }
      await updateMe.mutateAsync(changes);
      await context.account.preferences.set(OPT_IN_ANSWERED_PREFERENCE, true);
    },
  });
};

/**
 * Returns why this phone cannot deliver the reminders that the account has
 * turned on, with the action that fixes it, or null.
 *
 * @returns {?{name: string, title: string, message: string, actionLabel: string, onAction: Function}}
 */
export const usePushProblem = () => {
  const { t } = useTranslation();
  const context = useSyncContext();
  const { links, notifications } = context.platform;
  const { pushEnabled } = useMe();
  const status = useStoreState(getNotificationStatusStore(context.account));
  const [wasRefused] = usePreference(REFUSAL_PREFERENCE, false);

  const describeProblem = (name, actionKey, onAction) => ({
    name,
    title: t(`reminders.problems.${name}.title`),
    message: t(`reminders.problems.${name}.message`),
    actionLabel: t(actionKey),
    onAction,
  });

  if (!pushEnabled || status.isGranted === null) {
    return null;
  }
  if (!status.isGranted && wasRefused) {
    return describeProblem('blocked', 'common.openSettings', () =>
      links.openSettings(),
    );
  }
  if (!status.isGranted) {
    return describeProblem('blocked', 'reminders.problems.blocked.action', () =>
      requestPermission(context),
    );
  }
  if (status.hasFailed) {
    return describeProblem('failed', 'common.retry', () =>
      syncDevice(context, { shouldReschedule: true }),
    );
  }
  return status.canScheduleExact
    ? null
    : describeProblem('inexact', 'reminders.problems.inexact.action', () =>
        notifications.openExactAlarmSettings(),
      );
};
