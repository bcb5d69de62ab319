import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';

const OtherAccountNotificationScreen = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('reminders.otherAccount.screenTitle')}>
      <EmptyState
        icon="notifications-outline"
        badgeIcon="person-outline"
        title={t('reminders.otherAccount.title')}
        message={t('reminders.otherAccount.message')}
        actionLabel={t('common.continue')}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
};

export default OtherAccountNotificationScreen;
