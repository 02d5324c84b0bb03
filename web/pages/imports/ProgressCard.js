import { Card, EmptyState, ProgressBar } from '../../components';
import styles from './imports.module.css';

export function ProgressCard({ percent, action, ...texts }) {
  return (
    <Card>
      <EmptyState
        icon="file-clock-outline"
        {...texts}
        action={
          <>
            <div
              role="progressbar"
              aria-label={texts.title}
              aria-valuenow={percent}
              className={styles.progress}
            >
              <ProgressBar percent={percent} />
            </div>
            {action}
          </>
        }
      />
    </Card>
  );
}
