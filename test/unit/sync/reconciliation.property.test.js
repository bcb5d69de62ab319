import fc from 'fast-check';

import { DEFAULT_NOW, setNow } from '../../support/app/clock';
import {
  createSyncedPhone,
  recordWrites,
} from '../../support/app/headlessPhone';
import { createStudyWithActions } from '../../support/app/scenarios';

const MINUTE_MS = 60000;

// Whole hours, so that the running clock never crosses a reminder time mid-test.
const hourCount = fc.integer({ min: 1, max: 24 * 12 });
const offsetsMin = fc.array(fc.constantFrom(0, 60, 480, 1440, 20160), {
  maxLength: 20,
});

const toInstructions = offsets =>
  offsets.map(remindOffsetMin => ({ text: 'Rest', remindOffsetMin }));

const getInstant = ({ now }, hours) =>
  new Date(now + hours * 60 * MINUTE_MS).toISOString();

const listVisits = ({ study }) =>
  study.api.actAs(study.participant).get('/visits').items;

const withVisit = (model, index, edit) => {
  const visits = listVisits(model);
  return visits.length > 0 && edit(visits[index % visits.length]);
};

const editVisit = (model, index, changes) =>
  withVisit(model, index, visit => model.study.editVisit(visit, changes));

const OPERATIONS = {
  book: (model, { hours, offsets }) =>
    model.study.api.addVisit({
      startsAt: getInstant(model, hours),
      instructions: toInstructions(offsets),
    }),
  move: (model, { index, hours }) =>
    editVisit(model, index, { startsAt: getInstant(model, hours) }),
  relocate: (model, { index, hours }) =>
    editVisit(model, index, { location: `Room ${hours}` }),
  instruct: (model, { index, offsets }) =>
    editVisit(model, index, { instructions: toInstructions(offsets) }),
  cancel: (model, { index }) =>
    editVisit(model, index, { status: 'cancelled' }),
  reinstate: (model, { index }) =>
    editVisit(model, index, { status: 'scheduled' }),
  void: (model, { index }) => withVisit(model, index, model.study.voidVisit),
  advanceClock: (model, { hours }) => {
    model.now += (hours % 48) * 60 * MINUTE_MS;
    setNow(new Date(model.now).toISOString());
  },
  sync: ({ phone }) => phone.sync(),
  syncTwiceAtOnce: ({ phone }) => Promise.all([phone.sync(), phone.sync()]),
  failSync: ({ phone, study }) => {
    study.api.failNext('GET /visits');
    return phone.sync();
  },
  deleteEvent: ({ phone }, { index }) =>
    phone.platform.calendar.setState({
      events: phone.getEvents().filter((_, other) => other !== index),
    }),
  deleteLinks: ({ phone }) =>
    phone.getAccount().database.execute('DELETE FROM calendar_links'),
  chooseCalendar: (model, { index }) => {
    model.calendarId = index % 2 === 0 ? '1' : '2';
    return model.phone.setCalendarSettings({ calendarId: model.calendarId });
  },
};

const operation = fc.record({
  name: fc.constantFrom('book', 'book', 'sync', ...Object.keys(OPERATIONS)),
  index: fc.nat(5),
  hours: hourCount,
  offsets: offsetsMin,
});

const getExpectedReminders = (visits, now) =>
  visits
    .flatMap(({ id, startsAt, instructions }) =>
      instructions.map(({ remindOffsetMin }) => ({
        visitId: id,
        timestamp: Date.parse(startsAt) - remindOffsetMin * MINUTE_MS,
      })),
    )
    .filter(({ timestamp }) => timestamp > now)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, 50);

const getExpectedEvents = (visits, calendarId) =>
  visits.map(({ startsAt, durationMin, location }) => [
    calendarId,
    Date.parse(startsAt),
    Date.parse(startsAt) + durationMin * MINUTE_MS,
    location,
  ]);

const toSortedJson = items => items.map(item => JSON.stringify(item)).sort();

const assertReconciled = model => {
  const { phone, now, calendarId } = model;
  const visits = listVisits(model).filter(
    ({ status }) => status !== 'cancelled',
  );
  const reminders = phone
    .getTriggers()
    .map(({ data, timestamp }) => ({ visitId: data.visitId, timestamp }));
  const events = phone
    .getEvents()
    .map(event => [
      event.calendarId,
      event.startsAt,
      event.endsAt,
      event.location,
    ]);
  expect(toSortedJson(reminders)).toEqual(
    toSortedJson(getExpectedReminders(visits, now)),
  );
  expect(toSortedJson(events)).toEqual(
    toSortedJson(getExpectedEvents(visits, calendarId)),
  );
};

test('after any edits and syncs, triggers and events match the visit list and a further sync writes nothing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(operation, { maxLength: 30, size: 'max' }),
      async operations => {
        setNow(DEFAULT_NOW);
        const study = createStudyWithActions();
        const phone = await createSyncedPhone(study);
        const now = Date.parse(DEFAULT_NOW);
        const model = { study, phone, now, calendarId: '1' };
        for (const { name, ...parameters } of operations) {
          await OPERATIONS[name](model, parameters);
        }

        await phone.sync();
        assertReconciled(model);

        const getWrites = recordWrites(phone.platform);
        await phone.sync();
        expect(getWrites()).toEqual([]);
      },
    ),
    // Shrinking replays whole sessions and takes minutes.
    { seed: 20270308, numRuns: 40, endOnFailure: true },
  ));
