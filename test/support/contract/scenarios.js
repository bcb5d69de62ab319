import { v4 as createUuid } from 'uuid';

import { DAY_MS, toIsoString } from '../../../src/utils/timeZones';

export const PASSWORD = 'correct horse battery';

export const createEmail = () => `${createUuid()}@example.org`;

/** Returns a whole-second ISO instant dayCount days from now. */
export const getInstantInDays = dayCount =>
  toIsoString(Math.floor((Date.now() + dayCount * DAY_MS) / 1000) * 1000);

/** Returns the body of a response, and throws unless its status is 2xx. */
export const readBody = async request => {
  const { status, data, config } = await request;
  if (status >= 300) {
    throw new Error(`${config.url}: status=${status} ${JSON.stringify(data)}`);
  }
  return data;
};

export const readItems = async request => (await readBody(request)).items;

export const expectRefusal = async (request, status, code, fields) =>
  expect(await request).toMatchObject({
    status,
    data: { code, message: expect.any(String), ...(fields && { fields }) },
  });

export const expectInvalidFields = (request, fields) =>
  expectRefusal(request, 422, 'validation_error', fields);

export const STUDY_FIELDS = {
  name: 'Harbor Heart Study',
  sponsorRef: 'HHS-204',
  timezone: 'America/New_York',
};

export const createStudy = async backend => {
  const coordinator = await backend.createAccount({
    role: 'coordinator',
    displayName: 'Dana Whitfield',
  });
  const study = await readBody(
    coordinator.post('/studies', { id: createUuid(), ...STUDY_FIELDS }),
  );
  return { coordinator, study };
};

export const postEnrolment = ({ coordinator, study }, fields) =>
  coordinator.post('/enrolments', {
    id: createUuid(),
    studyId: study.id,
    participantNumber: 'P-001',
    ...fields,
  });

export const createInvitedParticipant = async backend => {
  const scenario = await createStudy(backend);
  const enrolment = await readBody(postEnrolment(scenario));
  const participant = await backend.createAccount({
    role: 'participant',
    displayName: 'Maria Lopez',
  });
  return { ...scenario, enrolment, participant };
};

export const createEnrolledParticipant = async backend => {
  const scenario = await createInvitedParticipant(backend);
  const { participant, enrolment } = scenario;
  await readBody(
    participant.post('/enrolments/redeem', { code: enrolment.code }),
  );
  return scenario;
};

export const postVisit = ({ coordinator, study, participant }, fields) =>
  coordinator.post('/visits', {
    id: createUuid(),
    studyId: study.id,
    participantId: participant.id,
    title: 'Week 4',
    startsAt: getInstantInDays(7),
    durationMin: 60,
    location: 'Room 204',
    instructions: [{ text: 'Fast', remindOffsetMin: 480 }],
    ...fields,
  });

export const createBookedVisit = async (backend, fields) => {
  const scenario = await createEnrolledParticipant(backend);
  const visit = await readBody(postVisit(scenario, fields));
  const visitPath = `/visits/${visit.id}`;
  return {
    ...scenario,
    visit,
    visitPath,
    patchVisit: changes =>
      scenario.coordinator.patch(visitPath, {
        version: visit.version,
        ...changes,
      }),
    listNotifications: () =>
      readItems(scenario.participant.get('/notifications')),
  };
};
