import {
  IMPORT_STEP_INDEXES,
  IMPORT_STEP_LABELS,
} from '../../../src/domain/importFlow';
import styles from './imports.module.css';

export function StepBar({ step }) {
  return (
    <ol aria-label="Steps" className={styles.steps}>
      {IMPORT_STEP_LABELS.map((label, index) => (
        <li
          key={label}
          aria-current={
            index === IMPORT_STEP_INDEXES[step] ? 'step' : undefined
          }
        >
          {label}
        </li>
      ))}
    </ol>
  );
}
