import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/app/controls';
import { renderStudyPage } from '../support/app/coordinator';
import { createEnrolledParticipant } from '../support/app/scenarios';

test('shows who changed a visit, from what to what, and why', async () => {
  const scenario = createEnrolledParticipant();
  const visit = scenario.api.addVisit({ startsAt: '2027-04-06T13:00:00Z' });
  scenario.updateVisit(visit, {
    startsAt: '2027-04-07T14:00:00Z',
    reason: 'Scanner repair',
  });

  await renderStudyPage(scenario, 'Audit trail');

  expect(
    await screen.findByText(
      'Start: from Tue 6 April 2027, 09:00 to Wed 7 April 2027, 10:00',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Dana Whitfield · 8 March 2027/)).toBeOnTheScreen();
  expect(screen.getByText('Reason: Scanner repair')).toBeOnTheScreen();
});

test('shares the audit trail as a CSV file', async () => {
  const { platform } = await renderStudyPage(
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
  const { platform } = await renderStudyPage(scenario, 'Audit trail');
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
  const scenario = createEnrolledParticipant();
  const visit = scenario.api.addVisit({ title: 'Heart scan' });
  scenario.updateVisit(visit, { location: 'Room 3' });

  await renderStudyPage(scenario, 'Audit trail');

  expect(await screen.findByText('P-001 · Heart scan')).toBeOnTheScreen();
});
