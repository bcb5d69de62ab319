import { v4 as createUuid } from 'uuid';

import { DEFAULT_NOW, setNow } from '../../support/app/clock';
import { createSyncedPhone } from '../../support/app/headlessPhone';
import { createStudyWithActions } from '../../support/app/scenarios';

const TITLE = 'HIV viral load';

let study;
let phone;

const bookVisit = () =>
  study.coordinator.post('/visits', {
    id: createUuid(),
    studyId: study.enrolment.studyId,
    participantId: study.participant.id,
    title: TITLE,
    startsAt: '2027-03-09T14:00:00Z',
    durationMin: 45,
    location: 'Room 2',
    instructions: [{ text: 'Fast', remindOffsetMin: 480 }],
  });

const getDisplayedBodies = () => phone.getDisplayed().map(({ body }) => body);

beforeEach(async () => {
  setNow(DEFAULT_NOW);
  study = createStudyWithActions();
  phone = await createSyncedPhone(study);
  await phone.sync();
});

test('raises a new row once, keyed by its id, also across a relaunch', async () => {
  bookVisit();

  await phone.sync();
  phone = await phone.relaunch();
  await phone.sync();

  expect(phone.getDeliveryLog()).toMatchObject([
    {
      id: study.api.store.notifications[0].id,
      title: 'New visit',
      body: 'You have a new visit on Tue 9 March at 09:00',
    },
  ]);
});

test('raises nothing with push off, nor later when it is turned on', async () => {
  study.participant.pushEnabled = false;
  bookVisit();
  await phone.sync();

  study.participant.pushEnabled = true;
  await phone.sync();

  expect(phone.getDeliveryLog()).toEqual([]);
});

test('raises nothing for a row that arrived while the app was open', async () => {
  phone.platform.appState.setAppState('active');
  bookVisit();
  await phone.sync();

  phone.platform.appState.setAppState('background');
  await phone.sync();

  expect(phone.getDeliveryLog()).toEqual([]);
});

test('raises nothing for the rows that precede the first sync on a phone', async () => {
  bookVisit();
  const newPhone = await createSyncedPhone(study);

  await newPhone.sync();

  expect(newPhone.getDeliveryLog()).toEqual([]);
});

test('raises a row at the next sync when fetching it failed', async () => {
  bookVisit();
  study.api.failNext('GET /notifications');
  await phone.sync();

  await phone.sync();

  expect(phone.getDeliveryLog()).toHaveLength(1);
});

test('replaces the old time in the tray when the visit moves', async () => {
  const visit = bookVisit();
  await phone.sync();

  study.editVisit(visit, { startsAt: '2027-03-09T15:00:00Z' });
  await phone.sync();

  expect(getDisplayedBodies()).toEqual([
    'Your visit is now on Tue 9 March at 10:00',
  ]);
});

test('removes a notification from the tray once its row is read', async () => {
  bookVisit();
  await phone.sync();

  study.api.actAs(study.participant).post('/notifications/read-all');
  await phone.sync();

  expect(phone.getDisplayed()).toEqual([]);
});

test('leaves only the correction of a visit entered in error', async () => {
  study.participant.showNotificationDetails = true;
  const visit = bookVisit();
  await phone.sync();

  study.voidVisit(visit);
  await phone.sync();

  expect([...phone.getTriggers(), ...phone.getEvents()]).toEqual([]);
  expect(getDisplayedBodies()).toEqual([
    'The visit on Tue 9 March at 09:00 was added by mistake. It is not for you.',
  ]);
});

test('names the visit when details are on', async () => {
  study.participant.showNotificationDetails = true;
  bookVisit();

  await phone.sync();

  expect(getDisplayedBodies()).toEqual([expect.stringContaining(TITLE)]);
});

test('names no study, visit, instruction or document by default, for any event', async () => {
  const visit = bookVisit();
  await phone.sync();
  const events = [
    'moved',
    'updated',
    'cancelled',
    'reinstated',
    'reschedule_declined',
    'instructions_changed',
    'document_added',
    'document_updated',
    'voided',
  ];
  for (const event of events) {
    study.api.addNotification({
      visitId: visit.id,
      kind: 'appointment_change',
      details: { event, documentTitle: TITLE, instructionTexts: ['Fast'] },
    });
    await phone.sync();
  }

  const titles = phone.getDeliveryLog().map(({ title }) => title);
  expect(new Set(titles).size).toBe(events.length + 1);
  expect(
    JSON.stringify([
      phone.getDeliveryLog(),
      phone.getTriggers(),
      phone.getEvents(),
    ]),
  ).not.toMatch(/HIV|Fast|Harbor/);
});

describe('with a push service', () => {
  beforeEach(() => {
    study.api.setChannels({ push: true });
    phone.platform.pushGateway.setBehaviour({ isAvailable: true });
  });

  afterEach(() => jest.restoreAllMocks());

  test('stores the registered token on the account', async () => {
    await phone.sync();

    expect(phone.platform.pushGateway.getCalls().at(-1)).toEqual({
      method: 'register',
      token: study.participant.pushToken,
    });
  });

  test('leaves new rows to that service', async () => {
    await phone.sync();

    bookVisit();
    await phone.sync();

    expect(phone.getDeliveryLog()).toEqual([]);
  });

  test('raises new rows itself when the registration fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    phone.platform.pushGateway.setBehaviour({ error: new Error('refused') });
    await phone.sync();

    bookVisit();
    await phone.sync();

    expect(phone.getDeliveryLog()).toHaveLength(1);
  });

  test('unregisters when push is turned off', async () => {
    await phone.sync();

    study.participant.pushEnabled = false;
    await phone.sync();

    expect(phone.platform.pushGateway.getCalls().at(-1)).toEqual({
      method: 'unregister',
    });
  });

  test('signs out while the service does not answer', async () => {
    bookVisit();
    await phone.sync();
    phone.platform.pushGateway.setBehaviour({ delay: new Promise(() => {}) });

    await phone.session.signOut();

    expect(phone.getTriggers()).toEqual([]);
    expect(phone.platform.pushGateway.getCalls().at(-1)).toEqual({
      method: 'unregister',
    });
  });
});
