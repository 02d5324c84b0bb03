import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../domain/formatting';
import { selectIsOffline } from '../../store/deviceSlice';
import { syncNow } from '../../store/sessionThunks';
import {
  selectFailedItems,
  selectPendingUploadCount,
  selectSyncErrorMessage,
} from '../../store/syncSlice';
import { Banner } from '../display/Banner';

/** The strip under a header while the phone is offline, an upload was refused, or syncing fails. */
export function SyncBanner() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const pendingCount = useSelector(selectPendingUploadCount);
  const failedCount = useSelector(state => selectFailedItems(state).length);
  const hasSyncError = useSelector(selectSyncErrorMessage) !== null;
  const pendingText =
    pendingCount > 0 ? formatCount(pendingCount, 'pending upload') : null;

  if (isOffline) {
    return (
      <Banner
        isStrip
        tone="warning"
        icon="cloud-off-outline"
        title="You’re offline."
        message="Your work is saved."
        trailing={pendingText}
      />
    );
  }
  if (failedCount > 0) {
    return (
      <Banner
        isStrip
        tone="danger"
        title={`${formatCount(failedCount, 'item')} couldn’t be uploaded.`}
        trailing="Review"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true })
        }
      />
    );
  }
  return hasSyncError ? (
    <Banner
      isStrip
      tone="warning"
      icon="cloud-alert-outline"
      title="Can’t sync right now."
      message={pendingText ? `${pendingText}.` : 'Your work is saved.'}
      trailing="Retry"
      onPress={() => dispatch(syncNow())}
    />
  ) : null;
}
