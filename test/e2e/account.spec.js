const { randomUUID } = require('node:crypto');

const { test, expect, callPlatform, relaunchApp } = require('../support/e2e');
const {
  openSetting,
  readMailedCode,
  signIn,
} = require('../support/e2e/account');
const {
  clickButton,
  getButton,
  getText,
  openTab,
  submitForm,
} = require('../support/e2e/controls');

const NEW_PASSWORD = 'a brand new phrase';

const getPlanTab = page => page.getByRole('tab', { name: 'Plan' });

let participant;

test.beforeEach(async ({ factories }) => {
  ({ participant } = await factories.createStudyWithParticipant());
});

test('a mailed code resets the password and revokes other sessions', async ({
  factories,
  openPhone,
}) => {
  const page = await openPhone();
  await clickButton(page, 'Sign in');
  await clickButton(page, 'Forgot your password?');
  await submitForm(page, { Email: participant.email }, 'Send code');

  const code = await readMailedCode(factories, participant.email);
  await submitForm(
    page,
    { 'Reset code': code, 'New password': NEW_PASSWORD },
    'Save and sign in',
  );

  await expect(getPlanTab(page)).toBeVisible();
  await expect(participant.api.get('/me')).rejects.toThrow('401');
});

test('a changed password signs in after signing out', async ({ openPhone }) => {
  const page = await openPhone({ user: participant });
  await openSetting(page, 'Change password');
  await submitForm(
    page,
    { 'Current password': participant.password, 'New password': NEW_PASSWORD },
    'Save password',
  );
  await clickButton(page, 'Sign out');
  await clickButton(page, 'Yes, sign out');

  await signIn(page, { email: participant.email, password: NEW_PASSWORD });

  await expect(getPlanTab(page)).toBeVisible();
});

test('signing out of other devices returns the other phone to Welcome', async ({
  openPhone,
}) => {
  const otherPage = await openPhone({ user: participant });
  await expect(getPlanTab(otherPage)).toBeVisible();
  const page = await openPhone({ user: participant });

  await openSetting(page, 'Sign out of other devices');
  await clickButton(page, 'Sign them out');

  await expect(
    getText(otherPage, 'reminders on this phone have stopped'),
  ).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('deleting the account removes the sign-in and the diary, and keeps the enrolment', async ({
  openPhone,
}) => {
  const page = await openPhone({ user: participant });
  const hasDiaryFile = () =>
    callPlatform(page, 'sqlite.exists', `diary-${participant.id}.db`);
  await openTab(page, 'Diary');
  await expect.poll(hasDiaryFile).toBe(true);

  await openSetting(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await submitForm(
    page,
    { Password: participant.password },
    'Delete permanently',
  );

  await expect(getText(page, 'Your account has been deleted')).toBeVisible();
  await expect.poll(hasDiaryFile).toBe(false);
  await signIn(page, participant);
  await expect(page.getByRole('alert')).toContainText('not right');
  const { id, participantNumber } = participant.enrolment;
  expect(
    await participant.study.coordinator.api.get(`/enrolments/${id}`),
  ).toMatchObject({ participantNumber });
});

test('an invited colleague creates a coordinator account and sees the study', async ({
  factories,
  openPhone,
}) => {
  const { study } = participant;
  const email = `${randomUUID()}@example.org`;
  await study.coordinator.api.post(`/studies/${study.id}/invitations`, {
    id: randomUUID(),
    email,
  });
  const page = await openPhone();
  await clickButton(page, 'Create an account');
  await clickButton(page, /Do you work on a study/);

  await submitForm(
    page,
    {
      'Invitation code': await readMailedCode(factories, email),
      Email: email,
      'Your name': 'Ravi Shah',
      Password: NEW_PASSWORD,
    },
    'Join the team',
  );

  await expect(getText(page, study.name)).toBeVisible();
});

test('a Spanish phone opens in Spanish', async ({ openPhone }) => {
  const page = await openPhone({ locale: 'es-MX' });

  await expect(getButton(page, 'Iniciar sesión')).toBeVisible();
});

test('Spanish chosen in Settings survives a relaunch and reaches the server', async ({
  openPhone,
}) => {
  const page = await openPhone({ user: participant });
  await openSetting(page, /^Language/);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();

  await relaunchApp(page);

  await expect(page.getByRole('tab', { name: 'Diario' })).toBeVisible();
  await expect
    .poll(async () => (await participant.api.get('/me')).language)
    .toBe('es');
});
