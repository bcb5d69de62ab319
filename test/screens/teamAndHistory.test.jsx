import { screen, waitFor } from '@testing-library/react-native';

import { createEnrolledParticipant } from '../support/enrolledParticipant';
import { pressButton, submitForm } from '../support/forms';
import { renderApp } from '../support/renderApp';

const openStudyPage = async ({ api, coordinator, study }, menuItem) => {
  const app = await renderApp({ api, user: coordinator });
  await pressButton(new RegExp(study.name));
  await pressButton('More options');
  await pressButton(menuItem);
  return app;
};

test('invites a colleague by email', async () => {
  const fixture = createEnrolledParticipant();
  await openStudyPage(fixture, 'Team');

  await pressButton('Invite a colleague');
  await submitForm({ Email: ' Sam@example.org ' }, 'Send invitation');

  expect(await screen.findByText('sam@example.org')).toBeOnTheScreen();
  expect(fixture.api.sentMail).toMatchObject([{ to: 'sam@example.org' }]);
});

test('says so when mail is not set up', async () => {
  const fixture = createEnrolledParticipant();
  fixture.api.setChannels({ mail: false });

  await openStudyPage(fixture, 'Team');

  expect(await screen.findByText(/Email is not set up/)).toBeOnTheScreen();
});

test('removes a colleague, but never the last coordinator', async () => {
  const fixture = createEnrolledParticipant();
  const colleague = fixture.api.addUser({
    role: 'coordinator',
    displayName: 'Sam Reed',
  });
  fixture.study.coordinatorIds.push(colleague.id);
  await openStudyPage(fixture, 'Team');

  await pressButton('Remove Sam Reed');
  await pressButton('Remove');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull(),
  );
  expect(fixture.study.coordinatorIds).toEqual([fixture.coordinator.id]);
});

test('shows who changed a visit, from what to what, and why', async () => {
  const fixture = createEnrolledParticipant();
  const visit = fixture.api.addVisit({ startsAt: '2027-04-06T13:00:00Z' });
  fixture.updateVisit(visit, {
    startsAt: '2027-04-07T14:00:00Z',
    reason: 'Scanner repair',
  });

  await openStudyPage(fixture, 'Audit trail');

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
  const fixture = createEnrolledParticipant();
  const { platform } = await openStudyPage(fixture, 'Audit trail');
  fixture.api.failNext('GET /studies/:id/audit-events/export', {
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
