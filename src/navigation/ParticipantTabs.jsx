import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { renderTabBar } from '../components/common';
import { useOwnFaqs } from '../hooks/studies/useFaqs';
import { useNotifications, useUnreadCount } from '../hooks/useNotifications';
import DiaryScreen from '../screens/participant/DiaryScreen';
import DocumentsScreen from '../screens/participant/DocumentsScreen';
import FaqsScreen from '../screens/participant/FaqsScreen';
import NotificationsScreen from '../screens/participant/NotificationsScreen';
import PlanScreen from '../screens/participant/PlanScreen';

const Tab = createBottomTabNavigator();

const ParticipantTabs = () => {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  // Observed here so that a tab that was never opened is still cached for offline use.
  useNotifications({ isUnreadOnly: false });
  useOwnFaqs();

  const getOptions = (titleKey, tabBarIconName) => ({
    title: t(`session.tabs.${titleKey}`),
    tabBarIconName,
  });

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Plan"
        component={PlanScreen}
        options={getOptions('plan', 'calendar')}
      />
      <Tab.Screen
        name="Documents"
        component={DocumentsScreen}
        options={getOptions('documents', 'document-text')}
      />
      <Tab.Screen
        name="DiaryTab"
        component={DiaryScreen}
        options={getOptions('diary', 'book')}
      />
      <Tab.Screen
        name="Faqs"
        component={FaqsScreen}
        options={getOptions('faqs', 'help-circle')}
      />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{
          ...getOptions('notifications', 'notifications'),
          tabBarBadge: unreadCount || undefined,
        }}
      />
    </Tab.Navigator>
  );
};

export default ParticipantTabs;
