import { createHttpClient } from '../../api/client';
import { DEVICE_MIGRATIONS } from '../../database/deviceMigrations';
import {
  openEncryptedDatabase,
  removeEncryptedDatabase,
} from '../../database/encryptedDatabase';
import { loadPreferences } from '../../database/preferences';
import { deleteCachedQueries } from '../../database/queryCache';
import { logError } from '../../utils/logError';
import { createStore } from '../../utils/store';
import { closeDiary } from '../diary/diary';
import { clearDocuments } from '../documents/documentCache';
import {
  createQueryClient,
  persistQueries,
  restoreQueries,
} from '../queries/queryClient';
import { stopDeviceSync } from '../sync/deviceSync';

const getDatabaseName = userId => `device-${userId}.db`;

export const removeDeviceDatabase = ({ platform, userId }) =>
  removeEncryptedDatabase({ platform, name: getDatabaseName(userId) });

/**
 * Opens everything that belongs to one signed-in account. It makes no request.
 *
 * @param {{accessToken: string, userId: string, role: string}} options.credentials
 * @param {Function} options.onUnauthorized Called with the account when the server refuses its token.
 */
export const openAccount = async ({
  platform,
  credentials,
  onUnauthorized,
}) => {
  const database = await openEncryptedDatabase({
    platform,
    name: getDatabaseName(credentials.userId),
    migrations: DEVICE_MIGRATIONS,
  });
  const queryClient = createQueryClient();
  await restoreQueries(queryClient, database);
  const connectivity = createStore({ isConnected: true, isReachable: true });
  const expire = () => onUnauthorized(account);

  const account = {
    ...credentials,
    database,
    queryClient,
    connectivity,
    expire,
    /** True from the start of a sign-out; work in flight must then write nothing. */
    isClosed: false,
    preferences: await loadPreferences(database),
    stopPersisting: persistQueries(queryClient, database),
    http: createHttpClient({
      server: platform.server,
      accessToken: credentials.accessToken,
      onUnauthorized: expire,
      onReachabilityChange: isReachable =>
        connectivity.setState({ isReachable }),
    }),
  };
  return account;
};

/**
 * Removes the account's study data from the phone and closes its databases.
 * The diary and preferences stay. A failed step does not skip the later ones.
 *
 * @param {'signedOut'|'expired'|'deleted'} options.reason
 */
export const closeAccount = async ({ platform, account, reason }) => {
  account.stopPersisting();
  const steps = {
    cancelQueries: () => account.queryClient.cancelQueries(),
    stopDeviceSync: () => stopDeviceSync({ platform, account, reason }),
    clearDocuments: () => clearDocuments({ platform, account }),
    closeDiary: () => closeDiary({ platform, userId: account.userId }),
    deleteCachedQueries: () => deleteCachedQueries(account.database),
    closeDatabase: () => account.database.close(),
  };
  for (const [name, runStep] of Object.entries(steps)) {
    try {
      await runStep();
    } catch (error) {
      logError(name, error);
    }
  }
  account.queryClient.clear();
};
