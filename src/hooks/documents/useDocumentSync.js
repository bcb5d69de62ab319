import { useEffect } from 'react';

import { syncDocuments } from '../../services/documents/syncDocuments';
import { useIsOffline } from '../useIsOffline';
import { useMe } from '../useMe';
import { useOwnVisits } from '../useOwnVisits';
import { useSyncContext } from '../useSyncContext';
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
