import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, submitForm } from '../support/app/controls';
import { renderStudyPage } from '../support/app/coordinator';
import { createEnrolledParticipant } from '../support/app/scenarios';

test('invites a colleague by email', async () => {
  const scenario = createEnrolledParticipant();
  await renderStudyPage(scenario, 'Team');

  await pressButton('Invite a colleague');
  await submitForm({ Email: ' Sam@example.org ' }, 'Send invitation');

  expect(await screen.findByText('sam@example.org')).toBeOnTheScreen();
  expect(scenario.api.sentMail).toMatchObject([{ to: 'sam@example.org' }]);
});

test('says so when mail is not set up', async () => {
  const scenario = createEnrolledParticipant();
  scenario.api.setChannels({ mail: false });

  await renderStudyPage(scenario, 'Team');

  expect(await screen.findByText(/Email is not set up/)).toBeOnTheScreen();
});

test('removes a colleague, but never the last coordinator', async () => {
  const scenario = createEnrolledParticipant();
  const colleague = scenario.api.addUser({
    role: 'coordinator',
    displayName: 'Sam Reed',
  });
  scenario.study.coordinatorIds.push(colleague.id);
  await renderStudyPage(scenario, 'Team');

  await pressButton('Remove Sam Reed');
  await pressButton('Remove');

  await waitFor(() =>
    expect(
      screen.queryByRole('button', { name: /^Remove/ }),
    ).not.toBeOnTheScreen(),
  );
  expect(scenario.study.coordinatorIds).toEqual([scenario.coordinator.id]);
});
