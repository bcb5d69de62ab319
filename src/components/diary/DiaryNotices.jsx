import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsDiaryReadOnly } from '../../hooks/diary/useDiary';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePreference } from '../../hooks/usePreference';
import { logError } from '../../utils/logError';
import { Notice, OfflineBanner } from '../common';

const BackupNotice = () => {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = usePreference(
    'isDiaryBackupNoticeDismissed',
    false,
  );
  const dismissNotice = () =>
    setIsDismissed(true).catch(error => logError('dismissBackupNotice', error));

  return (
    !isDismissed && (
      <Notice
        icon="phone-portrait-outline"
        title={t('diary.list.backupTitle')}
        message={t('diary.list.backupMessage')}
        actionLabel={t('diary.list.backupAction')}
        onAction={dismissNotice}
      />
    )
  );
};

const DiaryNotices = ({ latestDraft }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isReadOnly = useIsDiaryReadOnly();

  return (
    <>
      {isOffline && <OfflineBanner detail={t('diary.offline')} />}
      {isReadOnly && (
        <Notice tone="neutral" message={t('diary.list.readOnly')} />
      )}
      {latestDraft && !isReadOnly && (
        <Notice
          tone="accent"
          icon="create-outline"
          title={t('diary.list.draftTitle')}
          actionLabel={t('diary.list.draftAction')}
          onAction={() =>
            navigation.navigate('DiaryEntry', { entryId: latestDraft.entryId })
          }
        />
      )}
      <BackupNotice />
    </>
  );
};

export default DiaryNotices;
