import { requireRow } from './errors';
import { findById } from './rows';
import { publishInvalidation } from './sockets';

export const listManagedStudies = (store, user) =>
  store.studies.filter(study => study.coordinatorIds.includes(user.id));

export const requireManagedStudy = (store, user, studyId) =>
  requireRow(listManagedStudies(store, user), study => study.id === studyId);

/** Returns the rows of the studies that user manages; a foreign query.studyId is a 404. */
export const listManagedRows = (store, user, rows, query = {}) => {
  const studies = query.studyId
    ? [requireManagedStudy(store, user, query.studyId)]
    : listManagedStudies(store, user);
  return rows.filter(row => findById(studies, row.studyId));
};

export const requireManagedRow = (store, user, rows, id) =>
  requireRow(listManagedRows(store, user, rows), row => row.id === id);

export const listActiveEnrolments = (store, user) =>
  store.enrolments.filter(
    ({ participantId, status }) =>
      participantId === user.id && status === 'active',
  );

/** Invalidates coordinatorResources for the study's team, and the audit trail with them. */
export const publishToTeam = (store, studyId, coordinatorResources) =>
  publishInvalidation(store, findById(store.studies, studyId).coordinatorIds, [
    ...coordinatorResources,
    'auditEvents',
  ]);

export const publishToParticipants = (store, studyId, resources) =>
  publishInvalidation(
    store,
    store.enrolments
      .filter(enrolment => enrolment.studyId === studyId)
      .map(enrolment => enrolment.participantId),
    resources,
  );
