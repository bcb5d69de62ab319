const {
  test,
  expect,
  captureState,
  failRoute,
  getInstant,
  holdRoute,
  setOffline,
} = require('../support/e2e');
const { expireEnrolmentCode } = require('../support/e2e/account');
const {
  chooseMenuAction,
  clickButton,
  getButton,
  getField,
  goBack,
  openTab,
  submitForm,
} = require('../support/e2e/controls');
const { getStudyDate } = require('../support/e2e/coordinatorFactories');
const {
  addInstruction,
  addParticipant,
  enterStart,
  fillNewVisit,
  openStudy,
  openVisit,
  pressSave,
} = require('../support/e2e/coordinatorPages');
const { captureWhenVisible } = require('../support/states/captureWhenVisible');

const FASTING = {
  text: 'Fast for 8 hours. Water is fine.',
  remindOffsetMin: 480,
};

const captureWithLocator = async (page, locator, stateName) => {
  await expect(locator.first()).toBeVisible();
  await captureState(page, `coordinator/${stateName}`);
};

const captureDialog = async (page, name, stateName) => {
  await captureWithLocator(page, page.getByRole('dialog', { name }), stateName);
  await clickButton(page, 'Close');
};

const createRunningStudy = async factories => {
  const { coordinator, study, participant } =
    await factories.createStudyWithParticipant();
  const grace = await factories.enrolParticipant(
    study,
    { displayName: 'Grace Hall' },
    { phone: '+12125550188' },
  );
  const ravi = await factories.enrolParticipant(study, {
    displayName: 'Ravi Shah',
  });
  const longNamed = await factories.enrolParticipant(study, {
    displayName: 'María de los Ángeles Fernández-Villaverde',
  });
  await coordinator.api.post(`/enrolments/${ravi.enrolment.id}/withdraw`, {
    reason: 'Moved abroad',
  });
  const invitation = await factories.createEnrolment(study);
  const screening = await factories.createVisit(grace, {
    title: 'Screening',
    startsAt: getInstant(-14, '09:00'),
  });
  await coordinator.api.patch(`/visits/${screening.id}`, {
    version: 1,
    status: 'completed',
  });
  const checkUp = await factories.createVisit(grace, {
    title: 'Week 2 check-up',
    startsAt: getInstant(3, '11:30'),
  });
  await grace.api.post(`/visits/${checkUp.id}/confirm`, { version: 1 });
  await factories.createVisit(longNamed, {
    title: 'Baseline heart scan and questionnaires',
    startsAt: getInstant(3, '14:00'),
  });
  const visit = await factories.createVisit(participant, {
    startsAt: getInstant(4, '10:00'),
    durationMin: 45,
    instructions: [FASTING],
  });
  return { coordinator, study, participant, invitation, visit };
};

test('a first study, from the empty Home to its first code', async ({
  factories,
  openPhone,
}) => {
  const page = await openPhone({ user: await factories.createCoordinator() });
  await captureWhenVisible(page, 'No studies yet', 'coordinator/home-empty');

  await clickButton(page, 'New study');
  await captureWhenVisible(page, 'Study name', 'coordinator/study-new');
  await clickButton(page, /^Time zone, /);
  await page.getByRole('searchbox').fill('united states');
  await captureDialog(page, 'Time zone', 'study-time-zone');
  await submitForm(
    page,
    { 'Study name': 'HEART-2', 'Team phone': '12' },
    'Create study',
  );
  await captureWhenVisible(page, /^Not saved yet/, 'coordinator/study-invalid');

  await submitForm(page, { 'Team phone': '' }, 'Create study');
  await captureWhenVisible(
    page,
    'No visits coming up',
    'coordinator/visits-empty',
  );
  await openTab(page, 'Participants');
  await captureWhenVisible(
    page,
    'No participants yet',
    'coordinator/participants-empty',
  );
  await clickButton(page, 'Add participant');
  await captureWhenVisible(page, 'Study number', 'coordinator/participant-add');
  await goBack(page);
  await addParticipant(page, {
    participantNumber: 'H2-048',
    phone: '212 555 0177',
    sendSms: true,
  });
  await captureWhenVisible(
    page,
    'This code was sent by text.',
    'coordinator/participant-invited',
  );
  await clickButton(page, 'Issue a new code');
  await captureDialog(page, 'Issue a new code?', 'participant-reissue');
});

