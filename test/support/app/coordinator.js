import { screen } from '@testing-library/react-native';

import {
  chooseMenuAction,
  fillField,
  pickValue,
  pressButton,
} from './controls';
import { renderApp } from './renderApp';

/** Renders the app for a scenario's coordinator and opens the study. */
export const renderStudy = async ({ api, coordinator, study }, options) => {
  const app = await renderApp({ api, user: coordinator, ...options });
  await pressButton(new RegExp(`^${study.name}`));
  await screen.findByRole('tab', { name: 'Coming up' });
  return app;
};

export const enterDate = date => pickValue(/^Date, /, date);

export const enterTime = time => pickValue(/^Start \(/, time);

/** Opens the Visit Editor from the study's first screen and fills every required field. */
export const fillNewVisit = async ({
  date = '2027-03-09',
  time = '09:00',
} = {}) => {
  await pressButton('New visit');
  await pressButton('Participant, Choose');
  await pressButton('Maria Lopez, P-001');
  await fillField('Title', 'Blood tests');
  await enterDate(date);
  await enterTime(time);
  await fillField('Location', 'Room 2');
};

export const listRequests = (api, method) =>
  api.requests.filter(request => request.method === method);

/** Opens the study, then the item of its menu that is named menuItem. */
export const renderStudyPage = async (scenario, menuItem) => {
  const app = await renderStudy(scenario);
  await chooseMenuAction(menuItem);
  return app;
};
