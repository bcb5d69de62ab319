import { addDaysToDate } from '../../../src/utils/timeZones';
import {
  listManagedRows,
  publishToTeam,
  requireManagedRow,
  requireManagedStudy,
} from '../access';
import { createConflictError } from '../errors';
import {
  applyChanges,
  createWholeList,
  deleteRow,
  findById,
  insertRow,
  isInPast,
  pickFields,
  sortBy,
} from '../rows';
import { resolveStudyTime } from '../studyTime';
import {
  createRangeParser,
  makePartial,
  parseAny,
  parseBody,
  VISIT_CONTENT_SCHEMA,
} from '../validation';
import { assertReasonOutsideWindow } from '../visitChanges';
import { recordAuditEvent } from './auditEvents';
import { getDefaultStudyId } from './studies';
import { bookVisit } from './visits';

const TEMPLATE_SCHEMA = {
  ...VISIT_CONTENT_SCHEMA,
  dayOffset: createRangeParser(-3650, 3650),
  windowBeforeDays: createRangeParser(0, 365),
  windowAfterDays: createRangeParser(0, 365),
  startTime: parseAny,
};

// Days from a Sunday (0) or a Saturday (6) to a weekday, nearest first.
const WEEKDAY_SHIFTS = { 0: [1, -2], 6: [-1, 2] };

const addVisitTemplate = (store, fields) =>
  insertRow(store.visitTemplates, {
    studyId: fields?.studyId ?? getDefaultStudyId(store),
    title: 'Baseline',
    dayOffset: 0,
    windowBeforeDays: 0,
    windowAfterDays: 0,
    startTime: '09:00',
    durationMin: 60,
    location: 'Harbor Clinic, Room 204',
    directionsDocId: null,
    instructions: [],
    ...fields,
  });

const listTemplates = (store, user, studyId) =>
  sortBy(
    listManagedRows(store, user, store.visitTemplates, { studyId }),
    template => template.dayOffset,
  );

const requireTemplate = (store, user, id) =>
  requireManagedRow(store, user, store.visitTemplates, id);

const recordTemplateChange = (store, user, template, change) => {
  recordAuditEvent(store, user, {
    studyId: template.studyId,
    entityType: 'visit_template',
    entityId: template.id,
    ...change,
  });
  publishToTeam(store, template.studyId, ['visitTemplates']);
};

const createTemplate = (store, { user, body }) => {
  const newValues = parseBody(body, TEMPLATE_SCHEMA);
  const { id: studyId } = requireManagedStudy(store, user, body.studyId);
  let template = findById(store.visitTemplates, body.id);
  if (!template) {
    template = addVisitTemplate(store, { id: body.id, studyId, ...newValues });
    recordTemplateChange(store, user, template, {
      action: 'create',
      newValues,
    });
  }
  return template;
};

const updateTemplate = (store, { user, params, body }) => {
  const template = requireTemplate(store, user, params.id);
  const values = parseBody(body, makePartial(TEMPLATE_SCHEMA));
  const change = applyChanges(template, values);
  recordTemplateChange(store, user, template, { action: 'update', ...change });
  return template;
};

const deleteTemplate = (store, { user, params }) => {
  const template = requireTemplate(store, user, params.id);
  deleteRow(store.visitTemplates, template);
  recordTemplateChange(store, user, template, { action: 'delete' });
};

const getWindow = (template, baselineDate) => {
  const targetDate = addDaysToDate(baselineDate, template.dayOffset);
  return {
    windowStart: addDaysToDate(targetDate, -template.windowBeforeDays),
    windowEnd: addDaysToDate(targetDate, template.windowAfterDays),
  };
};

const proposeVisit = (store, enrolment, template, baselineDate) => {
  const targetDate = addDaysToDate(baselineDate, template.dayOffset);
  const shifts = WEEKDAY_SHIFTS[new Date(targetDate).getUTCDay()];
  const shift = shifts?.find(
    days =>
      days >= -template.windowBeforeDays && days <= template.windowAfterDays,
  );
  const date = addDaysToDate(targetDate, shift ?? 0);
  const study = findById(store.studies, enrolment.studyId);
  const startsAt = resolveStudyTime(study, date, template.startTime);
  return {
    templateId: template.id,
    ...pickFields(template, ['title', 'startTime', 'durationMin', 'location']),
    ...getWindow(template, baselineDate),
    date,
    startsAt,
    isMovedFromWeekend: Boolean(shift),
    isWeekend: Boolean(shifts && !shift),
    isPast: isInPast(startsAt ?? date),
    isAlreadyBooked: store.visits.some(
      visit =>
        visit.enrolmentId === enrolment.id &&
        visit.templateId === template.id &&
        visit.status !== 'cancelled',
    ),
  };
};

const proposeSchedule = (store, { user, params, query }) => {
  const enrolment = requireManagedRow(store, user, store.enrolments, params.id);
  return {
    items: listTemplates(store, user, enrolment.studyId).map(template =>
      proposeVisit(store, enrolment, template, query.baselineDate),
    ),
  };
};

const bookSchedule = (store, { user, params, body }) => {
  const enrolment = requireManagedRow(store, user, store.enrolments, params.id);
  if (enrolment.status !== 'active') {
    throw createConflictError('enrolment_not_active');
  }
  const study = findById(store.studies, enrolment.studyId);
  const visits = body.visits.map((booking, index) => {
    const template = requireTemplate(store, user, booking.templateId);
    const fields = {
      ...pickFields(template, Object.keys(VISIT_CONTENT_SCHEMA)),
      ...getWindow(template, body.baselineDate),
      ...booking,
      enrolmentId: enrolment.id,
    };
    assertReasonOutsideWindow(study, fields, `visits.${index}.reason`);
    return fields;
  });
  return { items: visits.map(fields => bookVisit(store, user, fields)) };
};

export const tables = ['visitTemplates'];
export const seeders = { addVisitTemplate };
export const routes = [
  {
    method: 'GET',
    path: '/visit-templates',
    handle: (store, { user, query }) =>
      createWholeList(listTemplates(store, user, query.studyId)),
  },
  {
    method: 'POST',
    path: '/visit-templates',
    status: 201,
    handle: createTemplate,
  },
  { method: 'PATCH', path: '/visit-templates/:id', handle: updateTemplate },
  { method: 'DELETE', path: '/visit-templates/:id', handle: deleteTemplate },
  {
    method: 'GET',
    path: '/enrolments/:id/schedule-proposal',
    handle: proposeSchedule,
  },
  {
    method: 'POST',
    path: '/enrolments/:id/schedule',
    status: 201,
    handle: bookSchedule,
  },
].map(route => ({ ...route, role: 'coordinator' }));
