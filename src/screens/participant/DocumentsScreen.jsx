import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';
import DocumentCard from '../../components/documents/DocumentCard';
import SaveAllButton from '../../components/documents/SaveAllButton';
import QueryList from '../../components/query/QueryList';
import SettingsButton from '../../components/settings/SettingsButton';
import { useActiveEnrolments } from '../../hooks/account/useMe';
import { useDocumentCopies } from '../../hooks/documents/useDocumentCache';
import { useOwnDocuments } from '../../hooks/documents/useOwnDocuments';
import { useStudyLabel } from '../../hooks/studies/useStudyLabel';
import { isCopyCurrent } from '../../utils/documents';

const DocumentsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useOwnDocuments();
  const copies = useDocumentCopies();
  const enrolments = useActiveEnrolments();
  const studyLabel = useStudyLabel();

  const documents = query.data ?? [];
  const totalCount = documents.length;
  const savedCount = documents.filter(document =>
    isCopyCurrent(copies?.[document.id], document),
  ).length;

  const getStudyName = ({ studyId }) =>
    enrolments.length > 1 &&
    enrolments.find(enrolment => enrolment.studyId === studyId)?.study.name;

  const renderDocument = ({ item }) => (
    <DocumentCard
      document={item}
      copy={copies?.[item.id]}
      studyName={getStudyName(item)}
      onPress={() =>
        navigation.navigate('DocumentViewer', { documentId: item.id })
      }
    />
  );

  return (
    <Screen
      variant="large"
      scroll={false}
      title={t('documents.title')}
      eyebrow={
        totalCount > 0
          ? t('documents.savedCount', { savedCount, totalCount })
          : studyLabel
      }
      actions={<SettingsButton />}
    >
      <QueryList
        query={query}
        renderItem={renderDocument}
        header={
          savedCount < totalCount && <SaveAllButton documents={documents} />
        }
        empty={
          <EmptyState
            icon="document-text-outline"
            badgeIcon="time-outline"
            title={t('documents.emptyTitle')}
            message={t('documents.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default DocumentsScreen;
