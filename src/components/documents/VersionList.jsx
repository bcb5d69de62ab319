import { useTranslation } from 'react-i18next';

import { useDocumentVersions } from '../../hooks/documents/useStudyDocuments';
import { useFormatters } from '../../hooks/useFormatters';
import { formatFileSize } from '../../utils/documents';
import { hasUsableData } from '../../utils/queryState';
import { CardGroup, ListRow, StatusChip, Text } from '../common';
import QueryPlaceholder from '../query/QueryPlaceholder';

const VersionList = ({ documentId, onPreview }) => {
  const { t } = useTranslation();
  const { formatDateAndTime } = useFormatters();
  const query = useDocumentVersions(documentId);

  if (!hasUsableData(query)) {
    return <QueryPlaceholder query={query} rowCount={1} />;
  }
  return (
    <CardGroup>
      {query.data.map((item, index) => (
        <ListRow
          key={item.version}
          title={t('documents.admin.version', { version: item.version })}
          subtitle={formatDateAndTime(item.uploadedAt, 'mediumWithYear')}
          trailing={
            index === 0 && (
              <StatusChip tone="primary" label={t('documents.admin.current')} />
            )
          }
          hasChevron
          onPress={() => onPreview(item)}
        >
          <Text variant="secondary">{item.uploaderName}</Text>
          <Text variant="secondary">
            {item.fileName} · {formatFileSize(item.sizeBytes)}
          </Text>
        </ListRow>
      ))}
    </CardGroup>
  );
};

export default VersionList;
