import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { renderTabBar } from '../components/common';
import DocumentsAdminScreen from '../screens/coordinator/DocumentsAdminScreen';
import FaqAdminScreen from '../screens/coordinator/FaqAdminScreen';
import ParticipantsScreen from '../screens/coordinator/ParticipantsScreen';
import StudyVisitsScreen from '../screens/coordinator/StudyVisitsScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    name: 'StudyVisits',
    component: StudyVisitsScreen,
    titleKey: 'visits',
    icon: 'calendar',
  },
  {
    name: 'Participants',
    component: ParticipantsScreen,
    titleKey: 'participants',
    icon: 'people',
  },
  {
    name: 'DocumentsAdmin',
    component: DocumentsAdminScreen,
    titleKey: 'documents',
    icon: 'document-text',
  },
  {
    name: 'FaqAdmin',
    component: FaqAdminScreen,
    titleKey: 'faqs',
    icon: 'help-circle',
  },
];

const StudyTabs = ({ route }) => {
  const { t } = useTranslation();
  const { studyId } = route.params;
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          initialParams={{ studyId }}
          options={{
            title: t(`session.tabs.${titleKey}`),
            tabBarIconName: icon,
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default StudyTabs;
