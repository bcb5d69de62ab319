import { AppRegistry, AppState } from 'react-native';

import App from '../../src/App';
import { getSessionStore } from '../../src/services/account/session';
import { registerBackgroundSync } from '../../src/services/sync/backgroundSync';
import { createStandInPlatform } from '../standIns';
import { setFontScale } from './fontScale';
import { openPersistentStorage } from './persistentStorage';

const createBrowserPlatform = storage => {
  const platform = createStandInPlatform({
    server: {
      baseUrl: globalThis.previewSettings.apiUrl,
      httpAdapter: 'xhr',
      openSocket: url => new WebSocket(url),
    },
    storage,
    isConnected: navigator.onLine,
    sqlJsOptions: { locateFile: fileName => `/sql.js/${fileName}` },
  });
  window.addEventListener('online', () => platform.network.setConnected(true));
  window.addEventListener('offline', () =>
    platform.network.setConnected(false),
  );
  AppState.addEventListener('change', platform.appState.setAppState);
  return platform;
};

/** Renders the app; with `session` (`{accessToken, user}`), already signed in. */
const launchApp = async (platform, session) => {
  if (session) {
    await getSessionStore(platform).restore();
    await getSessionStore(platform).startSession(session);
  }
  const Root = () => <App platform={platform} />;
  AppRegistry.registerComponent('Preview', () => Root);
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
  });
};

const startPreview = async () => {
  const [storage] = await Promise.all([
    openPersistentStorage(),
    // A phone has its fonts before the first layout.
    ...[...document.fonts].map(font => font.load()),
  ]);
  const platform = createBrowserPlatform(storage);
  registerBackgroundSync(platform);
  const parameters = new URLSearchParams(location.search);
  setFontScale(Number(parameters.get('fontScale') ?? 1));

  globalThis.trialsidePlatform = platform;
  globalThis.trialsidePreview = {
    storage,
    setFontScale,
    launchApp: session => {
      history.replaceState(null, '', '/');
      return launchApp(platform, session);
    },
  };
  // With ?paused, a test prepares the stand-ins and then calls launchApp.
  if (!parameters.has('paused')) {
    await launchApp(platform);
  }
};

startPreview();
