import { applyEach } from '../../utils/applyEach';
import { runCalendarSync, stopCalendarSync } from './calendarSync';
import { runNotificationSync, stopNotificationSync } from './notificationSync';
import { stopPushRegistration, syncPushRegistration } from './pushRegistration';

/**
 * Reconciles reminders, calendar events and the push registration with the
 * cached server data. Each has its own queue, so a slow one delays no other.
 *
 * @param {{platform: Object, account: Object}} context
 */
export const syncDevice = (context, { shouldReschedule = false } = {}) =>
  Promise.all([
    runNotificationSync(context, { shouldReschedule }),
    runCalendarSync(context),
    syncPushRegistration(context),
  ]);

/**
 * Removes the reminders, future events and push registration of an ended session.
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
