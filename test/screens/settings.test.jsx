import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi';
import { getSessionStore } from '../../src/services/account/session';
import { getDiary, getDiaryDatabaseName } from '../../src/services/diary/diary';
import { pressButton, submitForm } from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';

let api;
let user;
let platform;

const openSettings = async () => {
  ({ platform } = await renderApp({ api, user }));
  await pressButton('Settings');
};

const deleteAccount = async password => {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await submitForm({ Password: password }, 'Delete permanently');
};

beforeEach(() => {
  api = createFakeApi();
});

describe('participant', () => {
  const hasDiaryFile = () =>
    platform.sqlite.exists(getDiaryDatabaseName(user.id));

  beforeEach(async () => {
    user = api.addUser();
    api.addEnrolment({ participantId: user.id });
    await openSettings();
    await getDiary({ platform, userId: user.id }).read(() => {});
  });

  test('saves a new name', async () => {
    await pressButton(/Change name/);

    await submitForm({ 'Your name': 'Maria López' }, 'Save');

    expect(await screen.findByText('Maria López')).toBeOnTheScreen();
  });

  test('switches to Spanish', async () => {
    await pressButton(/^Language/);

    await userEvent.press(
      await screen.findByRole('radio', { name: 'Español' }),
    );

    expect(
      await screen.findByRole('heading', { name: 'Ajustes' }),
    ).toBeOnTheScreen();
  });

  test('warns that reminders stop before signing out', async () => {
    await pressButton('Sign out');

    expect(
      await screen.findByText(/Your reminders will stop/),
    ).toBeOnTheScreen();
  });

  test('signing out keeps the diary', async () => {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await hasDiaryFile()).toBe(true);
  });

  test('disables account changes offline', async () => {
    platform.network.setConnected(false);

    await screen.findByText(/some settings need a connection/);
    expect(
      screen.getByRole('button', { name: 'Change password' }),
    ).toBeDisabled();
  });

  test('shows a wrong current password inline', async () => {
    await pressButton('Change password');

    await submitForm(
      {
        'Current password': 'not the password',
        'New password': 'a brand new phrase',
      },
      'Save password',
    );

    expect(
      await screen.findByText('That password is not right.'),
    ).toBeOnTheScreen();
  });

  test('asks before leaving a half-filled password form', async () => {
    await pressButton('Change password');
    await submitForm({ 'Current password': 'unfinished' }, 'Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Current password')).toHaveDisplayValue(
      'unfinished',
    );
  });

  test('deleting the account erases the diary', async () => {
    await deleteAccount(user.password);

    await screen.findByText('Your account has been deleted');
    await waitFor(async () => expect(await hasDiaryFile()).toBe(false));
  });

  test('a revocation that precedes the deletion response is not reported as an expiry', async () => {
    const releaseRequest = api.hold('POST /me/delete');
    await deleteAccount(user.password);
    await waitFor(() => expect(api.requests.at(-1).url).toBe('/me/delete'));

    getSessionStore(platform).getState().account.expire();
    releaseRequest();

    expect(
      await screen.findByText('Your account has been deleted'),
    ).toBeOnTheScreen();
  });

  test('a refused deletion keeps the diary', async () => {
    await deleteAccount('not the password');

    await screen.findByText('That password is not right.');
    expect(await hasDiaryFile()).toBe(true);
  });

  test('shows the text of a licence', async () => {
    await pressButton('Licences');

    await pressButton(/^Manrope/);

    expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});

describe('coordinator', () => {
  beforeEach(async () => {
    user = api.addUser({ role: 'coordinator' });
    api.addStudy({ coordinatorIds: [user.id] });
    await openSettings();
  });

  test('accepts an invitation to another study', async () => {
    const study = api.addStudy({ name: 'Sleep Study', coordinatorIds: [] });
    const { code } = api.addInvitation({
      studyId: study.id,
      email: user.email,
    });
    await pressButton('Accept an invitation');

    await submitForm({ 'Invitation code': code }, 'Join the team');

    expect(
      await screen.findByRole('button', { name: /Sleep Study/ }),
    ).toBeOnTheScreen();
  });

  test('cannot delete the account while the only coordinator of a study', async () => {
    await deleteAccount(user.password);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Invite a colleague first/,
    );
  });
});
