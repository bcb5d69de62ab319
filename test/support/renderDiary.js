import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi';
import { getDiary } from '../../src/services/diary/diary';
import { readAllEntries, seedDiary } from './diary';
import { pressButton } from './forms';
import { renderApp } from './renderApp';

export const pressControl = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Opens the date or time field whose name matches, and confirms `value`. */
export const pickValue = async (name, value) => {
  await pressButton(name);
  await fillField(value.includes(':') ? 'HH:mm' : 'YYYY-MM-DD', value);
  await pressButton('Done');
};

export const openDiaryTab = () => pressControl('tab', 'Diary');

/**
 * Launches the app for an enrolled participant whose diary holds `entries`.
 * Other options go to renderApp; `seedApi` receives the fake API.
 */
export const launchWithDiary = async ({
  entries = [],
  isLockEnabled = false,
  seedApi,
  ...options
} = {}) => {
  const api = createFakeApi();
  const coordinator = api.addUser({ role: 'coordinator' });
  const user = api.addUser();
  const enrolment = api.addEnrolment({ participantId: user.id });
  seedApi?.(api);

  const getUserDiary = platform => getDiary({ platform, userId: user.id });
  const beforeLaunch = async platform => {
    await seedDiary(getUserDiary(platform), entries);
    if (isLockEnabled) {
      await getUserDiary(platform).lock.enable();
    }
  };
  const app = await renderApp({ api, user, beforeLaunch, ...options });
  await screen.findByRole('tab', { name: 'Diary' });

  return {
    ...app,
    user,
    readEntries: () => readAllEntries(getUserDiary(app.platform)),
    withdraw: () =>
      api
        .actAs(coordinator)
        .post(`/enrolments/${enrolment.id}/withdraw`, { reason: 'Moved away' }),
  };
};

/** Like launchWithDiary, and then opens the Diary tab. */
export const renderDiary = async options => {
  const app = await launchWithDiary(options);
  await openDiaryTab();
  return app;
};
