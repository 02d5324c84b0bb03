import { Button } from './Button';
import { Icon } from './Icon';
import { Notice } from './Notice';
import styles from './States.module.css';

export function EmptyState({ icon, title, message, action }) {
  return (
    <div className={styles.state}>
      <span className={styles.stateIcon}>
        <Icon name={icon} size={28} />
      </span>
      <p className={styles.title}>{title}</p>
      {message && <p className={styles.message}>{message}</p>}
      {action}
    </div>
  );
}

/** `error` is the error of a query. A refusal offers no Retry, since it would be refused again. */
export function ErrorState({ error, onRetry }) {
  // A query's input comes from the URL, and this message of the server is meant for programmers.
  if (error.code === 'invalid_input') {
    return (
      <div role="alert">
        <EmptyState
          icon="filter-off-outline"
          title="This address has a filter that isn’t valid"
          action={<Button to={{ search: '' }}>Clear the filters</Button>}
        />
      </div>
    );
  }
  return (
    <div role="alert">
      <EmptyState
        icon={
          error.kind === 'unreachable'
            ? 'cloud-off-outline'
            : 'alert-circle-outline'
        }
        title="Couldn’t load this"
        message={error.message}
        action={
          error.kind !== 'refused' && (
            <Button icon="refresh" onClick={onRetry}>
              Retry
            </Button>
          )
        }
      />
    </div>
  );
}

export function Skeleton({ rowCount = 6, rowHeight = 32 }) {
  return (
    <div
      role="status"
      aria-label="Loading"
      aria-busy
      className={styles.skeleton}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} style={{ height: rowHeight }} />
      ))}
    </div>
  );
}

/**
 * Renders `children(data)` for the result of a query hook, or its loading or error state. While a
 * new filter loads, the previous data stays, dimmed, so that the focus and the layout hold.
 */
export function QueryState({ query, skeleton = <Skeleton />, children }) {
  const { data, currentData, error, isFetching, refetch } = query;
  if (error && !isFetching && (!currentData || error.kind === 'refused')) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!data) {
    return skeleton;
  }
  return (
    <div className={styles.result} aria-busy={!currentData}>
      {error && currentData && (
        <Notice
          tone="warning"
          action={<Button onClick={refetch}>Retry</Button>}
        >
          This may be out of date. {error.message}
        </Notice>
      )}
      {children(data)}
    </div>
  );
}
