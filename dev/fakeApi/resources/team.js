import { DAY_MS } from '../../../src/utils/timeZones';
import { publishToTeam, requireManagedStudy } from '../access';
import {
  createConflictError,
  createValidationError,
  HttpError,
  requireRow,
} from '../errors';
import { assertMailAvailable, sendCodeMail } from '../mail';
import {
  deleteRow,
  findById,
  generateCode,
  getTimestamp,
  insertRow,
  isInPast,
  normalizeCode,
  pickFields,
  sortBy,
} from '../rows';
import { serializeStudy } from '../serializers';
import { publishInvalidation } from '../sockets';
import { parseBody, parseEmail } from '../validation';
import {
  findUserByEmail,
  registerUser,
  REGISTRATION_SCHEMA,
  startSession,
} from './accounts';
import { recordAuditEvent } from './auditEvents';
import { getDefaultStudyId } from './studies';

const addInvitation = (store, fields) =>
  insertRow(store.invitations, {
    studyId: fields?.studyId ?? getDefaultStudyId(store),
    email: 'colleague@example.org',
    code: generateCode(),
    expiresAt: getTimestamp(7 * DAY_MS),
    acceptedById: null,
    ...fields,
  });

const serializeInvitation = invitation =>
  pickFields(invitation, ['id', 'email', 'expiresAt']);

const listPendingInvitations = (store, studyId) =>
  store.invitations.filter(row => row.studyId === studyId && !row.acceptedById);

const recordTeamChange = (store, user, event) => {
  recordAuditEvent(store, user, { entityType: 'team', ...event });
  publishToTeam(store, event.studyId, ['team', 'studies']);
};

const getTeam = (store, { user, params }) => {
  const study = requireManagedStudy(store, user, params.id);
  const members = study.coordinatorIds.map(id =>
    pickFields(findById(store.users, id), ['id', 'displayName', 'email']),
  );
  return {
    members: sortBy(members, member => member.displayName),
    invitations: listPendingInvitations(store, study.id).map(
      serializeInvitation,
    ),
  };
};

const assertInvitable = (store, study, email) => {
  const invitee = findUserByEmail(store, email);
  if (invitee?.role === 'participant') {
    throw createConflictError('participant_account');
  }
  if (study.coordinatorIds.includes(invitee?.id)) {
    throw createConflictError('already_member');
  }
};

const createInvitation = (store, { user, params, body }) => {
  const { email } = parseBody(body, { email: parseEmail });
  const study = requireManagedStudy(store, user, params.id);
  const existing = findById(store.invitations, body.id);
  if (existing) {
    return serializeInvitation(existing);
  }
  assertMailAvailable(store);
  assertInvitable(store, study, email);
  const studyId = study.id;
  listPendingInvitations(store, studyId)
    .filter(row => row.email === email)
    .forEach(row => deleteRow(store.invitations, row));
  const invitation = addInvitation(store, { id: body.id, studyId, email });
  sendCodeMail(store, { kind: 'invitation', to: email, code: invitation.code });
  recordTeamChange(store, user, {
    studyId,
    entityId: invitation.id,
    action: 'invite',
  });
  return serializeInvitation(invitation);
};

const deleteInvitation = (store, { user, params }) => {
  const { id: studyId } = requireManagedStudy(store, user, params.id);
  const entityId = params.invitationId;
  deleteRow(
    store.invitations,
    requireRow(
      listPendingInvitations(store, studyId),
      row => row.id === entityId,
    ),
  );
  recordTeamChange(store, user, { studyId, entityId, action: 'delete' });
};

export const removeMember = (store, user, study, memberId) => {
  requireRow(study.coordinatorIds, id => id === memberId);
  if (study.coordinatorIds.length === 1) {
    throw createConflictError('last_coordinator');
  }
  deleteRow(study.coordinatorIds, memberId);
  publishInvalidation(store, [memberId], ['studies', 'team']);
  recordTeamChange(store, user, {
    studyId: study.id,
    entityId: memberId,
    action: 'remove',
    oldValues: pickFields(findById(store.users, memberId), ['displayName']),
  });
};

const requireInvitation = (store, email, code) => {
  const invitation = store.invitations.find(
    row => row.email === email && row.code === normalizeCode(code),
  );
  if (!invitation) {
    throw createValidationError({ code: 'invalid_code' });
  }
  if (!invitation.acceptedById && isInPast(invitation.expiresAt)) {
    throw new HttpError(410, 'code_expired');
  }
  return invitation;
};

const acceptInvitation = (store, user, invitation) => {
  const study = findById(store.studies, invitation.studyId);
  if (!invitation.acceptedById) {
    invitation.acceptedById = user.id;
    study.coordinatorIds.push(user.id);
    recordTeamChange(store, user, {
      studyId: study.id,
      entityId: user.id,
      action: 'join',
      newValues: { displayName: user.displayName },
    });
  }
  if (!study.coordinatorIds.includes(user.id)) {
    throw createValidationError({ code: 'invalid_code' });
  }
  return serializeStudy(study);
};

const registerCoordinator = (store, { body }) => {
  const fields = parseBody(body, REGISTRATION_SCHEMA);
  const invitation = requireInvitation(store, fields.email, body.code);
  const user = registerUser(store, { ...fields, role: 'coordinator' });
  acceptInvitation(store, user, invitation);
  return startSession(store, user);
};

export const tables = ['invitations'];
export const seeders = { addInvitation };
export const routes = [
  { method: 'GET', path: '/studies/:id/team', handle: getTeam },
  {
    method: 'POST',
    path: '/studies/:id/invitations',
    status: 201,
    handle: createInvitation,
  },
  {
    method: 'DELETE',
    path: '/studies/:id/invitations/:invitationId',
    handle: deleteInvitation,
  },
  {
    method: 'DELETE',
    path: '/studies/:id/members/:userId',
    handle: (store, { user, params }) => {
      const study = requireManagedStudy(store, user, params.id);
      removeMember(store, user, study, params.userId);
    },
  },
  {
    method: 'POST',
    path: '/invitations/redeem',
    handle: (store, { user, body }) =>
      acceptInvitation(
        store,
        user,
        requireInvitation(store, user.email, body.code),
      ),
  },
  {
    method: 'POST',
    path: '/invitations/register',
    role: 'anonymous',
    status: 201,
    handle: registerCoordinator,
  },
].map(route => ({ role: 'coordinator', ...route }));
