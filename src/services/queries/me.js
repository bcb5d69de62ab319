import { fetchMe } from '../../api/me';

export const getMeQuery = ({ http }) => ({
  queryKey: ['me'],
  queryFn: () => fetchMe(http),
  meta: { persist: true },
});

/** Stores a profile that another route returned. */
export const setMe = (account, me) => {
  const { queryClient } = account;
  const { queryKey, ...defaults } = getMeQuery(account);
  // The defaults give `meta` to a query that no hook has created yet.
  queryClient.setQueryDefaults(queryKey, defaults);
  queryClient.setQueryData(queryKey, me);
};
