const { randomUUID } = require('node:crypto');

const { test, expect, dropResponse } = require('../support/e2e');
const { expireEnrolmentCode, openSetting } = require('../support/e2e/account');
const {
  clickButton,
  getField,
  getText,
  submitForm,
} = require('../support/e2e/controls');

const EMPTY_PLAN_TEXT = 'No visits scheduled yet';

const enterCode = (page, code) =>
  submitForm(page, { 'Enrolment code': code }, 'Join study');

const listEnrolments = async user => (await user.api.get('/me')).enrolments;

let study;
let enrolment;

test.beforeEach(async ({ factories }) => {
  study = await factories.createStudy(await factories.createCoordinator());
  enrolment = await factories.createEnrolment(study);
});

test('acceptance 1: a new participant joins with a valid code and sees an empty Plan', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await clickButton(page, 'Create an account');
  await submitForm(
    page,
    {
      'Your name': 'Mira Okafor',
      Email: `${randomUUID()}@example.org`,
      Password: 'three plain words',
    },
    'Create account',
  );

  await enterCode(page, enrolment.code);

  await expect(getText(page, EMPTY_PLAN_TEXT)).toBeVisible();
  expect(
    await study.coordinator.api.get(`/enrolments/${enrolment.id}`),
  ).toMatchObject({
    status: 'active',
    displayName: 'Mira Okafor',
  });
});

test('acceptance 11: an expired code shows "Code expired" and links nothing', async ({
  factories,
  openPhone,
}) => {
  await expireEnrolmentCode(factories, enrolment);
  const participant = await factories.createParticipant();
  const page = await openPhone({ user: participant });

  await enterCode(page, enrolment.code);

  await expect(page.getByRole('alert')).toContainText('Code expired');
  expect(await listEnrolments(participant)).toEqual([]);
});

test('accepts a code pasted in lower case with spaces and a hyphen', async ({
  factories,
  openPhone,
}) => {
  const page = await openPhone({ user: await factories.createParticipant() });
  const code = enrolment.code.toLowerCase();

  await enterCode(page, ` ${code.slice(0, 4)}-${code.slice(4)} `);

  await expect(getText(page, EMPTY_PLAN_TEXT)).toBeVisible();
});

test('a retry after a lost response succeeds with one enrolment', async ({
  factories,
  openPhone,
}) => {
  const participant = await factories.createParticipant();
  // With no live updates and no profile refetch, only the retry can reveal the enrolment.
  const page = await openPhone({
    user: participant,
    beforeLaunch: newPage =>
      newPage.context().routeWebSocket(/events/, () => {}),
  });
  const restoreProfile = await dropResponse(page, 'GET /me');
  const restoreRedemption = await dropResponse(page, 'POST /enrolments/redeem');
  await enterCode(page, enrolment.code);
  await expect(page.getByRole('alert')).toContainText('could not reach');
  await expect(getField(page, 'Enrolment code')).toHaveValue(enrolment.code);

  await restoreRedemption();
  await clickButton(page, 'Join study');
  await expect(page.getByRole('tab', { name: 'Plan' })).toBeVisible();
  await restoreProfile();

  expect(await listEnrolments(participant)).toHaveLength(1);
});

test('an enrolled participant joins a second study from Settings', async ({
  factories,
  openPhone,
}) => {
  const { participant } = await factories.createStudyWithParticipant({
    name: 'Sleep Study',
  });
  const page = await openPhone({ user: participant });

  await openSetting(page, 'Join another study');
  await enterCode(page, enrolment.code);

  await expect(getText(page, EMPTY_PLAN_TEXT)).toBeVisible();
  expect(await listEnrolments(participant)).toHaveLength(2);
});
