import { i18n } from '../i18n';

const describeInstructions = (instructions, { formatReminderOffset }) =>
  instructions
    .map(
      ({ text, remindOffsetMin }) =>
        `“${text}” (${formatReminderOffset(remindOffsetMin)})`,
    )
    .join(', ');

const DESCRIBERS_BY_FIELD = {
  startsAt: (instant, formatters) =>
    formatters.formatDateAndTime(instant, 'mediumWithYear'),
  startTime: (time, formatters) => formatters.formatTime(time),
  durationMin: (durationMin, formatters) =>
    formatters.formatDuration(durationMin),
  timezone: (zone, formatters) => formatters.formatZoneName(zone),
  status: status =>
    i18n.t([
      `visits.status.${status}`,
      `coordinator.participants.status.${status}`,
    ]),
  directionsDocId: () => i18n.t('history.linkedDocument'),
  instructions: describeInstructions,
  sortOrder: sortOrder => String(sortOrder + 1),
  visitRemindersEnabled: isEnabled =>
    i18n.t(isEnabled ? 'history.yes' : 'history.no'),
};

export const isEmptyValue = value => value === null || value.length === 0;

/** Formats the value of the API field `name` for a coordinator. */
export const describeFieldValue = (name, value, formatters) => {
  if (isEmptyValue(value)) {
    return i18n.t('history.none');
  }
  return DESCRIBERS_BY_FIELD[name]?.(value, formatters) ?? String(value);
};
