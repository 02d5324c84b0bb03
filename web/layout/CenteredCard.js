import { Brand } from './Brand';
import styles from './layout.module.css';

/** The frame of the pages that have no sidebar. */
export function CenteredCard({ children }) {
  return (
    <main className={styles.centered}>
      <Brand />
      <div className={styles.centeredCard}>{children}</div>
    </main>
  );
}
