import { act, render } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { createStandInPlatform } from '../../../dev/standIns';
import { createMemoryStorage } from '../../../dev/standIns/storage';
import App from '../../../src/App';
import { getSessionStore } from '../../../src/services/account/session';
import { DEFAULT_NOW, setNow } from './clock';

const DEFAULT_DEVICE = {
  timeZone: 'America/New_York',
  languageTags: ['en-GB'],
  is24Hour: true,
};

beforeEach(() => {
  setNow(DEFAULT_NOW);
  // The whole app updates on its own timers and sockets, which no test can wrap in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(() => jest.useRealTimers());

const startSession = async ({ api, platform, user }) => {
  await getSessionStore(platform).restore();
  await getSessionStore(platform).startSession({
    accessToken: api.createAccessToken(user),
    user: api.actAs(user).get('/me'),
  });
};

/**
 * Renders the whole app on stand-ins and the fake API.
 *
 * @param {object} [options]
 * @param {object} [options.api] A seeded fake API.
 * @param {object} [options.user] A row from `api.addUser`; the app starts signed in.
 * @param {string} [options.now] The date at launch, as an ISO string.
 * @param {object} [options.device] `{timeZone, languageTags, is24Hour}`
 * @param {boolean} [options.isConnected]
 * @param {Function} [options.beforeLaunch] Receives the platform, to prepare stand-ins.
 */
export const renderApp = async ({
  api = createFakeApi(),
  storage = createMemoryStorage(),
  user,
  now,
  device,
  isConnected,
  beforeLaunch,
} = {}) => {
  if (now) {
    setNow(now);
  }
  const platform = createStandInPlatform({
    server: api.server,
    storage,
    device: { ...DEFAULT_DEVICE, ...device },
    isConnected,
  });
  await beforeLaunch?.(platform);
  if (user) {
    await startSession({ api, platform, user });
  }
  const { unmount } = render(<App platform={platform} />);
  await act(() => getSessionStore(platform).restore());

  return {
    api,
    platform,
    storage,
    /** Sends the app to the background and back to the foreground. */
    reopen: async () => {
      await act(async () => platform.appState.setAppState('background'));
      await act(async () => platform.appState.setAppState('active'));
    },
    /** Restarts the app on the same storage. Takes and returns what renderApp does. */
    relaunch: async options => {
      // Stand-ins write in microtasks, so one macrotask lets pending writes finish.
      await act(() => new Promise(setImmediate));
      unmount();
      platform.network.setConnected(false);
      return renderApp({ api, storage, device, ...options });
    },
  };
};
