import { syncDevice } from '../../../src/services/sync/deviceSync';
import { DEFAULT_NOW, setNow } from '../../support/app/clock';
import {
  createSyncedPhone,
  launchHeadless,
} from '../../support/app/headlessPhone';
import { createStudyWithActions } from '../../support/app/scenarios';

const INSTRUCTIONS = [60, 120, 480].map(remindOffsetMin => ({
  text: 'Rest',
  remindOffsetMin,
}));
const PAST_START = '2027-03-01T14:00:00Z';

let study;
let phone;

beforeEach(async () => {
  setNow(DEFAULT_NOW);
  study = createStudyWithActions();
  study.api.addVisit({ startsAt: PAST_START });
  study.api.addVisit({ instructions: INSTRUCTIONS });
  phone = await createSyncedPhone(study);
  await phone.sync();
});

afterEach(() => jest.restoreAllMocks());

test('sign-out removes the triggers and future events, and keeps past events', async () => {
  expect(phone.getTriggers()).toHaveLength(3);

  await phone.session.signOut();

  expect([...phone.getTriggers(), ...phone.getDisplayed()]).toEqual([]);
  expect(phone.getEvents()).toMatchObject([
    { startsAt: Date.parse(PAST_START) },
  ]);
});

test('signing in again restores the triggers and events', async () => {
  await phone.session.signOut();

  await phone.signIn(study.participant);
  await phone.sync();

  expect(phone.getTriggers()).toHaveLength(3);
  expect(phone.getEvents()).toHaveLength(2);
});

test('a sync in flight or queued schedules nothing that remains after the sign-out', async () => {
  const { platform } = phone;
  const { scheduleTrigger } = platform.notifications;
  let signOutResult;
  jest
    .spyOn(platform.notifications, 'scheduleTrigger')
    .mockImplementation(async trigger => {
      signOutResult ??= phone.session.signOut();
      await new Promise(setImmediate);
      return scheduleTrigger(trigger);
    });
  const context = { platform, account: phone.getAccount() };

  await syncDevice(context, { shouldReschedule: true });
  await Promise.all([signOutResult, syncDevice(context)]);

  expect(phone.getTriggers()).toEqual([]);
  expect(phone.getEvents()).toHaveLength(1);
});

test('a 401 in a headless sync clears the phone and says so once', async () => {
  study.api.revokeSessions(study.participant);
  phone = await phone.relaunch();

  await phone.sync();
  await phone.sync();

  expect(phone.getTriggers()).toEqual([]);
  expect(phone.getEvents()).toHaveLength(1);
  expect(phone.getDeliveryLog()).toMatchObject([
    { title: 'Your reminders have stopped' },
  ]);
});

test('a 401 raises no notification with push off', async () => {
  study.participant.pushEnabled = false;
  await phone.sync();

  study.api.revokeSessions(study.participant);
  await phone.sync();

  expect(phone.getDeliveryLog()).toEqual([]);
});

test('signing in again removes the notice that reminders have stopped', async () => {
  study.api.revokeSessions(study.participant);
  await phone.sync();

  await phone.signIn(study.participant);
  await phone.sync();

  expect(phone.getDisplayed()).toEqual([]);
});

test('withdrawal removes the triggers and events', async () => {
  study.withdraw();

  await phone.sync();

  expect([...phone.getTriggers(), ...phone.getEvents()]).toEqual([]);
});

test('withdrawal from one study keeps the other’s, even if only the profile is fetched', async () => {
  study.api.addStudy({ name: 'Sleep Study' });
  study.api.addEnrolment({ participantId: study.participant.id });
  const visit = study.api.addVisit({ instructions: INSTRUCTIONS.slice(0, 1) });
  await phone.sync();

  study.withdraw();
  study.api.failNext('GET /visits');
  await phone.sync();

  expect(phone.getTriggers()).toMatchObject([{ data: { visitId: visit.id } }]);
  expect(phone.getEvents()).toHaveLength(1);
});

test('a background sync makes no request while signed out', async () => {
  const signedOutPhone = await launchHeadless({ api: study.api });
  const requestCount = study.api.requests.length;

  await signedOutPhone.sync();

  expect(study.api.requests).toHaveLength(requestCount);
});

test('the launch after a 401 in a headless sync still reports the expiry', async () => {
  study.api.revokeSessions(study.participant);
  await phone.sync();
  phone = await phone.relaunch();

  await phone.session.restore();

  expect(phone.session.getState()).toMatchObject({
    status: 'signedOut',
    endReason: 'expired',
  });
});

describe('after the process is killed during the clean-up of a sign-out', () => {
  beforeEach(async () => {
    study.api.hold('POST /auth/sign-out');
    await new Promise(resolve => {
      jest
        .spyOn(phone.platform.notifications, 'cancelAll')
        .mockImplementation(() => new Promise(() => resolve()));
      phone.session.signOut();
    });
    phone = await phone.relaunch();
    await phone.session.restore();
  });

  test('the next launch is signed out', () => {
    expect(phone.session.getState().status).toBe('signedOut');
  });

  test('the next launch removes the triggers and future events', () => {
    expect(phone.getTriggers()).toEqual([]);
    expect(phone.getEvents()).toHaveLength(1);
  });
});
