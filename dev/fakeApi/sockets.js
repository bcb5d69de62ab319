import { SESSION_CLOSE_CODE, findSession } from './sessions';

const READY_STATE = { connecting: 0, open: 1, closed: 3 };

// A microtask rather than a timer, so that events arrive under Jest's fake timers.
const deferCall = callback => Promise.resolve().then(callback);

const createConnection = (store, socket) => {
  const connection = {
    session: null,
    send: message =>
      deferCall(() => socket.onmessage?.({ data: JSON.stringify(message) })),
    close: code => {
      if (store.sockets.delete(connection)) {
        socket.readyState = READY_STATE.closed;
        deferCall(() => socket.onclose?.({ code }));
      }
    },
  };
  store.sockets.add(connection);
  return connection;
};

/** Returns a WebSocket-like client of /events. */
export const openSocket = (store, isOffline) => {
  const socket = { readyState: READY_STATE.connecting };
  const connection = createConnection(store, socket);
  socket.close = () => connection.close(1000);
  socket.send = text => {
    connection.session = findSession(store, JSON.parse(text).token);
    if (connection.session) {
      connection.send({ type: 'ready' });
    } else {
      connection.close(SESSION_CLOSE_CODE);
    }
  };
  deferCall(() => {
    if (isOffline()) {
      connection.close(1006);
    } else if (store.sockets.has(connection)) {
      socket.readyState = READY_STATE.open;
      socket.onopen?.({});
    }
  });
  return socket;
};

export const closeSockets = (store, { code }) =>
  [...store.sockets].forEach(connection => connection.close(code));

export const publishInvalidation = (store, userIds, resources) =>
  [...store.sockets]
    .filter(({ session }) => session && userIds.includes(session.userId))
    .forEach(connection => connection.send({ type: 'invalidate', resources }));
