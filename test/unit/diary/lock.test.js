import { createMemoryStorage } from '../../../dev/standIns/storage';
import { getDiary } from '../../../src/services/diary/diary';
import {
  USER_ID,
  openDiary,
  readAllEntries,
} from '../../support/app/diaryStorage';

const openLockedDiary = async () => {
  const storage = createMemoryStorage();
  await (await openDiary({ storage })).diary.lock.enable();
  const { platform, diary } = await openDiary({ storage });
  await expect(readAllEntries(diary)).rejects.toThrow('locked');
  return { platform, lock: diary.lock };
};

test('counts an unreadable lock setting as on', async () => {
  const { platform } = await openDiary();
  platform.secureStorage.setReadFailure(true);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const diary = getDiary({ platform, userId: `${USER_ID}-unopened` });

  await expect(readAllEntries(diary)).rejects.toThrow('locked');
});

test.each([
  ['background', 'locked'],
  ['inactive', 'unlocked'],
])('after app state %s the diary is %s', async (appState, expected) => {
  const { platform, lock } = await openLockedDiary();
  await lock.requestUnlock();

  platform.appState.setAppState(appState);

  expect(lock.getState().status).toBe(expected);
});

test('does not prompt again when the prompt itself backgrounds the app', async () => {
  const { platform, lock } = await openLockedDiary();
  platform.biometrics.authenticate = async () => {
    platform.appState.setAppState('background');
    platform.appState.setAppState('active');
    return false;
  };

  await lock.requestUnlock();

  expect(lock.getState()).toMatchObject({
    status: 'locked',
    isPromptDue: false,
  });
});

test('stays locked when the password is accepted after the user has left', async () => {
  const { platform, lock } = await openLockedDiary();
  platform.appState.setAppState('background');

  lock.unlockAfterPassword();

  expect(lock.getState().status).toBe('locked');
});

test('cannot be turned off while locked', async () => {
  const { lock } = await openLockedDiary();

  await expect(lock.disable()).rejects.toThrow('locked');

  expect(lock.getState().isEnabled).toBe(true);
});

test.each(['cancel', 'lockout'])(
  'is not turned on when the first prompt ends in %s',
  async outcome => {
    const { platform, diary } = await openDiary();
    platform.biometrics.setOutcome(outcome);

    await diary.lock.enable();

    expect(diary.lock.getState().isEnabled).toBe(false);
  },
);
