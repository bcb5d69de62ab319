import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { recordOpening } from '../../services/documents/openings';
import { syncDocuments } from '../../services/documents/syncDocuments';
import { getOwnDocumentsQuery } from '../../services/queries/ownDocuments';
import { sortDocuments } from '../../utils/documents';
import { omitWithdrawn } from '../../utils/enrolments';
import { useIsOffline } from '../useIsOffline';
import { useMe } from '../useMe';
import { useOwnVisits } from '../useOwnVisits';
import { useSyncContext } from '../useSyncContext';

/** Returns the query of the participant's documents. `options` go to useQuery. */
export const useOwnDocuments = options => {
  const me = useMe();
  return useQuery({
    ...getOwnDocumentsQuery(useAccount()),
    ...options,
    select: documents => sortDocuments(omitWithdrawn(documents, me)),
  });
};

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

/** Returns a function that takes the displayed copy. */
export const useRecordOpening = () => {
  const account = useAccount();
  return copy => recordOpening(account, copy);
};
