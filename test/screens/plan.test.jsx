import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createEnrolledParticipant } from '../support/app/scenarios';

const TOMORROW_AT_NINE = '2027-03-09T14:00:00Z';

test('says that no visits are scheduled', async () => {
  await renderApp(createEnrolledParticipant());

  expect(await screen.findByText('No visits scheduled yet')).toBeOnTheScreen();
});

test('shows the earliest open visit as the next one', async () => {
  const { api, user } = createEnrolledParticipant();
  api.addVisit({ startsAt: '2027-03-08T20:00:00Z', status: 'cancelled' });
  api.addVisit({ startsAt: TOMORROW_AT_NINE });
  await renderApp({ api, user });

  expect(await screen.findByText('Next visit · tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('Tue 9 March, 09:00')).toBeOnTheScreen();
});

test('marks a scheduled visit that has ended as Past', async () => {
  const { api, user } = createEnrolledParticipant();
  api.addVisit({ title: 'Screening', startsAt: '2027-03-08T12:00:00Z' });
  await renderApp({ api, user });

  expect(
    await screen.findByRole('button', { name: /Screening/ }),
  ).toHaveTextContent(/Past/);
});

test('shows a Brussels visit at its local time on a phone in Brussels', async () => {
  const { api, user } = createEnrolledParticipant({
    timezone: 'Europe/Brussels',
  });
  api.addVisit({ startsAt: '2027-06-15T07:00:00Z' });
  await renderApp({ api, user, device: { timeZone: 'Europe/Brussels' } });

  expect(await screen.findByText('Tue 15 June, 09:00')).toBeOnTheScreen();
});

test("adds the study's date and time when the phone is a day behind", async () => {
  const { api, user } = createEnrolledParticipant({
    timezone: 'Australia/Melbourne',
  });
  api.addVisit({ startsAt: '2027-12-17T09:00:00+11:00' });
  await renderApp({ api, user, device: { timeZone: 'America/Los_Angeles' } });

  expect(
    await screen.findByText(
      'Thu 16 December, 14:00 (Fri 17 December, 09:00 Melbourne time)',
    ),
  ).toBeOnTheScreen();
});

test('follows a change of time zone without a restart', async () => {
  const { api, user } = createEnrolledParticipant();
  api.addVisit({ startsAt: '2027-06-15T13:00:00Z' });
  const { platform, reopen } = await renderApp({
    api,
    user,
    device: { timeZone: 'America/Los_Angeles' },
  });
  await screen.findByText('Tue 15 June, 06:00 (09:00 New York time)');

  platform.device.setTimeZone('America/New_York');
  await reopen();

  expect(await screen.findByText('Tue 15 June, 09:00')).toBeOnTheScreen();
});

test('highlights an instruction whose reminder time has passed', async () => {
  const { api, user } = createEnrolledParticipant();
  api.addVisit({
    startsAt: '2027-03-08T16:00:00Z',
    instructions: [
      { text: 'Bring your tablets', remindOffsetMin: 30 },
      { text: 'Fast', remindOffsetMin: 480 },
    ],
  });
  await renderApp({ api, user });

  expect(await screen.findByText('Read this now')).toBeOnTheScreen();
  expect(screen.getByText('Fast')).toBeOnTheScreen();
});

test('counts completed visits and leaves out cancelled ones', async () => {
  const { api, user } = createEnrolledParticipant();
  api.addVisit({ startsAt: '2027-03-01T14:00:00Z', status: 'completed' });
  api.addVisit({ status: 'cancelled' });
  api.addVisit();
  await renderApp({ api, user });

  expect(await screen.findByText('1 of 2 visits done')).toBeOnTheScreen();
});

test("names each visit's study when there are several", async () => {
  const { api, user } = createEnrolledParticipant();
  api.addStudy({ name: 'Sleep study' });
  api.addEnrolment({ participantId: user.id });
  api.addVisit();
  await renderApp({ api, user });

  expect(await screen.findByText('Sleep study')).toBeOnTheScreen();
});

test('shows a change that was made while the socket was down', async () => {
  const { api, user, updateVisit } = createEnrolledParticipant();
  const visit = api.addVisit({ startsAt: TOMORROW_AT_NINE });
  await renderApp({ api, user });
  await screen.findByText('Tue 9 March, 09:00');

  api.dropSockets();
  updateVisit(visit, { startsAt: '2027-03-09T15:00:00Z' });

  expect(await screen.findByText('Tue 9 March, 10:00')).toBeOnTheScreen();
});

test('warns that the plan may be out of date when the server fails', async () => {
  const { api, user } = createEnrolledParticipant();
  api.addVisit({ title: 'Heart scan' });
  await renderApp({ api, user });
  await screen.findByText('Heart scan');

  api.failNext('GET /visits', { status: 503, code: 'service_unavailable' });
  api.publishInvalidation(user, ['visits']);

  expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
  expect(screen.getByText('Heart scan')).toBeOnTheScreen();
});

test("offers the study's number after withdrawal", async () => {
  const { api, user, coordinator, enrolment, study } =
    createEnrolledParticipant();
  const { platform } = await renderApp({ api, user });

  api
    .actAs(coordinator)
    .post(`/enrolments/${enrolment.id}/withdraw`, { reason: 'Moved' });
  await screen.findByText('Your study participation has ended');
  await pressButton(/^Call the/);

  expect(platform.links.getOpenedLinks()).toEqual([
    { type: 'url', url: `tel:${study.contactPhone}` },
  ]);
});
