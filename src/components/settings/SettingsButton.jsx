import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../common';

const SettingsButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="settings-outline"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
};

export default SettingsButton;
