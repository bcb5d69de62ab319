export const CALENDAR_SETTINGS_PREFERENCE = 'calendarSettings';

export const DEFAULT_CALENDAR_SETTINGS = {
  isEnabled: false,
  calendarId: null,
  showDetails: false,
};

export const getCalendarSettings = ({ preferences }) =>
  preferences.get(CALENDAR_SETTINGS_PREFERENCE, DEFAULT_CALENDAR_SETTINGS);

export const updateCalendarSettings = (account, changes) =>
  account.preferences.set(CALENDAR_SETTINGS_PREFERENCE, {
    ...getCalendarSettings(account),
    ...changes,
  });
