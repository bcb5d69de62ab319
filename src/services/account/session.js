import { deleteMe } from '../../api/accountSecurity';
import { createHttpClient } from '../../api/client';
import { logError } from '../../utils/logError';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { createSerialQueue } from '../../utils/serialQueue';
import { createStore } from '../../utils/store';
import { deleteDiary } from '../diary/diary';
import { getLocaleStore } from '../locale';
import { setMe } from '../queries/me';
import { createQueryClient } from '../queries/queryClient';
import { closeAccount, openAccount, removeDeviceDatabase } from './account';
import {
  loadCredentials,
  removeCredentials,
  saveCredentials,
} from './credentials';
import * as authApi from '../../api/auth';

/**
 * State: `status` is 'restoring', 'signedOut', 'signedIn' or 'storageError';
 * `account` is the result of openAccount while signed in; `endReason` is why
 * the last session ended: 'signedOut', 'expired', 'deleted' or null.
 */
const createSessionStore = platform => {
  const store = createStore({
    status: 'restoring',
    account: null,
    endReason: null,
  });
  // Transitions are serialized, so a sign-in waits for the previous clean-up.
  const enqueue = createSerialQueue();
  const publicHttp = createHttpClient({ server: platform.server });
  const localeStore = getLocaleStore(platform);
  let pendingDeletion = null;

  const cleanUpAccount = async (account, reason) => {
    const { userId, role } = account;
    // The token goes first: if the process is killed, restore resumes the clean-up.
    await saveCredentials(platform, { userId, role, endReason: reason }).catch(
      error => logError('saveCredentials', error),
    );
    await closeAccount({ platform, account, reason });
    if (reason === 'deleted') {
      await deleteDiary({ platform, userId });
      await removeDeviceDatabase({ platform, userId });
    }
    // An expiry in a background task must still be explained at the next launch.
    await (reason === 'expired'
      ? saveCredentials(platform, { endReason: reason })
      : removeCredentials(platform));
  };

  const resumeCleanUp = async ({ endReason, ...credentials }) => {
    const account = await openAccount({ platform, credentials });
    account.isClosed = true;
    await cleanUpAccount(account, endReason);
  };

  const endSession = (account, reason) => {
    if (account.isClosed) {
      return Promise.resolve();
    }
    account.isClosed = true;
    store.setState({ status: 'signedOut', account: null, endReason: reason });
    return enqueue(() => cleanUpAccount(account, reason)).catch(error =>
      logError('endSession', error),
    );
  };

  // Deletion revokes the socket before its response arrives, which is no expiry.
  const expireSession = async account => {
    if (pendingDeletion) {
      await Promise.allSettled([pendingDeletion]);
    }
    await endSession(account, 'expired');
  };

  const activateAccount = async (credentials, user) => {
    const account = await openAccount({
      platform,
      credentials,
      onUnauthorized: expireSession,
    });
    if (user) {
      setMe(account, user);
    }
    store.setState({ status: 'signedIn', account, endReason: null });
  };

  // An unreadable keychain or database is not a sign-out: nothing is discarded.
  const enqueueStorageTask = task =>
    enqueue(task).catch(error => {
      logError('openAccount', error);
      store.setState({ status: 'storageError' });
    });

  /** Opens the stored session, if any. Safe to repeat; also waits for pending transitions. */
  const restore = () =>
    enqueueStorageTask(async () => {
      if (['signedIn', 'signedOut'].includes(store.getState().status)) {
        return;
      }
      await platform.files.prepareDirectories();
      await localeStore.restore();
      const credentials = await loadCredentials(platform);
      if (credentials?.accessToken) {
        await activateAccount(credentials);
        return;
      }
      const endReason = credentials?.endReason ?? null;
      store.setState({ status: 'signedOut', endReason });
      if (credentials?.userId) {
        await resumeCleanUp(credentials);
      }
    });

  /** Signs in with the response of any route that returns a token. */
  const startSession = ({ accessToken, user }) =>
    enqueueStorageTask(async () => {
      // A slow response to an abandoned form must not replace the open account.
      if (store.getState().account) {
        return;
      }
      const credentials = { accessToken, userId: user.id, role: user.role };
      await saveCredentials(platform, credentials);
      await activateAccount(credentials, user);
    });

  /** Signs out on this phone, also when the server cannot be told. */
  const signOut = () => {
    const { account } = store.getState();
    return Promise.all([
      endSession(account, 'signedOut'),
      // Without a response, the discarded token lapses at its idle timeout.
      authApi.signOut(account.http).catch(() => {}),
    ]);
  };

  /** Deletes the account on the server, then its data on this phone, diary included. */
  const deleteAccount = password => {
    const { account } = store.getState();
    pendingDeletion = deleteMe(account.http, password)
      .then(() => endSession(account, 'deleted'))
      .finally(() => {
        pendingDeletion = null;
      });
    return pendingDeletion;
  };

  /** Recovers from 'storageError' by discarding the device database. The diary stays. */
  const resetDeviceDatabase = async () => {
    await enqueueStorageTask(async () => {
      const credentials = await loadCredentials(platform);
      if (credentials?.userId) {
        await removeDeviceDatabase({ platform, userId: credentials.userId });
      }
    });
    await restore();
  };

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    /** The clients of the screens that need no account. */
    publicHttp,
    publicQueryClient: createQueryClient(),
    restore,
    startSession,
    signOut,
    deleteAccount,
    resetDeviceDatabase,
    signIn: async credentials =>
      startSession(await authApi.signIn(publicHttp, credentials)),
    register: async registration => {
      const { language } = localeStore.getState();
      await startSession(
        await authApi.register(publicHttp, { ...registration, language }),
      );
    },
  };
};

/** Returns the platform's session store, which screens and background tasks share. */
export const getSessionStore = memoizeByObject(createSessionStore);
