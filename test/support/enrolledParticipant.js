import { screen, userEvent } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi';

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

export const pressByRole = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));
