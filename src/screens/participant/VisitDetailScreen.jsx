import { useTranslation } from 'react-i18next';

import AddToCalendarButton from '../../components/calendar/AddToCalendarButton';
import { EmptyState, Screen, SkeletonList } from '../../components/common';
import OpenDirectionsButton from '../../components/documents/OpenDirectionsButton';
import QueryView from '../../components/query/QueryView';
import VisitDetails from '../../components/visits/VisitDetails';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useOwnVisits } from '../../hooks/visits/useOwnVisits';
import { isVisitUpcoming } from '../../utils/visits/visits';

const VisitDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const visitsQuery = useOwnVisits();
  const refreshProps = usePullToRefresh(visitsQuery.refetch);
  const now = useNow();
  const visit = visitsQuery.data?.find(({ id }) => id === route.params.visitId);

  const renderContent = () => {
    if (visit) {
      return <VisitDetails key={visit.id} visit={visit} now={now} />;
    }
    // A notification can open a visit that is newer than the cached list.
    if (visitsQuery.isFetching && !visitsQuery.isFetchedAfterMount) {
      return <SkeletonList />;
    }
    return (
      <EmptyState
        icon="calendar-outline"
        badgeIcon="help-outline"
        title={t('visits.unavailableTitle')}
        message={t('visits.unavailableMessage')}
      />
    );
  };

  const footer = visit && isVisitUpcoming(visit, now) && (
    <>
      <AddToCalendarButton visit={visit} />
      {visit.directionsDocId && <OpenDirectionsButton visit={visit} />}
    </>
  );

  return (
    <Screen title={t('visits.title')} footer={footer} {...refreshProps}>
      <QueryView query={visitsQuery}>{renderContent}</QueryView>
    </Screen>
  );
};

export default VisitDetailScreen;
