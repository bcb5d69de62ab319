import { screen } from '@testing-library/react-native';

import { getDiary } from '../../../src/services/diary/diary';
import { pressControl } from './controls';
import { readAllEntries, seedDiary } from './diaryStorage';
import { renderApp } from './renderApp';
import { createEnrolledParticipant } from './scenarios';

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
  const { api, coordinator, user, enrolment } = createEnrolledParticipant();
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
