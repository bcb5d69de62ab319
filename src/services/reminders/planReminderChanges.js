import {
  findOutdatedNotifications,
  hasSameText,
} from './outdatedNotifications';

/** Android documents 50 pending triggers; iOS keeps 64. */
const MAX_TRIGGER_COUNT = 50;

const findById = (items, id) => items.find(item => item.id === id);

const toCalls = (method, values) =>
  values.map(argument => ({ method, argument }));

const getIds = items => items.map(({ id }) => id);

const isScheduled = (expected, triggers) => {
  const trigger = findById(triggers, expected.id);
  return (
    trigger?.isExact === expected.isExact && hasSameText(trigger, expected)
  );
};

/**
 * Returns the calls of the notifications adapter that make the pending triggers
 * and the displayed reminders agree with `reminders`.
 *
 * A late trigger (due, but not yet delivered) stays pending. If its text is
 * outdated it cannot be rescheduled, so the current text is displayed instead.
 *
 * @param options.reminders The result of buildReminders.
 * @param options.shouldReschedule Rewrites unchanged triggers too: after a force
 *   stop they are still listed, but never fire.
 * @returns {{method: string, argument: *}[]}
 */
export const planReminderChanges = ({
  reminders,
  triggers,
  displayed,
  now,
  isExact,
  shouldReschedule,
}) => {
  const lateReminders = reminders.filter(
    ({ id, timestamp }) => timestamp <= now && findById(triggers, id),
  );
  const outdatedReminders = findOutdatedNotifications(lateReminders, triggers);
  const retainedReminders = lateReminders.filter(
    reminder => !outdatedReminders.includes(reminder),
  );
  const futureTriggers = reminders
    .filter(({ timestamp }) => timestamp > now)
    .slice(0, MAX_TRIGGER_COUNT - retainedReminders.length)
    .map(reminder => ({ ...reminder, isExact }));
  const expectedIds = getIds([...retainedReminders, ...futureTriggers]);

  return [
    ...toCalls(
      'cancelDisplayed',
      getIds(findOutdatedNotifications(displayed, reminders)),
    ),
    ...toCalls(
      'cancelTrigger',
      getIds(triggers).filter(id => !expectedIds.includes(id)),
    ),
    ...toCalls('display', outdatedReminders),
    ...toCalls(
      'scheduleTrigger',
      futureTriggers.filter(
        trigger => shouldReschedule || !isScheduled(trigger, triggers),
      ),
    ),
  ];
};
