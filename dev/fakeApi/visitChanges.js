import { listActiveEnrolments, listManagedRows, publishToTeam } from './access';
import {
  createConflictError,
  createValidationError,
  requireRow,
} from './errors';
import { recordAuditEvent } from './resources/auditEvents';
import { findById } from './rows';
import { publishInvalidation } from './sockets';
import { getStudyDate } from './studyTime';

export const isOpenVisit = visit =>
  ['scheduled', 'rescheduled'].includes(visit.status);

export const listVisibleVisits = (store, user, query) =>
  user.role === 'coordinator'
    ? listManagedRows(store, user, store.visits, query)
    : store.visits.filter(visit =>
        findById(listActiveEnrolments(store, user), visit.enrolmentId),
      );

export const requireVisit = (store, user, id) =>
  requireRow(listVisibleVisits(store, user), visit => visit.id === id);

export const assertVersion = (visit, version) => {
  if (visit.version !== version) {
    throw createConflictError('version_conflict');
  }
};

/** Throws a 422 on fieldPath when startsAt is outside the visit's window and reason is empty. */
export const assertReasonOutsideWindow = (
  study,
  { windowStart, windowEnd, startsAt, reason },
  fieldPath = 'reason',
) => {
  const date = getStudyDate(study, startsAt);
  if (windowStart && (date < windowStart || date > windowEnd) && !reason) {
    throw createValidationError({ [fieldPath]: 'reason_required' });
  }
};

export const publishVisitChange = (store, visit) => {
  publishToTeam(store, visit.studyId, [
    'visits',
    'enrolments',
    'studies',
    'actionItems',
  ]);
  publishInvalidation(
    store,
    [visit.participantId],
    ['visits', 'notifications'],
  );
};

export const recordVisitChange = (store, user, visit, change) => {
  recordAuditEvent(store, user, {
    studyId: visit.studyId,
    enrolmentId: visit.enrolmentId,
    visitId: visit.id,
    entityType: 'visit',
    entityId: visit.id,
    ...change,
  });
  publishVisitChange(store, visit);
};
