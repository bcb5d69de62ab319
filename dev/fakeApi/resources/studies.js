import {
  listManagedStudies,
  publishToParticipants,
  publishToTeam,
  requireManagedStudy,
} from '../access';
import {
  applyChanges,
  createWholeList,
  findById,
  insertRow,
  sortBy,
} from '../rows';
import { serializeStudy } from '../serializers';
import { getStudyDate } from '../studyTime';
import {
  createTextParser,
  makeNullable,
  makeOptional,
  makePartial,
  parseAny,
  parseBody,
  parseEmail,
  parseName,
  parsePhone,
} from '../validation';
import { recordAuditEvent } from './auditEvents';

const STUDY_SCHEMA = {
  name: parseName,
  sponsorRef: makeOptional(createTextParser(120, 0)),
  timezone: parseName,
  contactPhone: makeNullable(parsePhone),
  contactEmail: makeNullable(parseEmail),
  emergencyPhone: makeNullable(parsePhone),
  visitRemindersEnabled: makeOptional(parseAny),
};

/** coordinatorIds defaults to every coordinator added so far. */
export const addStudy = (store, fields) =>
  insertRow(store.studies, {
    name: 'Harbor Heart Study',
    sponsorRef: 'HHS-204',
    timezone: 'America/New_York',
    contactPhone: '+12125550142',
    contactEmail: null,
    emergencyPhone: null,
    visitRemindersEnabled: false,
    coordinatorIds: store.users
      .filter(user => user.role === 'coordinator')
      .map(user => user.id),
    ...fields,
  });

/** Returns the id of the latest study, which it adds when there is none. */
export const getDefaultStudyId = store =>
  (store.studies.at(-1) ?? addStudy(store)).id;

const recordStudyChange = (store, user, study, change) => {
  recordAuditEvent(store, user, {
    studyId: study.id,
    entityType: 'study',
    entityId: study.id,
    ...change,
  });
  publishToTeam(store, study.id, ['studies', 'visits']);
  publishToParticipants(store, study.id, ['me', 'visits']);
};

const createStudy = (store, { user, body }) => {
  const newValues = parseBody(body, STUDY_SCHEMA);
  let study = findById(store.studies, body.id);
  if (!study) {
    study = addStudy(store, {
      id: body.id,
      sponsorRef: '',
      contactPhone: null,
      coordinatorIds: [user.id],
      ...newValues,
    });
    recordStudyChange(store, user, study, { action: 'create', newValues });
  }
  return serializeStudy(study);
};

const updateStudy = (store, { user, params, body }) => {
  const study = requireManagedStudy(store, user, params.id);
  const values = parseBody(body, makePartial(STUDY_SCHEMA));
  const change = applyChanges(study, values);
  recordStudyChange(store, user, study, { action: 'update', ...change });
  return serializeStudy(study);
};

const getSummary = (store, { user, params }) => {
  const study = requireManagedStudy(store, user, params.id);
  const today = getStudyDate(study, Date.now());
  const countEnrolments = status =>
    store.enrolments.filter(
      row => row.studyId === study.id && row.status === status,
    ).length;
  return {
    activeCount: countEnrolments('active'),
    invitedCount: countEnrolments('invited'),
    todayVisitCount: store.visits.filter(
      visit =>
        visit.studyId === study.id &&
        visit.status !== 'cancelled' &&
        getStudyDate(study, visit.startsAt) === today,
    ).length,
  };
};

export const tables = ['studies'];
export const seeders = { addStudy };
export const routes = [
  {
    method: 'GET',
    path: '/studies',
    handle: (store, { user }) =>
      createWholeList(
        sortBy(listManagedStudies(store, user), study => study.name).map(
          serializeStudy,
        ),
      ),
  },
  { method: 'POST', path: '/studies', status: 201, handle: createStudy },
  {
    method: 'GET',
    path: '/studies/:id',
    handle: (store, { user, params }) =>
      serializeStudy(requireManagedStudy(store, user, params.id)),
  },
  { method: 'PATCH', path: '/studies/:id', handle: updateStudy },
  { method: 'GET', path: '/studies/:id/summary', handle: getSummary },
].map(route => ({ ...route, role: 'coordinator' }));
