import { useInfiniteQuery } from '@tanstack/react-query';

import {
  markAllNotificationsRead,
  markNotificationRead,
} from '../api/notifications';
import { useAccount } from '../contexts/AccountContext';
import { getNotificationsQuery } from '../services/queries/notifications';
import { getPageItems } from '../services/queries/pagination';
import { useAccountMutation } from './useAccountMutation';

const selectUnreadCount = data => data.pages[0].unreadCount;

/** Returns an infinite query whose data is the loaded notifications, newest first. */
export const useNotifications = ({ isUnreadOnly }) =>
  useInfiniteQuery({
    ...getNotificationsQuery(useAccount(), { isUnreadOnly }),
    select: getPageItems,
  });

export const useUnreadCount = () =>
  useInfiniteQuery({
    ...getNotificationsQuery(useAccount(), { isUnreadOnly: true }),
    select: selectUnreadCount,
  }).data ?? 0;

export const useMarkNotificationRead = () =>
  useAccountMutation({
    mutationFn: markNotificationRead,
    invalidates: ['notifications'],
  });

export const useMarkAllNotificationsRead = () =>
  useAccountMutation({
    mutationFn: markAllNotificationsRead,
    invalidates: ['notifications'],
  });
