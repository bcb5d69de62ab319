import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Fab,
  IconText,
  ListCard,
  Screen,
  SearchField,
} from '../../components/common';
import QueryList from '../../components/query/QueryList';
import { useStudyDocuments } from '../../hooks/documents/useStudyDocuments';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  CATEGORY_APPEARANCES,
  describeAudience,
  describeDocument,
  describeOpenings,
  searchDocuments,
} from '../../utils/documents';

const StudyDocumentCard = ({ document, onPress }) => {
  const subtitle = describeDocument(document);
  const audience = describeAudience(document);
  const openings = describeOpenings(document);
  return (
    <ListCard
      {...CATEGORY_APPEARANCES[document.category]}
      title={document.title}
      subtitle={subtitle}
      label={[document.title, subtitle, audience, openings].join(', ')}
      onPress={onPress}
    >
      <IconText
        icon={document.enrolmentId ? 'person-outline' : 'people-outline'}
      >
        {audience}
      </IconText>
      <IconText icon="eye-outline">{openings}</IconText>
    </ListCard>
  );
};

const EmptyList = ({ isFiltered, onUpload }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return isFiltered ? (
    <EmptyState
      icon="search-outline"
      title={t('documents.admin.noMatchTitle')}
      message={t('documents.admin.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      badgeIcon="add-outline"
      title={t('documents.emptyTitle')}
      message={t('documents.admin.emptyMessage')}
      actionLabel={t('documents.admin.uploadFirst')}
      actionDisabled={isOffline}
      onAction={onUpload}
    />
  );
};

const DocumentsAdminScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { studyId } = route.params;
  const query = useStudyDocuments(studyId);
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const hasDocuments = query.data?.length > 0;
  const matches = useMemo(
    () => searchDocuments(query.data ?? [], searchText),
    [query.data, searchText],
  );

  const openUpload = () => navigation.navigate('DocumentUpload', { studyId });

  const renderDocument = ({ item }) => (
    <StudyDocumentCard
      document={item}
      onPress={() =>
        navigation.navigate('DocumentDetail', { documentId: item.id })
      }
    />
  );

  return (
    <Screen
      title={t('documents.title')}
      scroll={false}
      fab={
        <Fab
          label={t('documents.admin.upload')}
          disabled={isOffline}
          onPress={openUpload}
        />
      }
    >
      <QueryList
        query={query}
        hasFab
        renderItem={renderDocument}
        items={matches}
        header={
          hasDocuments && (
            <SearchField
              label={t('documents.admin.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )
        }
        empty={<EmptyList isFiltered={hasDocuments} onUpload={openUpload} />}
      />
    </Screen>
  );
};

export default DocumentsAdminScreen;
