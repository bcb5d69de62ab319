import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, submitForm } from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createEnrolledParticipant } from '../support/app/scenarios';

const openStudy = async ({ api, coordinator, study }) => {
  const app = await renderApp({ api, user: coordinator });
  await pressButton(new RegExp(study.name));
  return app;
};

const waitForEmptyList = () =>
  waitFor(() =>
    expect(screen.queryByText('Needs your attention')).not.toBeOnTheScreen(),
  );

test('records a missed visit from the list', async () => {
  const scenario = createEnrolledParticipant();
  const visit = scenario.api.addVisit({ startsAt: '2027-03-05T14:00:00Z' });
  await openStudy(scenario);

  await pressButton(/^Outcome missing/);
  await pressButton('They missed it');

  await waitForEmptyList();
  expect(visit.status).toBe('missed');
});

test('calls a participant who has not seen a change', async () => {
  const scenario = createEnrolledParticipant();
  scenario.enrolment.phone = '+12125550177';
  scenario.api.addVisit();
  const { platform } = await openStudy(scenario);

  await pressButton('Call Maria Lopez');

  expect(platform.links.getOpenedLinks()).toEqual([
    { type: 'url', url: 'tel:+12125550177' },
  ]);
});

test('resolves an unseen change once the participant was told', async () => {
  const scenario = createEnrolledParticipant();
  scenario.api.addVisit();
  await openStudy(scenario);

  await pressButton(/^Change not seen yet/);
  await pressButton('I have told them');

  await waitForEmptyList();
});

test('declines a request that arrives while the screen is open', async () => {
  const scenario = createEnrolledParticipant();
  const { api, user } = scenario;
  const visit = api.addVisit({ startsAt: '2027-04-06T13:00:00Z' });
  await openStudy(scenario);

  api.actAs(user).post(`/visits/${visit.id}/reschedule-request`, {
    version: visit.version,
    note: 'Fridays',
  });
  await pressButton(/^Maria Lopez asked to move/);
  await pressButton('Keep the current time');
  await submitForm(
    { 'Message to the participant': 'The scanner is full.' },
    'Send message',
  );

  await waitForEmptyList();
  expect(visit.reply.kind).toBe('reschedule_declined');
});

test('replaces a code that is about to expire', async () => {
  const scenario = createEnrolledParticipant();
  const enrolment = scenario.api.addEnrolment({
    code: 'ABCD2345',
    codeExpiresAt: '2027-03-09T14:00:00Z',
  });
  await openStudy(scenario);

  await pressButton(/^Code about to expire/);
  await pressButton('Replace it with a new code');

  await screen.findByText('Code to join');
  expect(enrolment.code).not.toBe('ABCD2345');
});
