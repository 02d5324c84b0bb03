import styles from './BarList.module.css';
import { ProgressBar } from './ProgressBar';

/**
 * Labelled bars. Each of `items` is `{ key, label, text, percent, color }`, and is a toggle button
 * when it also has `isSelected` and `onSelect`.
 */
export function BarList({ items }) {
  return (
    <ul className={styles.list}>
      {items.map(({ key, label, text, isSelected, onSelect, ...bar }) => {
        const content = (
          <>
            <span className={styles.label}>{label}</span>
            <span className={styles.text}>{text}</span>
            <ProgressBar {...bar} percent={Math.min(100, bar.percent)} />
          </>
        );
        return (
          <li key={key}>
            {onSelect ? (
              <button
                type="button"
                className={styles.row}
                aria-pressed={isSelected}
                onClick={onSelect}
              >
                {content}
              </button>
            ) : (
              <div className={styles.row}>{content}</div>
            )}
          </li>
        );
      })}
    </ul>
  );
}
