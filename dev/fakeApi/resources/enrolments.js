import { matchesSearchQuery } from '../../../src/utils/searchText';
import { DAY_MS } from '../../../src/utils/timeZones';
import {
  listActiveEnrolments,
  listManagedRows,
  publishToTeam,
  requireManagedRow,
  requireManagedStudy,
} from '../access';
import { createConflictError, HttpError, requireRow } from '../errors';
import {
  createPage,
  filterByQuery,
  findById,
  generateCode,
  getTimestamp,
  insertRow,
  isInPast,
  normalizeCode,
  sortBy,
} from '../rows';
import { getParticipantName, serializeOwnEnrolment } from '../serializers';
import { publishInvalidation } from '../sockets';
import {
  createTextParser,
  makeNullable,
  parseBody,
  parsePhone,
  parseReason,
} from '../validation';
import { isOpenVisit } from '../visitChanges';
import { recordAuditEvent } from './auditEvents';
import { getDefaultStudyId } from './studies';

const PHONE_SCHEMA = { phone: makeNullable(parsePhone) };

const issueCode = () => ({
  code: generateCode(),
  codeExpiresAt: getTimestamp(14 * DAY_MS),
});

/** The enrolment is active when fields has a participantId, and invited otherwise. */
const addEnrolment = (store, fields = {}) =>
  insertRow(store.enrolments, {
    studyId: fields.studyId ?? getDefaultStudyId(store),
    participantId: null,
    participantNumber: `P-${String(store.enrolments.length + 1).padStart(
      3,
      '0',
    )}`,
    status: fields.participantId ? 'active' : 'invited',
    ...issueCode(),
    phone: null,
    smsStatus: null,
    withdrawnAt: fields.status === 'withdrawn' ? getTimestamp() : null,
    createdAt: getTimestamp(),
    ...fields,
  });

const listUpcomingVisits = (store, enrolment) =>
  store.visits.filter(
    visit =>
      visit.enrolmentId === enrolment.id &&
      isOpenVisit(visit) &&
      !isInPast(visit.startsAt),
  );

const serializeEnrolment = (store, enrolment) => ({
  ...enrolment,
  displayName: getParticipantName(store, enrolment),
  code: enrolment.status === 'invited' ? enrolment.code : null,
  nextVisitAt:
    listUpcomingVisits(store, enrolment)
      .map(visit => visit.startsAt)
      .sort()[0] ?? null,
});

const recordEnrolmentChange = (store, user, enrolment, change) => {
  recordAuditEvent(store, user, {
    studyId: enrolment.studyId,
    enrolmentId: enrolment.id,
    entityType: 'enrolment',
    entityId: enrolment.id,
    ...change,
  });
  publishToTeam(store, enrolment.studyId, [
    'enrolments',
    'studies',
    'visits',
    'actionItems',
  ]);
  publishInvalidation(
    store,
    [enrolment.participantId],
    ['me', 'visits', 'notifications', 'documents', 'faqs'],
  );
};

const getSmsStatus = (store, { sendSms }) => {
  if (!sendSms) {
    return null;
  }
  return store.channels.sms ? 'queued' : 'unavailable';
};

const listEnrolments = (store, { user, query }) => {
  const rows = listManagedRows(store, user, store.enrolments, query);
  const matches = filterByQuery(rows, query, ['status'])
    .map(enrolment => serializeEnrolment(store, enrolment))
    .filter(({ displayName, participantNumber }) =>
      matchesSearchQuery(
        `${participantNumber} ${displayName ?? ''}`,
        query.search ?? '',
      ),
    );
  return createPage(
    sortBy(matches, row => row.participantNumber),
    query,
  );
};

const createEnrolment = (store, { user, body }) => {
  const { id: studyId } = requireManagedStudy(store, user, body.studyId);
  const values = parseBody(body, {
    ...PHONE_SCHEMA,
    participantNumber: createTextParser(32),
  });
  const existing = findById(store.enrolments, body.id);
  if (existing) {
    return serializeEnrolment(store, existing);
  }
  const { participantNumber } = values;
  const isTaken = store.enrolments.some(
    row =>
      row.studyId === studyId && row.participantNumber === participantNumber,
  );
  if (isTaken) {
    throw createConflictError('participant_number_taken');
  }
  const enrolment = addEnrolment(store, {
    id: body.id,
    studyId,
    smsStatus: getSmsStatus(store, body),
    ...values,
  });
  recordEnrolmentChange(store, user, enrolment, {
    action: 'create',
    newValues: { participantNumber, status: 'invited' },
  });
  return serializeEnrolment(store, enrolment);
};

