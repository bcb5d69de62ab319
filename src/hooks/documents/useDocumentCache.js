import { useEffect } from 'react';

import { getDocumentCache } from '../../services/documents/documentCache';
import { logError } from '../../utils/logError';
import { useSyncContext } from '../sync/useSyncContext';
import { useStoreState } from '../useStoreState';

export const useDocumentCache = () => getDocumentCache(useSyncContext());

/** Returns the saved copies by document id, or null until they have been read. */
export const useDocumentCopies = () => {
  const { copyStore } = useDocumentCache();
  useEffect(() => {
    copyStore.load().catch(error => logError('loadDocumentCopies', error));
  }, [copyStore]);
  return useStoreState(copyStore).copies;
};

/** Returns the state and controls of one document's download. */
export const useDocumentDownload = document => {
  const { downloadStore } = useDocumentCache();
  const { progress, hasFailed = false } =
    useStoreState(downloadStore)[document.id] ?? {};
  return {
    progress,
    hasFailed,
    isActive: progress !== undefined,
    start: () => downloadStore.start(document),
    cancel: () => downloadStore.cancel(document.id),
  };
};
