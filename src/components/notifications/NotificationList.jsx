import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadCount,
} from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { useOwnVisits } from '../../hooks/visits/useOwnVisits';
import { createSectionRows, getRowType } from '../../utils/listSections';
import { EmptyState, SectionHeader } from '../common';
import QueryList from '../query/QueryList';
import NotificationCard from './NotificationCard';

const DayHeader = ({ title, isFirst }) => {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const hasUnread = useUnreadCount() > 0;
  const markAllRead = useMarkAllNotificationsRead();

  const handleMarkAllRead = () =>
    markAllRead.mutate(undefined, {
      onError: showError,
    });

  return (
    <SectionHeader
      title={title}
      actionLabel={
        isFirst && hasUnread ? t('notifications.markAllRead') : undefined
      }
      actionDisabled={isOffline || markAllRead.isPending}
      onAction={handleMarkAllRead}
    />
  );
};

const useOpenNotification = () => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const markRead = useMarkNotificationRead();

  return ({ id, readAt, visitId, documentId }) => {
    if (readAt === null && !isOffline) {
      markRead.mutate(id);
    }
    if (visitId) {
      navigation.navigate('VisitDetail', { visitId });
    } else if (documentId) {
      navigation.navigate('DocumentViewer', { documentId });
    }
  };
};

const NotificationList = ({ isUnreadOnly, header }) => {
  const { t } = useTranslation();
  const query = useNotifications({ isUnreadOnly });
  const { data: visits } = useOwnVisits();
  const { getDate } = useFormatters();
  const now = useNow();
  const openNotification = useOpenNotification();

  const notifications = query.data ?? [];
  const today = getDate(now);
  const isFromToday = ({ createdAt }) => getDate(createdAt) >= today;
  const rows = [
    ...createSectionRows(t('time.today'), notifications.filter(isFromToday)),
    ...createSectionRows(
      t('notifications.earlier'),
      notifications.filter(item => !isFromToday(item)),
    ),
  ];

  const renderRow = ({ item: row, index }) =>
    row.type === 'header' ? (
      <DayHeader title={row.title} isFirst={index === 0} />
    ) : (
      <NotificationCard
        notification={row.item}
        visit={visits?.find(visit => visit.id === row.item.visitId)}
        now={now}
        onPress={() => openNotification(row.item)}
      />
    );

  const emptyKey = isUnreadOnly ? 'emptyUnread' : 'empty';
  return (
    <QueryList
      query={query}
      items={rows}
      getItemType={getRowType}
      renderItem={renderRow}
      header={header}
      empty={
        <EmptyState
          icon="notifications-outline"
          badgeIcon={isUnreadOnly ? 'checkmark-outline' : 'time-outline'}
          title={t(`notifications.${emptyKey}Title`)}
          message={t(`notifications.${emptyKey}Message`)}
        />
      }
    />
  );
};

export default NotificationList;
