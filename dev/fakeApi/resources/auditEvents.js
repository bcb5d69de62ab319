import { listManagedRows } from '../access';
import {
  createPage,
  filterByQuery,
  findById,
  getTimestamp,
  insertRow,
  pickFields,
  sortNewestFirst,
} from '../rows';

const EVENT_FIELDS = [
  'id',
  'createdAt',
  'actorName',
  'actorRole',
  'entityType',
  'entityId',
  'action',
  'participantNumber',
  'oldValues',
  'newValues',
  'reason',
];

const addAuditEvent = (store, fields = {}) =>
  insertRow(store.auditEvents, {
    studyId: store.studies.at(-1).id,
    createdAt: getTimestamp(),
    actorName: 'Dana Whitfield',
    actorRole: 'coordinator',
    entityType: 'visit',
    entityId: fields.visitId ?? fields.enrolmentId ?? null,
    action: 'update',
    participantNumber:
      findById(store.enrolments, fields.enrolmentId)?.participantNumber ?? null,
    oldValues: null,
    newValues: null,
    ...fields,
    reason: fields.reason ?? null,
  });

/** A participant appears under their number only. */
export const recordAuditEvent = (store, actor, event) =>
  addAuditEvent(store, {
    actorName:
      actor.role === 'coordinator'
        ? actor.displayName
        : findById(store.enrolments, event.enrolmentId).participantNumber,
    actorRole: actor.role,
    ...event,
  });

const listEvents = (store, user, query) => {
  const rows = listManagedRows(store, user, store.auditEvents, query);
  return sortNewestFirst(
    filterByQuery(rows, query, ['visitId', 'enrolmentId']),
  ).map(row => ({
    ...pickFields(row, EVENT_FIELDS),
    visitTitle: findById(store.visits, row.entityId)?.title ?? null,
  }));
};

const exportEvents = (store, { user, params }) =>
  [
    'createdAt,entityType,action',
    ...listEvents(store, user, { studyId: params.id }).map(event =>
      [event.createdAt, event.entityType, event.action].join(','),
    ),
  ].join('\r\n');

export const tables = ['auditEvents'];
export const seeders = { addAuditEvent };
export const routes = [
  {
    method: 'GET',
    path: '/audit-events',
    handle: (store, { user, query }) =>
      createPage(listEvents(store, user, query), query),
  },
  {
    method: 'GET',
    path: '/studies/:id/audit-events/export',
    contentType: 'text/csv; charset=utf-8',
    handle: exportEvents,
  },
].map(route => ({ ...route, role: 'coordinator' }));
