import { createHttpAdapter } from './httpAdapter';
import { RESOURCES } from './resources';
import { dispatchRequest } from './router';
import { createAccessToken, revokeSessions } from './sessions';
import { closeSockets, openSocket, publishInvalidation } from './sockets';
import { createTransport } from './transport';

const BASE_URL = 'https://api.example.org';

const createStore = () => ({
  ...Object.fromEntries(
    RESOURCES.flatMap(({ tables = [] }) => tables).map(name => [name, []]),
  ),
  sessions: [],
  sockets: new Set(),
  sentMail: [],
  channels: { push: true, sms: true, mail: true },
});

const bindSeeders = store =>
  Object.fromEntries(
    RESOURCES.flatMap(({ seeders = {} }) => Object.entries(seeders)).map(
      ([name, addRow]) => [name, fields => addRow(store, fields)],
    ),
  );

/** Returns synchronous HTTP methods that bypass the transport and throw on a refusal. */
const createDirectClient = (store, routes, user) => {
  const headers = { authorization: `Bearer ${createAccessToken(store, user)}` };
  const bindMethod = method => (url, body) => {
    const request = { method, url, body, headers };
    const { status, data } = dispatchRequest(store, routes, request);
    if (status >= 400) {
      throw new Error(`${method} ${url}: ${status} ${JSON.stringify(data)}`);
    }
    return data;
  };
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    patch: bindMethod('PATCH'),
    put: bindMethod('PUT'),
    delete: bindMethod('DELETE'),
  };
};

/** Creates an in-memory fake of the server. test/contract/ keeps the two in agreement. */
export const createFakeApi = () => {
  const store = createStore();
  const routes = RESOURCES.flatMap(resource => resource.routes);
  const transport = createTransport(request =>
    dispatchRequest(store, routes, request),
  );
  const dropSockets = () => closeSockets(store, { code: 1006 });

  return {
    server: {
      baseUrl: BASE_URL,
      httpAdapter: createHttpAdapter(BASE_URL, transport.sendRequest),
      openSocket: () => openSocket(store, transport.isOffline),
    },
    store,
    sentMail: store.sentMail,
    requests: transport.requests,
    ...bindSeeders(store),
    createAccessToken: user => createAccessToken(store, user),
    actAs: user => createDirectClient(store, routes, user),
    revokeSessions: user => revokeSessions(store, user.id),
    publishInvalidation: (user, resources) =>
      publishInvalidation(store, [user.id], resources),
    setChannels: channels => Object.assign(store.channels, channels),
    failNext: transport.failNext,
    hold: transport.hold,
    dropSockets,
    setOffline: isOffline => {
      transport.setOffline(isOffline);
      if (isOffline) {
        dropSockets();
      }
    },
  };
};
