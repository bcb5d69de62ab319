import { useTranslation } from 'react-i18next';

import Notice from './Notice';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

const OfflineBanner = ({ detail }) => {
  const { t } = useTranslation();
  useAnnouncement(t('common.offline'));
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={
        <>
          <Text variant="label" color="warning">
            {t('common.offline')}
          </Text>
          {detail ? ` · ${detail}` : null}
        </>
      }
    />
  );
};

export default OfflineBanner;
