import RNCalendarEvents from 'react-native-calendar-events';

// EventKit silently truncates a search to four years.
const MAX_SEARCH_RANGE_MS = 3 * 365 * 24 * 60 * 60 * 1000;

/**
 * @typedef {{id: string, title: string, accountName: string, isPrimary: boolean, isWritable: boolean}} DeviceCalendar
 * @typedef {{title: string, location: string, notes: string, startsAt: number, endsAt: number}} EventContent
 * @typedef {EventContent & {id: string, calendarId: string}} CalendarEvent
 */

const toIsoString = timestamp => new Date(timestamp).toISOString();

const fromNativeEvent = event => ({
  id: event.id,
  calendarId: event.calendar?.id,
  title: event.title ?? '',
  location: event.location ?? '',
  notes: event.notes ?? event.description ?? '',
  startsAt: Date.parse(event.startDate),
  endsAt: Date.parse(event.endDate),
});

const saveEvent = (target, { title, location, notes, startsAt, endsAt }) =>
  RNCalendarEvents.saveEvent(title, {
    ...target,
    location,
    notes,
    description: notes,
    startDate: toIsoString(startsAt),
    endDate: toIsoString(endsAt),
  });

export const createCalendar = () => ({
  hasPermission: async () =>
    (await RNCalendarEvents.checkPermissions()) === 'authorized',

  /** Resolves false for a refusal, which the library may report by rejecting. */
  requestPermission: () =>
    RNCalendarEvents.requestPermissions().then(
      status => status === 'authorized',
      () => false,
    ),

  /** @returns {Promise<DeviceCalendar[]>} */
  listCalendars: async () =>
    (await RNCalendarEvents.findCalendars()).map(calendar => ({
      id: calendar.id,
      title: calendar.title ?? '',
      accountName: calendar.source ?? '',
      isPrimary: Boolean(calendar.isPrimary),
      isWritable: calendar.allowsModifications,
    })),

  /** @returns {Promise<CalendarEvent | null>} null when the event was deleted. */
  findEvent: async eventId => {
    const event = await RNCalendarEvents.findEventById(eventId);
    return event ? fromNativeEvent(event) : null;
  },

  /** An empty `calendarIds` searches every calendar. */
  listEvents: async ({ calendarIds, from, to }) => {
    const eventsById = new Map();
    for (let start = from; start < to; start += MAX_SEARCH_RANGE_MS) {
      const events = await RNCalendarEvents.fetchAllEvents(
        toIsoString(start),
        toIsoString(Math.min(start + MAX_SEARCH_RANGE_MS, to)),
        calendarIds,
      );
      events.forEach(event => eventsById.set(event.id, fromNativeEvent(event)));
    }
    return [...eventsById.values()];
  },

  /** Resolves the event id. An unknown `calendarId` writes to the default calendar. */
  createEvent: (calendarId, content) => saveEvent({ calendarId }, content),

  /** On Android this resolves without writing when `eventId` was deleted. */
  updateEvent: (eventId, content) => saveEvent({ id: eventId }, content),

  removeEvent: async eventId => {
    const isRemoved = await RNCalendarEvents.removeEvent(eventId).catch(
      () => false,
    );
    // The library reports an already deleted event as a failure.
    if (!isRemoved && (await RNCalendarEvents.findEventById(eventId))) {
      throw new Error(`Calendar event eventId=${eventId} was not removed`);
    }
  },
});
