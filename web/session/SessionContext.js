import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** Returns `{ user, organization, today, apiClient, signOut }`; `today` is the organization's date. */
export function useSession() {
  return useContext(SessionContext);
}
