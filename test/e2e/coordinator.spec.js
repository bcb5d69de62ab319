const { test, expect, dropResponse, getInstant } = require('../support/e2e');
const {
  chooseMenuAction,
  clickButton,
  getButton,
  getField,
  getText,
  goBack,
  openTab,
  submitForm,
} = require('../support/e2e/controls');
const {
  createColleague,
  getStudyDate,
} = require('../support/e2e/coordinatorFactories');
const {
  addParticipant,
  bookVisit,
  cancelVisit,
  enterStart,
  fillNewVisit,
  moveVisit,
  openStudy,
  openVisit,
  pressSave,
  saveVisit,
} = require('../support/e2e/coordinatorPages');

const VISIT_TITLE = 'Week 4 check-up';

test("a coordinator sets up a study and books a visit that appears on the new participant's Plan", async ({
  factories,
  openPhone,
}) => {
  const page = await openPhone({
    user: await factories.createCoordinator(),
    timeZone: 'Asia/Tokyo',
  });
  await clickButton(page, 'New study');
  await clickButton(page, 'Time zone, Tokyo, Japan');
  await page.getByRole('searchbox').fill('new york');
  await page.getByRole('radio', { name: 'New York, United States' }).click();
  await submitForm(
    page,
    { 'Study name': 'HEART-2', 'Team phone': '(212) 555-0142' },
    'Create study',
  );
  const code = await addParticipant(page, { participantNumber: 'H2-021' });

  const participantPage = await openPhone({
    user: await factories.createParticipant(),
  });
  await submitForm(participantPage, { 'Enrolment code': code }, 'Join study');
  await expect(
    getText(participantPage, 'No visits scheduled yet'),
  ).toBeVisible();
  await expect(getText(page, 'Maria Lopez')).toBeVisible();

  await goBack(page);
  await openTab(page, 'Visits');
  await bookVisit(page, {
    participantName: 'Maria Lopez',
    title: 'Blood tests',
    date: getStudyDate(3),
    time: '09:00',
    instructions: [{ text: 'Fast', remindOffsetMin: 480 }],
  });

  await expect(getButton(participantPage, /Blood tests.*09:00/)).toBeVisible();
});

test.describe('in a study with a participant', () => {
  let coordinator;
  let study;
  let participant;
  let page;

  test.beforeEach(async ({ factories, openPhone }) => {
    ({ coordinator, study, participant } =
      await factories.createStudyWithParticipant());
    page = await openPhone({ user: coordinator });
    await openStudy(page);
  });

  const listVisits = async () =>
    (await coordinator.api.get(`/visits?studyId=${study.id}`)).items;

  test("a move changes the participant's Plan without a refresh", async ({
    factories,
    openPhone,
  }) => {
    await factories.createVisit(participant);
    const participantPage = await openPhone({ user: participant });
    await expect(
      getButton(participantPage, /Week 4 check-up.*09:00/),
    ).toBeVisible();

    await moveVisit(page, VISIT_TITLE, { time: '10:00' });

    await expect(
      getButton(participantPage, /Week 4 check-up.*10:00/),
    ).toBeVisible();
    await expect(getText(participantPage, /^Rescheduled$/)).toBeVisible();
  });

  test("a cancellation reaches the participant's Plan", async ({
    factories,
    openPhone,
  }) => {
    await factories.createVisit(participant);
    const participantPage = await openPhone({ user: participant });

    await cancelVisit(page, VISIT_TITLE);

    await expect(getText(participantPage, /^Cancelled$/)).toBeVisible();
  });

  test('a visit entered in error leaves the Plan', async ({
    factories,
    openPhone,
  }) => {
    await factories.createVisit(participant);
    const participantPage = await openPhone({ user: participant });
    await expect(getText(participantPage, VISIT_TITLE)).toBeVisible();

    await openVisit(page, VISIT_TITLE);
    await chooseMenuAction(page, 'Entered in error');
    await submitForm(page, { Reason: 'Meant for P-002' }, 'Remove visit');

    await expect(getText(page, 'No visits coming up')).toBeVisible();
    await expect(
      getText(participantPage, 'No visits scheduled yet'),
    ).toBeVisible();
  });

  test("two coordinators edit one visit and neither's change is lost", async ({
    factories,
    openPhone,
  }) => {
    await factories.createVisit(participant);
    const colleaguePage = await openPhone({
      user: await createColleague(factories, study),
    });
    await openStudy(colleaguePage);
    await openVisit(page, VISIT_TITLE);
    await getField(page, 'Location').fill('Room 9');
    await moveVisit(colleaguePage, VISIT_TITLE, { time: '11:00' });

    await pressSave(page);
    await expect(getText(page, /^Now: .*11:00$/)).toBeVisible();
    await clickButton(page, 'Keep my edits');
    await saveVisit(page);

    const [visit] = await listVisits();
    expect(visit.location).toBe('Room 9');
    expect(Date.parse(visit.startsAt)).toBe(Date.parse(getInstant(2, '11:00')));
  });

  test('a booking whose response is lost is retried without a duplicate', async () => {
    await clickButton(page, 'New visit');
    await fillNewVisit(page, {
      participantName: 'Maria Lopez',
      date: getStudyDate(3),
      time: '09:00',
    });
    const restoreResponses = await dropResponse(page, 'POST /visits');
    await pressSave(page);
    await expect(getText(page, /^We could not reach/)).toBeVisible();
    await restoreResponses();

    await saveVisit(page);

    expect(await listVisits()).toHaveLength(1);
  });

  test('a move outside the protocol window is saved with its reason', async ({
    factories,
  }) => {
    const { id } = await factories.createVisit(participant);
    await factories.executeSql(
      'update visits set window_start = current_date, window_end = current_date + 4 where id = :id',
      { id },
    );
    await openVisit(page, VISIT_TITLE);
    await enterStart(page, { date: getStudyDate(9) });
    await getField(page, 'Reason for this date').fill('Travelling');

    await saveVisit(page);

    const { items } = await coordinator.api.get(
      `/audit-events?studyId=${study.id}&visitId=${id}`,
    );
    expect(items[0].reason).toBe('Travelling');
  });

  test("a withdrawal ends the participation on the participant's phone", async ({
    openPhone,
  }) => {
    const participantPage = await openPhone({ user: participant });
    await openTab(page, 'Participants');
    await clickButton(page, /^Maria Lopez, P-001/);

    await chooseMenuAction(page, 'Withdraw from study');
    await submitForm(page, { Reason: 'Moved abroad' }, 'Withdraw');

    await expect(
      getText(participantPage, 'Your study participation has ended'),
    ).toBeVisible();
  });

  test('the code is texted to a number typed in national format', async ({
    factories,
  }) => {
    const code = await addParticipant(page, {
      participantNumber: 'P-002',
      phone: '(212) 555-0188',
      sendSms: true,
    });

    await expect(getText(page, 'This code was sent by text.')).toBeVisible();
    const messages = await factories.listSentMessages();
    expect(
      messages.filter(message => message.body?.includes(code)),
    ).toMatchObject([{ channel: 'sms', phone: '+12125550188' }]);
  });

  test('scrolling the participant list loads the next page', async ({
    factories,
  }) => {
    for (let index = 0; index < 54; index += 1) {
      await factories.createEnrolment(study);
    }
    await openTab(page, 'Participants');
    await getButton(page, /^Maria Lopez, P-001/).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      expect(await getButton(page, /^P-055, /).count()).toBe(1);
    }).toPass();
  });
});
