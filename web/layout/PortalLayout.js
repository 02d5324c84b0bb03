import { useSyncExternalStore } from 'react';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';
import { Icon, IconButton, Notice } from '../components';
import { useReportFilter } from '../filter/useReportFilter';
import { ROUTES } from '../routes';
import { useSession } from '../session/SessionContext';
import { Brand } from './Brand';
import styles from './layout.module.css';

function subscribeToConnection(listener) {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

function Sidebar() {
  const { user, organization, signOut } = useSession();
  const { getFilteredPath } = useReportFilter();

  return (
    <aside className={`${styles.sidebar} screen-only`}>
      <Brand />
      <nav aria-label="Pages" className={styles.navigation}>
        {ROUTES.filter(route => route.label).map(
          ({ path, label, icon, Badge }) => (
            <NavLink key={path} to={getFilteredPath(path)} end={path === '/'}>
              <Icon name={icon} size={22} />
              <span className={styles.linkLabel}>{label}</span>
              {Badge && <Badge />}
            </NavLink>
          ),
        )}
      </nav>
      <div className={styles.account}>
        <div>
          <p>{user.displayName}</p>
          <p className="secondary">{organization.name}</p>
        </div>
        <IconButton icon="logout" label="Sign out" onClick={signOut} />
      </div>
    </aside>
  );
}

export function PortalLayout() {
  const isOnline = useSyncExternalStore(
    subscribeToConnection,
    () => navigator.onLine,
  );

  return (
    <div className={styles.frame}>
      <a className={styles.skipLink} href="#content">
        Skip to content
      </a>
      <Sidebar />
      <main id="content" tabIndex={-1} className={styles.content}>
        {!isOnline && (
          <Notice tone="warning" icon="cloud-off-outline">
            You’re offline. This page updates when the connection is back.
          </Notice>
        )}
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
