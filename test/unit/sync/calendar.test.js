import { runCalendarSync } from '../../../src/services/sync/calendarSync';
import { DEFAULT_NOW, setNow } from '../../support/app/clock';
import {
  createSyncedPhone,
  recordWrites,
} from '../../support/app/headlessPhone';
import { createStudyWithActions } from '../../support/app/scenarios';

const START_TIMES = [
  '2027-03-09T14:00:00Z',
  '2027-03-23T14:00:00Z',
  '2027-04-06T14:00:00Z',
];

let study;
let phone;
let visits;

const getCalendarIds = () => phone.getEvents().map(event => event.calendarId);

const getStartTimes = () =>
  phone
    .getEvents()
    .map(({ startsAt }) => startsAt)
    .sort();

const deleteLinks = () =>
  phone.getAccount().database.execute('DELETE FROM calendar_links');

const setEvents = events => phone.platform.calendar.setState({ events });

const addToCalendar = visit =>
  runCalendarSync(
    { platform: phone.platform, account: phone.getAccount() },
    { addedVisitId: visit.id },
  );

beforeEach(async () => {
  setNow(DEFAULT_NOW);
  study = createStudyWithActions();
  visits = START_TIMES.map(startsAt =>
    study.api.addVisit({
      startsAt,
      title: 'Blood tests',
      durationMin: 45,
      location: 'Room 2',
      instructions: [{ text: 'Fast', remindOffsetMin: 480 }],
    }),
  );
  phone = await createSyncedPhone(study);
});

afterEach(() => jest.restoreAllMocks());

test('writes "Study visit" with its time and location', async () => {
  await phone.sync();

  expect(phone.getEvents()[0]).toMatchObject({
    title: 'Study visit',
    location: 'Room 2',
    startsAt: Date.parse('2027-03-09T14:00:00Z'),
    endsAt: Date.parse('2027-03-09T14:45:00Z'),
  });
});

test('removes the details from existing events when they are turned off', async () => {
  await phone.setCalendarSettings({ showDetails: true });
  await phone.sync();
  expect(phone.getEvents()[0]).toMatchObject({
    title: 'Blood tests',
    notes: expect.stringContaining('Fast'),
  });

  await phone.setCalendarSettings({ showDetails: false });
  await phone.sync();

  expect(JSON.stringify(phone.getEvents())).not.toMatch(/Blood|Fast|Harbor/);
});

test('creates no duplicate from two syncs at once or from a lost link table', async () => {
  await Promise.all([phone.sync(), phone.sync()]);
  await deleteLinks();
  await phone.sync();

  expect(phone.getEvents()).toHaveLength(3);
});

test('corrects unlinked events whose visits have since changed', async () => {
  await phone.sync();
  await deleteLinks();

  study.editVisit(visits[0], { startsAt: '2027-05-04T14:00:00Z' });
  study.voidVisit(visits[1]);
  await phone.sync();

  expect(getStartTimes()).toEqual(
    [START_TIMES[2], '2027-05-04T14:00:00Z'].map(Date.parse),
  );
});

test('recreates an event that was deleted outside the app', async () => {
  await phone.sync();
  setEvents(phone.getEvents().slice(1));

  await phone.sync();

  expect(getStartTimes()).toEqual(START_TIMES.map(Date.parse));
});

test('does not treat a failed lookup as a deletion', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await phone.sync();
  const getWrites = recordWrites(phone.platform);

  jest
    .spyOn(phone.platform.calendar, 'findEvent')
    .mockRejectedValue(new Error('unavailable'));
  await phone.sync();

  expect(getWrites()).toEqual([]);
});

test('does not rewrite notes that a calendar server has rewrapped', async () => {
  await phone.sync();
  setEvents(
    phone.getEvents().map(event => ({
      ...event,
      notes: `${event.notes.replace(/\n/g, '\r\n')}\r\n`,
    })),
  );
  const getWrites = recordWrites(phone.platform);

  await phone.sync();

  expect(getWrites()).toEqual([]);
});

test('leaves an unrelated event that has taken a linked id', async () => {
  await phone.sync();
  const unrelated = { ...phone.getEvents()[0], title: 'Dentist', notes: '' };
  setEvents([unrelated]);

  study.editVisit(visits[0], { status: 'cancelled' });
  await phone.sync();

  expect(phone.getEvents()).toContainEqual(unrelated);
});

test('leaves the events of another participant in a shared calendar', async () => {
  const otherStudy = createStudyWithActions();
  otherStudy.api.addVisit();
  const otherPhone = await createSyncedPhone(otherStudy);
  await otherPhone.sync();
  const otherEvent = { ...otherPhone.getEvents()[0], id: 'shared' };
  setEvents([otherEvent]);

  await phone.sync();

  expect(phone.getEvents()).toContainEqual(otherEvent);
});

test('moves every event when another calendar is chosen', async () => {
  await phone.sync();

  await phone.setCalendarSettings({ calendarId: '2' });
  await phone.sync();

  expect(getCalendarIds()).toEqual(['2', '2', '2']);
});

test('writes nowhere else when the chosen calendar was deleted', async () => {
  await phone.sync();

  phone.platform.calendar.deleteCalendar('1');
  await phone.sync();

  expect(phone.getEvents()).toEqual([]);
});

test('writes nothing when the chosen calendar is read-only', async () => {
  await phone.setCalendarSettings({ calendarId: '3' });
  const createEvent = jest.spyOn(phone.platform.calendar, 'createEvent');

  await phone.sync();

  expect(createEvent).not.toHaveBeenCalled();
});

test('still schedules reminders when the calendar fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.platform.calendar.setState({ isFailing: true });

  await phone.sync();

  expect(phone.getTriggers()).toHaveLength(3);
});

describe('with sync off', () => {
  beforeEach(async () => {
    await phone.setCalendarSettings({ isEnabled: false });
    await phone.sync();
  });

  test('adds one event however often a visit is added', async () => {
    await Promise.all([addToCalendar(visits[0]), addToCalendar(visits[0])]);
    await deleteLinks();
    await addToCalendar(visits[0]);

    expect(getStartTimes()).toEqual([Date.parse(START_TIMES[0])]);
  });

  test('moves an added event with its visit', async () => {
    await addToCalendar(visits[0]);

    study.editVisit(visits[0], { startsAt: '2027-03-09T15:00:00Z' });
    await phone.sync();

    expect(getStartTimes()).toEqual([Date.parse('2027-03-09T15:00:00Z')]);
  });

  test('does not recreate an added event that was deleted outside the app', async () => {
    await addToCalendar(visits[0]);
    setEvents([]);

    await phone.sync();

    expect(phone.getEvents()).toEqual([]);
  });

  test('reuses an added event when sync is turned on', async () => {
    await addToCalendar(visits[0]);

    await phone.setCalendarSettings({ isEnabled: true });
    await phone.sync();

    expect(phone.getEvents()).toHaveLength(3);
  });
});
