import { v4 as createUuid } from 'uuid';

export const SESSION_CLOSE_CODE = 4401;

export const createAccessToken = (store, user) => {
  const token = createUuid();
  store.sessions.push({ token, userId: user.id });
  return token;
};

export const findSession = (store, token) =>
  store.sessions.find(session => session.token === token);

/** Deletes the sessions that satisfy predicate and closes their sockets. */
export const revokeSessionsWhere = (store, predicate) => {
  store.sessions = store.sessions.filter(session => !predicate(session));
  [...store.sockets]
    .filter(({ session }) => session && predicate(session))
    .forEach(connection => connection.close(SESSION_CLOSE_CODE));
};

export const revokeSessions = (store, userId, keptSession) =>
  revokeSessionsWhere(
    store,
    session => session.userId === userId && session !== keptSession,
  );
