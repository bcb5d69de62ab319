import { v4 as createUuid } from 'uuid';

import { DAY_MS } from '../../../src/utils/timeZones';
import { requireManagedStudy } from '../access';
import { createConflictError, requireRow } from '../errors';
import {
  applyChanges,
  createPage,
  createWholeList,
  filterByQuery,
  findById,
  getTimestamp,
  insertRow,
  isInPast,
  pickFields,
  sortBy,
} from '../rows';
import { serializeVisit } from '../serializers';
import {
  makeNullable,
  makePartial,
  parseAny,
  parseBody,
  parseInstant,
  parseReason,
  VISIT_CONTENT_SCHEMA,
} from '../validation';
import {
  assertReasonOutsideWindow,
  assertVersion,
  listVisibleVisits,
  recordVisitChange,
  requireVisit,
} from '../visitChanges';
import { describeVisitChange } from '../visitNotifications';
import { notifyParticipant } from './notifications';

const VISIT_SCHEMA = { ...VISIT_CONTENT_SCHEMA, startsAt: parseInstant };
const UPDATE_SCHEMA = makePartial({
  ...VISIT_SCHEMA,
  status: parseAny,
  reason: makeNullable(parseReason),
});

const assignInstructionIds = instructions =>
  instructions.map(({ id, text, remindOffsetMin = 480 }) => ({
    id: id ?? createUuid(),
    text,
    remindOffsetMin,
  }));

/** enrolmentId defaults to the latest active enrolment. */
const addVisit = (store, fields = {}) => {
  const enrolment = fields.enrolmentId
    ? findById(store.enrolments, fields.enrolmentId)
    : store.enrolments.findLast(row => row.status === 'active');
  return insertRow(store.visits, {
    ...pickFields(enrolment, ['studyId', 'participantId']),
    enrolmentId: enrolment.id,
    title: 'Week 4 check-up',
    durationMin: 60,
    location: 'Harbor Clinic, Room 204',
    status: 'scheduled',
    directionsDocId: null,
    version: 1,
    updatedAt: getTimestamp(),
    templateId: null,
    windowStart: null,
    windowEnd: null,
    reply: null,
    isSeen: false,
    ...fields,
    startsAt: new Date(fields.startsAt ?? getTimestamp(DAY_MS)).toISOString(),
    instructions: assignInstructionIds(fields.instructions ?? []),
  });
};

/** Adds a visit with its notification and audit event, unless fields.id exists. */
export const bookVisit = (store, user, { reason, ...fields }) => {
  let visit = findById(store.visits, fields.id);
  if (!visit) {
    visit = addVisit(store, fields);
    notifyParticipant(store, visit, 'new_appointment', {
      event: 'created',
      instructionTexts: visit.instructions.map(({ text }) => text),
    });
    recordVisitChange(store, user, visit, {
      action: 'create',
      newValues: pickFields(visit, Object.keys(VISIT_SCHEMA)),
      reason,
    });
  }
  return serializeVisit(store, visit);
};

const createVisit = (store, { user, body }) => {
  const values = parseBody(body, VISIT_SCHEMA);
  const study = requireManagedStudy(store, user, body.studyId);
  const enrolment = requireRow(
    [...store.enrolments].reverse(),
    row => row.studyId === study.id && row.participantId === body.participantId,
  );
  if (enrolment.status !== 'active') {
    throw createConflictError('enrolment_not_active');
  }
  return bookVisit(store, user, {
    id: body.id,
    enrolmentId: enrolment.id,
    ...values,
  });
};

const listVisits = (store, { user, query }) => {
  const visits = sortBy(
    listVisibleVisits(store, user, query),
    visit => visit.startsAt,
  ).map(visit => serializeVisit(store, visit));
  if (user.role === 'participant') {
    return createWholeList(visits);
  }
  const matches = filterByQuery(visits, query, ['enrolmentId']).filter(
    ({ startsAt }) =>
      (!query.from || Date.parse(startsAt) >= Date.parse(query.from)) &&
      (!query.to || Date.parse(startsAt) < Date.parse(query.to)),
  );
  return createPage(
    query.order === 'desc' ? matches.reverse() : matches,
    query,
  );
};

const resolveChanges = (store, visit, { reason, ...changes }) => {
  const { startsAt = visit.startsAt, status = visit.status } = changes;
  if (['completed', 'missed'].includes(status) && !isInPast(startsAt)) {
    throw createConflictError('visit_not_started');
  }
  if (changes.instructions) {
    changes.instructions = assignInstructionIds(changes.instructions);
  }
  if (startsAt !== visit.startsAt) {
    const study = findById(store.studies, visit.studyId);
    assertReasonOutsideWindow(study, { ...visit, startsAt, reason });
    if (!['cancelled', 'completed', 'missed'].includes(changes.status)) {
      changes.status = 'rescheduled';
    }
  }
  return changes;
};

const updateVisit = (store, { user, params, body }) => {
  const values = parseBody(body, UPDATE_SCHEMA);
  const visit = requireVisit(store, user, params.id);
  assertVersion(visit, body.version);
  const change = applyChanges(visit, resolveChanges(store, visit, values));
  if (Object.keys(change.newValues).length > 0) {
    visit.version += 1;
    visit.updatedAt = getTimestamp();
    if (change.newValues.startsAt) {
      visit.reply = null;
      visit.supersededStarts = [
        ...(visit.supersededStarts ?? []),
        change.oldValues.startsAt,
      ];
    }
    const notice = describeVisitChange(change);
    if (notice) {
      notifyParticipant(store, visit, notice.kind, notice.details);
    }
    recordVisitChange(store, user, visit, {
      action: 'update',
      reason: values.reason,
      ...change,
    });
  }
  return serializeVisit(store, visit);
};

export const tables = ['visits'];
export const seeders = { addVisit };
export const routes = [
  { method: 'GET', path: '/visits', hasEtag: true, handle: listVisits },
  {
    method: 'POST',
    path: '/visits',
    role: 'coordinator',
    status: 201,
    handle: createVisit,
  },
  {
    method: 'GET',
    path: '/visits/:id',
    handle: (store, { user, params }) =>
      serializeVisit(store, requireVisit(store, user, params.id)),
  },
  {
    method: 'PATCH',
    path: '/visits/:id',
    role: 'coordinator',
    handle: updateVisit,
  },
];
