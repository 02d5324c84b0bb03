import { useState } from 'react';

/** Returns the pull-to-refresh props of a body that shows the RTK Query results `queries`. */
export function useQueryRefresh(...queries) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh() {
    setIsRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh };
}
