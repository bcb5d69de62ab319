const {
  test,
  expect,
  captureState,
  failRoute,
  getInstant,
  holdRoute,
  setOffline,
} = require('../support/e2e');
const {
  expireEnrolmentCode,
  getButton,
  getField,
  getText,
  submitForm,
} = require('../support/e2e/account');
const { getStudyDate } = require('../support/e2e/coordinatorFactories');
const {
  addInstruction,
  addParticipant,
  chooseMenuAction,
  enterStart,
  fillNewVisit,
  openStudy,
  openVisit,
  pressSave,
} = require('../support/e2e/coordinatorPages');

const FASTING = {
  text: 'Fast for 8 hours. Water is fine.',
  remindOffsetMin: 480,
};

const captureWhenVisible = async (page, locator, stateName) => {
  await expect(locator.first()).toBeVisible();
  await captureState(page, `coordinator/${stateName}`);
};

const captureText = (page, text, stateName) =>
  captureWhenVisible(page, getText(page, text), stateName);

const captureDialog = async (page, name, stateName) => {
  await captureWhenVisible(page, page.getByRole('dialog', { name }), stateName);
  await getButton(page, 'Close').click();
};

const openParticipants = page =>
  page.getByRole('tab', { name: 'Participants' }).click();

const seedRunningStudy = async factories => {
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
  await captureText(page, 'No studies yet', 'home-empty');

  await getButton(page, 'New study').click();
  await captureText(page, 'Study name', 'study-new');
  await getButton(page, /^Time zone, /).click();
  await page.getByRole('searchbox').fill('united states');
  await captureDialog(page, 'Time zone', 'study-time-zone');
  await submitForm(
    page,
    { 'Study name': 'HEART-2', 'Team phone': '12' },
    'Create study',
  );
  await captureText(page, /^Not saved yet/, 'study-invalid');

  await submitForm(page, { 'Team phone': '' }, 'Create study');
  await captureText(page, 'No visits coming up', 'visits-empty');
  await openParticipants(page);
  await captureText(page, 'No participants yet', 'participants-empty');
  await getButton(page, 'Add participant').click();
  await captureText(page, 'Study number', 'participant-add');
  await getButton(page, 'Back').click();
  await addParticipant(page, {
    participantNumber: 'H2-048',
    phone: '212 555 0177',
    sendSms: true,
  });
  await captureText(page, 'This code was sent by text.', 'participant-invited');
  await getButton(page, 'Issue a new code').click();
  await captureDialog(page, 'Issue a new code?', 'participant-reissue');
});

test.describe('a running study', () => {
  let seed;
  let page;

  test.beforeEach(async ({ factories, openPhone }) => {
    seed = await seedRunningStudy(factories);
    page = await openPhone({ user: seed.coordinator });
  });

  test('Home and the visit list', async () => {
    await captureText(page, '3 active participants', 'home');
    await openStudy(page);
    await captureText(page, 'Grace Hall', 'visits');
    await getButton(page, 'More options').click();
    await captureDialog(page, 'Harbor Heart Study', 'study-menu');
    await page.getByRole('tab', { name: 'Earlier' }).click();
    await captureText(page, 'Screening', 'visits-earlier');
    await setOffline(page, true);
    await captureText(page, 'Offline', 'visits-offline');
  });

  test('loading', async () => {
    await holdRoute(page, 'GET /visits');
    await holdRoute(page, 'GET /enrolments');
    await openStudy(page);
    await captureWhenVisible(
      page,
      page.getByRole('progressbar'),
      'visits-loading',
    );
    await openParticipants(page);
    await captureWhenVisible(
      page,
      page.getByRole('searchbox'),
      'participants-loading',
    );
  });

  test('failed requests', async () => {
    await failRoute(page, 'GET /visits');
    await failRoute(page, 'GET /enrolments');
    await openStudy(page);
    await captureText(page, 'Try again', 'visits-error');
    await openParticipants(page);
    await captureWhenVisible(
      page,
      page.getByRole('searchbox'),
      'participants-error',
    );
  });

  test('participants', async ({ factories }) => {
    await expireEnrolmentCode(factories, seed.invitation);
    await openStudy(page);
    await openParticipants(page);
    await captureText(page, 'Ravi Shah', 'participants');

    await getButton(page, /^P-005, /).click();
    await captureText(page, /^It stopped working/, 'participant-code-expired');
    await getButton(page, 'Back').click();

    await getButton(page, /^Grace Hall, P-002/).click();
    await captureText(page, 'Screening', 'participant-active');
    await chooseMenuAction(page, 'Edit phone number');
    await captureDialog(page, 'Edit phone number', 'participant-phone');
    await chooseMenuAction(page, 'Withdraw from study');
    await captureDialog(page, 'Withdraw Grace Hall?', 'participant-withdraw');
    await getButton(page, 'Back').click();

    await page.getByRole('searchbox').fill('nobody');
    await captureText(page, 'Nobody matches', 'participants-no-match');
  });

  test('a new visit', async () => {
    await openStudy(page);
    await getButton(page, 'New visit').click();
    await captureText(page, 'Location', 'visit-new');
    await getButton(page, 'Participant, Choose').click();
    await captureDialog(
      page,
      'Choose a participant',
      'visit-participant-picker',
    );
    await pressSave(page);
    await captureText(page, /^Not saved yet/, 'visit-invalid');

    await fillNewVisit(page, {
      participantName: 'Maria Lopez',
      date: getStudyDate(4),
      time: '10:30',
    });
    await addInstruction(page, FASTING);
    await captureText(page, /^Overlaps another/, 'visit-overlap');
    await getButton(page, FASTING.text).click();
    await captureDialog(page, 'Edit instruction', 'visit-instruction');
    await getButton(page, /^Duration, /).click();
    await captureDialog(page, 'Duration', 'visit-duration');
    await enterStart(page, { date: '2025-11-02', time: '01:30' });
    await page.getByRole('radio', { name: 'The first 01:30' }).click();
    await captureText(
      page,
      'This time has already passed',
      'visit-repeated-time',
    );
  });

  test('a booked visit', async ({ factories }) => {
    const { coordinator, participant, visit } = seed;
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
    await captureText(page, 'Maria asked to move this visit', 'visit-edit');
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
    await captureText(page, 'See what changed', 'visit-outside-window');
    await pressSave(page);
    await captureDialog(page, 'What changed', 'visit-conflict');
    await setOffline(page, true);
    await captureText(page, 'reconnect to save', 'visit-offline');
  });
});
