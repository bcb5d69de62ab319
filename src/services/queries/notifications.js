import { fetchNotifications } from '../../api/notifications';
import { CURSOR_PAGINATION } from './pagination';

/** An infinite query whose pages are {items, nextCursor, unreadCount}. */
export const getNotificationsQuery = ({ http }, { isUnreadOnly }) => ({
  ...CURSOR_PAGINATION,
  queryKey: ['notifications', isUnreadOnly ? 'unread' : 'all'],
  queryFn: ({ pageParam }) =>
    fetchNotifications(http, { isUnreadOnly, cursor: pageParam }),
  meta: { persist: true },
});
