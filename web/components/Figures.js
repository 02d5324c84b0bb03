import styles from './Figures.module.css';

/** A row of figures. Each of `figures` is `{ label, text, color }`, where `color` names a token. */
export function Figures({ figures }) {
  return (
    <dl className={styles.figures}>
      {figures.map(({ label, text, color = 'text' }) => (
        <div key={label}>
          <dt className="secondary">{label}</dt>
          <dd style={{ color: `var(--color-${color})` }}>{text}</dd>
        </div>
      ))}
    </dl>
  );
}
