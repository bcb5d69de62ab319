import { screen, userEvent } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi';
import { pressButton } from './forms';
import { renderApp } from './renderApp';

/** Seeds a New York study with two coordinators and Maria Lopez as P-001. */
export const seedStudy = studyFields => {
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

/** Renders the app for a result of seedStudy and opens the study. */
export const renderStudy = async ({ api, coordinator, study }, options) => {
  const app = await renderApp({ api, user: coordinator, ...options });
  await pressButton(new RegExp(`^${study.name}`));
  await screen.findByRole('tab', { name: 'Coming up' });
  return app;
};

export const enterText = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

export const pressRole = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));

export const chooseMenuAction = async name => {
  await pressButton('More options');
  await pressButton(name);
};

const pickValue = async (buttonName, inputLabel, value) => {
  await pressButton(buttonName);
  await enterText(inputLabel, value);
  await pressButton('Done');
};

export const enterDate = date => pickValue(/^Date, /, 'YYYY-MM-DD', date);

export const enterTime = time => pickValue(/^Start \(/, 'HH:mm', time);

/** Opens the Visit Editor from the study's first screen and fills every required field. */
export const fillNewVisit = async ({
  date = '2027-03-09',
  time = '09:00',
} = {}) => {
  await pressButton('New visit');
  await pressButton('Participant, Choose');
  await pressButton('Maria Lopez, P-001');
  await enterText('Title', 'Blood tests');
  await enterDate(date);
  await enterTime(time);
  await enterText('Location', 'Room 2');
};

export const listRequests = (api, method) =>
  api.requests.filter(request => request.method === method);
