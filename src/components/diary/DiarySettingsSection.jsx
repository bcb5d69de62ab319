import { useTranslation } from 'react-i18next';

import { useDiarySettings } from '../../hooks/diary/useDiarySettings';
import {
  CardGroup,
  ListRow,
  Notice,
  SectionHeader,
  SwitchRow,
} from '../common';
import PasswordDialog from './PasswordDialog';

const DiarySettingsSection = () => {
  const { t } = useTranslation();
  const { lock, enableResult, setLockEnabled, confirmDelete, passwordDialog } =
    useDiarySettings();

  return (
    <>
      <SectionHeader title={t('diary.title')} />
      <CardGroup>
        <SwitchRow
          icon="finger-print-outline"
          title={t('diary.settings.lock')}
          subtitle={t('diary.settings.lockHint')}
          value={lock.isEnabled}
          disabled={lock.status === 'loading'}
          onValueChange={setLockEnabled}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('diary.settings.delete')}
          subtitle={t('diary.settings.deleteHint')}
          label={t('diary.settings.delete')}
          onPress={confirmDelete}
        />
      </CardGroup>
      {['unavailable', 'failed'].includes(enableResult) && (
        <Notice
          tone="error"
          message={t(`diary.settings.lockErrors.${enableResult}`)}
        />
      )}
      {passwordDialog && <PasswordDialog {...passwordDialog} />}
    </>
  );
};

export default DiarySettingsSection;
