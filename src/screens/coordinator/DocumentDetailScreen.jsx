import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardGroup,
  ListRow,
  Screen,
  SectionHeader,
  Text,
} from '../../components/common';
import DocumentMenu from '../../components/documents/DocumentMenu';
import VersionList from '../../components/documents/VersionList';
import QueryView from '../../components/query/QueryView';
import { useStudyDocument } from '../../hooks/documents/useStudyDocuments';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import {
  CATEGORY_APPEARANCES,
  describeAudience,
  describeDocument,
  describeOpenings,
} from '../../utils/documents';
import { hasUsableData } from '../../utils/queryState';

const DocumentDetails = ({ document }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const previewVersion = version =>
    navigation.navigate('DocumentPreview', {
      document: { ...document, ...version },
    });

  return (
    <>
      <Text variant="headline" role="heading" aria-level={2}>
        {document.title}
      </Text>
      <CardGroup>
        <ListRow
          {...CATEGORY_APPEARANCES[document.category]}
          title={t('documents.admin.preview')}
          subtitle={describeDocument(document)}
          onPress={() => previewVersion(document)}
        />
        <ListRow
          icon={document.enrolmentId ? 'person-outline' : 'people-outline'}
          tone="info"
          title={describeAudience(document)}
          subtitle={t('documents.admin.audience')}
        />
        <ListRow
          icon="eye-outline"
          tone="accent"
          title={describeOpenings(document)}
          subtitle={t('documents.admin.currentVersion')}
          onPress={() =>
            navigation.navigate('DocumentAudience', { documentId: document.id })
          }
        />
      </CardGroup>
      <SectionHeader title={t('documents.admin.versions')} />
      <VersionList documentId={document.id} onPreview={previewVersion} />
    </>
  );
};

const DocumentDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useStudyDocument(route.params.documentId);
  const refreshProps = usePullToRefresh(query.refetch);
  const isOffline = useIsOffline();
  const document = hasUsableData(query) && query.data;

  return (
    <Screen
      title={t('documents.document')}
      actions={document && <DocumentMenu document={document} />}
      footer={
        document && (
          <Button
            icon="cloud-upload-outline"
            label={t('documents.admin.uploadVersion')}
            disabled={isOffline}
            onPress={() => navigation.navigate('DocumentVersion', { document })}
          />
        )
      }
      {...refreshProps}
    >
      <QueryView query={query}>
        {data => <DocumentDetails document={data} />}
      </QueryView>
    </Screen>
  );
};

export default DocumentDetailScreen;
