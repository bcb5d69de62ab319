import {
  deleteCalendarLink,
  listCalendarLinks,
  saveCalendarLink,
} from '../../database/calendarLinks';
import { DAY_MS, toEpochMs } from '../../utils/timeZones';
import { readVisitId } from './eventContent';

// An unlinked event can still be at a time from which its visit has moved.
const SEARCH_MARGIN_MS = 366 * DAY_MS;

const selectOwnEvents = (events, userId) =>
  events
    .map(event => ({ ...event, visitId: readVisitId(event, userId) }))
    .filter(({ visitId }) => visitId !== null);

const findLinkedEvents = async ({ calendar, database, userId }) => {
  const events = [];
  for (const { eventId } of await listCalendarLinks(database)) {
    const event = await calendar.findEvent(eventId);
    const [ownEvent] = selectOwnEvents(event ? [event] : [], userId);
    if (ownEvent) {
      events.push(ownEvent);
    } else {
      await deleteCalendarLink(database, eventId);
    }
  }
  return events;
};

const searchMarkedEvents = async (context, { calendarIds, visits }) => {
  const times = [Date.now(), ...visits.map(visit => toEpochMs(visit.startsAt))];
  const events = await context.calendar.listEvents({
    calendarIds,
    from: Math.min(...times) - SEARCH_MARGIN_MS,
    to: Math.max(...times) + SEARCH_MARGIN_MS,
  });
  return selectOwnEvents(events, context.userId);
};

/**
 * Returns the account's events in calendarIds, each with its visitId, and
 * repairs the link table. Searching whole calendars for the marker is slow, so
 * it happens only when there is no link or one of requiredVisitIds has none.
 *
 * @param {{calendar: Object, database: Object, userId: string}} context
 */
export const findOwnEvents = async (
  context,
  { calendarIds, visits, requiredVisitIds },
) => {
  const events = (await findLinkedEvents(context)).filter(({ calendarId }) =>
    calendarIds.includes(calendarId),
  );
  const isLinked = visitId => events.some(event => event.visitId === visitId);
  const isComplete = events.length > 0 && requiredVisitIds.every(isLinked);
  if (isComplete || calendarIds.length === 0) {
    return events;
  }
  const markedEvents = await searchMarkedEvents(context, {
    calendarIds,
    visits,
  });
  for (const event of markedEvents) {
    if (!events.some(({ id }) => id === event.id)) {
      await saveCalendarLink(context.database, { ...event, eventId: event.id });
      events.push(event);
    }
  }
  return events;
};
