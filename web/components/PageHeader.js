import { Link } from 'react-router';
import styles from './basics.module.css';
import { Icon } from './Icon';

/** The page's heading and tab title, with `children` as its controls. `back` is `{ to, label }`. */
export function PageHeader({ title, subtitle, back, children }) {
  return (
    <header className={styles.pageHeader}>
      <title>{`${title} · Aislemark`}</title>
      <div>
        {back && (
          <Link to={back.to} className={`${styles.backLink} screen-only`}>
            <Icon name="arrow-left" size={16} />
            {back.label}
          </Link>
        )}
        <h1>{title}</h1>
        <p className="secondary">{subtitle}</p>
      </div>
      <div className={styles.actions}>{children}</div>
    </header>
  );
}
