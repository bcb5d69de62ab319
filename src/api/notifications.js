/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPage']>} */
export const fetchNotifications = async (http, { isUnreadOnly, cursor }) => {
  const params = { unread: isUnreadOnly || undefined, cursor };
  return (await http.get('/notifications', { params })).data;
};

export const markNotificationRead = (http, notificationId) =>
  http.post(`/notifications/${notificationId}/read`);

export const markAllNotificationsRead = http =>
  http.post('/notifications/read-all');
