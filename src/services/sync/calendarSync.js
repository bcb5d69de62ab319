import { listCalendarLinks } from '../../database/calendarLinks';
import { logError } from '../../utils/logError';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { createSerialQueue } from '../../utils/serialQueue';
import { createStore } from '../../utils/store';
import {
  getCalendarSettings,
  updateCalendarSettings,
} from '../calendar/calendarSettings';
import {
  listWritableCalendars,
  removeCalendarEvents,
  syncCalendar,
} from '../calendar/syncCalendar';
import { getLocaleStore } from '../locale';
import { readSyncInputs } from './syncInputs';

const getQueue = memoizeByObject(createSerialQueue);

/**
 * Takes an account. `calendars` are the writable ones, `visitIds` the visits
 * that have an event, and `lastSyncedAt` the fetch time of the visit list that
 * the events agree with. `hasPermission` is null until it is first read.
 */
export const getCalendarStatusStore = memoizeByObject(() =>
  createStore({
    hasPermission: null,
    calendars: [],
    visitIds: [],
    lastSyncedAt: null,
    hasFailed: false,
  }),
);

const getEventContext = ({ platform, account }) => ({
  calendar: platform.calendar,
  database: account.database,
  userId: account.userId,
});

/** Runs writeEvents if permitted, publishes the status and resolves to it. */
const enqueueWrite = (context, writeEvents) =>
  getQueue(context.account)(async () => {
    const { platform, account } = context;
    const statusStore = getCalendarStatusStore(account);
    if (account.isClosed) {
      return statusStore.getState();
    }
    const status = { hasFailed: false };
    try {
      status.hasPermission = await platform.calendar.hasPermission();
      if (status.hasPermission) {
        status.calendars = await listWritableCalendars(platform.calendar);
        const { visits, visitsUpdatedAt } = readSyncInputs(account);
        if (visits) {
          await writeEvents(visits);
          status.lastSyncedAt = visitsUpdatedAt;
        }
      }
      const links = await listCalendarLinks(account.database);
      status.visitIds = links.map(({ visitId }) => visitId);
    } catch (error) {
      logError('calendarSync', error);
      status.hasFailed = true;
    }
    statusStore.setState(status);
    return statusStore.getState();
  });

/** Reconciles the calendar with the cached visits. Resolves to the status; never rejects. */
export const runCalendarSync = (context, { addedVisitId } = {}) =>
  enqueueWrite(context, visits =>
    syncCalendar(getEventContext(context), {
      visits,
      addedVisitId,
      settings: getCalendarSettings(context.account),
      language: getLocaleStore(context.platform).getState().language,
    }),
  );

/** Turns sync off and removes every event. If a removal fails, sync stays on. */
export const clearCalendar = context =>
  enqueueWrite(context, async visits => {
    await removeCalendarEvents(getEventContext(context), {
      visits,
      after: -Infinity,
    });
    await updateCalendarSettings(context.account, { isEnabled: false });
  });

/** Removes future events, after any sync in flight has ended. The settings stay. */
export const stopCalendarSync = context =>
  getQueue(context.account)(async () => {
    if (await context.platform.calendar.hasPermission()) {
      await removeCalendarEvents(getEventContext(context), {
        visits: readSyncInputs(context.account).visits ?? [],
        after: Date.now(),
      });
    }
  });
