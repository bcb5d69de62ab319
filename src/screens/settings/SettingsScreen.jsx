import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import { OfflineBanner, Screen, Text } from '../../components/common';
import DiarySettingsSection from '../../components/diary/DiarySettingsSection';
import ReminderSettingsSection from '../../components/reminders/ReminderSettingsSection';
import AccountSection from '../../components/settings/AccountSection';
import AppSection from '../../components/settings/AppSection';
import ProfileCard from '../../components/settings/ProfileCard';
import StudiesSection from '../../components/settings/StudiesSection';
import { useActiveEnrolments, useMe } from '../../hooks/account/useMe';
import { useIsOffline } from '../../hooks/useIsOffline';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isParticipant = useMe().role === 'participant';
  const isEnrolled = useActiveEnrolments().length > 0;

  return (
    <Screen title={t('common.settings')}>
      {isOffline && <OfflineBanner detail={t('settings.offline')} />}
      <ProfileCard />
      {isEnrolled && <ReminderSettingsSection />}
      {isParticipant && <DiarySettingsSection />}
      <StudiesSection />
      <AppSection />
      <AccountSection />
      <Text variant="secondary" align="center">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
};

export default SettingsScreen;
