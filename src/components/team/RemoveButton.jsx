import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { useIsOffline } from '../../hooks/useIsOffline';
import { IconButton, useToast } from '../common';

/** Confirms with message, then awaits onRemove. */
const RemoveButton = ({ name, message, onRemove }) => {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();
  const showToast = useToast();
  const isOffline = useIsOffline();

  const removeAndReport = async () => {
    await onRemove();
    showToast(t('team.removed', { name }));
  };

  const handlePress = () =>
    confirmDeletion(
      {
        title: t('team.removeTitle', { name }),
        message,
        confirmLabel: t('common.remove'),
      },
      removeAndReport,
    );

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
