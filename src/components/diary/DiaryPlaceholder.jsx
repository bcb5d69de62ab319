import { useTranslation } from 'react-i18next';

import { ErrorState, SkeletonList } from '../common';

/** The skeleton or error of a diary query that has no data. */
const DiaryPlaceholder = ({ query }) => {
  const { t } = useTranslation();
  if (!query.isError) {
    return <SkeletonList />;
  }
  const isKeyMissing = query.error.name === 'MissingKeyError';
  return (
    <ErrorState
      title={t('diary.error.title')}
      message={t(`diary.error.${isKeyMissing ? 'missingKey' : 'message'}`)}
      onRetry={() => query.refetch()}
    />
  );
};

export default DiaryPlaceholder;
