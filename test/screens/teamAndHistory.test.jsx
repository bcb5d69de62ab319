import { screen, waitFor } from '@testing-library/react-native';

import { chooseMenuAction, pressButton, submitForm } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { createEnrolledParticipant } from '../support/scenarios';

const openStudyPage = async ({ api, coordinator, study }, menuItem) => {
  const app = await renderApp({ api, user: coordinator });
  await pressButton(new RegExp(study.name));
  await chooseMenuAction(menuItem);
  return app;
};

test('invites a colleague by email', async () => {
  const scenario = createEnrolledParticipant();
  await openStudyPage(scenario, 'Team');

  await pressButton('Invite a colleague');
  await submitForm({ Email: ' Sam@example.org ' }, 'Send invitation');

  expect(await screen.findByText('sam@example.org')).toBeOnTheScreen();
  expect(scenario.api.sentMail).toMatchObject([{ to: 'sam@example.org' }]);
});

test('says so when mail is not set up', async () => {
  const scenario = createEnrolledParticipant();
  scenario.api.setChannels({ mail: false });

  await openStudyPage(scenario, 'Team');

  expect(await screen.findByText(/Email is not set up/)).toBeOnTheScreen();
});

test('removes a colleague, but never the last coordinator', async () => {
  const scenario = createEnrolledParticipant();
  const colleague = scenario.api.addUser({
    role: 'coordinator',
    displayName: 'Sam Reed',
  });
  scenario.study.coordinatorIds.push(colleague.id);
  await openStudyPage(scenario, 'Team');

  await pressButton('Remove Sam Reed');
  await pressButton('Remove');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull(),
  );
  expect(scenario.study.coordinatorIds).toEqual([scenario.coordinator.id]);
});

test('shows who changed a visit, from what to what, and why', async () => {
  const scenario = createEnrolledParticipant();
  const visit = scenario.api.addVisit({ startsAt: '2027-04-06T13:00:00Z' });
  scenario.updateVisit(visit, {
    startsAt: '2027-04-07T14:00:00Z',
    reason: 'Scanner repair',
  });

  await openStudyPage(scenario, 'Audit trail');

  expect(
    await screen.findByText(
      'Start: from Tue 6 April 2027, 09:00 to Wed 7 April 2027, 10:00',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Dana Whitfield · 8 March 2027/)).toBeOnTheScreen();
  expect(screen.getByText('Reason: Scanner repair')).toBeOnTheScreen();
});

test('shares the audit trail as a CSV file', async () => {
  const { platform } = await openStudyPage(
    createEnrolledParticipant(),
    'Audit trail',
  );

  await pressButton('Export as CSV');

  await waitFor(() =>
    expect(platform.share.getShares()).toMatchObject([
      { mimeType: 'text/csv' },
    ]),
  );
});

test('shares no error body when the export fails', async () => {
  const scenario = createEnrolledParticipant();
  const { platform } = await openStudyPage(scenario, 'Audit trail');
  scenario.api.failNext('GET /studies/:id/audit-events/export', {
    status: 503,
    code: 'service_unavailable',
  });

  await pressButton('Export as CSV');

  expect(
    await screen.findByText('Something went wrong. Please try again.'),
  ).toBeOnTheScreen();
  expect(platform.share.getShares()).toEqual([]);
});

test('names the visit of a change', async () => {
  const fixture = createEnrolledParticipant();
  const visit = fixture.api.addVisit({ title: 'Heart scan' });
  fixture.updateVisit(visit, { location: 'Room 3' });

  await openStudyPage(fixture, 'Audit trail');

  expect(
    await screen.findByText('Visit changed · Heart scan · P-001'),
  ).toBeOnTheScreen();
});
