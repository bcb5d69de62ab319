import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../hooks/useLocale';
import { CardGroup, ListRow, SectionHeader } from '../common';
import LanguageDialog, { getLanguageName } from './LanguageDialog';

const AppSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useLocale();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <SectionHeader title={t('settings.app')} />
      <CardGroup>
        <ListRow
          icon="language-outline"
          tone="info"
          title={t('settings.language.title')}
          subtitle={getLanguageName(t, language)}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="info"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="ribbon-outline"
          tone="info"
          title={t('settings.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </CardGroup>
      <LanguageDialog
        visible={isChoosingLanguage}
        onDismiss={() => setIsChoosingLanguage(false)}
      />
    </>
  );
};

export default AppSection;