test.describe('a running study', () => {
  let scenario;
  let page;

  test.beforeEach(async ({ factories, openPhone }) => {
    scenario = await createRunningStudy(factories);
    page = await openPhone({ user: scenario.coordinator });
  });

  test('Home and the visit list', async () => {
    await captureWhenVisible(page, '3 active participants', 'coordinator/home');
    await openStudy(page);
    await captureWhenVisible(page, 'Grace Hall', 'coordinator/visits');
    await clickButton(page, 'More options');
    await captureDialog(page, 'Harbor Heart Study', 'study-menu');
    await openTab(page, 'Earlier');
    await captureWhenVisible(page, 'Screening', 'coordinator/visits-earlier');
    await setOffline(page, true);
    await captureWhenVisible(page, 'Offline', 'coordinator/visits-offline');
  });

  test('loading', async () => {
    await holdRoute(page, 'GET /visits');
    await holdRoute(page, 'GET /enrolments');
    await openStudy(page);
    await captureWithLocator(
      page,
      page.getByRole('progressbar'),
      'visits-loading',
    );
    await openTab(page, 'Participants');
    await captureWithLocator(
      page,
      page.getByRole('searchbox'),
      'participants-loading',
    );
  });

  test('failed requests', async () => {
    await failRoute(page, 'GET /visits');
    await failRoute(page, 'GET /enrolments');
    await openStudy(page);
    await captureWhenVisible(page, 'Try again', 'coordinator/visits-error');
    await openTab(page, 'Participants');
    await captureWithLocator(
      page,
      page.getByRole('searchbox'),
      'participants-error',
    );
  });

  test('participants', async ({ factories }) => {
    await expireEnrolmentCode(factories, scenario.invitation);
    await openStudy(page);
    await openTab(page, 'Participants');
    await captureWhenVisible(page, 'Ravi Shah', 'coordinator/participants');

    await clickButton(page, /^P-005, /);
    await captureWhenVisible(
      page,
      /^It stopped working/,
      'coordinator/participant-code-expired',
    );
    await goBack(page);

    await clickButton(page, /^Grace Hall, P-002/);
    await captureWhenVisible(
      page,
      'Screening',
      'coordinator/participant-active',
    );
    await chooseMenuAction(page, 'Edit phone number');
    await captureDialog(page, 'Edit phone number', 'participant-phone');
    await chooseMenuAction(page, 'Withdraw from study');
    await captureDialog(page, 'Withdraw Grace Hall?', 'participant-withdraw');
    await goBack(page);

    await page.getByRole('searchbox').fill('nobody');
    await captureWhenVisible(
      page,
      'Nobody matches',
      'coordinator/participants-no-match',
    );
  });

  test('a new visit', async () => {
    await openStudy(page);
    await clickButton(page, 'New visit');
    await captureWhenVisible(page, 'Location', 'coordinator/visit-new');
    await clickButton(page, 'Participant, Choose');
    await captureDialog(
      page,
      'Choose a participant',
      'visit-participant-picker',
    );
    await pressSave(page);
    await captureWhenVisible(
      page,
      /^Not saved yet/,
      'coordinator/visit-invalid',
    );

    await fillNewVisit(page, {
      participantName: 'Maria Lopez',
      date: getStudyDate(4),
      time: '10:30',
    });
    await addInstruction(page, FASTING);
    await captureWhenVisible(
      page,
      /^Overlaps another/,
      'coordinator/visit-overlap',
    );
    await getButton(page, FASTING.text).click();
    await captureDialog(page, 'Edit instruction', 'visit-instruction');
    await clickButton(page, /^Duration, /);
    await captureDialog(page, 'Duration', 'visit-duration');
    await enterStart(page, { date: '2025-11-02', time: '01:30' });
    await page.getByRole('radio', { name: 'The first 01:30' }).click();
    await captureWhenVisible(
      page,
      'This time has already passed',
      'coordinator/visit-repeated-time',
    );
  });

  test('a booked visit', async ({ factories }) => {
    const { coordinator, participant, visit } = scenario;
    await factories.executeSql(
      'update visits set window_start = current_date + 2, window_end = current_date + 7 where id = :id',
      { id: visit.id },
    );
    await participant.api.post(`/visits/${visit.id}/reschedule-request`, {
      version: 1,
      note: 'Any afternoon next week',
    });
    await openStudy(page);
    await openVisit(page, visit.title);
    await captureWhenVisible(
      page,
      'Maria asked to move this visit',
      'coordinator/visit-edit',
    );
    await chooseMenuAction(page, 'Cancel visit');
    await captureDialog(page, 'Cancel this visit?', 'visit-cancel');
    await chooseMenuAction(page, 'Entered in error');
    await captureDialog(page, 'Entered in error', 'visit-void');

    await enterStart(page, { date: getStudyDate(12) });
    await getField(page, 'Reason for this date').fill('Travelling');
    await coordinator.api.patch(`/visits/${visit.id}`, {
      version: 1,
      startsAt: getInstant(5, '14:00'),
      location: 'Imaging Centre',
    });
    await captureWhenVisible(
      page,
      'See what changed',
      'coordinator/visit-outside-window',
    );
    await pressSave(page);
    await captureDialog(page, 'What changed', 'visit-conflict');
    await setOffline(page, true);
    await captureWhenVisible(
      page,
      'reconnect to save',
      'coordinator/visit-offline',
    );
  });
});
