import styles from './basics.module.css';

/** A row of exclusive choices. Each of `options` is `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <div role="group" aria-label={label} className={styles.segments}>
      {options.map(option => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
