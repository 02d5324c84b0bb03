import { Card, EmptyState } from '../../components';
import styles from './imports.module.css';

/** `children` are the buttons that lead on. */
export function FailureCard({ title, message, children }) {
  return (
    <Card>
      <div role="alert">
        <EmptyState
          icon="file-alert-outline"
          title={title}
          message={message}
          action={<div className={styles.buttons}>{children}</div>}
        />
      </div>
    </Card>
  );
}
