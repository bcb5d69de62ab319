import { logError } from '../../utils/logError';
import { getSessionStore } from '../account/session';
import { syncDocuments } from '../documents/syncDocuments';
import { getLocaleStore } from '../locale';
import { getOwnDocumentsQuery } from '../queries/ownDocuments';
import { syncDevice } from './deviceSync';
import { refetchSyncInputs } from './syncInputs';

const runBackgroundSync = async platform => {
  const session = getSessionStore(platform);
  await session.restore();
  const { account } = session.getState();
  if (account?.role !== 'participant') {
    return;
  }
  getLocaleStore(platform).refresh();
  await refetchSyncInputs(account);
  await syncDevice({ platform, account });
  // Last, because a download can outlast the time that the system allows.
  if (!account.isClosed) {
    const query = { ...getOwnDocumentsQuery(account), staleTime: 0 };
    await account.queryClient.prefetchQuery(query);
    await syncDocuments({ platform, account });
  }
  // Waits for the clean-up that a 401 response has started.
  await session.restore();
};

/** Registers the periodic sync, which needs no mounted component. Never rejects. */
export const registerBackgroundSync = platform =>
  platform.backgroundFetch
    .registerTask(() => runBackgroundSync(platform))
    .catch(error => logError('registerBackgroundSync', error));
