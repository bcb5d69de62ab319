import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import FactSection from '../../components/settings/FactSection';
import { useMe } from '../../hooks/account/useMe';

const TONE_BY_SECTION = {
  phone: 'primary',
  server: 'info',
  optional: 'accent',
};

const SECTIONS_BY_ROLE = {
  participant: {
    phone: { diary: 'book-outline', offlineCopies: 'cloud-offline-outline' },
    server: { account: 'person-outline', studyRecords: 'folder-open-outline' },
    optional: {
      notifications: 'notifications-outline',
      calendar: 'calendar-outline',
      exports: 'share-outline',
    },
  },
  coordinator: {
    phone: { session: 'key-outline' },
    server: {
      account: 'person-outline',
      history: 'time-outline',
      participantData: 'people-outline',
    },
  },
};

const PrivacyScreen = () => {
  const { t } = useTranslation();
  const { role } = useMe();
  return (
    <Screen title={t('settings.privacy.title')}>
      {Object.entries(SECTIONS_BY_ROLE[role]).map(([section, iconByFact]) => (
        <FactSection
          key={section}
          title={t(`settings.privacy.${section}`)}
          tone={TONE_BY_SECTION[section]}
          iconByFact={iconByFact}
        />
      ))}
    </Screen>
  );
};

export default PrivacyScreen;
