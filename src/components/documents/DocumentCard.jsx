import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDocumentDownload } from '../../hooks/documents/useDocumentCache';
import { useIsOffline } from '../../hooks/useIsOffline';
import { radii, spacing, useTheme } from '../../theme';
import {
  CATEGORY_APPEARANCES,
  describeDocument,
  isCopyCurrent,
} from '../../utils/documents';
import {
  IconText,
  ListCard,
  Text,
  TextAction,
  useAnnouncement,
} from '../common';
import TransferProgress from './TransferProgress';

const STATUS_ICONS = {
  saved: { trailingIcon: 'checkmark-circle', trailingIconColor: 'primary' },
  outdated: {
    trailingIcon: 'arrow-down-circle-outline',
    trailingIconColor: 'warning',
  },
  notSaved: { trailingIcon: 'cloud-download-outline' },
};

const getCopyStatus = (copy, document) => {
  if (!copy) {
    return 'notSaved';
  }
  return isCopyCurrent(copy, document) ? 'saved' : 'outdated';
};

const DownloadFailure = ({ title, onRetry }) => {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isOffline = useIsOffline();
  const message = t('documents.downloadFailed');
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={[styles.failure, { backgroundColor: tones.error.background }]}>
      <Text variant="secondary" color="error" style={styles.failureMessage}>
        {message}
      </Text>
      <TextAction
        label={t('common.retry')}
        color="error"
        disabled={isOffline}
        onPress={() => onRetry()}
      />
    </View>
  );
};

/** @param {string} [props.studyName] Given when the participant is in several studies. */
const DocumentCard = ({ document, copy, studyName, onPress }) => {
  const { t } = useTranslation();
  const download = useDocumentDownload(document);
  const { title } = document;
  const status = getCopyStatus(copy, document);
  const subtitle = describeDocument(document);
  const personalNote = document.enrolmentId && t('documents.onlyForYou');
  const label = [title, subtitle, studyName, personalNote]
    .concat(t(`documents.status.${status}`))
    .filter(Boolean)
    .join(', ');

  const footer = download.isActive ? (
    <TransferProgress direction="download" transfer={download} isInline />
  ) : (
    download.hasFailed && (
      <DownloadFailure title={title} onRetry={download.start} />
    )
  );

  return (
    <ListCard
      {...CATEGORY_APPEARANCES[document.category]}
      {...STATUS_ICONS[status]}
      {...{ title, subtitle, label, footer, onPress }}
    >
      {studyName && <Text variant="secondary">{studyName}</Text>}
      {personalNote && (
        <IconText icon="person-outline">{personalNote}</IconText>
      )}
      {status === 'outdated' && (
        <Text variant="chip" color="warning">
          {t('documents.status.outdated')}
        </Text>
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  failureMessage: { flexShrink: 1, paddingVertical: spacing.sm },
});

export default DocumentCard;
