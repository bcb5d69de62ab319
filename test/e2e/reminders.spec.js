const { toWallClock } = require('../../src/utils/timeZones');
const {
  callPlatform,
  expect,
  getInstant,
  relaunchApp,
  test,
} = require('../support/e2e');
const {
  clickButton,
  getButton,
  getText,
  goBack,
  openTab,
  toggleSwitch,
} = require('../support/e2e/controls');
const {
  bookVisit,
  moveVisit,
  openStudy,
} = require('../support/e2e/coordinatorPages');
const {
  getNotificationState,
  getTriggerTimes,
  syncInBackground,
  turnOnPush,
} = require('../support/e2e/deviceSync');

// Without daylight saving time, 480 minutes before 09:00 is 01:00 on every date.
const TIME_ZONE = 'America/Phoenix';
const HOUR_MS = 3600000;
const TITLE = 'Blood tests';
const FAST = { text: 'Fast', remindOffsetMin: 480 };

const setUpStudy = async ({ factories, openPhone }, { isPushOn }) => {
  const { coordinator, participant } =
    await factories.createStudyWithParticipant({ timezone: TIME_ZONE });
  const page = await openPhone({ user: participant, timeZone: TIME_ZONE });
  await expect(getText(page, 'No visits scheduled yet')).toBeVisible();
  if (isPushOn) {
    await turnOnPush(page);
  }
  const startsAt = getInstant(1, '09:00', TIME_ZONE);
  const openEditor = async () => {
    const editor = await openPhone({ user: coordinator });
    await openStudy(editor);
    return editor;
  };
  return {
    page,
    participant,
    startsAt,
    openEditor,
    createVisit: fields =>
      factories.createVisit(participant, {
        title: TITLE,
        startsAt,
        instructions: [FAST],
        ...fields,
      }),
    bookInEditor: async () =>
      bookVisit(await openEditor(), {
        participantName: participant.displayName,
        title: TITLE,
        ...toWallClock(startsAt, TIME_ZONE),
        instructions: [FAST],
      }),
  };
};

const openUnread = async (page, unreadCount) => {
  await openTab(page, 'Notifications');
  await openTab(page, `Unread (${unreadCount})`);
};

for (const isPushOn of [true, false]) {
  const pushState = isPushOn ? 'on' : 'off';

  const expectTriggerAt = (page, timestamp) =>
    expect
      .poll(() => getTriggerTimes(page))
      .toEqual(isPushOn ? [timestamp] : []);

  test(`acceptance 2: a new visit is listed, unread and has a reminder at 01:00, with push ${pushState}`, async ({
    factories,
    openPhone,
  }) => {
    const { page, startsAt, bookInEditor } = await setUpStudy(
      { factories, openPhone },
      { isPushOn },
    );

    await bookInEditor();

    await getText(page, TITLE).click();
    await expect(getText(page, /^Reminder \w+ 01:00/)).toBeVisible();
    await expectTriggerAt(page, Date.parse(startsAt) - 8 * HOUR_MS);
    await goBack(page);
    await openUnread(page, 1);
    await expect(getButton(page, /New visit/)).toHaveCount(1);
  });

  test(`acceptance 3: a moved visit reads Rescheduled and its reminder moves to 02:00, with push ${pushState}`, async ({
    factories,
    openPhone,
  }) => {
    const { page, startsAt, createVisit, openEditor } = await setUpStudy(
      { factories, openPhone },
      { isPushOn },
    );
    await createVisit();
    await expectTriggerAt(page, Date.parse(startsAt) - 8 * HOUR_MS);

    await moveVisit(await openEditor(), TITLE, { time: '10:00' });

    await expect(getText(page, 'Rescheduled')).toBeVisible();
    await getText(page, TITLE).click();
    await expect(getText(page, /^Reminder \w+ 02:00/)).toBeVisible();
    await expectTriggerAt(page, Date.parse(startsAt) - 7 * HOUR_MS);
    await goBack(page);
    await openUnread(page, 2);
    await expect(getButton(page, /Visit moved/)).toHaveCount(1);
  });
}

test('acceptance 4: with the push toggle off, a new visit raises no system notification and Unread grows by 1', async ({
  factories,
  openPhone,
}) => {
  const { page, participant, bookInEditor } = await setUpStudy(
    { factories, openPhone },
    { isPushOn: true },
  );
  await clickButton(page, 'Settings');
  await toggleSwitch(page, 'Push notifications');
  await expect
    .poll(() => participant.api.get('/me'))
    .toMatchObject({ pushEnabled: false });
  await goBack(page);

  await syncInBackground(page, bookInEditor);
  await callPlatform(page, 'appState.setAppState', 'active');

  await expect(
    page.getByRole('tab', { name: 'Notifications, 1 unread' }),
  ).toBeVisible();
  expect(await getNotificationState(page)).toMatchObject({
    deliveryLog: [],
    triggers: [],
  });
  expect(await factories.listSentMessages()).not.toContainEqual(
    expect.objectContaining({ userId: participant.id }),
  );
});

