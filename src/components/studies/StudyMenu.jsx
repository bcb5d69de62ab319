import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../common';

const MENU_ITEMS = [
  { routeName: 'StudyEditor', labelKey: 'edit', icon: 'create-outline' },
  { routeName: 'ProtocolSchedule', labelKey: 'protocol', icon: 'list-outline' },
  { routeName: 'Team', labelKey: 'team', icon: 'people-outline' },
  { routeName: 'History', labelKey: 'auditTrail', icon: 'time-outline' },
];

const StudyMenu = ({ study }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionMenu
      title={study.name}
      actions={MENU_ITEMS.map(({ routeName, labelKey, icon }) => ({
        icon,
        label: t(`coordinator.study.${labelKey}`),
        onPress: () => navigation.navigate(routeName, { studyId: study.id }),
      }))}
    />
  );
};

export default StudyMenu;
