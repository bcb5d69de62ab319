import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useDocumentFile } from '../../hooks/documents/useDocumentFile';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme';
import {
  CATEGORY_APPEARANCES,
  describeDocument,
  isCopyCurrent,
} from '../../utils/documents';
import { EmptyState, ErrorState, Notice, Screen, Stack } from '../common';
import FileView from './FileView';
import TransferProgress from './TransferProgress';

const DownloadingState = ({ document, download, onCancel }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...CATEGORY_APPEARANCES[document.category]}
      title={t('documents.viewer.opening')}
      message={describeDocument(document)}
    >
      <Stack style={styles.progress}>
        <TransferProgress
          direction="download"
          transfer={{ progress: download.progress, cancel: onCancel }}
        />
      </Stack>
    </EmptyState>
  );
};

/** @param {boolean} props.isUnreadable The file is saved, but could not be rendered. */
const UnavailableState = ({ isUnreadable, onRetry }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline && !isUnreadable) {
    return (
      <EmptyState
        icon="document-text-outline"
        badgeIcon="cloud-offline-outline"
        title={t('documents.viewer.offlineTitle')}
        message={t('documents.viewer.offlineMessage')}
      />
    );
  }
  const problem = isUnreadable ? 'unreadable' : 'failed';
  return (
    <ErrorState
      title={t(`documents.viewer.${problem}Title`)}
      message={t(`documents.viewer.${problem}Message`)}
      onRetry={isOffline ? undefined : onRetry}
    />
  );
};

const OutdatedNotice = ({ onRetry }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cause = isOffline ? 'outdatedOffline' : 'outdatedOnline';
  return (
    <ScrollView style={styles.notice}>
      <Notice
        tone="warning"
        title={t('documents.viewer.outdatedTitle')}
        message={t(`documents.viewer.${cause}`)}
        actionLabel={isOffline ? undefined : t('common.retry')}
        onAction={() => onRetry()}
      />
    </ScrollView>
  );
};

/**
 * A screen that downloads document.version if needed, and displays it.
 *
 * @param {Function} [props.onOpen] Called with the copy once it is on screen.
 */
const DocumentViewer = ({ document, title = document.title, onOpen }) => {
  const navigation = useNavigation();
  const { copy, isLoading, download } = useDocumentFile(document);
  const [unreadableCopy, setUnreadableCopy] = useState(null);

  const cancelDownload = () => {
    download.cancel();
    navigation.goBack();
  };

  if (!copy || copy === unreadableCopy) {
    return (
      <Screen title={title}>
        {isLoading ? (
          <DownloadingState
            {...{ document, download }}
            onCancel={cancelDownload}
          />
        ) : (
          <UnavailableState
            isUnreadable={Boolean(copy)}
            onRetry={download.start}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={title} scroll={false}>
      {!isCopyCurrent(copy, document) && (
        <OutdatedNotice onRetry={download.start} />
      )}
      <FileView
        key={copy.fileName}
        copy={copy}
        title={title}
        onLoad={() => onOpen?.(copy)}
        onError={() => setUnreadableCopy(copy)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch' },
  // With large text the notice scrolls, which leaves room for the document.
  notice: {
    flexGrow: 0,
    maxHeight: '35%',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
});

export default DocumentViewer;
