import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/deviceSlice';
import { ErrorState } from '../states/ErrorState';
import { SkeletonList } from '../states/SkeletonList';

/** What to show while an RTK Query result has no data: its error with Retry, or `skeleton`. */
export function QueryFallback({ query, skeleton = <SkeletonList /> }) {
  const isOffline = useSelector(selectIsOffline);
  if (!query.error || query.isFetching) {
    return skeleton;
  }
  return (
    <ErrorState
      isOffline={isOffline}
      message={
        isOffline
          ? 'This needs a connection. It loads when you’re back online.'
          : query.error.message
      }
      onRetry={query.refetch}
    />
  );
}
