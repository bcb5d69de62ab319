const {
  test,
  expect,
  captureState,
  failRoute,
  getInstant,
  holdRoute,
  relaunchApp,
  setOffline,
  stubRoute,
} = require('../support/e2e');
const { clickButton, goBack, openTab } = require('../support/e2e/controls');
const { captureWhenVisible } = require('../support/states/captureWhenVisible');

const STUDY = {
  name: 'HEART-2 study',
  sponsorRef: 'CV-2027-02',
  contactPhone: '+12125550142',
  contactEmail: 'heart2@example.org',
  emergencyPhone: '+12125550199',
};
const INSTRUCTIONS = [
  { text: 'Fast for 8 hours. Water is fine.', remindOffsetMin: 480 },
  {
    text: 'Bring all your study tablets, even empty packs.',
    remindOffsetMin: 90,
  },
];

const createPlan = async factories => {
  const { coordinator, participant } =
    await factories.createStudyWithParticipant(STUDY);
  const bookVisit = async (title, dayOffset, changes) => {
    const visit = await factories.createVisit(participant, {
      title,
      startsAt: getInstant(dayOffset, '09:00'),
      location: 'Riverside Clinic, Room 2',
      instructions: INSTRUCTIONS,
    });
    await coordinator.api.patch(`/visits/${visit.id}`, {
      version: visit.version,
      ...changes,
    });
  };
  await bookVisit('Screening', -20, { status: 'completed' });
  await bookVisit('Week 4 blood tests', 2);
  await bookVisit('Week 8 check-up', 30, { status: 'cancelled' });
  await bookVisit('Week 6 heart scan', 16, {
    startsAt: getInstant(16, '10:00'),
  });
  return participant;
};

const TABS = [
  ['Plan', 'plan', 'GET /visits', 'No visits scheduled yet'],
  [
    'Notifications',
    'notifications',
    'GET /notifications',
    'No notifications yet',
  ],
  ['FAQs', 'faqs', 'GET /faqs', 'No questions yet'],
];

TABS.forEach(([name, area, endpoint, emptyTitle]) => {
  test(`${name} without data`, async ({ factories, openPhone }) => {
    const { participant } = await factories.createStudyWithParticipant(STUDY);
    const openWithRoute = async interceptRoute => {
      const page = await openPhone({
        user: participant,
        beforeLaunch: newPage => interceptRoute?.(newPage, endpoint),
      });
      await page.getByRole('tab', { name }).click();
      return page;
    };

    const loadingPage = await openWithRoute(holdRoute);
    await expect(loadingPage.getByRole('progressbar')).toBeVisible();
    await captureState(loadingPage, `${area}/loading`);
    await captureWhenVisible(
      await openWithRoute(failRoute),
      'This did not load',
      `${area}/error`,
    );
    await captureWhenVisible(
      await openWithRoute(),
      emptyTitle,
      `${area}/empty`,
    );
  });
});

test('Plan, Visit Detail and Notifications with visits', async ({
  factories,
  openPhone,
}) => {
  const page = await openPhone({ user: await createPlan(factories) });
  await captureWhenVisible(page, 'Coming up', 'plan/content');

  await clickButton(page, /Week 4 blood tests/);
  await page.getByRole('checkbox', { name: /Fast/ }).click();
  await captureWhenVisible(page, 'Can you come?', 'visit/content');
  await clickButton(page, 'Ask to move');
  await page.getByRole('textbox').fill('Any Friday morning');
  await captureState(page, 'visit/ask-to-move');
  await clickButton(page, 'Send request');
  await captureWhenVisible(
    page,
    'You asked to move this visit',
    'visit/move-requested',
  );
  await goBack(page);

  await openTab(page, /Notifications/);
  await captureWhenVisible(page, 'Visit moved', 'notifications/content');
  await clickButton(page, /Visit cancelled/);
  await captureWhenVisible(page, 'This visit is cancelled', 'visit/cancelled');

  await setOffline(page, true);
  await relaunchApp(page);
  await captureWhenVisible(page, /Offline/, 'plan/offline');
  await openTab(page, /Notifications/);
  await captureWhenVisible(page, 'Visit moved', 'notifications/offline');
  await clickButton(page, /Visit moved/);
  await captureWhenVisible(page, 'Can you come?', 'visit/offline');
});

test('a visit with long text, a due instruction and another time zone', async ({
  factories,
  openPhone,
}) => {
  const { coordinator, participant } =
    await factories.createStudyWithParticipant({
      name: 'Long-term cardiovascular outcomes extension study',
      visitRemindersEnabled: true,
    });
  const visit = await factories.createVisit(participant, {
    title:
      'Week 26 echocardiogram, fasting blood tests and end-of-treatment review',
    startsAt: getInstant(2, '09:00'),
    location:
      'University Hospital, Cardiovascular Research Building, Third Floor, Room 312',
    instructions: [
      {
        text: 'Stop taking anti-inflammatory painkillers. If you are in pain, call your study team first.',
        remindOffsetMin: 10080,
      },
      ...INSTRUCTIONS,
    ],
  });
  const page = await openPhone({
    user: participant,
    timeZone: 'Pacific/Auckland',
  });
  await captureWhenVisible(page, 'Read this now', 'plan/long-content');
  await clickButton(page, /Week 26/);
  await captureWhenVisible(page, 'How to prepare', 'visit/long-content');

  await coordinator.api.post(`/visits/${visit.id}/void`, {
    reason: 'Wrong person',
  });
  await captureWhenVisible(
    page,
    'This visit is not in your plan',
    'visit/unavailable',
  );
});

test('study contacts, the trial card and the end of participation', async ({
  factories,
  openPhone,
}) => {
  const { coordinator, participant } =
    await factories.createStudyWithParticipant(STUDY);
  const page = await openPhone({ user: participant });
  await clickButton(page, 'Study team');
  await captureWhenVisible(page, 'Call the team', 'contacts/content');
  await clickButton(page, /I am in a clinical trial/);
  await captureWhenVisible(page, 'Sponsor reference', 'contacts/trial-card');

  await coordinator.api.post(
    `/enrolments/${participant.enrolment.id}/withdraw`,
    { reason: 'Moved abroad' },
  );
  await captureWhenVisible(
    page,
    'Your study participation has ended',
    'plan/participation-ended',
  );

  await relaunchApp(page, {
    beforeLaunch: () =>
      page.evaluate(() =>
        globalThis.trialsidePlatform.secureStorage.setReadFailure(true),
      ),
  });
  await captureWhenVisible(
    page,
    'Trialside cannot open its saved data',
    'launch/storage-error',
  );
});

test('the recovery screen after a render error', async ({
  factories,
  openPhone,
}) => {
  const { participant } = await factories.createStudyWithParticipant();
  const page = await openPhone({
    user: participant,
    beforeLaunch: newPage => stubRoute(newPage, 'GET /faqs', { items: [null] }),
  });

  await openTab(page, 'FAQs');

  await captureWhenVisible(
    page,
    'This screen could not be shown',
    'launch/recovery',
  );
});
