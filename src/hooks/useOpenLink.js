import { useTranslation } from 'react-i18next';

import { useToast } from '../components/common';
import { usePlatform } from '../contexts/PlatformContext';

/** Returns functions that open another app, and show a toast if the phone has no handler. */
export const useOpenLink = () => {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const showToast = useToast();

  const showFailure = target => () =>
    showToast(t('contacts.openFailed', { target }), { tone: 'error' });

  return {
    callPhone: phone => links.openUrl(`tel:${phone}`).catch(showFailure(phone)),
    composeEmail: email =>
      links
        .openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)
        .catch(showFailure(email)),
    openMap: location => links.openMap(location).catch(showFailure(location)),
  };
};
