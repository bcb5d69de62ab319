/** Android documents 50 pending triggers; iOS keeps 64. */
export const MAX_TRIGGER_COUNT = 50;

const indexById = items => new Map(items.map(item => [item.id, item]));

export const hasSameText = (first, second) =>
  first.title === second.title && first.body === second.body;

const planScheduling = ({ reminders, triggers, isExact, shouldRearm }) => {
  const triggersById = indexById(triggers);
  return reminders
    .filter(reminder => {
      const trigger = triggersById.get(reminder.id);
      const isCurrent =
        trigger?.isExact === isExact && hasSameText(trigger, reminder);
      return shouldRearm || !isCurrent;
    })
    .map(reminder => ({
      method: 'scheduleTrigger',
      argument: { ...reminder, isExact },
    }));
};

const planTrayRemovals = (displayed, remindersById) =>
  displayed
    .filter(({ data }) => data.type === 'reminder')
    .filter(notification => {
      const reminder = remindersById.get(notification.id);
      return !reminder || !hasSameText(notification, reminder);
    })
    .map(({ id }) => ({ method: 'cancelDisplayed', argument: id }));

/**
 * Returns the calls of the notifications adapter that make the pending triggers
 * and the displayed reminders agree with `reminders`.
 *
 * A late trigger (due, but not yet delivered) stays pending. If its text is
 * outdated it cannot be rescheduled, so the current text is displayed instead.
 *
 * @param options.reminders The result of buildReminders.
 * @param options.shouldRearm Rewrites unchanged triggers too: after a force
 *   stop they are still listed, but never fire.
 * @returns {{method: string, argument: *}[]}
 */
export const planReminderChanges = options => {
  const { reminders, triggers, displayed, now } = options;
  const remindersById = indexById(reminders);
  const lateTriggers = triggers.filter(
    ({ id, timestamp }) => timestamp <= now && remindersById.has(id),
  );
  const isCurrent = trigger =>
    hasSameText(trigger, remindersById.get(trigger.id));
  const retainedTriggers = lateTriggers.filter(isCurrent);
  const futureReminders = reminders
    .filter(({ timestamp }) => timestamp > now)
    .slice(0, MAX_TRIGGER_COUNT - retainedTriggers.length);
  const expectedById = indexById([...retainedTriggers, ...futureReminders]);

  return [
    ...planTrayRemovals(displayed, remindersById),
    ...triggers
      .filter(({ id }) => !expectedById.has(id))
      .map(({ id }) => ({ method: 'cancelTrigger', argument: id })),
    ...lateTriggers
      .filter(trigger => !isCurrent(trigger))
      .map(({ id }) => ({
        method: 'display',
        argument: remindersById.get(id),
      })),
    ...planScheduling({ ...options, reminders: futureReminders }),
  ];
};
