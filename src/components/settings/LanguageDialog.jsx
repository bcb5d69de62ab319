import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocale } from '../../hooks/useLocale';
import { SUPPORTED_LANGUAGES } from '../../i18n';
import { CardGroup, Dialog, RadioRow } from '../common';

/** Each language is named in itself, so that its speakers can find it. */
export const getLanguageName = (t, language) =>
  t('settings.language.ownName', { lng: language });

const LanguageDialog = ({ visible, onDismiss }) => {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { selectedLanguage, selectLanguage } = useLocale();

  const applyLanguage = language => {
    onDismiss();
    selectLanguage(language).catch(showError);
  };

  return (
    <Dialog
      visible={visible}
      title={t('settings.language.title')}
      onDismiss={onDismiss}
    >
      <CardGroup role="radiogroup" aria-label={t('settings.language.title')}>
        {[null, ...SUPPORTED_LANGUAGES].map(language => (
          <RadioRow
            key={language ?? 'system'}
            title={
              language
                ? getLanguageName(t, language)
                : t('settings.language.system')
            }
            isSelected={language === selectedLanguage}
            onPress={() => applyLanguage(language)}
          />
        ))}
      </CardGroup>
    </Dialog>
  );
};

export default LanguageDialog;
