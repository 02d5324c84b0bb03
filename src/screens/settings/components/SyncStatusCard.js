import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import {
  Button,
  Card,
  Icon,
  ListRow,
  showToast,
  useSyncRefresh,
} from '../../../components';
import { formatCount, formatDateTime } from '../../../domain/formatting';
import { selectIsOffline } from '../../../store/deviceSlice';
import {
  selectPendingUploadCount,
  selectPulledAt,
  selectSyncErrorMessage,
} from '../../../store/syncSlice';
import { spacing } from '../../../theme';

function describeSyncStatus({ isOffline, errorMessage, pendingCount }) {
  const pendingText =
    pendingCount > 0 ? formatCount(pendingCount, 'pending upload') : null;
  if (isOffline) {
    return {
      icon: 'cloud-off-outline',
      color: 'warning',
      title: pendingText ?? 'You’re offline',
      detail: 'Your work is saved, and uploads when you’re back online.',
    };
  }
  if (errorMessage) {
    return {
      icon: 'cloud-alert-outline',
      color: 'warning',
      title: pendingText ?? 'Can’t sync right now',
      detail: errorMessage,
    };
  }
  return pendingText
    ? { icon: 'cloud-upload-outline', color: 'primary', title: pendingText }
    : {
        icon: 'cloud-check-outline',
        color: 'success',
        title: 'No pending uploads',
      };
}

export function SyncStatusCard() {
  const store = useStore();
  const pulledAt = useSelector(selectPulledAt);
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const { icon, color, title, detail } = describeSyncStatus({
    isOffline: useSelector(selectIsOffline),
    errorMessage: useSelector(selectSyncErrorMessage),
    pendingCount: useSelector(selectPendingUploadCount),
  });
  const lastSyncText = pulledAt
    ? `Last synced ${formatDateTime(pulledAt)}`
    : 'Not synced yet';

  async function requestSync() {
    await onRefresh();
    if (selectIsOffline(store.getState())) {
      showToast({
        tone: 'warning',
        title: 'Still no connection',
        message: 'Syncing starts by itself when you’re back online.',
      });
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Icon name={icon} size={32} color={color} />}
        title={title}
        subtitle={[detail, lastSyncText].filter(Boolean).join('\n')}
        style={styles.status}
      />
      <Button
        variant="secondary"
        icon="sync"
        title="Sync now"
        isLoading={isRefreshing}
        onPress={requestSync}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  status: { paddingHorizontal: 0, paddingVertical: 0, minHeight: 0 },
});
