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
const { getButton, getText } = require('../support/e2e/account');
const { toggleSwitch } = require('../support/e2e/deviceSync');

const setPermissions = async (page, permissions) => {
  await callPlatform(page, 'notifications.setPermissions', permissions);
  await reopenApp(page);
};

const captureWithText = async (page, text, stateName) => {
  await expect(getText(page, text)).toBeVisible();
  await captureState(page, `reminders/${stateName}`);
};

test('opt-in card and its warnings', async ({ factories, openPhone }) => {
  const { participant } = await factories.createStudyWithParticipant();
  await factories.createVisit(participant);
  const page = await openPhone({ user: participant });
  await captureWithText(page, 'Get reminders on this phone?', 'opt-in');

  await setPermissions(page, { isGrantedOnRequest: false });
  const restoreRoute = await failRoute(page, 'PATCH /me');
  await getButton(page, 'Turn on').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'reminders/opt-in-failed');

  await restoreRoute();
  await getButton(page, 'Turn on').click();
  await captureWithText(page, 'Notifications are blocked', 'plan-blocked');

  await setPermissions(page, { isGranted: true, canScheduleExact: false });
  await captureWithText(page, 'Reminders may be late', 'plan-inexact');
});

test('settings section', async ({ factories, openPhone }) => {
  const { participant } = await factories.createStudyWithParticipant();
  const page = await openPhone({ user: participant });
  await getButton(page, 'Settings').click();
  await captureWithText(
    page,
    'changes appear only inside the app',
    'settings-off',
  );

  await setPermissions(page, { isGrantedOnRequest: false });
  await toggleSwitch(page, 'Push notifications');
  await captureWithText(page, 'Notifications are blocked', 'settings-blocked');

  await setPermissions(page, { isGranted: true, canScheduleExact: false });
  await captureWithText(page, 'Reminders may be late', 'settings-inexact');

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
  await captureWithText(page, 'Reminder · Week 4 blood tests', 'due');

  await getButton(page, 'Got it').click();
  await callPlatform(page, 'notifications.press', {
    data: { userId: 'another-account' },
  });
  await captureWithText(page, 'is for another account', 'other-account');
});
