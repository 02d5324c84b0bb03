import { createApiClient } from '../../src/api/client';
import { removeSessionToken } from './sessionStorage';

/** Returns a client of the server that served the portal. A 401 ends the session in every tab. */
export function createPortalClient(sessionToken) {
  return createApiClient({
    apiUrl: window.location.origin,
    sessionToken,
    onUnauthorized: () => removeSessionToken(sessionToken),
  });
}
