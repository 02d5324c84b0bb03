import { EmptyState } from './EmptyState';

/** A failed load: its cause as `message` and a Retry button; `isOffline` shows the no-connection look. */
export function ErrorState({ isOffline = false, title, message, onRetry }) {
  return (
    <EmptyState
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title ?? (isOffline ? 'You’re offline' : 'This didn’t load')}
      message={message}
      action={
        onRetry && { title: 'Retry', icon: 'refresh', onPress: () => onRetry() }
      }
    />
  );
}
