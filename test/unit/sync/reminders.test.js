import { DEFAULT_NOW, setNow } from '../../support/app/clock';
import {
  createSyncedPhone,
  getTriggerTimes,
  recordWrites,
} from '../../support/app/headlessPhone';
import { createStudyWithActions } from '../../support/app/scenarios';

const FAST = { text: 'Fast', remindOffsetMin: 480 };
const STARTS_AT = '2027-03-09T14:00:00Z';
const DUE_AT = '2027-03-09T06:00:00.000Z';
const AFTER_DUE_AT = '2027-03-09T06:05:00Z';

let study;
let phone;

const addVisit = fields =>
  study.api.addVisit({ startsAt: STARTS_AT, instructions: [FAST], ...fields });

const syncVisit = async fields => {
  const visit = addVisit(fields);
  await phone.sync();
  return visit;
};

const getDeliveredReminders = () =>
  phone.getDeliveryLog().filter(({ data }) => data.type === 'reminder');

const getDisplayedReminders = () =>
  phone.getDisplayed().filter(({ data }) => data.type === 'reminder');

beforeEach(async () => {
  setNow(DEFAULT_NOW);
  study = createStudyWithActions();
  phone = await createSyncedPhone(study);
});

afterEach(() => jest.restoreAllMocks());

test('formats a reminder without the study, title or instruction by default', async () => {
  await syncVisit();

  expect(phone.getTriggers()).toMatchObject([
    {
      title: 'Reminder',
      body: 'You have an instruction for your visit on Tue 9 March at 09:00',
      isExact: true,
    },
  ]);
});

test('updates the text of pending reminders when details are turned on', async () => {
  await syncVisit({ title: 'Blood tests' });

  study.participant.showNotificationDetails = true;
  await phone.sync();

  expect(phone.getTriggers()).toMatchObject([
    {
      title: 'Blood tests',
      body: 'Fast\nYour visit is on Tue 9 March at 09:00',
    },
  ]);
});

test('counts the offset as elapsed time across the start of daylight saving time', async () => {
  await syncVisit({ startsAt: '2027-03-28T09:00:00+02:00' });

  expect(getTriggerTimes(phone.platform)).toEqual(['2027-03-27T23:00:00.000Z']);
});

test('keeps two reminders in the repeated hour distinct over five syncs', async () => {
  addVisit({
    startsAt: '2027-11-07T09:00:00-05:00',
    instructions: [FAST, { text: 'Last meal', remindOffsetMin: 540 }],
  });

  for (let count = 0; count < 5; count += 1) {
    await phone.sync();
  }

  expect(getTriggerTimes(phone.platform)).toEqual([
    '2027-11-07T05:00:00.000Z',
    '2027-11-07T06:00:00.000Z',
  ]);
});

test('schedules the visit reminders of a study that has them on', async () => {
  study.coordinator.patch(`/studies/${study.enrolment.studyId}`, {
    visitRemindersEnabled: true,
  });

  await syncVisit({ startsAt: '2027-03-12T14:00:00Z', instructions: [] });

  expect(getTriggerTimes(phone.platform)).toEqual([
    '2027-03-09T14:00:00.000Z',
    '2027-03-11T14:00:00.000Z',
  ]);
  expect(phone.getTriggers()[0].body).toBe(
    'You have a visit on Fri 12 March at 09:00',
  );
});

test('raises nothing for a reminder whose time had passed when it was saved', async () => {
  await syncVisit({ startsAt: '2027-03-08T18:00:00Z' });

  expect([...phone.getTriggers(), ...getDeliveredReminders()]).toEqual([]);
});

test('updates the text of a reminder in the new time zone without moving it', async () => {
  await syncVisit();

  phone.platform.device.setTimeZone('Europe/Berlin');
  await phone.sync();

  expect(phone.getTriggers()).toMatchObject([
    {
      timestamp: Date.parse(DUE_AT),
      body: expect.stringContaining('at 15:00 (09:00 New York time)'),
    },
  ]);
});

test('schedules the earliest 50 of 120 reminders, and later ones as those fire', async () => {
  const instructions = [60, 120, 180, 240].map(remindOffsetMin => ({
    text: 'Rest',
    remindOffsetMin,
  }));
  for (let day = 1; day <= 30; day += 1) {
    const startsAt = new Date(Date.UTC(2027, 3, day, 12)).toISOString();
    addVisit({ startsAt, instructions });
  }
  await phone.sync();
  const firstTimes = getTriggerTimes(phone.platform);

  setNow('2027-04-01T11:30:00Z');
  await phone.sync();

  expect(firstTimes).toHaveLength(50);
  expect(firstTimes[49]).toBe('2027-04-13T09:00:00.000Z');
  expect(getTriggerTimes(phone.platform)).toHaveLength(50);
  expect(getTriggerTimes(phone.platform)[49]).toBe('2027-04-14T09:00:00.000Z');
});

