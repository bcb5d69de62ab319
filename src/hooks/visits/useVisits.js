import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  fetchVisit,
  fetchVisits,
  updateVisit,
  voidVisit,
} from '../../api/visits';
import { useAccount } from '../../contexts/AccountContext';
import { getInitialRowOptions } from '../../services/queries/listCache';
import {
  CURSOR_PAGINATION,
  getPageItems,
} from '../../services/queries/pagination';
import { bookVisit, saveVisitChanges } from '../../services/visitSaving';
import { MINUTE_MS, toIsoString } from '../../utils/timeZones';
import { MAX_DURATION_MIN } from '../../utils/visits/visitContent';
import { getVisitEnd } from '../../utils/visits/visits';
import { useAccountMutation } from '../useAccountMutation';

export const VISIT_RESOURCES = [
  'visits',
  'enrolments',
  'studies',
  'actionItems',
  'auditEvents',
];

/**
 * Returns an infinite query whose data is the loaded visits of a study.
 *
 * @param filters `{studyId, enrolmentId, from, to, order}`, as in GET /visits.
 */
export const useVisits = (filters, queryOptions) => {
  const { http } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...queryOptions,
    queryKey: ['visits', 'list', filters],
    queryFn: ({ pageParam }) =>
      fetchVisits(http, { ...filters, cursor: pageParam }),
    select: getPageItems,
  });
};

/** The query has no data until its first request settles, so an edit never starts from an outdated version. */
export const useVisitForEditing = visitId => {
  const { http, queryClient } = useAccount();
  const query = useQuery({
    ...getInitialRowOptions(queryClient, 'visits', visitId),
    queryKey: ['visits', 'detail', visitId],
    queryFn: () => fetchVisit(http, visitId),
    gcTime: 0,
  });
  return query.isFetchedAfterMount ? query : { ...query, data: undefined };
};

/** Returns the enrolment's other visits, cancelled ones aside, that overlap draft. */
export const useOverlappingVisits = draft => {
  const { id, studyId, enrolmentId, startsAt } = draft;
  const isComplete = Boolean(enrolmentId && startsAt);
  const startMs = Date.parse(startsAt);
  const range = isComplete && {
    from: toIsoString(startMs - MAX_DURATION_MIN * MINUTE_MS),
    to: toIsoString(getVisitEnd(draft)),
  };
  const { data: visits = [] } = useVisits(
    { studyId, enrolmentId, ...range },
    { enabled: isComplete, gcTime: 0 },
  );
  return visits.filter(
    visit =>
      isComplete &&
      visit.id !== id &&
      visit.status !== 'cancelled' &&
      getVisitEnd(visit) > startMs,
  );
};

const useVisitMutation = mutationFn =>
  useAccountMutation({ mutationFn, invalidates: VISIT_RESOURCES });

export const useBookVisit = () => useVisitMutation(bookVisit);

export const useSaveVisitChanges = () => useVisitMutation(saveVisitChanges);

export const useUpdateVisit = () => useVisitMutation(updateVisit);

export const useVoidVisit = () => useVisitMutation(voidVisit);
