const { randomUUID } = require('node:crypto');

const {
  test,
  expect,
  captureState,
  failRoute,
  holdRoute,
} = require('../support/e2e');
const { expireEnrolmentCode } = require('../support/e2e/account');
const {
  clickButton,
  getButton,
  getText,
  submitForm,
} = require('../support/e2e/controls');

test('Welcome and Sign in', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(getText(page, 'Your study, by your side.')).toBeVisible();
  await captureState(page, 'auth/welcome');

  await clickButton(page, 'Sign in');
  await expect(getText(page, 'Welcome back')).toBeVisible();
  await captureState(page, 'auth/sign-in');

  await submitForm(
    page,
    {
      Email: `${randomUUID().slice(0, 8)}@example.org`,
      Password: 'not the password',
    },
    'Sign in',
  );
  await expect(page.getByRole('alert')).toContainText('not right');
  await captureState(page, 'auth/sign-in-refused');

  await holdRoute(page, 'POST /auth/sign-in');
  await clickButton(page, 'Sign in');
  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await captureState(page, 'auth/sign-in-loading');
});

test('Forgot password', async ({ openPhone }) => {
  const page = await openPhone();
  await clickButton(page, 'Sign in');
  await clickButton(page, 'Forgot your password?');
  const email = `${randomUUID().slice(0, 8)}@example.org`;
  const restoreRoute = await failRoute(page, 'POST /auth/password-reset', {
    status: 503,
    code: 'mail_unavailable',
  });
  await submitForm(page, { Email: email }, 'Send code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'auth/forgot-password-unavailable');

  await restoreRoute();
  await clickButton(page, 'Send code');
  await expect(getText(page, 'Check your inbox')).toBeVisible();
  await captureState(page, 'auth/reset-password');
});

test('Create account and Accept invitation', async ({ openPhone }) => {
  const page = await openPhone();
  await clickButton(page, 'Create an account');
  await expect(getText(page, 'Create your account')).toBeVisible();
  await captureState(page, 'auth/create-account');

  await clickButton(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveCount(3);
  await captureState(page, 'auth/create-account-invalid');

  await clickButton(page, /Do you work on a study/);
  await expect(getText(page, 'Join a study team')).toBeVisible();
  await captureState(page, 'auth/accept-invitation');
});

test('Join Study, then an ended session', async ({ factories, openPhone }) => {
  const study = await factories.createStudy(
    await factories.createCoordinator(),
  );
  const enrolment = await factories.createEnrolment(study);
  await expireEnrolmentCode(factories, enrolment);
  const participant = await factories.createParticipant();
  const page = await openPhone({ user: participant });
  await expect(getText(page, 'Join your study')).toBeVisible();
  await captureState(page, 'auth/join');

  await submitForm(page, { 'Enrolment code': enrolment.code }, 'Join study');
  await expect(getText(page, 'Code expired')).toBeVisible();
  await captureState(page, 'auth/join-expired');

  await participant.api.post('/me/sessions/revoke-others');
  await expect(getText(page, 'You have been signed out')).toBeVisible();
  await captureState(page, 'auth/welcome-signed-out');
});
