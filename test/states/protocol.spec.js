const { randomUUID } = require('node:crypto');

const { PROTOCOL_TEMPLATES } = require('../support/data/protocol');
const {
  test,
  captureState,
  failRoute,
  getInstant,
  holdRoute,
  setOffline,
} = require('../support/e2e');
const {
  chooseMenuAction,
  clickButton,
  goBack,
  openTab,
} = require('../support/e2e/controls');
const { enterStart, openStudy } = require('../support/e2e/coordinatorPages');
const { getProtocolDate, proposeSchedule } = require('../support/e2e/protocol');
const { captureWhenVisible } = require('../support/states/captureWhenVisible');

test('the protocol schedule and booking from it', async ({
  factories,
  openPhone,
}) => {
  const { coordinator, study, participant } =
    await factories.createStudyWithParticipant();
  const page = await openPhone({ user: coordinator });
  await openStudy(page);
  await chooseMenuAction(page, 'Protocol schedule');
  await captureWhenVisible(page, 'No protocol visits yet', 'protocol/empty');
  for (const template of PROTOCOL_TEMPLATES) {
    await coordinator.api.post('/visit-templates', {
      id: randomUUID(),
      studyId: study.id,
      ...template,
    });
  }
  await captureWhenVisible(page, 'Week 2', 'protocol/content');
  await clickButton(page, /^Week 2,/);
  await captureWhenVisible(page, 'Days from baseline', 'protocol/editor');
  await goBack(page);
  await goBack(page);

  await openTab(page, 'Participants');
  await page.getByRole('button', { name: participant.displayName }).click();
  await proposeSchedule(page, getProtocolDate(-18));
  await captureWhenVisible(page, 'In the past', 'protocol/proposal');
  await clickButton(page, /^Week 2,/);
  await enterStart(page, { date: getProtocolDate(5) });
  await captureWhenVisible(
    page,
    'Reason for this date',
    'protocol/adjust-outside-window',
  );
});

test('action items and the audit trail', async ({ factories, openPhone }) => {
  const coordinator = await factories.createCoordinator();
  const study = await factories.createStudy(coordinator);
  const participant = await factories.enrolParticipant(
    study,
    {},
    { phone: '+12125550177' },
  );
  await factories.createVisit(participant, {
    title: 'Screening',
    startsAt: getInstant(-3, '09:00'),
  });
  await factories.createVisit(participant, {
    startsAt: getInstant(1, '09:00'),
  });
  const visit = await factories.createVisit(participant, {
    title: 'Week 8 check-up',
    startsAt: getInstant(30, '09:00'),
    instructions: [{ text: 'Fast for 8 hours.', remindOffsetMin: 480 }],
  });
  const { version } = await coordinator.api.patch(`/visits/${visit.id}`, {
    version: visit.version,
    startsAt: getInstant(31, '10:00'),
    reason: 'Scanner repair',
  });
  await participant.api.post(`/visits/${visit.id}/reschedule-request`, {
    version,
    note: 'Any Friday morning',
  });
  const page = await openPhone({ user: coordinator });
  await openStudy(page);
  await captureWhenVisible(
    page,
    'Needs your attention',
    'action-items/content',
  );

  await chooseMenuAction(page, 'Audit trail');
  await captureWhenVisible(page, 'Scanner repair', 'history/content');
  await goBack(page);

  await clickButton(page, /asked to move, P-001/);
  await captureWhenVisible(page, 'Choose a new time', 'action-items/request');
  await clickButton(page, 'Keep the current time');
  await captureWhenVisible(
    page,
    'Message to the participant',
    'action-items/decline',
  );
});

test('the team', async ({ factories, openPhone }) => {
  const coordinator = await factories.createCoordinator();
  const study = await factories.createStudy(coordinator);
  await coordinator.api.post(`/studies/${study.id}/invitations`, {
    id: randomUUID(),
    email: 'sam.reed@example.org',
  });
  const page = await openPhone({ user: coordinator });
  await openStudy(page);

  await chooseMenuAction(page, 'Team');
  await captureWhenVisible(page, 'sam.reed@example.org', 'team/content');
  await clickButton(page, 'Invite a colleague');
  await clickButton(page, 'Send invitation');
  await setOffline(page, true);
  await captureWhenVisible(
    page,
    'reconnect to save',
    'team/invite-invalid-offline',
  );
});

const STUDY_PAGES = [
  [
    'protocol',
    'GET /visit-templates',
    page => chooseMenuAction(page, 'Protocol schedule'),
  ],
  ['team', 'GET /studies/*/team', page => chooseMenuAction(page, 'Team')],
  [
    'history',
    'GET /audit-events',
    page => chooseMenuAction(page, 'Audit trail'),
  ],
  ['faq-admin', 'GET /faqs', page => openTab(page, 'FAQs')],
];

STUDY_PAGES.forEach(([area, endpoint, openPage]) => {
  test(`${area} while loading, failing and offline`, async ({
    factories,
    openPhone,
  }) => {
    const coordinator = await factories.createCoordinator();
    await factories.createStudy(coordinator);
    const openWithRoute = async interceptRoute => {
      const page = await openPhone({ user: coordinator });
      await interceptRoute(page, endpoint);
      await openStudy(page);
      await openPage(page);
      return page;
    };

    const loadingPage = await openWithRoute(holdRoute);
    await loadingPage.getByRole('progressbar').waitFor();
    await captureState(loadingPage, `${area}/loading`);

    const page = await openWithRoute(failRoute);
    await captureWhenVisible(page, 'This did not load', `${area}/error`);
    await setOffline(page, true);
    await captureWhenVisible(page, 'Offline', `${area}/offline`);
  });
});
