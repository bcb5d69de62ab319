import axios from 'axios';

/** Throws in a release build unless `serverUrl` uses HTTPS. */
export const createServer = serverUrl => {
  if (!__DEV__ && !serverUrl.startsWith('https://')) {
    throw new Error(
      `serverUrl must start with https:// in a release build, got "${serverUrl}"`,
    );
  }
  return {
    baseUrl: serverUrl.replace(/\/+$/, ''),
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: url => new WebSocket(url),
  };
};
