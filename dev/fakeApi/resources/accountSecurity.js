import { MINUTE_MS } from '../../../src/utils/timeZones';
import { listManagedStudies } from '../access';
import {
  createConflictError,
  createValidationError,
  HttpError,
} from '../errors';
import { assertMailAvailable, sendCodeMail } from '../mail';
import {
  deleteRow,
  generateCode,
  getTimestamp,
  isInPast,
  normalizeCode,
} from '../rows';
import { revokeSessions } from '../sessions';
import { publishInvalidation } from '../sockets';
import { parseBody, parseEmail, parsePassword } from '../validation';
import { findUserByEmail, startSession } from './accounts';
import { withdrawEnrolment } from './enrolments';
import { removeMember } from './team';

const RESET_CODE_LIFETIME_MS = 30 * MINUTE_MS;

const verifyPassword = (user, password) => {
  if (user.password !== password) {
    throw new HttpError(403, 'wrong_password');
  }
};

const revokeOtherSessions = (store, { user, session }) => {
  user.pushToken = null;
  revokeSessions(store, user.id, session);
  publishInvalidation(store, [user.id], ['me']);
};

const requestPasswordReset = (store, { body }) => {
  const { email } = parseBody(body, { email: parseEmail });
  assertMailAvailable(store);
  const user = findUserByEmail(store, email);
  if (user) {
    const code = generateCode();
    user.reset = { code, expiresAt: getTimestamp(RESET_CODE_LIFETIME_MS) };
    sendCodeMail(store, { kind: 'password_reset', to: email, code });
  }
};

const confirmPasswordReset = (store, { body }) => {
  const { email, code, password } = parseBody(body, {
    email: parseEmail,
    code: normalizeCode,
    password: parsePassword,
  });
  const user = findUserByEmail(store, email);
  if (user?.reset?.code !== code || isInPast(user.reset.expiresAt)) {
    throw createValidationError({ code: 'invalid_code' });
  }
  Object.assign(user, { password, reset: null });
  revokeOtherSessions(store, { user });
  return startSession(store, user);
};

const changePassword = (store, { user, session, body }) => {
  const { newPassword } = parseBody(body, { newPassword: parsePassword });
  verifyPassword(user, body.currentPassword);
  user.password = newPassword;
  revokeOtherSessions(store, { user, session });
};

const deleteAccount = (store, { user, body }) => {
  verifyPassword(user, body.password);
  const studies = listManagedStudies(store, user);
  if (studies.some(study => study.coordinatorIds.length === 1)) {
    throw createConflictError('last_coordinator');
  }
  studies.forEach(study => removeMember(store, user, study, user.id));
  const isOwn = row => row.participantId === user.id;
  store.enrolments.filter(isOwn).forEach(enrolment => {
    withdrawEnrolment(store, user, enrolment, 'Account deleted');
    Object.assign(enrolment, { participantId: null, phone: null });
  });
  store.visits.filter(isOwn).forEach(visit => (visit.participantId = null));
  revokeSessions(store, user.id);
  deleteRow(store.users, user);
};

export const routes = [
  {
    method: 'POST',
    path: '/auth/password-reset',
    role: 'anonymous',
    handle: requestPasswordReset,
  },
  {
    method: 'POST',
    path: '/auth/password-reset/confirm',
    role: 'anonymous',
    handle: confirmPasswordReset,
  },
  { method: 'POST', path: '/me/password', handle: changePassword },
  {
    method: 'POST',
    path: '/me/sessions/revoke-others',
    handle: revokeOtherSessions,
  },
  {
    method: 'POST',
    path: '/me/verify-password',
    handle: (store, { user, body }) => verifyPassword(user, body.password),
  },
  { method: 'POST', path: '/me/delete', handle: deleteAccount },
];
