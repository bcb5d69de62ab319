import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createEnrolledParticipant } from '../support/app/scenarios';

const LATER_START = '2027-03-10T14:00:00Z';

const openVisit = async visitFields => {
  const scenario = createEnrolledParticipant();
  const visit = scenario.api.addVisit({
    title: 'Blood tests',
    startsAt: '2027-03-09T14:00:00Z',
    instructions: [{ text: 'Fast', remindOffsetMin: 480 }],
    ...visitFields,
  });
  const app = await renderApp(scenario);
  await pressButton(/Blood tests/);
  await screen.findByText('Tuesday 9 March 2027');
  return { ...scenario, ...app, visit };
};

test('shows the reminder time of an instruction', async () => {
  await openVisit();

  expect(
    screen.getByText('Reminder Tue 01:00 · 8 hours before'),
  ).toBeOnTheScreen();
});

test('hides the instructions of a cancelled visit', async () => {
  await openVisit({ status: 'cancelled' });

  expect(screen.getByText('This visit is cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Fast')).toBeNull();
});

test('tells the team that the visit was seen', async () => {
  const { visit } = await openVisit();

  await waitFor(() => expect(visit.isSeen).toBe(true));
});

test('keeps a checked instruction after a relaunch', async () => {
  const { relaunch } = await openVisit();
  await pressControl('checkbox', /Fast/);

  await relaunch();
  await pressButton(/Blood tests/);

  expect(await screen.findByRole('checkbox', { name: /Fast/ })).toBeChecked();
});

test('clears a checked instruction when the visit moves', async () => {
  const { visit, updateVisit } = await openVisit();
  await pressControl('checkbox', /Fast/);
  await screen.findByRole('checkbox', { checked: true });

  updateVisit(visit, { startsAt: LATER_START });

  expect(
    await screen.findByRole('checkbox', { checked: false }),
  ).toBeOnTheScreen();
});

test('asks for a reply again after a confirmed visit moves', async () => {
  const { visit, updateVisit } = await openVisit();
  await pressButton("I'll be there");
  await screen.findByText('You said you will be there');

  updateVisit(visit, { startsAt: LATER_START });

  expect(await screen.findByText('Can you come?')).toBeOnTheScreen();
});

test('sends a request to move with the times that suit', async () => {
  const { visit } = await openVisit();

  await pressButton('Ask to move');
  await userEvent.paste(
    screen.getByLabelText('Which days and times suit you?'),
    'Friday morning',
  );
  await pressButton('Send request');

  expect(
    await screen.findByText('You asked to move this visit'),
  ).toBeOnTheScreen();
  expect(visit.reply.note).toBe('Friday morning');
});

test('closes the request dialog when a notification opens another visit', async () => {
  const { api, user } = createEnrolledParticipant();
  api.addVisit({ title: 'Blood tests' });
  const otherVisit = api.addVisit({ startsAt: LATER_START });
  const { platform } = await renderApp({ api, user });
  await pressButton(/Blood tests/);
  await pressButton('Ask to move');

  act(() =>
    platform.notifications.press({
      id: 'reminder',
      data: { type: 'reminder', userId: user.id, visitId: otherVisit.id },
    }),
  );

  expect(await screen.findByText('Wednesday 10 March 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Send request')).toBeNull();
});

test('disables replies offline', async () => {
  const { platform } = await openVisit();

  platform.network.setConnected(false);

  expect(
    await screen.findByRole('button', {
      name: "I'll be there",
      disabled: true,
    }),
  ).toBeOnTheScreen();
});

test('says so when the open visit is removed', async () => {
  const { api, coordinator, visit } = await openVisit();

  api
    .actAs(coordinator)
    .post(`/visits/${visit.id}/void`, { reason: 'Wrong person' });

  expect(
    await screen.findByText('This visit is not in your plan'),
  ).toBeOnTheScreen();
});
