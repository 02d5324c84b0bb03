import { Link } from 'react-router';
import styles from './Button.module.css';
import { Icon } from './Icon';

/**
 * A button, or with `to` a link that looks like one. `variant` is 'secondary', 'primary', 'danger'
 * or 'text'. While `isBusy`, it keeps the focus and ignores clicks.
 */
export function Button({
  variant = 'secondary',
  icon,
  isBusy = false,
  to,
  onClick,
  children,
  ...props
}) {
  const Element = to ? Link : 'button';
  return (
    <Element
      {...(to ? { to } : { type: 'button' })}
      className={`${styles.button} ${styles[variant]}`}
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? event => event.preventDefault() : onClick}
      {...props}
    >
      {isBusy ? (
        <span className={styles.spinner} />
      ) : (
        icon && <Icon name={icon} />
      )}
      {children}
    </Element>
  );
}

export function IconButton({ icon, label, ...props }) {
  return (
    <button
      type="button"
      className={styles.iconButton}
      aria-label={label}
      title={label}
      {...props}
    >
      <Icon name={icon} size={22} />
    </button>
  );
}
