import { createStandInPlatform } from '../../../dev/standIns';
import { createMemoryStorage } from '../../../dev/standIns/storage';
import { getSessionStore } from '../../../src/services/account/session';
import { updateCalendarSettings } from '../../../src/services/calendar/calendarSettings';
import { registerBackgroundSync } from '../../../src/services/sync/backgroundSync';

/** Starts the app as a headless task does: in the background, with no component. */
export const launchHeadless = async ({
  api,
  storage = createMemoryStorage(),
  timeZone = 'America/New_York',
}) => {
  const platform = createStandInPlatform({
    server: api.server,
    storage,
    device: { timeZone, languageTags: ['en-GB'], is24Hour: true },
  });
  platform.appState.setAppState('background');
  await registerBackgroundSync(platform);
  const session = getSessionStore(platform);
  const getAccount = () => session.getState().account;

  return {
    platform,
    session,
    getAccount,
    sync: platform.backgroundFetch.runTask,
    relaunch: () => launchHeadless({ api, storage, timeZone }),
    signIn: async user => {
      await session.restore();
      await session.startSession({
        accessToken: api.createAccessToken(user),
        user: api.actAs(user).get('/me'),
      });
    },
    setCalendarSettings: changes =>
      updateCalendarSettings(getAccount(), changes),
    getTriggers: () => platform.notifications.getState().triggers,
    getDisplayed: () => platform.notifications.getState().displayed,
    getDeliveryLog: () => platform.notifications.getState().deliveryLog,
    getEvents: () => platform.calendar.getState().events,
  };
};

/** Returns a signed-in phone with both permissions and calendar sync on. */
export const createSyncedPhone = async ({ api, participant }, options) => {
  const phone = await launchHeadless({ api, ...options });
  phone.platform.notifications.setPermissions({ isGranted: true });
  phone.platform.calendar.setState({ isGranted: true });
  await phone.signIn(participant);
  await phone.setCalendarSettings({ isEnabled: true, calendarId: '1' });
  return phone;
};

export const getTriggerTimes = ({ notifications }) =>
  notifications
    .getState()
    .triggers.map(({ timestamp }) => new Date(timestamp).toISOString());

/** Returns a function that lists the calls that changed triggers, the tray or events. */
export const recordWrites = ({ notifications, calendar }) => {
  const spies = [
    ...['scheduleTrigger', 'cancelTrigger', 'display', 'cancelDisplayed'].map(
      method => jest.spyOn(notifications, method),
    ),
    ...['createEvent', 'updateEvent', 'removeEvent'].map(method =>
      jest.spyOn(calendar, method),
    ),
  ];
  return () => spies.flatMap(spy => spy.mock.calls);
};
