import { applyEach } from '../../utils/applyEach';
import { buildUpdates } from './buildUpdates';
import { findOutdatedNotifications } from './outdatedNotifications';

const KNOWN_IDS_PREFERENCE = 'knownNotificationIds';

/**
 * Raises a system notification for each row that no earlier sync has seen, and
 * removes those that are read or outdated. An account's first sync on this
 * phone raises none.
 *
 * @param options.isEnabled false removes every one from the tray.
 * @param options.shouldRaise false only records the rows as known.
 */
export const syncUpdates = async (
  { notifications, preferences },
  { rows, isEnabled, shouldRaise, ...updateOptions },
) => {
  const updates = isEnabled ? buildUpdates({ rows, ...updateOptions }) : [];
  const displayed = (await notifications.listDisplayed()).filter(
    ({ data }) => data.type !== 'reminder',
  );
  await applyEach(findOutdatedNotifications(displayed, updates), ({ id }) =>
    notifications.cancelDisplayed(id),
  );

  const knownIds = preferences.get(KNOWN_IDS_PREFERENCE, null);
  if (knownIds && shouldRaise) {
    const newUpdates = updates.filter(({ id }) => !knownIds.includes(id));
    await applyEach(newUpdates.reverse(), notifications.display);
  }
  const rowIds = rows.map(({ id }) => id);
  if (!knownIds || rowIds.some(id => !knownIds.includes(id))) {
    await preferences.set(KNOWN_IDS_PREFERENCE, rowIds);
  }
};
