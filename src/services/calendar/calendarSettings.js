export const DEFAULT_CALENDAR_SETTINGS = {
  isEnabled: false,
  calendarId: null,
  showDetails: false,
};

// Not in the device database: signing in again has to restore the events.
const getStorageKey = userId => `calendarSettings:${userId}`;

export const loadCalendarSettings = async (secureStorage, userId) => {
  const json = await secureStorage.getItem(getStorageKey(userId));
  return json ? JSON.parse(json) : DEFAULT_CALENDAR_SETTINGS;
};

export const saveCalendarSettings = (secureStorage, userId, settings) =>
  secureStorage.setItem(getStorageKey(userId), JSON.stringify(settings));

export const deleteCalendarSettings = (secureStorage, userId) =>
  secureStorage.removeItem(getStorageKey(userId));
