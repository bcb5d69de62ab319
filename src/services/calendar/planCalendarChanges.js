import { hasEventContent } from './eventContent';

const findRetainedEvent = (events, { visitId, calendarId }) =>
  events.find(
    event =>
      event.visitId === visitId &&
      (calendarId === null || event.calendarId === calendarId),
  );

/**
 * Returns the changes that leave at most one event for each of expectedEvents,
 * and no other.
 *
 * @param {{visitId: string, content: Object, calendarId: ?string}[]} expectedEvents
 *   With calendarId null, an existing event is corrected where it is and a
 *   missing one is not created.
 * @param events The account's events on the phone, each with its visitId.
 */
export const planCalendarChanges = (expectedEvents, events) => {
  const retainedEvents = new Set();
  const writes = [];
  expectedEvents.forEach(expected => {
    const event = findRetainedEvent(events, expected);
    if (event) {
      retainedEvents.add(event);
      if (!hasEventContent(event, expected.content)) {
        writes.push({ type: 'update', eventId: event.id, ...expected });
      }
    } else if (expected.calendarId !== null) {
      writes.push({ type: 'create', ...expected });
    }
  });
  const removals = events
    .filter(event => !retainedEvents.has(event))
    .map(event => ({ type: 'remove', eventId: event.id }));
  return [...removals, ...writes];
};
