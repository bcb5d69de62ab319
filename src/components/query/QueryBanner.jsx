import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { hasUsableData } from '../../utils/queryState';
import { Notice, OfflineBanner } from '../common';

/** Says how old the data of query is when the phone is offline or a refetch has failed. */
const QueryBanner = ({ query }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { formatRecentInstant } = useFormatters();
  const now = useNow();

  if (!hasUsableData(query)) {
    return isOffline && <OfflineBanner />;
  }
  const time = formatRecentInstant(query.dataUpdatedAt, now);
  if (isOffline) {
    return <OfflineBanner detail={t('session.lastUpdated', { time })} />;
  }
  return (
    query.isError && (
      <Notice
        tone="warning"
        title={t('session.refreshFailed')}
        message={t('session.refreshFailedDetail', { time })}
        actionLabel={t('common.retry')}
        onAction={() => query.refetch()}
      />
    )
  );
};

export default QueryBanner;
