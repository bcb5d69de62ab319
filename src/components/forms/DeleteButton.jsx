import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { HeaderButton, useConfirm } from '../common';

/** A header button that confirms with title and message, then awaits onDelete. */
const DeleteButton = ({ label, title, message, onDelete }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const isOffline = useIsOffline();

  const handlePress = async () => {
    const confirmLabel = t('common.delete');
    if (await confirm({ title, message, confirmLabel, isDestructive: true })) {
      await onDelete().catch(showError);
    }
  };

  return (
    <HeaderButton
      icon="trash-outline"
      label={label}
      disabled={isOffline}
      onPress={handlePress}
    />
  );
};

export default DeleteButton;
