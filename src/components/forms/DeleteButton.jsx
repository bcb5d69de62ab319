import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { useIsOffline } from '../../hooks/useIsOffline';
import { HeaderButton } from '../common';

/** A header button that confirms with title and message, then awaits onDelete. */
const DeleteButton = ({ label, title, message, onDelete }) => {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();
  const isOffline = useIsOffline();

  const handlePress = () =>
    confirmDeletion(
      { title, message, confirmLabel: t('common.delete') },
      onDelete,
    );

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
