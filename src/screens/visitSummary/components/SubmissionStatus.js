import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { formatCount } from '../../../domain/formatting';
import { countPendingUploads, needsAttention } from '../../../domain/queue';
import { selectIsOffline } from '../../../store/deviceSlice';
import { selectIsSyncing } from '../../../store/syncSlice';
import { selectVisitQueueItems } from '../../../store/visitSelectors';

/** The strip that follows a submitted visit through the queue to the server. */
export function SubmissionStatus({ visit }) {
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const isSyncing = useSelector(selectIsSyncing);
  const items = useSelector(state => selectVisitQueueItems(state, visit.id));
  const pendingCount = countPendingUploads(items);

  function describeStatus() {
    if (visit.status === 'synced') {
      return {
        tone: 'success',
        icon: 'cloud-check-outline',
        title: 'Synced.',
        message: 'Everything is uploaded.',
      };
    }
    if (items.some(needsAttention)) {
      return {
        tone: 'danger',
        title: 'Submitted,',
        message: 'but a photo couldn’t be uploaded.',
        trailing: 'Review',
        onPress: () => navigation.popTo('Tabs', { screen: 'Settings' }),
      };
    }
    const trailing =
      pendingCount > 0 ? formatCount(pendingCount, 'pending upload') : null;
    if (isSyncing && !isOffline) {
      return {
        icon: 'cloud-upload-outline',
        title: 'Submitted.',
        message: 'Uploading…',
        trailing,
      };
    }
    return {
      tone: 'warning',
      icon: isOffline ? 'cloud-off-outline' : 'cloud-clock-outline',
      title: 'Submitted.',
      message: isOffline ? 'Waiting for signal.' : 'Waiting to upload.',
      trailing,
    };
  }

  return <Banner isStrip {...describeStatus()} />;
}
