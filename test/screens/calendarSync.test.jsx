import { screen, waitFor } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  selectOption,
  toggleSwitch,
} from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createStudyWithActions } from '../support/app/scenarios';

const HOME_CALENDAR = {
  id: '1',
  title: 'Home',
  accountName: 'iCloud',
  isWritable: true,
};

const launchApp = async (calendarState = {}) => {
  const study = createStudyWithActions({ pushEnabled: false });
  const visit = study.api.addVisit({ title: 'Blood tests' });
  const app = await renderApp({
    api: study.api,
    user: study.participant,
    beforeLaunch: ({ calendar }) => calendar.setState(calendarState),
  });
  await screen.findByText('Blood tests');
  const waitForEvents = expected =>
    waitFor(() =>
      expect(app.platform.calendar.getState().events).toMatchObject(expected),
    );
  return { ...app, ...study, visit, waitForEvents };
};

const turnOnSync = async calendarState => {
  const app = await launchApp(calendarState);
  await pressButton('Sync');
  await toggleSwitch('Sync my visits');
  return app;
};

const chooseCalendar = calendarId => selectOption('Calendar', calendarId);

const startSyncing = async () => {
  const app = await turnOnSync();
  await chooseCalendar('2');
  await screen.findByText('1 visit in your calendar');
  return app;
};

afterEach(() => jest.restoreAllMocks());

test('writes nothing until one of several calendars is chosen', async () => {
  const { waitForEvents } = await turnOnSync();

  await screen.findByText('Choose a calendar to start syncing.');

  await waitForEvents([]);
});

test('shows the chosen calendar with its account and the time of the last sync', async () => {
  const { waitForEvents } = await startSyncing();

  expect(screen.getByText('Family (mira@example.org)')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced today at 09:/)).toBeOnTheScreen();
  await waitForEvents([{ calendarId: '2', title: 'Study visit' }]);
});

test('uses the only writable calendar without asking', async () => {
  const { waitForEvents } = await turnOnSync({ calendars: [HOME_CALENDAR] });

  await waitForEvents([{ calendarId: '1' }]);
});

test('"Show details" renames the events', async () => {
  const { waitForEvents } = await startSyncing();

  await toggleSwitch('Show details');

  await waitForEvents([{ title: 'Blood tests' }]);
});

test('"Sync now" recreates an event that was deleted outside the app', async () => {
  const { platform, waitForEvents } = await startSyncing();
  platform.calendar.setState({ events: [] });

  await pressButton('Sync now');

  await waitForEvents([{ calendarId: '2' }]);
});

test.each([
  ['Keep visits in calendar', [{ calendarId: '2' }]],
  ['Remove visits from calendar', []],
])('turning sync off with "%s"', async (choice, expectedEvents) => {
  const { waitForEvents } = await startSyncing();

  await toggleSwitch('Sync my visits');
  await pressButton(choice);

  await screen.findByRole('switch', { name: 'Sync my visits', checked: false });
  await waitForEvents(expectedEvents);
});

test('the denied state ends on return from the system settings', async () => {
  const { platform, reopen } = await turnOnSync({ isGrantedOnRequest: false });
  await screen.findByText('Calendar access is off');

  platform.calendar.setState({ isGranted: true });
  await reopen();

  await waitFor(() =>
    expect(screen.queryByText('Calendar access is off')).not.toBeOnTheScreen(),
  );
});

test('explains that every calendar is read-only', async () => {
  await turnOnSync({ calendars: [{ ...HOME_CALENDAR, isWritable: false }] });

  expect(
    await screen.findByText('No calendar can take new events'),
  ).toBeOnTheScreen();
});

test('explains that the chosen calendar was deleted, and syncs to another', async () => {
  const { platform, reopen, waitForEvents } = await startSyncing();

  platform.calendar.deleteCalendar('2');
  await reopen();
  await screen.findByText('Your calendar is no longer available');
  await waitForEvents([]);
  await chooseCalendar('1');

  await waitForEvents([{ calendarId: '1' }]);
});

test('shows a failed sync and recovers on retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { platform } = await startSyncing();
  platform.calendar.setState({ isFailing: true });
  await pressButton('Sync now');
  await screen.findByText('Your calendar could not be updated');

  platform.calendar.setState({ isFailing: false });
  await pressButton('Try again');

  expect(await screen.findByText('1 visit in your calendar')).toBeOnTheScreen();
});

test('warns on Plan when the permission is revoked', async () => {
  const { platform, reopen } = await startSyncing();
  await pressButton('Back');

  platform.calendar.setState({ isGranted: false });
  await reopen();

  expect(
    await screen.findByText('Your calendar may be out of date'),
  ).toBeOnTheScreen();
});

describe('"Add to calendar" with sync off', () => {
  const pressAddToCalendar = async calendarState => {
    const app = await launchApp(calendarState);
    await pressButton(/Blood tests/);
    await pressButton('Add to calendar');
    return app;
  };

  test('adds the visit to the calendar that is chosen', async () => {
    const { waitForEvents } = await pressAddToCalendar();

    await pressControl('radio', /Family/);
    await pressButton('Add visit');

    await screen.findByRole('button', { name: 'In your calendar' });
    await waitForEvents([{ calendarId: '2' }]);
  });

  test('explains a refused permission', async () => {
    const { platform } = await pressAddToCalendar({
      isGrantedOnRequest: false,
    });

    await pressButton('Open phone settings');

    expect(platform.links.getOpenedLinks()).toEqual([{ type: 'settings' }]);
  });

  test('says so when the event cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { platform } = await pressAddToCalendar();
    jest
      .spyOn(platform.calendar, 'createEvent')
      .mockRejectedValue(new Error('refused'));

    await pressButton('Add visit');

    expect(
      await screen.findByText('The visit could not be added to your calendar'),
    ).toBeOnTheScreen();
  });
});
