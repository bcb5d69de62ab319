import { act, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import { getSessionStore } from '../../src/services/account/session';
import { setNow } from '../support/app/clock';
import {
  pressButton,
  pressControl,
  toggleSwitch,
} from '../support/app/controls';
import { getTriggerTimes } from '../support/app/headlessPhone';
import { renderApp } from '../support/app/renderApp';
import { createStudyWithActions } from '../support/app/scenarios';

const DUE_AT = '2027-03-09T06:00:00.000Z';
const AFTER_DUE_AT = '2027-03-09T06:00:05Z';

const launchApp = async ({
  pushEnabled = true,
  permissions,
  ...options
} = {}) => {
  const study = createStudyWithActions({ pushEnabled });
  const visit = study.api.addVisit({
    title: 'Blood tests',
    startsAt: '2027-03-09T14:00:00Z',
    instructions: [{ text: 'Fast', remindOffsetMin: 480 }],
  });
  const app = await renderApp({
    api: study.api,
    user: study.participant,
    beforeLaunch: ({ notifications }) =>
      notifications.setPermissions({ isGranted: pushEnabled, ...permissions }),
    ...options,
  });
  await screen.findByText('Blood tests');
  return { ...app, ...study, visit };
};

const waitForTriggers = (platform, expected) =>
  waitFor(() => expect(getTriggerTimes(platform)).toEqual(expected));

const waitForTrigger = async platform => {
  await waitForTriggers(platform, [DUE_AT]);
  return platform.notifications.getState().triggers[0];
};

describe('the opt-in card', () => {
  test('asks the system for nothing before a tap', async () => {
    const { platform } = await launchApp({ pushEnabled: false });

    expect(screen.getByText('Get reminders on this phone?')).toBeOnTheScreen();
    expect(platform.notifications.getState()).toMatchObject({
      requestCount: 0,
      triggers: [],
    });
  });

  test('turns reminders on without details', async () => {
    const { platform, participant } = await launchApp({ pushEnabled: false });

    await pressButton('Turn on');

    expect((await waitForTrigger(platform)).body).not.toContain('Fast');
    expect(participant.pushEnabled).toBe(true);
    expect(screen.queryByText('Get reminders on this phone?')).toBeNull();
  });

  test('offers to show details', async () => {
    const { platform } = await launchApp({ pushEnabled: false });

    await pressControl('checkbox', 'Show details');
    await pressButton('Turn on');

    expect((await waitForTrigger(platform)).body).toContain('Fast');
  });

  test('stays dismissed after a relaunch', async () => {
    const { relaunch } = await launchApp({ pushEnabled: false });

    await pressButton('Not now');
    await relaunch();

    await screen.findByText('Blood tests');
    expect(screen.queryByText('Get reminders on this phone?')).toBeNull();
  });

  test('shows a failed save and stays', async () => {
    const { api } = await launchApp({ pushEnabled: false });
    api.failNext('PATCH /me', { status: 500 });

    await pressButton('Turn on');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Turn on' })).toBeEnabled();
  });
});

describe('a missing permission', () => {
  const refusePermission = async () => {
    const app = await launchApp({
      pushEnabled: false,
      permissions: { isGrantedOnRequest: false },
    });
    await pressButton('Turn on');
    await screen.findByText('Notifications are blocked');
    return app;
  };

  test('a refusal offers the system settings', async () => {
    const { platform } = await refusePermission();

    await pressButton('Open phone settings');

    expect(platform.links.getOpenedLinks()).toEqual([{ type: 'settings' }]);
  });

  test('reminders start on return from the system settings', async () => {
    const { platform, reopen } = await refusePermission();

    platform.notifications.setPermissions({ isGranted: true });
    await reopen();

    await waitForTrigger(platform);
    expect(screen.queryByText('Notifications are blocked')).toBeNull();
  });

  test('a new phone asks after a tap, although the account has push on', async () => {
    const { platform } = await launchApp({ permissions: { isGranted: false } });
    expect(platform.notifications.getState().requestCount).toBe(0);

    await pressButton('Allow notifications');

    expect(await waitForTrigger(platform)).toMatchObject({ isArmed: true });
  });

  test('without exact alarms there are inexact triggers, a warning and a settings button', async () => {
    const { platform } = await launchApp({
      permissions: { canScheduleExact: false },
    });

    await pressButton('Allow on-time reminders');

    expect(screen.getByText('Reminders may be late')).toBeOnTheScreen();
    expect(await waitForTrigger(platform)).toMatchObject({ isExact: false });
    expect(platform.notifications.getState().exactAlarmSettingsOpenCount).toBe(
      1,
    );
  });
});

describe('Settings', () => {
  test('turning push off cancels the triggers', async () => {
    const { platform, participant } = await launchApp();
    await waitForTrigger(platform);

    await pressButton('Settings');
    await toggleSwitch('Push notifications');

    await waitForTriggers(platform, []);
    expect(participant.pushEnabled).toBe(false);
  });

  test('"Show details" updates the text of pending reminders', async () => {
    const { platform } = await launchApp();

    await pressButton('Settings');
    await toggleSwitch('Show details');

    await waitFor(async () =>
      expect((await waitForTrigger(platform)).title).toBe('Blood tests'),
    );
  });

  test('the push toggle is disabled offline', async () => {
    const { platform } = await launchApp();
    await pressButton('Settings');

    await act(async () => platform.network.setConnected(false));

    expect(
      screen.getByRole('switch', { name: 'Push notifications' }),
    ).toBeDisabled();
  });
});

describe('triggers that the system has dropped', () => {
  test.each(['disarmTriggers', 'cancelAll'])(
    'are restored by an offline launch after %s',
    async method => {
      const { platform, relaunch } = await launchApp();
      await waitForTrigger(platform);

      const app = await relaunch({
        isConnected: false,
        beforeLaunch: ({ notifications }) => notifications[method](),
      });

      await waitFor(() =>
        expect(app.platform.notifications.getState().triggers).toMatchObject([
          { isArmed: true },
        ]),
      );
    },
  );
});

describe('pressing a system notification', () => {
  test('opens its visit', async () => {
    const { platform } = await launchApp();
    const trigger = await waitForTrigger(platform);

    await act(async () => platform.notifications.press(trigger));

    expect(await screen.findByText('How to prepare')).toBeOnTheScreen();
  });

  test('opens its visit from a cold start without a network', async () => {
    const { platform, relaunch } = await launchApp();
    const trigger = await waitForTrigger(platform);

    await relaunch({
      isConnected: false,
      beforeLaunch: ({ notifications }) => notifications.press(trigger),
    });

    expect(await screen.findByText('How to prepare')).toBeOnTheScreen();
  });

  test('marks its row read, and opens the list when it has no visit', async () => {
    const { platform, api, participant } = await launchApp();
    const row = api.addNotification({
      kind: 'appointment_change',
      visitId: null,
      details: { event: 'redacted' },
    });
    const data = { userId: participant.id, notificationId: row.id };

    await act(async () => platform.notifications.press({ id: row.id, data }));

    expect(await screen.findByText('Message removed')).toBeOnTheScreen();
    expect(row.readAt).not.toBeNull();
  });

  test.each(['participant', 'coordinator'])(
    'shows another %s a message and none of the visit',
    async role => {
      const { platform, api, relaunch } = await launchApp();
      const trigger = await waitForTrigger(platform);
      const otherUser = api.addUser({ role });
      await getSessionStore(platform).signOut();

      await relaunch({
        user: otherUser,
        beforeLaunch: ({ notifications }) => notifications.press(trigger),
      });

      expect(
        await screen.findByText('This notification is for another account'),
      ).toBeOnTheScreen();
      expect(screen.queryByText(/Blood tests|Fast/)).toBeNull();
    },
  );
});

describe('a reminder that falls due', () => {
  const BANNER_TITLE = 'Reminder · Blood tests';

  const launchAndReachDueTime = async () => {
    const app = await launchApp({ pushEnabled: false });
    setNow(AFTER_DUE_AT);
    // The app rereads the clock when it becomes active, as on each full minute.
    await act(async () => app.platform.appState.setAppState('inactive'));
    await act(async () => app.platform.appState.setAppState('active'));
    await screen.findByText(BANNER_TITLE);
    return app;
  };

  test('appears in the open app with push off, and opens its visit', async () => {
    await launchAndReachDueTime();

    await pressButton('Open visit');

    expect(await screen.findByText('How to prepare')).toBeOnTheScreen();
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('does not return once dismissed', async () => {
    const { reopen } = await launchAndReachDueTime();

    await pressButton('Got it');
    await reopen();

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('disappears when its visit is cancelled', async () => {
    const { editVisit, visit } = await launchAndReachDueTime();

    editVisit(visit, { status: 'cancelled' });

    await waitFor(() =>
      expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen(),
    );
  });

  test('is not announced again after the system raised it in the background', async () => {
    const { platform } = await launchApp();
    await act(async () => platform.appState.setAppState('background'));

    setNow(AFTER_DUE_AT);
    await act(async () => platform.appState.setAppState('active'));

    await screen.findByText(i18n.t('plan.dueNow'));
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });
});