test('a visit found in the background raises a private notification that opens it from a cold start', async ({
  factories,
  openPhone,
}) => {
  const { page, createVisit } = await setUpStudy(
    { factories, openPhone },
    { isPushOn: true },
  );
  await syncInBackground(page, () => createVisit({ title: 'HIV viral load' }));
  const state = await getNotificationState(page);
  expect(state.displayed).toMatchObject([{ title: 'New visit' }]);
  expect(JSON.stringify(state)).not.toContain('HIV');

  await relaunchApp(page, {
    beforeLaunch: () =>
      callPlatform(page, 'notifications.press', state.displayed[0]),
  });

  await expect(
    page.getByRole('heading', { name: 'HIV viral load' }),
  ).toBeVisible();
});

test('a reminder that the phone and the server both see fall due is raised once and recorded once', async ({
  factories,
  openPhone,
}) => {
  const { page, participant, createVisit } = await setUpStudy(
    { factories, openPhone },
    { isPushOn: true },
  );
  const dueAt = Date.now() + 15000;
  // However slow the sync is, the phone sees the reminder before it is due.
  await page.clock.setFixedTime(dueAt - HOUR_MS);
  await createVisit({ startsAt: new Date(dueAt + 8 * HOUR_MS).toISOString() });
  await expect.poll(() => getTriggerTimes(page)).toEqual([dueAt]);
  const listReminderRows = async () =>
    (await participant.api.get('/notifications')).items.filter(
      ({ kind }) => kind === 'reminder',
    );

  await syncInBackground(page, async () => {
    await page.clock.setSystemTime(dueAt + 1000);
    await expect.poll(listReminderRows, { timeout: 60000 }).toHaveLength(1);
  });
  for (let count = 0; count < 3; count += 1) {
    await relaunchApp(page);
    await callPlatform(page, 'backgroundFetch.runTask');
  }

  expect((await getNotificationState(page)).deliveryLog).toMatchObject([
    { title: 'Reminder' },
  ]);
  expect(await listReminderRows()).toHaveLength(1);
});

test('a reminder appears in the open app when it falls due, with push off', async ({
  factories,
  openPhone,
}) => {
  const { participant } = await factories.createStudyWithParticipant();
  const startsAt = getInstant(2, '12:00');
  await factories.createVisit(participant, {
    title: TITLE,
    startsAt,
    instructions: [FAST],
  });
  const now = Date.parse(startsAt) - 9 * HOUR_MS;
  const page = await openPhone({ user: participant, now });
  await expect(getText(page, TITLE)).toBeVisible();

  await page.clock.fastForward(HOUR_MS);

  await expect(page.getByRole('alert')).toContainText(/Fast.* at 12:00/);
});

test('a reminder across the start of daylight saving time is shown at 00:00', async ({
  factories,
  openPhone,
}) => {
  const timeZone = 'Europe/Berlin';
  const { participant } = await factories.createStudyWithParticipant({
    timezone: timeZone,
  });
  await factories.createVisit(participant, {
    title: TITLE,
    startsAt: '2027-03-28T09:00:00+02:00',
    instructions: [FAST],
  });
  const now = '2027-03-26T12:00:00Z';
  const page = await openPhone({ user: participant, timeZone, now });

  await turnOnPush(page);
  await getText(page, TITLE).click();

  await expect(getText(page, 'Reminder Sun 00:00')).toBeVisible();
  await expect
    .poll(() => getTriggerTimes(page))
    .toEqual([Date.parse('2027-03-27T23:00:00Z')]);
});

test('withdrawal cancels the pending reminders of the open app', async ({
  factories,
  openPhone,
}) => {
  const { page, participant, createVisit } = await setUpStudy(
    { factories, openPhone },
    { isPushOn: true },
  );
  await createVisit({ instructions: [FAST, FAST, FAST] });
  await expect.poll(() => getTriggerTimes(page)).toHaveLength(3);

  await participant.study.coordinator.api.post(
    `/enrolments/${participant.enrolment.id}/withdraw`,
    { reason: 'Moved away' },
  );

  await expect.poll(() => getTriggerTimes(page)).toEqual([]);
});
