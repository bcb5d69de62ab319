import { isCopyCurrent } from '../../utils/documents';
import { omitWithdrawn } from '../../utils/enrolments';
import { logError } from '../../utils/logError';
import { isVisitUpcoming } from '../../utils/visits/visits';
import { getOwnDocumentsQuery } from '../queries/ownDocuments';
import { readSyncInputs } from '../sync/syncInputs';
import { getDocumentCache } from './documentCache';
import { sendPendingOpenings } from './openings';

const downloadNextDirections = async (context, { documents, visits }) => {
  const { copyStore, downloadStore } = getDocumentCache(context);
  const visit = visits.find(item => isVisitUpcoming(item, Date.now()));
  const document = documents.find(({ id }) => id === visit?.directionsDocId);
  const { copies } = copyStore.getState();
  if (document && !isCopyCurrent(copies[document.id], document)) {
    await downloadStore.start(document);
  }
};

const runDocumentSync = async context => {
  const { account } = context;
  const { me, visits = [] } = readSyncInputs(account);
  const { queryKey } = getOwnDocumentsQuery(account);
  const documents =
    me && omitWithdrawn(account.queryClient.getQueryData(queryKey), me);
  // A list that was never fetched is not an empty list.
  if (!documents) {
    return;
  }
  await getDocumentCache(context).evict(
    documentId => !documents.some(({ id }) => id === documentId),
  );
  const { isConnected, isReachable } = account.connectivity.getState();
  if (isConnected && isReachable && !account.isClosed) {
    await Promise.all([
      sendPendingOpenings(account),
      downloadNextDirections(context, { documents, visits }),
    ]);
  }
};

/**
 * Removes the copies that the cached list no longer has, reports openings and
 * downloads the directions of the next visit. Never rejects.
 *
 * @param {{platform: Object, account: Object}} context
 */
export const syncDocuments = context =>
  runDocumentSync(context).catch(error => logError('syncDocuments', error));
