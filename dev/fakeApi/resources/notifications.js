import { listActiveEnrolments } from '../access';
import { requireRow } from '../errors';
import {
  createPage,
  findById,
  getTimestamp,
  insertRow,
  pickFields,
  sortNewestFirst,
} from '../rows';
import { publishInvalidation } from '../sockets';

const DEFAULT_EVENTS = {
  new_appointment: 'created',
  appointment_change: 'updated',
  instruction: 'instructions_changed',
  reminder: 'instruction_reminder',
  document: 'document_added',
};

const EMPTY_DETAILS = {
  studyName: null,
  studyTimezone: null,
  visitTitle: null,
  startsAt: null,
  previousStartsAt: null,
  durationMin: null,
  location: null,
  changedFields: null,
  instructionTexts: null,
  removedInstructionTexts: null,
  note: null,
  documentTitle: null,
};

/** The recipient is the visit's enrolment, else enrolmentId, else the latest active one. */
export const addNotification = (store, fields = {}) => {
  const { kind = 'new_appointment' } = fields;
  const visit = findById(store.visits, fields.visitId);
  const enrolment =
    findById(store.enrolments, visit?.enrolmentId ?? fields.enrolmentId) ??
    store.enrolments.findLast(row => row.status === 'active');
  const study = findById(store.studies, enrolment.studyId);
  return insertRow(store.notifications, {
    enrolmentId: enrolment.id,
    studyId: study.id,
    kind,
    title: 'Study update',
    body: 'Open Trialside to see the details.',
    visitId: null,
    documentId: null,
    createdAt: getTimestamp(),
    readAt: null,
    ...fields,
    details: {
      ...EMPTY_DETAILS,
      event: DEFAULT_EVENTS[kind],
      studyName: study.name,
      studyTimezone: study.timezone,
      ...(visit && {
        visitTitle: visit.title,
        ...pickFields(visit, ['startsAt', 'durationMin', 'location']),
      }),
      ...fields.details,
    },
  });
};

export const notifyParticipant = (store, visit, kind, details) => {
  Object.assign(visit, { isSeen: false, contactedVersion: null });
  addNotification(store, { visitId: visit.id, kind, details });
};

/** Empties the notifications of a voided visit and adds the correction. */
export const redactNotifications = (store, visit) => {
  store.notifications
    .filter(row => row.visitId === visit.id)
    .forEach(row => {
      row.visitId = null;
      row.readAt ??= getTimestamp();
      row.details = { ...EMPTY_DETAILS, event: 'redacted' };
    });
  addNotification(store, {
    enrolmentId: visit.enrolmentId,
    kind: 'appointment_change',
    details: { event: 'voided', studyName: null, startsAt: visit.startsAt },
  });
};

const listOwnNotifications = (store, user) =>
  store.notifications.filter(row =>
    findById(listActiveEnrolments(store, user), row.enrolmentId),
  );

const serializeNotification = row =>
  pickFields(row, [
    'id',
    'kind',
    'title',
    'body',
    'studyId',
    'visitId',
    'documentId',
    'createdAt',
    'readAt',
    'details',
  ]);

const listNotifications = (store, { user, query }) => {
  const rows = sortNewestFirst(listOwnNotifications(store, user)).map(
    serializeNotification,
  );
  const unreadRows = rows.filter(row => !row.readAt);
  return {
    ...createPage(query.unread === 'true' ? unreadRows : rows, query),
    unreadCount: unreadRows.length,
  };
};

const markRead = (store, user, rows) => {
  rows.forEach(row => (row.readAt ??= getTimestamp()));
  publishInvalidation(store, [user.id], ['notifications']);
};

export const tables = ['notifications'];
export const seeders = { addNotification };
export const routes = [
  { method: 'GET', path: '/notifications', handle: listNotifications },
  {
    method: 'POST',
    path: '/notifications/read-all',
    handle: (store, { user }) =>
      markRead(store, user, listOwnNotifications(store, user)),
  },
  {
    method: 'POST',
    path: '/notifications/:id/read',
    handle: (store, { user, params }) => {
      const rows = listOwnNotifications(store, user);
      markRead(store, user, [requireRow(rows, row => row.id === params.id)]);
    },
  },
].map(route => ({ ...route, role: 'participant' }));
