import { useState } from 'react';

/** The spinner shows for a pull only, not for the refreshes that happen by themselves. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void Promise.allSettled([refresh?.()]).then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
