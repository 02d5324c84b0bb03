import { tones } from '../../src/theme/tokens';
import styles from './basics.module.css';
import { Icon } from './Icon';

export function Notice({
  tone = 'info',
  icon = tones[tone].icon,
  action,
  children,
}) {
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`${styles.notice} ${styles[tone]}`}
    >
      <Icon name={icon} size={20} />
      <div className={styles.noticeText}>{children}</div>
      {action}
    </div>
  );
}
