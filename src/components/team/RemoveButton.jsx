import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { IconButton, useConfirm, useToast } from '../common';

/** Confirms with message, then awaits onRemove. */
const RemoveButton = ({ name, message, onRemove }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOffline = useIsOffline();

  const handlePress = async () => {
    const isConfirmed = await confirm({
      title: t('team.removeTitle', { name }),
      message,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onRemove().then(
        () => showToast(t('team.removed', { name })),
        showError,
      );
    }
  };

  return (
    <IconButton
      icon="person-remove-outline"
      color="error"
      label={t('team.remove', { name })}
      disabled={isOffline}
      onPress={handlePress}
    />
  );
};

export default RemoveButton;
