import { useDispatch, useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/deviceSlice';
import { syncNow } from '../../store/sessionThunks';
import {
  selectIsSyncing,
  selectPulledAt,
  selectSyncErrorMessage,
} from '../../store/syncSlice';
import { ScrollBody } from '../layout/ScrollBody';
import { ErrorState } from '../states/ErrorState';
import { SkeletonList } from '../states/SkeletonList';

/** Shows `children` once this phone has data, and until then a skeleton or why there is none. */
export function FirstSyncGate({ children }) {
  const dispatch = useDispatch();
  const hasData = useSelector(state => selectPulledAt(state) !== null);
  const isOffline = useSelector(selectIsOffline);
  const errorMessage = useSelector(state =>
    hasData || selectIsSyncing(state) ? null : selectSyncErrorMessage(state),
  );

  if (hasData) {
    return children;
  }
  return (
    <ScrollBody>
      {isOffline || errorMessage ? (
        <ErrorState
          isOffline={isOffline}
          message={
            isOffline
              ? 'Connect once to download your data. After that, the app works without signal.'
              : errorMessage
          }
          onRetry={() => dispatch(syncNow())}
        />
      ) : (
        <SkeletonList />
      )}
    </ScrollBody>
  );
}
