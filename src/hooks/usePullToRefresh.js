import { useState } from 'react';

/** Returns RefreshControl props that spin during a manual refresh only, not for live updates. */
export const usePullToRefresh = refetch => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
};
