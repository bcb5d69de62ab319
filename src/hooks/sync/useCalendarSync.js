import { useState } from 'react';

import {
  CALENDAR_SETTINGS_PREFERENCE,
  DEFAULT_CALENDAR_SETTINGS,
  updateCalendarSettings,
} from '../../services/calendar/calendarSettings';
import { getCalendarProblem } from '../../services/calendar/getCalendarProblem';
import {
  clearCalendar,
  getCalendarStatusStore,
  runCalendarSync,
} from '../../services/sync/calendarSync';
import { refetchSyncInputs } from '../../services/sync/syncInputs';
import { usePreference } from '../usePreference';
import { useStoreState } from '../useStoreState';
import { useSyncContext } from './useSyncContext';

/** Returns the calendar settings, the sync status and actions that resolve to the new status. */
export const useCalendarSync = () => {
  const context = useSyncContext();
  const { platform, account } = context;
  const status = useStoreState(getCalendarStatusStore(account));
  const [settings] = usePreference(
    CALENDAR_SETTINGS_PREFERENCE,
    DEFAULT_CALENDAR_SETTINGS,
  );
  const [hasRequestedAccess, setHasRequestedAccess] = useState(false);

  const updateSettings = async (changes, syncOptions) => {
    await updateCalendarSettings(account, changes);
    return runCalendarSync(context, syncOptions);
  };

  /** Resolves to the writable calendars: none if access was refused. */
  const requestCalendars = async () => {
    await platform.calendar.requestPermission();
    const { hasPermission, calendars } = await runCalendarSync(context);
    setHasRequestedAccess(true);
    return hasPermission ? calendars : [];
  };

  const turnOn = async () => {
    const calendarIds = (await requestCalendars()).map(({ id }) => id);
    if (calendarIds.length > 0) {
      const onlyId = calendarIds.length === 1 ? calendarIds[0] : null;
      const calendarId = calendarIds.includes(settings.calendarId)
        ? settings.calendarId
        : onlyId;
      await updateSettings({ isEnabled: true, calendarId });
    }
  };

  const isInUse =
    settings.isEnabled || hasRequestedAccess || status.visitIds.length > 0;

  return {
    settings,
    status,
    problem: isInUse ? getCalendarProblem(status, settings) : null,
    updateSettings,
    requestCalendars,
    turnOn,
    addVisit: (visitId, calendarId) =>
      updateSettings({ calendarId }, { addedVisitId: visitId }),
    removeEvents: () => clearCalendar(context),
    syncNow: async () => {
      await refetchSyncInputs(account);
      return runCalendarSync(context);
    },
    openSystemSettings: () => platform.links.openSettings(),
  };
};
