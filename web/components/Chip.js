import { FLAG_LABELS, VISIT_STATUS_LABELS } from '../../src/domain/labels';
import { getDisplayStatus } from '../../src/domain/visitStatus';
import { useSession } from '../session/SessionContext';
import styles from './basics.module.css';
import { Icon } from './Icon';

export function Chip({ label, tone = 'neutral', icon }) {
  return (
    <span className={`${styles.chip} ${styles[tone]}`}>
      {icon && <Icon name={icon} size={14} />}
      {label}
    </span>
  );
}

export function FlagChips({ flags }) {
  return (
    <span className={styles.chips}>
      {flags.map(flag => (
        <Chip key={flag} tone="warning" {...FLAG_LABELS[flag]} />
      ))}
    </span>
  );
}

export function UnplannedChip({ visit }) {
  return visit.isUnplanned && <Chip {...VISIT_STATUS_LABELS.unplanned} />;
}

export function VisitStatusChip({ visit }) {
  const { today } = useSession();
  return <Chip {...VISIT_STATUS_LABELS[getDisplayStatus(visit, today)]} />;
}
