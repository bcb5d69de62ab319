import { useEffect } from 'react';

import { syncDocuments } from '../../services/documents/syncDocuments';
import { useMe } from '../account/useMe';
import { useSyncContext } from '../sync/useSyncContext';
import { useIsOffline } from '../useIsOffline';
import { useOwnVisits } from '../visits/useOwnVisits';
import { useOwnDocuments } from './useOwnDocuments';

/** Syncs on launch, after each fetch of the visits, and when the documents or connectivity change. */
export const useDocumentSync = () => {
  const context = useSyncContext();
  const me = useMe();
  const documents = useOwnDocuments().data;
  const visitsUpdatedAt = useOwnVisits().dataUpdatedAt;
  const isOffline = useIsOffline();

  useEffect(() => {
    syncDocuments(context);
  }, [context, me, documents, visitsUpdatedAt, isOffline]);
};
