import { fetchDocuments } from '../../api/documents';

export const getOwnDocumentsQuery = ({ http }) => ({
  queryKey: ['documents', 'own'],
  queryFn: () => fetchDocuments(http),
  meta: { persist: true },
});
