import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorState,
  Screen,
  useConfirm,
} from '../../components/common';
import { useSession } from '../../hooks/account/useSession';

const StorageErrorScreen = () => {
  const { t } = useTranslation();
  const { restore, resetDeviceDatabase } = useSession();
  const confirm = useConfirm();

  const handleReset = async () => {
    const isConfirmed = await confirm({
      title: t('session.resetTitle'),
      message: t('session.resetMessage'),
      confirmLabel: t('session.resetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await resetDeviceDatabase();
    }
  };

  return (
    <Screen hasBackButton={false}>
      <ErrorState
        title={t('session.storageErrorTitle')}
        message={t('session.storageErrorMessage')}
        onRetry={restore}
      />
      <Button variant="text" label={t('session.reset')} onPress={handleReset} />
    </Screen>
  );
};

export default StorageErrorScreen;
