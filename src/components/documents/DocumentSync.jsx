import { useDocumentSync } from '../../hooks/documents/useDocumentSync';

/** Observes the document list from launch, so that it and the saved files are ready offline. */
const DocumentSync = () => {
  useDocumentSync();
  return null;
};

export default DocumentSync;
