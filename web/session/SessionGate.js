import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { useLocation, useNavigate } from 'react-router';
import { revokeSession, useGetProfileQuery } from '../../src/api/auth';
import { RequestError } from '../../src/api/RequestError';
import { toCalendarDateInZone } from '../../src/domain/dates';
import { Button, ErrorState, showToast } from '../components';
import { CenteredCard } from '../layout/CenteredCard';
import { RepNotice } from '../pages/signIn/RepNotice';
import { createPortalClient } from './createPortalClient';
import { createPortalStore, startLiveUpdates } from './createPortalStore';
import { SessionContext } from './SessionContext';
import {
  removeReturnPath,
  removeSessionToken,
  saveReturnPath,
  useSessionToken,
} from './sessionStorage';

const DATE_CHECK_INTERVAL_MS = 60_000;

function useCurrentMinute() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function ProfileLoader({ apiClient, sessionToken, children }) {
  const { data: profile, error, refetch } = useGetProfileQuery();
  const now = useCurrentMinute();

  async function signOut() {
    try {
      await revokeSession(apiClient);
    } catch (failure) {
      if (!(failure instanceof RequestError)) {
        throw failure;
      }
      showToast({
        tone: 'warning',
        title: 'Signed out of this browser only',
        message: failure.message,
      });
    }
    removeSessionToken(sessionToken);
  }

  if (!profile) {
    return (
      <CenteredCard>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <p role="status">Loading…</p>
        )}
      </CenteredCard>
    );
  }
  if (profile.user.role !== 'supervisor') {
    return (
      <CenteredCard>
        <RepNotice />
        <Button onClick={signOut}>Sign out</Button>
      </CenteredCard>
    );
  }
  const today = toCalendarDateInZone(now, profile.organization.timeZone);
  return (
    <SessionContext value={{ ...profile, today, apiClient, signOut }}>
      {children}
    </SessionContext>
  );
}

function SessionProvider({ sessionToken, children }) {
  const [apiClient] = useState(() => createPortalClient(sessionToken));
  const [store] = useState(() => createPortalStore(apiClient));
  useEffect(() => startLiveUpdates(store, sessionToken), [store, sessionToken]);
  useEffect(removeReturnPath, []);

  return (
    <Provider store={store}>
      <ProfileLoader apiClient={apiClient} sessionToken={sessionToken}>
        {children}
      </ProfileLoader>
    </Provider>
  );
}

function SignInRedirect() {
  const { pathname, search } = useLocation();
  const navigate = useNavigate();
  useEffect(() => {
    saveReturnPath(pathname + search);
    navigate('/sign-in', {
      replace: true,
      state: { returnPath: pathname + search },
    });
  }, [navigate, pathname, search]);
  return null;
}

/** Renders `children` for a signed-in supervisor, and sends anyone else to sign-in. */
export function SessionGate({ children }) {
  const sessionToken = useSessionToken();
  return sessionToken ? (
    <SessionProvider key={sessionToken} sessionToken={sessionToken}>
      {children}
    </SessionProvider>
  ) : (
    <SignInRedirect />
  );
}
