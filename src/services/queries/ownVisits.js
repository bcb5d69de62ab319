import { fetchOwnVisits } from '../../api/ownVisits';

const QUERY_KEY = ['visits', 'own'];

/** The query's data is {etag, items}. */
export const getOwnVisitsQuery = ({ http, queryClient }) => ({
  queryKey: QUERY_KEY,
  queryFn: () => fetchOwnVisits(http, queryClient.getQueryData(QUERY_KEY)),
  meta: { persist: true },
});
