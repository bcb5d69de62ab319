import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SkeletonList } from '../../components/common';
import DocumentViewer from '../../components/documents/DocumentViewer';
import QueryView from '../../components/query/QueryView';
import {
  useOwnDocuments,
  useRecordOpening,
} from '../../hooks/documents/useOwnDocuments';

const DocumentViewerScreen = ({ route }) => {
  const { t } = useTranslation();
  // A notification can name a document or version that is newer than the cached list.
  const query = useOwnDocuments({ refetchOnMount: 'always' });
  const recordOpening = useRecordOpening();
  const document = query.data?.find(({ id }) => id === route.params.documentId);

  if (document) {
    return (
      <DocumentViewer
        key={document.id}
        document={document}
        onOpen={recordOpening}
      />
    );
  }
  const cause = query.isError ? 'notListed' : 'unavailable';
  const renderAbsence = () =>
    query.isFetchedAfterMount ? (
      <EmptyState
        icon="document-text-outline"
        badgeIcon="help-outline"
        title={t(`documents.viewer.${cause}Title`)}
        message={t(`documents.viewer.${cause}Message`)}
      />
    ) : (
      <SkeletonList rowCount={1} />
    );
  return (
    <Screen title={t('documents.document')}>
      <QueryView query={query}>{renderAbsence}</QueryView>
    </Screen>
  );
};

export default DocumentViewerScreen;
