const {
  callPlatform,
  captureState,
  expect,
  getInstant,
  reopenApp,
  setOffline,
  test,
} = require('../support/e2e');
const { getButton, getText } = require('../support/e2e/account');
const { toggleSwitch } = require('../support/e2e/deviceSync');

const setCalendarState = async (page, changes) => {
  await callPlatform(page, 'calendar.setState', changes);
  await reopenApp(page);
};

const captureWithText = async (page, text, stateName) => {
  await expect(getText(page, text)).toBeVisible();
  await captureState(page, `calendar/${stateName}`);
};

const openPlan = async ({ factories, openPhone }) => {
  const { participant } = await factories.createStudyWithParticipant();
  await factories.createVisit(participant, {
    title: 'Week 4 blood tests',
    startsAt: getInstant(2, '09:00'),
    location: 'Riverside Clinic, Room 2',
    instructions: [
      { text: 'Fast for 8 hours. Water is fine.', remindOffsetMin: 480 },
    ],
  });
  await factories.createVisit(participant, {
    startsAt: getInstant(16, '10:00'),
  });
  return openPhone({ user: participant });
};

test('turning calendar sync on and off', async ({ factories, openPhone }) => {
  const page = await openPlan({ factories, openPhone });
  await getButton(page, 'Sync').click();
  await captureWithText(page, 'How your next visit will look', 'off');

  await toggleSwitch(page, 'Sync my visits');
  await captureWithText(page, 'to start syncing', 'choose');

  await page.getByRole('combobox').selectOption({ label: 'Home (iCloud)' });
  await toggleSwitch(page, 'Show details');
  await captureWithText(page, '2 visits in your calendar', 'synced');

  await setOffline(page, true);
  await captureWithText(page, 'Offline', 'offline');

  await toggleSwitch(page, 'Sync my visits');
  await captureWithText(page, 'Turn off calendar sync?', 'turn-off');
});

test('calendar sync problems', async ({ factories, openPhone }) => {
  const page = await openPlan({ factories, openPhone });
  await getButton(page, 'Sync').click();
  await setCalendarState(page, { isGrantedOnRequest: false });
  await toggleSwitch(page, 'Sync my visits');
  await captureWithText(page, 'Calendar access is off', 'denied');

  await setCalendarState(page, { isGranted: true });
  await toggleSwitch(page, 'Sync my visits');
  await page.getByRole('combobox').selectOption({ label: 'Home (iCloud)' });
  await expect(page.getByText('2 visits in your calendar')).toBeVisible();
  await setCalendarState(page, { isFailing: true });
  await captureWithText(page, 'could not be updated', 'failed');

  await callPlatform(page, 'calendar.deleteCalendar', '1');
  await setCalendarState(page, { isFailing: false });
  await captureWithText(page, 'no longer available', 'calendar-missing');

  await callPlatform(page, 'calendar.deleteCalendar', '2');
  await reopenApp(page);
  await captureWithText(page, 'No calendar can take new events', 'read-only');

  await getButton(page, 'Back').click();
  await captureWithText(page, 'calendar may be out of date', 'plan-warning');
});

test('adding one visit', async ({ factories, openPhone }) => {
  const page = await openPlan({ factories, openPhone });
  // Capturing large text remounts the footer, which closes its dialog.
  const reopenDialog = async () => {
    await page.keyboard.press('Escape');
    await getButton(page, 'Add to calendar').click();
  };
  await page.getByText('Week 4 blood tests').click();
  await setCalendarState(page, { isGrantedOnRequest: false });
  await getButton(page, 'Add to calendar').click();
  await captureWithText(page, 'Calendar access is off', 'add-denied');

  await setCalendarState(page, { isGranted: true });
  await reopenDialog();
  await captureWithText(page, 'Choose a calendar', 'add-choose');

  await reopenDialog();
  await getButton(page, 'Add visit').click();
  await captureWithText(page, 'In your calendar', 'added');
});
