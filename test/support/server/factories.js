const { randomUUID } = require('node:crypto');

const {
  addDaysToDate,
  findInstants,
  toWallClock,
} = require('../../../src/utils/timeZones');
const { createApiClient } = require('./apiClient');

const PASSWORD = 'correct horse battery';
const STUDY_TIME_ZONE = 'America/New_York';

/** Returns the ISO instant of `time` ('09:00') in `timeZone`, `dayOffset` days from today. */
const getInstant = (dayOffset, time, timeZone = STUDY_TIME_ZONE) => {
  const date = addDaysToDate(toWallClock(Date.now(), timeZone).date, dayOffset);
  return findInstants({ date, time }, timeZone)[0];
};

const createUser = async (apiUrl, fields) => {
  const supportApi = createApiClient(`${apiUrl}/test-support`);
  const email = `${fields.role}-${randomUUID().slice(0, 8)}@example.org`;
  const user = { email, password: PASSWORD, ...fields };
  const { id } = await supportApi.post('/users', user);

  const createSession = async () => {
    const { accessToken } = await supportApi.post(`/users/${id}/sessions`);
    const me = await createApiClient(apiUrl, accessToken).get('/me');
    return { accessToken, user: me };
  };

  const { accessToken } = await createSession();
  const api = createApiClient(apiUrl, accessToken);
  return { ...user, id, accessToken, api, createSession };
};

const createStudy = async (coordinator, fields) => ({
  ...(await coordinator.api.post('/studies', {
    id: randomUUID(),
    name: 'Harbor Heart Study',
    sponsorRef: 'HHS-204',
    timezone: STUDY_TIME_ZONE,
    contactPhone: '+12125550142',
    ...fields,
  })),
  coordinator,
  enrolmentCount: 0,
});

const createEnrolment = (study, fields) => {
  study.enrolmentCount += 1;
  return study.coordinator.api.post('/enrolments', {
    id: randomUUID(),
    studyId: study.id,
    participantNumber: `P-${String(study.enrolmentCount).padStart(3, '0')}`,
    ...fields,
  });
};

/** Creates a visit for `participant`, a result of enrolParticipant. */
const createVisit = ({ id, study }, fields) =>
  study.coordinator.api.post('/visits', {
    id: randomUUID(),
    studyId: study.id,
    participantId: id,
    title: 'Week 4 check-up',
    startsAt: getInstant(2, '09:00', study.timezone),
    durationMin: 60,
    location: 'Harbor Clinic, Room 204',
    instructions: [],
    ...fields,
  });

/** Returns functions that create rows on the test server at `apiUrl`. No two calls share data. */
const createFactories = apiUrl => {
  const supportApi = createApiClient(`${apiUrl}/test-support`);

  const createCoordinator = fields =>
    createUser(apiUrl, {
      role: 'coordinator',
      displayName: 'Dana Whitfield',
      ...fields,
    });

  const createParticipant = fields =>
    createUser(apiUrl, {
      role: 'participant',
      displayName: 'Maria Lopez',
      ...fields,
    });

  const enrolParticipant = async (study, userFields, enrolmentFields) => {
    const participant = await createParticipant(userFields);
    const { id, code } = await createEnrolment(study, enrolmentFields);
    await participant.api.post('/enrolments/redeem', { code });
    const enrolment = await study.coordinator.api.get(`/enrolments/${id}`);
    return { ...participant, enrolment, study };
  };

  const createStudyWithParticipant = async studyFields => {
    const coordinator = await createCoordinator();
    const study = await createStudy(coordinator, studyFields);
    return { coordinator, study, participant: await enrolParticipant(study) };
  };

  return {
    anonymousApi: createApiClient(apiUrl),
    createCoordinator,
    createEnrolment,
    createParticipant,
    createStudy,
    createStudyWithParticipant,
    createVisit,
    enrolParticipant,
    /** Runs SQL with :name parameters and returns its rows, for states that no route produces. */
    executeSql: (sql, parameters = {}) =>
      supportApi.post('/sql', { sql, parameters }),
    /** Returns the push messages, texts and mails that the server has sent in this run. */
    listSentMessages: () => supportApi.get('/sent-messages'),
  };
};

module.exports = { createFactories, getInstant };
