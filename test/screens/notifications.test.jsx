import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createEnrolledParticipant } from '../support/app/scenarios';

const openNotifications = async () => {
  const scenario = createEnrolledParticipant({ timezone: 'Europe/Brussels' });
  const visit = scenario.api.addVisit({
    title: 'Blood tests',
    startsAt: '2027-06-15T07:00:00Z',
    instructions: [{ text: 'Fast', remindOffsetMin: 480 }],
  });
  await renderApp({ ...scenario, device: { timeZone: 'Europe/Brussels' } });
  await pressControl('tab', 'Notifications');
  return { ...scenario, visit };
};

test('says that there are no notifications', async () => {
  await openNotifications();

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test("formats a move in the phone's time zone", async () => {
  const { visit, updateVisit } = await openNotifications();

  updateVisit(visit, { startsAt: '2027-06-15T08:00:00Z' });

  expect(
    await screen.findByText(
      'Blood tests is now on Tue 15 June at 10:00. It was on Tue 15 June at 09:00.',
    ),
  ).toBeOnTheScreen();
});

test('names an instruction that was removed', async () => {
  const { visit, updateVisit } = await openNotifications();

  updateVisit(visit, { instructions: [] });

  expect(
    await screen.findByText(/No longer applies: “Fast”/),
  ).toBeOnTheScreen();
});

test('flags a notification whose visit was cancelled afterwards', async () => {
  const { visit, updateVisit } = await openNotifications();

  updateVisit(visit, {
    instructions: [{ text: 'Fast tonight', remindOffsetMin: 600 }],
  });
  updateVisit(visit, { status: 'cancelled' });

  expect(
    await screen.findByRole('button', { name: /Fast tonight.*Changed since/ }),
  ).toBeOnTheScreen();
});

test("keeps the server's text for an unknown event", async () => {
  const { api, user } = await openNotifications();

  api.addNotification({
    title: 'Survey ready',
    details: { event: 'survey_added' },
  });
  api.publishInvalidation(user, ['notifications']);

  expect(await screen.findByText('Survey ready')).toBeOnTheScreen();
});

test('clears the badge with "Mark all read"', async () => {
  const { visit, updateVisit } = await openNotifications();
  updateVisit(visit, { title: 'Blood and urine tests' });
  await screen.findByRole('tab', { name: 'Notifications, 1 unread' });

  await pressButton('Mark all read');

  expect(await screen.findByRole('tab', { name: 'Unread' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /1 unread/ })).toBeNull();
});
