import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { syncNow } from '../../store/sessionThunks';

/** Returns the pull-to-refresh props of a body that shows synced records. */
export function useSyncRefresh() {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh() {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh };
}
