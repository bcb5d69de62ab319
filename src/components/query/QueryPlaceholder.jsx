import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessages';
import { ErrorState, SkeletonList } from '../common';

/** The skeleton or error of a query that has no data. Other props go to SkeletonList. */
const QueryPlaceholder = ({ query, ...skeletonProps }) => {
  const { t } = useTranslation();
  if (!query.isError) {
    return <SkeletonList {...skeletonProps} />;
  }
  return (
    <ErrorState
      title={t('session.loadErrorTitle')}
      message={getErrorMessage(query.error)}
      onRetry={() => query.refetch()}
    />
  );
};

export default QueryPlaceholder;
