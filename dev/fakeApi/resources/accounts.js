import { createConflictError, HttpError } from '../errors';
import { insertRow, pickFields } from '../rows';
import { createAccessToken, revokeSessionsWhere } from '../sessions';
import {
  makeOptional,
  makePartial,
  parseAny,
  parseBody,
  parseEmail,
  parseName,
  parsePassword,
} from '../validation';
import { serializeOwnEnrolment } from '../serializers';

export const REGISTRATION_SCHEMA = {
  email: parseEmail,
  password: parsePassword,
  displayName: parseName,
  language: makeOptional(parseAny),
};

const SETTINGS_SCHEMA = makePartial({
  displayName: parseName,
  language: parseAny,
  pushEnabled: parseAny,
  pushToken: parseAny,
  showNotificationDetails: parseAny,
});

export const addUser = (store, { role = 'participant', ...fields } = {}) =>
  insertRow(store.users, {
    role,
    email: `${role}${store.users.length + 1}@example.org`,
    password: 'correct horse battery',
    displayName: role === 'participant' ? 'Maria Lopez' : 'Dana Whitfield',
    language: 'en',
    pushEnabled: false,
    pushToken: null,
    showNotificationDetails: false,
    ...fields,
  });

export const findUserByEmail = (store, email) =>
  store.users.find(user => user.email === email.trim().toLowerCase());

const serializeMe = (store, user) => ({
  ...pickFields(user, ['id', 'email', 'role', ...Object.keys(SETTINGS_SCHEMA)]),
  channels: store.channels,
  enrolments: store.enrolments
    .filter(enrolment => enrolment.participantId === user.id)
    .map(enrolment => serializeOwnEnrolment(store, enrolment)),
});

export const startSession = (store, user) => ({
  accessToken: createAccessToken(store, user),
  user: serializeMe(store, user),
});

export const registerUser = (store, fields) => {
  if (findUserByEmail(store, fields.email)) {
    throw createConflictError('email_taken');
  }
  return addUser(store, fields);
};

export const tables = ['users'];
export const seeders = { addUser };
export const routes = [
  {
    method: 'POST',
    path: '/auth/register',
    role: 'anonymous',
    status: 201,
    handle: (store, { body }) =>
      startSession(
        store,
        registerUser(store, parseBody(body, REGISTRATION_SCHEMA)),
      ),
  },
  {
    method: 'POST',
    path: '/auth/sign-in',
    role: 'anonymous',
    handle: (store, { body }) => {
      const user = findUserByEmail(store, body.email);
      if (!user || user.password !== body.password) {
        throw new HttpError(401, 'invalid_credentials');
      }
      return startSession(store, user);
    },
  },
  {
    method: 'POST',
    path: '/auth/sign-out',
    handle: (store, { user, session }) => {
      user.pushToken = null;
      revokeSessionsWhere(store, candidate => candidate === session);
    },
  },
  {
    method: 'GET',
    path: '/me',
    handle: (store, { user }) => serializeMe(store, user),
  },
  {
    method: 'PATCH',
    path: '/me',
    handle: (store, { user, body }) =>
      serializeMe(store, Object.assign(user, parseBody(body, SETTINGS_SCHEMA))),
  },
];
