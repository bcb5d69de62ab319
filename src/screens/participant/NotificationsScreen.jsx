import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl } from '../../components/common';
import NotificationList from '../../components/notifications/NotificationList';
import SettingsButton from '../../components/settings/SettingsButton';
import { useStudyLabel } from '../../hooks/studies/useStudyLabel';
import { useUnreadCount } from '../../hooks/useNotifications';

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const count = useUnreadCount();
  const studyLabel = useStudyLabel();

  const options = [
    { value: 'all', label: t('common.all') },
    {
      value: 'unread',
      label:
        count > 0
          ? t('notifications.unreadWithCount', { count })
          : t('notifications.unread'),
    },
  ];

  return (
    <Screen
      variant="large"
      title={t('notifications.title')}
      eyebrow={
        count > 0 ? t('notifications.unreadCount', { count }) : studyLabel
      }
      actions={<SettingsButton />}
      scroll={false}
    >
      <NotificationList
        isUnreadOnly={filter === 'unread'}
        header={
          <SegmentedControl
            options={options}
            value={filter}
            onChange={setFilter}
          />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
