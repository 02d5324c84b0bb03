import { Button, Notice } from '../../components';
import styles from './imports.module.css';

/** Stays in view with the error of `flow`, a `hint`, and `children` as the step's buttons. */
export function StepFooter({ flow, hint, resetFlow, children }) {
  return (
    <div className={styles.footer}>
      {flow.error && <Notice tone="danger">{flow.error.message}</Notice>}
      <div className={styles.buttons}>
        <Button variant="text" disabled={flow.isWaiting} onClick={resetFlow}>
          Choose another file
        </Button>
        <span role="status" className={`secondary ${styles.hint}`}>
          {hint}
        </span>
        {children}
      </div>
    </div>
  );
}
