const {
  callPlatform,
  expect,
  getInstant,
  reopenApp,
  setOffline,
  test,
} = require('../support/e2e');
const {
  clickButton,
  goBack,
  toggleSwitch,
} = require('../support/e2e/controls');
const { captureWhenVisible } = require('../support/states/captureWhenVisible');

const setCalendarState = async (page, changes) => {
  await callPlatform(page, 'calendar.setState', changes);
  await reopenApp(page);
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
  await clickButton(page, 'Sync');
  await captureWhenVisible(
    page,
    'How your next visit will look',
    'calendar/off',
  );

  await toggleSwitch(page, 'Sync my visits');
  await captureWhenVisible(page, 'to start syncing', 'calendar/choose');

  await page.getByRole('combobox').selectOption({ label: 'Home (iCloud)' });
  await toggleSwitch(page, 'Show details');
  await captureWhenVisible(
    page,
    '2 visits in your calendar',
    'calendar/synced',
  );

  await setOffline(page, true);
  await captureWhenVisible(page, 'Offline', 'calendar/offline');

  await toggleSwitch(page, 'Sync my visits');
  await captureWhenVisible(
    page,
    'Turn off calendar sync?',
    'calendar/turn-off',
  );
});

test('calendar sync problems', async ({ factories, openPhone }) => {
  const page = await openPlan({ factories, openPhone });
  await clickButton(page, 'Sync');
  await setCalendarState(page, { isGrantedOnRequest: false });
  await toggleSwitch(page, 'Sync my visits');
  await captureWhenVisible(page, 'Calendar access is off', 'calendar/denied');

  await setCalendarState(page, { isGranted: true });
  await toggleSwitch(page, 'Sync my visits');
  await page.getByRole('combobox').selectOption({ label: 'Home (iCloud)' });
  await expect(page.getByText('2 visits in your calendar')).toBeVisible();
  await setCalendarState(page, { isFailing: true });
  await captureWhenVisible(page, 'could not be updated', 'calendar/failed');

  await callPlatform(page, 'calendar.deleteCalendar', '1');
  await setCalendarState(page, { isFailing: false });
  await captureWhenVisible(
    page,
    'no longer available',
    'calendar/calendar-missing',
  );

  await callPlatform(page, 'calendar.deleteCalendar', '2');
  await reopenApp(page);
  await captureWhenVisible(
    page,
    'No calendar can take new events',
    'calendar/read-only',
  );

  await goBack(page);
  await captureWhenVisible(
    page,
    'calendar may be out of date',
    'calendar/plan-warning',
  );
});

test('adding one visit', async ({ factories, openPhone }) => {
  const page = await openPlan({ factories, openPhone });
  // Capturing large text remounts the footer, which closes its dialog.
  const reopenDialog = async () => {
    await page.keyboard.press('Escape');
    await clickButton(page, 'Add to calendar');
  };
  await page.getByText('Week 4 blood tests').click();
  await setCalendarState(page, { isGrantedOnRequest: false });
  await clickButton(page, 'Add to calendar');
  await captureWhenVisible(
    page,
    'Calendar access is off',
    'calendar/add-denied',
  );

  await setCalendarState(page, { isGranted: true });
  await reopenDialog();
  await captureWhenVisible(page, 'Choose a calendar', 'calendar/add-choose');

  await reopenDialog();
  await clickButton(page, 'Add visit');
  await captureWhenVisible(page, 'In your calendar', 'calendar/added');
});
