import { useSelector } from 'react-redux';
import { formatDateTime } from '../../domain/formatting';
import { selectIsOffline } from '../../store/deviceSlice';
import { Banner } from '../display/Banner';

/** The strip that dates the data of an RTK Query result while it cannot be brought up to date. */
export function StaleNotice({ query }) {
  const isOffline = useSelector(selectIsOffline);
  if (!query.currentData || !(isOffline || query.isError)) {
    return null;
  }
  return (
    <Banner
      isStrip
      icon="history"
      tone="warning"
      title={isOffline ? 'Updates paused.' : 'Couldn’t update.'}
      message={`As of ${formatDateTime(query.fulfilledTimeStamp)}.`}
      trailing={isOffline ? undefined : 'Retry'}
      onPress={() => query.refetch()}
    />
  );
}
