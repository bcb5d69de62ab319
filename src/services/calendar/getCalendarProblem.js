/** Returns 'denied', 'failed', 'noCalendar', 'calendarMissing' or null. */
export const getCalendarProblem = (status, settings) => {
  if (status.hasPermission === false) {
    return 'denied';
  }
  if (status.hasFailed) {
    return 'failed';
  }
  if (status.hasPermission === null) {
    return null;
  }
  if (status.calendars.length === 0) {
    return 'noCalendar';
  }
  const isCalendarMissing =
    settings.isEnabled &&
    settings.calendarId !== null &&
    !status.calendars.some(({ id }) => id === settings.calendarId);
  return isCalendarMissing ? 'calendarMissing' : null;
};
