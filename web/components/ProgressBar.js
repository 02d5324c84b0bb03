import styles from './basics.module.css';

/** A decorative bar that is `percent` full. `color` is a CSS color. */
export function ProgressBar({ percent, color = 'var(--color-primary)' }) {
  return (
    <div aria-hidden className={styles.track}>
      <div style={{ width: `${percent}%`, background: color }} />
    </div>
  );
}
