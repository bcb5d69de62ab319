import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import DocumentViewer from '../../components/documents/DocumentViewer';
import { useDocumentCache } from '../../hooks/documents/useDocumentCache';
import { logError } from '../../utils/logError';

/** Displays one version. A coordinator's phone keeps the file only while it is open. */
const DocumentPreviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const { document } = route.params;
  const { evict } = useDocumentCache();

  useEffect(
    () => () => {
      evict(() => true).catch(error => logError('evictPreview', error));
    },
    [evict],
  );

  const { title, version } = document;
  return (
    <DocumentViewer
      document={document}
      title={t('documents.admin.previewTitle', { title, version })}
    />
  );
};

export default DocumentPreviewScreen;
