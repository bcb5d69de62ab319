import { screen } from '@testing-library/react-native';

import { simulateReinstall } from '../../dev/standIns/storage';
import { pressButton } from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createEnrolledParticipant } from '../support/app/scenarios';

const launchWithVisit = async () => {
  const scenario = createEnrolledParticipant();
  const visit = scenario.api.addVisit({ title: 'Heart scan' });
  const app = await renderApp(scenario);
  await screen.findByText('Heart scan');
  return { ...scenario, ...app, visit };
};

const findWelcome = () =>
  screen.findByRole('button', { name: 'Create an account' });

test('opens the cached plan without waiting for a request', async () => {
  const { api, relaunch } = await launchWithVisit();
  api.hold('GET /me');
  api.hold('GET /visits');

  await relaunch();

  expect(await screen.findByText('Heart scan')).toBeOnTheScreen();
});

test('shows the time of the last update after an offline launch', async () => {
  const { relaunch } = await launchWithVisit();

  await relaunch({ isConnected: false, now: '2027-03-09T12:00:00Z' });

  expect(
    await screen.findByText(/last updated yesterday at 09:0\d/),
  ).toBeOnTheScreen();
});

test('refetches automatically when the network returns', async () => {
  const { relaunch, visit, updateVisit } = await launchWithVisit();
  const { platform } = await relaunch({ isConnected: false });
  updateVisit(visit, { title: 'Lung scan' });

  platform.network.setConnected(true);

  expect(await screen.findByText('Lung scan')).toBeOnTheScreen();
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('returns to Welcome when the session is revoked', async () => {
  const { api, user } = await launchWithVisit();

  api.revokeSessions(user);

  expect(await findWelcome()).toBeOnTheScreen();
});

test('keeps no cached visit after the session ends', async () => {
  const { api, user, relaunch } = await launchWithVisit();
  api.revokeSessions(user);
  await findWelcome();

  await relaunch({ user, isConnected: false });

  expect(await screen.findByText('This did not load')).toBeOnTheScreen();
});

test('discards a token that outlived a reinstall', async () => {
  const { storage, relaunch } = await launchWithVisit();

  const { platform } = await relaunch({
    beforeLaunch: () => simulateReinstall(storage),
  });

  expect(await findWelcome()).toBeOnTheScreen();
  expect(await platform.secureStorage.getItem('credentials')).toBeNull();
});

test('stays signed in when the keychain is unreadable at launch', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { relaunch } = await launchWithVisit();
  const { platform } = await relaunch({
    beforeLaunch: ({ secureStorage }) => secureStorage.setReadFailure(true),
  });
  await screen.findByText('Trialside cannot open its saved data');

  platform.secureStorage.setReadFailure(false);
  await pressButton('Try again');

  expect(await screen.findByText('Heart scan')).toBeOnTheScreen();
});

test('downloads the plan again after a reset of an unreadable cache', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { user, relaunch } = await launchWithVisit();
  await relaunch({
    beforeLaunch: ({ secureStorage }) =>
      secureStorage.removeItem(`databaseKey:device-${user.id}.db`),
  });

  await pressButton('Reset saved study data');
  await pressButton('Reset');

  expect(await screen.findByText('Heart scan')).toBeOnTheScreen();
});
