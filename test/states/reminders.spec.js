const {
  callPlatform,
  captureState,
  expect,
  failRoute,
  getInstant,
  reopenApp,
  setOffline,
  test,
} = require('../support/e2e');
const { clickButton, toggleSwitch } = require('../support/e2e/controls');
const { captureWhenVisible } = require('../support/states/captureWhenVisible');

const setPermissions = async (page, permissions) => {
  await callPlatform(page, 'notifications.setPermissions', permissions);
  await reopenApp(page);
};

test('opt-in card and its warnings', async ({ factories, openPhone }) => {
  const { participant } = await factories.createStudyWithParticipant();
  await factories.createVisit(participant);
  const page = await openPhone({ user: participant });
  await captureWhenVisible(
    page,
    'Get reminders on this phone?',
    'reminders/opt-in',
  );

  await setPermissions(page, { isGrantedOnRequest: false });
  const restoreRoute = await failRoute(page, 'PATCH /me');
  await clickButton(page, 'Turn on');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'reminders/opt-in-failed');

  await restoreRoute();
  await clickButton(page, 'Turn on');
  await captureWhenVisible(
    page,
    'Notifications are blocked',
    'reminders/plan-blocked',
  );

  await setPermissions(page, { isGranted: true, canScheduleExact: false });
  await captureWhenVisible(
    page,
    'Reminders may be late',
    'reminders/plan-inexact',
  );
});

test('settings section', async ({ factories, openPhone }) => {
  const { participant } = await factories.createStudyWithParticipant();
  const page = await openPhone({ user: participant });
  await clickButton(page, 'Settings');
  await captureWhenVisible(
    page,
    'changes appear only inside the app',
    'reminders/settings-off',
  );

  await setPermissions(page, { isGrantedOnRequest: false });
  await toggleSwitch(page, 'Push notifications');
  await captureWhenVisible(
    page,
    'Notifications are blocked',
    'reminders/settings-blocked',
  );

  await setPermissions(page, { isGranted: true, canScheduleExact: false });
  await captureWhenVisible(
    page,
    'Reminders may be late',
    'reminders/settings-inexact',
  );

  await setPermissions(page, { canScheduleExact: true });
  await setOffline(page, true);
  await expect(
    page.getByRole('switch', { name: 'Push notifications' }),
  ).toBeDisabled();
  await captureState(page, 'reminders/settings-offline');
});

test('due reminder and another account’s notification', async ({
  factories,
  openPhone,
}) => {
  const { participant } = await factories.createStudyWithParticipant();
  await factories.createVisit(participant, {
    title: 'Week 4 blood tests',
    startsAt: getInstant(2, '09:00'),
    instructions: [
      { text: 'Fast for 8 hours. Water is fine.', remindOffsetMin: 120 },
    ],
  });
  const page = await openPhone({
    user: participant,
    now: getInstant(2, '06:30'),
  });
  await expect(page.getByText('Week 4 blood tests')).toBeVisible();

  await page.clock.fastForward('31:00');
  await captureWhenVisible(
    page,
    'Reminder · Week 4 blood tests',
    'reminders/due',
  );

  await clickButton(page, 'Got it');
  await callPlatform(page, 'notifications.press', {
    data: { userId: 'another-account' },
  });
  await captureWhenVisible(
    page,
    'is for another account',
    'reminders/other-account',
  );
});
