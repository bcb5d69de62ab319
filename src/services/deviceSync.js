import { applyEach } from '../utils/applyEach';
import { runCalendarSync, stopCalendarSync } from './sync/calendarSync';
import {
  runNotificationSync,
  stopNotificationSync,
} from './sync/notificationSync';
import {
  stopPushRegistration,
  syncPushRegistration,
} from './sync/pushRegistration';

/**
 * Reconciles reminders, calendar events and the push registration with the
 * cached server data. Each has its own queue, so a slow one delays no other.
 *
 * @param {{platform: Object, account: Object}} context
 */
export const syncDevice = (context, { shouldRearm = false } = {}) =>
  Promise.all([
    runNotificationSync(context, { shouldRearm }),
    runCalendarSync(context),
    syncPushRegistration(context),
  ]);

/**
 * Removes what can no longer be kept right once the session ends.
 *
 * @param {{platform: Object, account: Object, reason: string}} context
 */
export const stopDeviceSync = async context => {
  if (context.account.role === 'participant') {
    await applyEach(
      [stopNotificationSync, stopCalendarSync, stopPushRegistration],
      stop => stop(context),
    );
  }
};
