import { i18n } from '../../i18n';
import { logError } from '../../utils/logError';
import { createStore } from '../../utils/store';

const getFlagKey = userId => `diaryLock:${userId}`;

export const removeLockFlag = ({ platform, userId }) =>
  platform.secureStorage.removeItem(getFlagKey(userId));

/** Fails closed: a flag that cannot be read counts as set. */
const readLockFlag = async ({ platform, userId }) => {
  try {
    return (await platform.secureStorage.getItem(getFlagKey(userId))) !== null;
  } catch (error) {
    logError('readLockFlag', error);
    return true;
  }
};

/** Resolves to 'success', 'cancelled' or 'failed'. */
const showSystemPrompt = async biometrics => {
  try {
    const isAuthenticated = await biometrics.authenticate({
      message: i18n.t('diary.lock.prompt'),
      cancelLabel: i18n.t('common.cancel'),
      passcodeLabel: i18n.t('diary.lock.usePasscode'),
    });
    return isAuthenticated ? 'success' : 'cancelled';
  } catch {
    return 'failed';
  }
};

/**
 * State: `status` is 'loading', 'locked' or 'unlocked'. `isPromptDue` is true
 * from the moment the diary locks until its first prompt. `hasPromptFailed`
 * means that the system could not authenticate, so the password is offered.
 */
export const createDiaryLock = ({ platform, userId }) => {
  const { appState, biometrics, secureStorage } = platform;
  const store = createStore({
    status: 'loading',
    isEnabled: false,
    isPromptDue: false,
    hasPromptFailed: false,
  });
  let isPrompting = false;

  const lock = () =>
    store.setState({ status: 'locked', isEnabled: true, isPromptDue: true });

  const unlock = () =>
    store.setState({
      status: 'unlocked',
      isPromptDue: false,
      hasPromptFailed: false,
    });

  const loaded = readLockFlag({ platform, userId }).then(isEnabled =>
    isEnabled ? lock() : unlock(),
  );

  // Android's passcode prompt is another activity, which backgrounds the app.
  const dispose = appState.subscribe(state => {
    if (state === 'background' && store.getState().isEnabled && !isPrompting) {
      lock();
    }
  });

  const authenticate = async () => {
    if (isPrompting) {
      return 'cancelled';
    }
    isPrompting = true;
    const result = await showSystemPrompt(biometrics);
    isPrompting = false;
    return result;
  };

  const assertUnlocked = async () => {
    await loaded;
    if (store.getState().status !== 'unlocked') {
      throw new Error('The diary is locked');
    }
  };

  /** Prompts if the diary is locked. Resolves to 'success', 'cancelled' or 'failed'. */
  const requestUnlock = async () => {
    await loaded;
    if (store.getState().status === 'unlocked') {
      return 'success';
    }
    store.setState({ isPromptDue: false });
    const result = await authenticate();
    if (result === 'success') {
      unlock();
    } else if (result === 'failed') {
      store.setState({ hasPromptFailed: true });
    }
    return result;
  };

  /** Unlocks once the server has accepted the password, unless the user has left. */
  const unlockAfterPassword = () => {
    if (appState.getState() !== 'background') {
      unlock();
    }
  };

  /** Resolves to 'unavailable', or to the result of the prompt that must succeed first. */
  const enable = async () => {
    if (!(await biometrics.isAvailable())) {
      return 'unavailable';
    }
    const result = await authenticate();
    if (result === 'success') {
      await secureStorage.setItem(getFlagKey(userId), 'enabled');
      store.setState({ isEnabled: true });
    }
    return result;
  };

  const disable = async () => {
    await assertUnlocked();
    await removeLockFlag({ platform, userId });
    store.setState({ isEnabled: false });
  };

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    assertUnlocked,
    requestUnlock,
    unlockAfterPassword,
    enable,
    disable,
    dispose,
  };
};
