export const hasSameText = (first, second) =>
  first.title === second.title && first.body === second.body;

/** Returns the notifications that `expected` lacks or has with a different text. */
export const findOutdatedNotifications = (notifications, expected) =>
  notifications.filter(
    notification =>
      !expected.some(
        candidate =>
          candidate.id === notification.id &&
          hasSameText(candidate, notification),
      ),
  );
