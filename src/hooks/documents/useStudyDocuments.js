import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  fetchDocument,
  fetchDocumentAudience,
  fetchDocumentVersions,
  fetchDocuments,
  removeDocument,
  updateDocument,
} from '../../api/documents';
import { useAccount } from '../../contexts/AccountContext';
import { getInitialRowOptions } from '../../services/queries/listCache';
import {
  CURSOR_PAGINATION,
  getPageItems,
} from '../../services/queries/pagination';
import { useAccountMutation } from '../useAccountMutation';

export const DOCUMENT_RESOURCES = ['documents', 'auditEvents'];

export const useStudyDocuments = studyId => {
  const { http } = useAccount();
  return useQuery({
    queryKey: ['documents', 'list', studyId],
    queryFn: () => fetchDocuments(http, studyId),
  });
};

export const useStudyDocument = documentId => {
  const { http, queryClient } = useAccount();
  return useQuery({
    ...getInitialRowOptions(queryClient, 'documents', documentId),
    queryKey: ['documents', 'detail', documentId],
    queryFn: () => fetchDocument(http, documentId),
  });
};

export const useDocumentVersions = documentId => {
  const { http } = useAccount();
  return useQuery({
    queryKey: ['documents', 'versions', documentId],
    queryFn: () => fetchDocumentVersions(http, documentId),
  });
};

/** Returns an infinite query whose data is the loaded participants, by number. */
export const useDocumentAudience = documentId => {
  const { http } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['documents', 'audience', documentId],
    queryFn: ({ pageParam }) =>
      fetchDocumentAudience(http, { documentId, cursor: pageParam }),
    select: getPageItems,
  });
};

export const useUpdateDocument = () =>
  useAccountMutation({
    mutationFn: updateDocument,
    invalidates: DOCUMENT_RESOURCES,
  });

export const useRemoveDocument = () =>
  useAccountMutation({
    mutationFn: removeDocument,
    invalidates: [...DOCUMENT_RESOURCES, 'visits', 'visitTemplates'],
  });
