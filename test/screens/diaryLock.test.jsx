import { screen, waitFor } from '@testing-library/react-native';

import { getDiaryDatabaseName } from '../../src/services/diary/diary';
import { fillField, pressButton, pressControl } from '../support/app/controls';
import {
  launchWithDiary,
  openDiaryTab,
  renderDiary,
} from '../support/app/diary';
import { createEntry } from '../support/data/diaryEntries';

const LOCKED_TITLE = 'Your diary is locked';
const LOCKED_DIARY = { entries: [createEntry()], isLockEnabled: true };

/** Returns the app on Plan, locked, with every later prompt cancelled. */
const launchLocked = async () => {
  const app = await launchWithDiary(LOCKED_DIARY);
  app.platform.biometrics.setOutcome('cancel');
  await app.reopen();
  return app;
};

const enterPassword = async password => {
  await fillField('Password', password);
  await pressButton('Continue');
};

const confirmDeleteDiary = async () => {
  await pressButton('Settings');
  await pressButton('Delete diary');
  await pressButton('Delete all entries');
};

const getLockSwitch = () => screen.getByRole('switch', { name: 'Diary lock' });

test('prompts only once a diary screen is opened', async () => {
  const { platform } = await launchLocked();
  const promptCount = platform.biometrics.getPromptCount();

  await openDiaryTab();

  await screen.findByText(LOCKED_TITLE);
  await waitFor(() =>
    expect(platform.biometrics.getPromptCount()).toBe(promptCount + 1),
  );
});

test.each([
  ['Entry Editor', /^Headache/, 'Save'],
  ['Share View', 'Share', 'Export PDF'],
])('covers the %s after the background', async (_, openName, actionName) => {
  const { platform, reopen } = await renderDiary(LOCKED_DIARY);
  await pressButton(openName);
  await screen.findByRole('button', { name: actionName });
  platform.biometrics.setOutcome('cancel');

  await reopen();

  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(/Headache/, { hidden: true })).toBeNull();
  expect(screen.queryByRole('button', { name: actionName })).toBeNull();
});

test('keeps the text being typed across a lock', async () => {
  const { platform, reopen, readEntries } = await renderDiary(LOCKED_DIARY);
  await pressButton(/^Headache/);
  await fillField('What did you notice?', 'Migraine');
  platform.biometrics.setOutcome('cancel');
  await reopen();
  platform.biometrics.setOutcome('success');

  await pressButton('Unlock');
  await pressButton('Save');

  await screen.findByText('Entry saved');
  expect(await readEntries()).toMatchObject([{ title: 'Migraine' }]);
});

describe('with every fingerprint and the passcode removed', () => {
  const openPasswordDialog = async () => {
    const app = await launchLocked();
    app.platform.biometrics.setEnrolled(false);
    await openDiaryTab();
    await pressButton('Use account password');
    return app;
  };

  test('the account password opens the intact diary', async () => {
    const { user } = await openPasswordDialog();

    await enterPassword(user.password);

    expect(await screen.findByText('Headache')).toBeOnTheScreen();
  });

  test('a wrong password keeps the diary hidden', async () => {
    await openPasswordDialog();

    await enterPassword('not the password');

    expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
    expect(screen.queryByText('Headache')).toBeNull();
  });

  test('the password dialog asks for a connection when offline', async () => {
    const { platform, user } = await openPasswordDialog();
    platform.network.setConnected(false);

    await enterPassword(user.password);

    expect(
      await screen.findByText(/Connect to the internet/),
    ).toBeOnTheScreen();
  });

  test('the account password turns the lock off', async () => {
    const { platform, user } = await launchLocked();
    platform.biometrics.setEnrolled(false);
    await pressButton('Settings');

    await pressControl('switch', 'Diary lock');
    await enterPassword(user.password);

    await screen.findByText('Diary lock is off');
    expect(getLockSwitch()).not.toBeChecked();
  });
});

describe('Settings', () => {
  const waitForCancelledPrompt = async (platform, runSteps) => {
    const promptCount = platform.biometrics.getPromptCount();
    await runSteps();
    await waitFor(() =>
      expect(platform.biometrics.getPromptCount()).toBe(promptCount + 1),
    );
  };

  test('explains that the lock needs a fingerprint, face or passcode', async () => {
    const { platform } = await launchWithDiary();
    platform.biometrics.setEnrolled(false);
    await pressButton('Settings');

    await pressControl('switch', 'Diary lock');

    expect(await screen.findByText(/^Set up a fingerprint/)).toBeOnTheScreen();
    expect(getLockSwitch()).not.toBeChecked();
  });

  test('leaves the lock on when the prompt is cancelled', async () => {
    const { platform } = await launchLocked();
    await pressButton('Settings');

    await waitForCancelledPrompt(platform, () =>
      pressControl('switch', 'Diary lock'),
    );

    expect(getLockSwitch()).toBeChecked();
  });

  test('keeps the diary when the prompt for Delete diary is cancelled', async () => {
    const { platform, user } = await launchLocked();

    await waitForCancelledPrompt(platform, confirmDeleteDiary);

    expect(await platform.sqlite.exists(getDiaryDatabaseName(user.id))).toBe(
      true,
    );
  });

  test('Delete diary removes the file and its key', async () => {
    const { platform, user } = await launchWithDiary(LOCKED_DIARY);
    const name = getDiaryDatabaseName(user.id);

    await confirmDeleteDiary();

    await screen.findByText('Diary deleted');
    expect(await platform.sqlite.exists(name)).toBe(false);
    expect(
      await platform.secureStorage.getItem(`databaseKey:${name}`),
    ).toBeNull();
  });

  test('Delete diary empties the list that is already open', async () => {
    await renderDiary(LOCKED_DIARY);
    await screen.findByText('Headache');

    await confirmDeleteDiary();
    await screen.findByText('Diary deleted');
    await pressButton('Back');

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });
});
