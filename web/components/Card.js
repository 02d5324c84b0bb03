import { useId } from 'react';
import styles from './basics.module.css';

/** A section with an optional heading. `isFlush` lets a table reach the card's edges. */
export function Card({ title, actions, isFlush = false, children }) {
  const titleId = useId();
  return (
    <section
      className={styles.card}
      aria-labelledby={title ? titleId : undefined}
    >
      {(title || actions) && (
        <div className={styles.cardHeader}>
          {title && <h2 id={titleId}>{title}</h2>}
          {actions && <div className={styles.actions}>{actions}</div>}
        </div>
      )}
      <div className={isFlush ? undefined : styles.cardBody}>{children}</div>
    </section>
  );
}
