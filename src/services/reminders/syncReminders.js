import { applyEach } from '../../utils/applyEach';
import { buildReminders } from './buildReminders';
import { planReminderChanges } from './planReminderChanges';

/** Reconciles the phone's triggers and displayed reminders with `visits`. */
export const syncReminders = async (
  notifications,
  { isExact, shouldReschedule, ...reminderOptions },
) => {
  const triggers = await notifications.listTriggers();
  const displayed = await notifications.listDisplayed();
  const now = Date.now();
  const changes = planReminderChanges({
    reminders: buildReminders({ ...reminderOptions, now }),
    triggers,
    displayed: displayed.filter(({ data }) => data.type === 'reminder'),
    now,
    isExact,
    shouldReschedule,
  });
  await applyEach(changes, ({ method, argument }) =>
    notifications[method](argument),
  );
};
