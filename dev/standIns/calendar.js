import { createStoredState } from './storedState';

const createDeviceCalendar = (id, title, accountName, overrides) => ({
  id,
  title,
  accountName,
  isPrimary: false,
  isWritable: true,
  ...overrides,
});

const INITIAL_STATE = {
  isGranted: false,
  isGrantedOnRequest: true,
  isFailing: false,
  calendars: [
    createDeviceCalendar('1', 'Home', 'iCloud', { isPrimary: true }),
    createDeviceCalendar('2', 'Family', 'mira@example.org'),
    createDeviceCalendar('3', 'Holidays', 'Subscribed', { isWritable: false }),
  ],
  events: [],
  nextEventId: 1,
};

const findById = (items, id) => items.find(item => item.id === id);

const assertWritable = calendar => {
  if (!calendar?.isWritable) {
    throw new Error(`calendarId=${calendar?.id} is not writable`);
  }
};

const addEvent = (state, calendarId, content) => {
  // The library writes to the default calendar when calendarId is unknown.
  const calendar = findById(state.calendars, calendarId) ?? state.calendars[0];
  assertWritable(calendar);
  const id = String(state.nextEventId);
  state.nextEventId += 1;
  state.events.push({ ...content, id, calendarId: calendar.id });
  return id;
};

export const createCalendar = ({ storage }) => {
  const { read, update } = createStoredState(
    storage,
    'calendar',
    INITIAL_STATE,
  );

  const accessCalendar = async operation =>
    update(state => {
      if (!state.isGranted || state.isFailing) {
        throw new Error(
          `Calendar access failed: isGranted=${state.isGranted}, isFailing=${state.isFailing}`,
        );
      }
      return operation(state);
    });

  return {
    hasPermission: async () => read().isGranted,
    requestPermission: async () =>
      update(state => {
        state.isGranted = state.isGranted || state.isGrantedOnRequest;
        return state.isGranted;
      }),
    listCalendars: () => accessCalendar(state => state.calendars),
    findEvent: id =>
      accessCalendar(state => findById(state.events, id) ?? null),
    listEvents: ({ calendarIds, from, to }) =>
      accessCalendar(state =>
        state.events.filter(
          ({ calendarId, startsAt, endsAt }) =>
            (calendarIds.length === 0 || calendarIds.includes(calendarId)) &&
            startsAt < to &&
            endsAt >= from,
        ),
      ),
    createEvent: (calendarId, content) =>
      accessCalendar(state => addEvent(state, calendarId, content)),
    // As on Android, updating a deleted event resolves without writing.
    updateEvent: (id, content) =>
      accessCalendar(state => {
        Object.assign(findById(state.events, id) ?? {}, content);
        return id;
      }),
    removeEvent: id =>
      accessCalendar(state => {
        state.events = state.events.filter(event => event.id !== id);
      }),

    // Test controls
    getState: read,
    /** Sets any of isGranted, isGrantedOnRequest, isFailing, calendars and events. */
    setState: changes => update(state => Object.assign(state, changes)),
    deleteCalendar: calendarId =>
      update(state => {
        state.calendars = state.calendars.filter(({ id }) => id !== calendarId);
        state.events = state.events.filter(
          event => event.calendarId !== calendarId,
        );
      }),
  };
};
