import RNCalendarEvents from 'react-native-calendar-events';

import { createCalendar } from '../../../src/platform/calendar';

jest.mock('react-native-calendar-events', () => ({
  checkPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  findEventById: jest.fn(),
  fetchAllEvents: jest.fn(),
  saveEvent: jest.fn(),
  removeEvent: jest.fn(),
}));

const CONTENT = {
  title: 'Study visit',
  location: 'Room 2',
  notes: 'Notes',
  startsAt: Date.parse('2027-03-09T08:00:00Z'),
  endsAt: Date.parse('2027-03-09T08:45:00Z'),
};
const NATIVE_FIELDS = {
  location: 'Room 2',
  startDate: '2027-03-09T08:00:00.000Z',
  endDate: '2027-03-09T08:45:00.000Z',
};
const NATIVE_EVENT = {
  ...NATIVE_FIELDS,
  id: '7',
  title: 'Study visit',
  calendar: { id: '2' },
};

const calendar = createCalendar();

beforeEach(() => jest.resetAllMocks());

test.each([
  ['authorized', true],
  ['undetermined', false],
  ['denied', false],
  ['restricted', false],
])('maps the permission status %s to %s', async (status, expected) => {
  RNCalendarEvents.checkPermissions.mockResolvedValue(status);

  expect(await calendar.hasPermission()).toBe(expected);
});

test('treats a rejected permission request as a refusal', async () => {
  RNCalendarEvents.requestPermissions.mockRejectedValue(new Error('cancelled'));

  expect(await calendar.requestPermission()).toBe(false);
});

test('lists calendars with their account and write access', async () => {
  RNCalendarEvents.findCalendars.mockResolvedValue([
    { id: '2', title: 'Home', source: 'iCloud', allowsModifications: false },
  ]);

  expect(await calendar.listCalendars()).toEqual([
    {
      id: '2',
      title: 'Home',
      accountName: 'iCloud',
      isPrimary: false,
      isWritable: false,
    },
  ]);
});

test('creates an event without an id, with millisecond dates and both note fields', async () => {
  await calendar.createEvent('2', CONTENT);

  expect(RNCalendarEvents.saveEvent.mock.lastCall).toStrictEqual([
    'Study visit',
    { ...NATIVE_FIELDS, calendarId: '2', notes: 'Notes', description: 'Notes' },
  ]);
});

test('updates an event by its id', async () => {
  await calendar.updateEvent('7', CONTENT);

  expect(RNCalendarEvents.saveEvent.mock.lastCall[1].id).toBe('7');
});

test.each(['notes', 'description'])('reads notes from `%s`', async field => {
  RNCalendarEvents.findEventById.mockResolvedValue({
    ...NATIVE_EVENT,
    [field]: 'Notes',
  });

  expect(await calendar.findEvent('7')).toEqual({
    ...CONTENT,
    id: '7',
    calendarId: '2',
  });
});

test('does not report a rejected lookup as a deleted event', async () => {
  RNCalendarEvents.findEventById.mockRejectedValue(new Error('unauthorized'));

  await expect(calendar.findEvent('7')).rejects.toThrow('unauthorized');
});

test('searches five years in two ranges and lists each event once', async () => {
  RNCalendarEvents.fetchAllEvents.mockResolvedValue([NATIVE_EVENT]);

  const events = await calendar.listEvents({
    calendarIds: ['2'],
    from: Date.parse('2025-01-01T00:00:00Z'),
    to: Date.parse('2030-01-01T00:00:00Z'),
  });

  expect(RNCalendarEvents.fetchAllEvents.mock.calls).toEqual([
    ['2025-01-01T00:00:00.000Z', '2028-01-01T00:00:00.000Z', ['2']],
    ['2028-01-01T00:00:00.000Z', '2030-01-01T00:00:00.000Z', ['2']],
  ]);
  expect(events).toHaveLength(1);
});

test('tolerates removing an event that is already deleted', async () => {
  RNCalendarEvents.removeEvent.mockRejectedValue(new Error('not found'));
  RNCalendarEvents.findEventById.mockResolvedValue(null);

  await expect(calendar.removeEvent('7')).resolves.toBeUndefined();
});

test('rejects when an event still exists after its removal', async () => {
  RNCalendarEvents.removeEvent.mockResolvedValue(false);
  RNCalendarEvents.findEventById.mockResolvedValue(NATIVE_EVENT);

  await expect(calendar.removeEvent('7')).rejects.toThrow('eventId=7');
});