const redeemCode = (store, { user, body }) => {
  const enrolment = requireRow(
    store.enrolments,
    row =>
      row.code === normalizeCode(body.code) &&
      (row.status === 'invited' ||
        (row.status === 'active' && row.participantId === user.id)),
  );
  if (enrolment.status === 'invited') {
    if (isInPast(enrolment.codeExpiresAt)) {
      throw new HttpError(410, 'code_expired');
    }
    const activeEnrolments = listActiveEnrolments(store, user);
    if (activeEnrolments.some(row => row.studyId === enrolment.studyId)) {
      throw createConflictError('already_enrolled');
    }
    Object.assign(enrolment, { status: 'active', participantId: user.id });
    recordEnrolmentChange(store, user, enrolment, {
      action: 'redeem',
      oldValues: { status: 'invited' },
      newValues: { status: 'active' },
    });
  }
  return serializeOwnEnrolment(store, enrolment);
};

const updatePhone = (store, { user, body }, enrolment) => {
  const { phone } = parseBody(body, PHONE_SCHEMA);
  if (phone !== enrolment.phone && enrolment.smsStatus !== 'queued') {
    enrolment.smsStatus = null;
  }
  enrolment.phone = phone;
  recordEnrolmentChange(store, user, enrolment, { action: 'update' });
};

const reissueCode = (store, { user, body }, enrolment) => {
  if (enrolment.status !== 'invited') {
    throw createConflictError('enrolment_not_invited');
  }
  Object.assign(enrolment, issueCode(), {
    smsStatus: getSmsStatus(store, body),
  });
  recordEnrolmentChange(store, user, enrolment, { action: 'reissue' });
};

export const withdrawEnrolment = (store, user, enrolment, reason) => {
  if (enrolment.status === 'withdrawn') {
    return;
  }
  const oldValues = { status: enrolment.status };
  listUpcomingVisits(store, enrolment).forEach(visit =>
    Object.assign(visit, { status: 'cancelled', version: visit.version + 1 }),
  );
  Object.assign(enrolment, {
    status: 'withdrawn',
    withdrawnAt: getTimestamp(),
  });
  recordEnrolmentChange(store, user, enrolment, {
    action: 'withdraw',
    oldValues,
    newValues: { status: 'withdrawn' },
    reason,
  });
};

/** Creates a handler that applies change to the enrolment in the path and returns it. */
const createEnrolmentHandler = change => (store, request) => {
  const { user, params } = request;
  const enrolment = requireManagedRow(store, user, store.enrolments, params.id);
  change?.(store, request, enrolment);
  return serializeEnrolment(store, enrolment);
};

export const tables = ['enrolments'];
export const seeders = { addEnrolment };
export const routes = [
  { method: 'GET', path: '/enrolments', handle: listEnrolments },
  { method: 'POST', path: '/enrolments', status: 201, handle: createEnrolment },
  {
    method: 'POST',
    path: '/enrolments/redeem',
    role: 'participant',
    handle: redeemCode,
  },
  { method: 'GET', path: '/enrolments/:id', handle: createEnrolmentHandler() },
  {
    method: 'PATCH',
    path: '/enrolments/:id',
    handle: createEnrolmentHandler(updatePhone),
  },
  {
    method: 'POST',
    path: '/enrolments/:id/reissue',
    handle: createEnrolmentHandler(reissueCode),
  },
  {
    method: 'POST',
    path: '/enrolments/:id/withdraw',
    handle: createEnrolmentHandler((store, { user, body }, enrolment) => {
      const { reason } = parseBody(body, { reason: parseReason });
      withdrawEnrolment(store, user, enrolment, reason);
    }),
  },
].map(route => ({ role: 'coordinator', ...route }));
