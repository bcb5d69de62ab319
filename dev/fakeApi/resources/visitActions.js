import { createConflictError } from '../errors';
import { deleteRow, getTimestamp, isInPast } from '../rows';
import { serializeVisit } from '../serializers';
import { parseBody, parseReason } from '../validation';
import {
  assertVersion,
  isOpenVisit,
  publishVisitChange,
  recordVisitChange,
  requireVisit,
} from '../visitChanges';
import { notifyParticipant, redactNotifications } from './notifications';

const parseNote = body => parseBody(body, { note: parseReason }).note;

const saveReply = (store, user, visit, { kind, action, note = null }) => {
  visit.reply = { kind, note, createdAt: getTimestamp() };
  recordVisitChange(store, user, visit, { action, reason: note });
  return serializeVisit(store, visit);
};

const saveParticipantReply = (store, { user, body }, visit, reply) => {
  assertVersion(visit, body.version);
  if (!isOpenVisit(visit) || isInPast(visit.startsAt)) {
    throw createConflictError('visit_closed');
  }
  Object.assign(visit, { isSeen: true, supersededStarts: [] });
  return saveReply(store, user, visit, reply);
};

const confirmVisit = (store, request, visit) =>
  saveParticipantReply(store, request, visit, {
    kind: 'confirmed',
    action: 'confirm',
  });

const requestReschedule = (store, request, visit) =>
  saveParticipantReply(store, request, visit, {
    kind: 'reschedule_requested',
    action: 'request_reschedule',
    note: parseNote(request.body),
  });

const markSeen = (store, { body }, visit) => {
  if (visit.version === body.version && !visit.isSeen) {
    Object.assign(visit, { isSeen: true, supersededStarts: [] });
    publishVisitChange(store, visit);
  }
};

const declineReschedule = (store, { user, body }, visit) => {
  const note = parseNote(body);
  if (visit.reply?.kind !== 'reschedule_requested') {
    throw createConflictError('version_conflict');
  }
  notifyParticipant(store, visit, 'appointment_change', {
    event: 'reschedule_declined',
    note,
  });
  return saveReply(store, user, visit, {
    kind: 'reschedule_declined',
    action: 'decline_reschedule',
    note,
  });
};

const markContacted = (store, { user, body }, visit) => {
  assertVersion(visit, body.version);
  visit.contactedVersion = visit.version;
  visit.supersededStarts = [];
  recordVisitChange(store, user, visit, { action: 'contact' });
};

const voidVisit = (store, { user, body }, visit) => {
  const { reason } = parseBody(body, { reason: parseReason });
  deleteRow(store.visits, visit);
  redactNotifications(store, visit);
  recordVisitChange(store, user, visit, { action: 'void', reason });
};

export const routes = [
  ['participant', 'confirm', confirmVisit],
  ['participant', 'reschedule-request', requestReschedule],
  ['participant', 'seen', markSeen],
  ['coordinator', 'reschedule-request/decline', declineReschedule],
  ['coordinator', 'contacted', markContacted],
  ['coordinator', 'void', voidVisit],
].map(([role, subpath, runAction]) => ({
  method: 'POST',
  path: `/visits/:id/${subpath}`,
  role,
  handle: (store, request) =>
    runAction(
      store,
      request,
      requireVisit(store, request.user, request.params.id),
    ),
}));
