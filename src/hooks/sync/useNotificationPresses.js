import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useActiveEnrolments } from '../account/useMe';
import { useMarkNotificationRead } from '../useNotifications';

const getRoute = ({ visitId, documentId }) => {
  if (visitId) {
    return ['VisitDetail', { visitId }];
  }
  return documentId
    ? ['DocumentViewer', { documentId }]
    : ['ParticipantTabs', { screen: 'Notifications' }, { pop: true }];
};

/** Opens what a pressed system notification refers to, also after a cold start. */
export const useNotificationPresses = () => {
  const { notifications } = usePlatform();
  const { userId } = useAccount();
  const navigation = useNavigation();
  const isEnrolled = useActiveEnrolments().length > 0;
  const { mutate: markRead } = useMarkNotificationRead();

  useEffect(
    () =>
      notifications.subscribeToPresses(data => {
        if (data.type === 'sessionExpired') {
          return;
        }
        if (data.userId !== userId) {
          navigation.navigate('OtherAccountNotification');
        } else if (isEnrolled) {
          navigation.navigate(...getRoute(data));
          if (data.notificationId) {
            markRead(data.notificationId);
          }
        }
      }),
    [notifications, userId, navigation, isEnrolled, markRead],
  );
};
