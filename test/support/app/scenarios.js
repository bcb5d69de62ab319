import { createFakeApi } from '../../../dev/fakeApi';

/** Returns a fake API with one study, its coordinator and an active participant, `user`. */
export const createEnrolledParticipant = studyFields => {
  const api = createFakeApi();
  const coordinator = api.addUser({ role: 'coordinator' });
  const study = api.addStudy(studyFields);
  const user = api.addUser();
  const enrolment = api.addEnrolment({ participantId: user.id });

  const updateVisit = ({ id, version }, changes) =>
    api.actAs(coordinator).patch(`/visits/${id}`, { version, ...changes });

  return { api, coordinator, study, user, enrolment, updateVisit };
};

/** Returns a fake API with a New York study with two coordinators and Maria Lopez as P-001. */
export const createStudyWithTeam = studyFields => {
  const api = createFakeApi();
  const coordinator = api.addUser({ role: 'coordinator' });
  const colleague = api.addUser({
    role: 'coordinator',
    displayName: 'Sam Reed',
  });
  const participant = api.addUser();
  const study = api.addStudy(studyFields);
  const enrolment = api.addEnrolment({ participantId: participant.id });
  return { api, coordinator, colleague, participant, study, enrolment };
};

/** Returns a fake API with a coordinator and an enrolled participant, and the coordinator's actions. */
export const createStudyWithActions = userFields => {
  const api = createFakeApi();
  const coordinator = api.actAs(api.addUser({ role: 'coordinator' }));
  const participant = api.addUser({ pushEnabled: true, ...userFields });
  const enrolment = api.addEnrolment({ participantId: participant.id });
  return {
    api,
    coordinator,
    participant,
    enrolment,
    editVisit: ({ id }, changes) => {
      const { version } = coordinator.get(`/visits/${id}`);
      return coordinator.patch(`/visits/${id}`, { version, ...changes });
    },
    voidVisit: ({ id }) =>
      coordinator.post(`/visits/${id}/void`, { reason: 'Wrong person' }),
    withdraw: ({ id } = enrolment) =>
      coordinator.post(`/enrolments/${id}/withdraw`, { reason: 'Moved away' }),
  };
};