test('raises a reminder once across relaunches and the server’s own row', async () => {
  const visit = await syncVisit();
  setNow(AFTER_DUE_AT);
  study.api.addNotification({
    visitId: visit.id,
    kind: 'reminder',
    details: { event: 'instruction_reminder' },
  });

  for (let count = 0; count < 3; count += 1) {
    phone = await phone.relaunch();
    await phone.sync();
  }

  expect(phone.getDeliveryLog()).toHaveLength(1);
  expect(phone.getDisplayed()).toHaveLength(1);
});

test.each([
  ['moves', { startsAt: '2027-03-10T14:00:00Z' }],
  ['is cancelled', { status: 'cancelled' }],
  ['loses its instruction', { instructions: [] }],
])('removes a displayed reminder when its visit %s', async (_, changes) => {
  const visit = await syncVisit();
  setNow(AFTER_DUE_AT);
  expect(getDisplayedReminders()).toHaveLength(1);

  study.editVisit(visit, changes);
  await phone.sync();

  expect(getDisplayedReminders()).toEqual([]);
});

test('cancels every trigger when push is turned off', async () => {
  await syncVisit();

  study.participant.pushEnabled = false;
  await phone.sync();

  expect(phone.getTriggers()).toEqual([]);
});

test('schedules the other reminders when one is refused', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .spyOn(phone.platform.notifications, 'scheduleTrigger')
    .mockRejectedValueOnce(new Error('timestamp must be in the future'));

  await syncVisit({
    instructions: [{ text: 'Last meal', remindOffsetMin: 540 }, FAST],
  });

  expect(getTriggerTimes(phone.platform)).toEqual([DUE_AT]);
});

describe('when the visit list cannot be fetched', () => {
  test('changes nothing', async () => {
    await syncVisit();
    const getWrites = recordWrites(phone.platform);

    study.api.failNext('GET /visits', { status: 500 });
    await phone.sync();

    expect(getWrites()).toEqual([]);
  });

  test('changes nothing even without a cached list', async () => {
    await syncVisit();
    await phone.getAccount().database.execute('DELETE FROM query_cache');
    phone = await phone.relaunch();

    study.api.failNext('GET /visits');
    await phone.sync();

    expect(getTriggerTimes(phone.platform)).toEqual([DUE_AT]);
    expect(phone.getEvents()).toHaveLength(1);
  });
});

describe('without the exact-alarm permission', () => {
  beforeEach(() =>
    phone.platform.notifications.setPermissions({ canScheduleExact: false }),
  );

  test('schedules inexact triggers', async () => {
    await syncVisit();

    expect(phone.getTriggers()).toMatchObject([
      { isExact: false, isArmed: true },
    ]);
  });

  test('makes the triggers exact once it is granted', async () => {
    await syncVisit();

    phone.platform.notifications.setPermissions({ canScheduleExact: true });
    await phone.sync();

    expect(phone.getTriggers()).toMatchObject([{ isExact: true }]);
  });

  test('neither cancels nor duplicates a late trigger', async () => {
    await syncVisit();
    setNow(AFTER_DUE_AT);

    await phone.sync();
    phone.platform.notifications.deliverLateTriggers();
    await phone.sync();

    expect(getDeliveredReminders()).toHaveLength(1);
  });

  test('cancels a late trigger whose visit was cancelled', async () => {
    const visit = await syncVisit();
    setNow(AFTER_DUE_AT);

    study.editVisit(visit, { status: 'cancelled' });
    await phone.sync();
    phone.platform.notifications.deliverLateTriggers();

    expect(getDeliveredReminders()).toEqual([]);
  });

  test('delivers only the current text of a late trigger', async () => {
    study.participant.showNotificationDetails = true;
    const visit = await syncVisit();
    setNow(AFTER_DUE_AT);

    study.editVisit(visit, {
      instructions: [{ ...visit.instructions[0], text: 'Eat as usual' }],
    });
    await phone.sync();
    phone.platform.notifications.deliverLateTriggers();

    expect(getDeliveredReminders()).toMatchObject([
      { body: expect.stringContaining('Eat as usual') },
    ]);
  });
});
