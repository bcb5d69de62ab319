import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

const ErrorState = ({
  title,
  message,
  icon = 'alert-circle-outline',
  onRetry,
}) => {
  const { t } = useTranslation();
  const heading = title ?? t('common.loadFailed');
  useAnnouncement(heading);
  return (
    <EmptyState
      icon={icon}
      tone="error"
      title={heading}
      message={message}
      actionLabel={onRetry && t('common.retry')}
      onAction={onRetry}
    />
  );
};

export default ErrorState;
