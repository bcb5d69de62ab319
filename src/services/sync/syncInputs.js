import { omitWithdrawn } from '../../utils/enrolments';
import { getMeQuery } from '../queries/me';
import { getNotificationsQuery } from '../queries/notifications';
import { getOwnVisitsQuery } from '../queries/ownVisits';

const getQueries = account => ({
  me: getMeQuery(account),
  visits: getOwnVisitsQuery(account),
  notifications: getNotificationsQuery(account, { isUnreadOnly: false }),
});

/** Refetches what readSyncInputs reads. A failed request leaves the cached data. */
export const refetchSyncInputs = account => {
  const { queryClient } = account;
  const { me, visits, notifications } = getQueries(account);
  return Promise.all([
    queryClient.prefetchQuery({ ...me, staleTime: 0 }),
    queryClient.prefetchQuery({ ...visits, staleTime: 0 }),
    queryClient.prefetchInfiniteQuery({ ...notifications, staleTime: 0 }),
  ]);
};

/**
 * Returns the cached `me`, `visits` and newest notification `rows`. A value
 * that was never fetched is undefined, which must not be read as an empty list.
 */
export const readSyncInputs = account => {
  const queries = getQueries(account);
  const getState = ({ queryKey }) =>
    account.queryClient.getQueryState(queryKey);
  const me = getState(queries.me)?.data;
  const visitsState = getState(queries.visits);
  const rows = getState(queries.notifications)?.data?.pages[0].items;
  return {
    me,
    visits: me && omitWithdrawn(visitsState?.data?.items, me),
    visitsUpdatedAt: visitsState?.dataUpdatedAt,
    rows: me && omitWithdrawn(rows, me),
  };
};
