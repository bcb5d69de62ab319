import {
  deleteCalendarLink,
  saveCalendarLink,
} from '../../database/calendarLinks';
import { applyEach } from '../../utils/applyEach';
import { buildEventContent } from './eventContent';
import { findOwnEvents } from './findOwnEvents';
import { planCalendarChanges } from './planCalendarChanges';

export const listWritableCalendars = async calendar =>
  (await calendar.listCalendars()).filter(({ isWritable }) => isWritable);

const listWritableIds = async calendar =>
  (await listWritableCalendars(calendar)).map(({ id }) => id);

const applyChange = async ({ calendar, database }, change) => {
  if (change.type === 'remove') {
    await calendar.removeEvent(change.eventId);
    await deleteCalendarLink(database, change.eventId);
  } else if (change.type === 'update') {
    await calendar.updateEvent(change.eventId, change.content);
  } else {
    const eventId = await calendar.createEvent(
      change.calendarId,
      change.content,
    );
    await saveCalendarLink(database, { ...change, eventId });
  }
};

const applyChanges = (context, changes) =>
  applyEach(changes, change => applyChange(context, change));

/**
 * Reconciles the account's calendar events with `visits`. Existing events are
 * always corrected or removed. Missing ones are created in settings.calendarId,
 * if it is writable: all with settings.isEnabled, otherwise only addedVisitId's.
 *
 * @param {{calendar: Object, database: Object, userId: string}} context
 */
export const syncCalendar = async (
  context,
  { visits, settings, language, addedVisitId },
) => {
  const calendarIds = await listWritableIds(context.calendar);
  const isTarget = visit =>
    calendarIds.includes(settings.calendarId) &&
    (settings.isEnabled || visit.id === addedVisitId);
  const { userId } = context;
  const { showDetails } = settings;
  const activeVisits = visits.filter(({ status }) => status !== 'cancelled');
  const expectedEvents = activeVisits.map(visit => ({
    visitId: visit.id,
    calendarId: isTarget(visit) ? settings.calendarId : null,
    content: buildEventContent(visit, { userId, showDetails, language }),
  }));
  const events = await findOwnEvents(context, {
    calendarIds,
    visits,
    requiredVisitIds: activeVisits.filter(isTarget).map(({ id }) => id),
  });
  await applyChanges(context, planCalendarChanges(expectedEvents, events));
};

/** Removes the account's events that start after `after`, in epoch milliseconds. */
export const removeCalendarEvents = async (context, { visits, after }) => {
  const events = await findOwnEvents(context, {
    calendarIds: await listWritableIds(context.calendar),
    visits,
    requiredVisitIds: visits.map(({ id }) => id),
  });
  const selectedEvents = events.filter(({ startsAt }) => startsAt > after);
  await applyChanges(context, planCalendarChanges([], selectedEvents));
};
