import { useSyncExternalStore } from 'react';

const TOKEN_KEY = 'aislemark.sessionToken';
const RETURN_PATH_KEY = 'aislemark.returnPath';

const readSessionToken = () => localStorage.getItem(TOKEN_KEY);

function subscribeToStorage(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

// The browser sends `storage` events to the other tabs only.
const notifyThisTab = () => window.dispatchEvent(new Event('storage'));

/** Returns the session token that all tabs share, or null. */
export function useSessionToken() {
  return useSyncExternalStore(subscribeToStorage, readSessionToken);
}

export function saveSessionToken(sessionToken) {
  localStorage.setItem(TOKEN_KEY, sessionToken);
  notifyThisTab();
}

/** Leaves alone a newer token that has replaced `sessionToken`. */
export function removeSessionToken(sessionToken) {
  if (readSessionToken() === sessionToken) {
    localStorage.removeItem(TOKEN_KEY);
    notifyThisTab();
  }
}

/** Stores the page to open after sign-in. The emailed link opens in another tab, which reads it. */
export function saveReturnPath(path) {
  localStorage.setItem(RETURN_PATH_KEY, path);
}

export function readReturnPath() {
  return localStorage.getItem(RETURN_PATH_KEY) ?? '/';
}

export function removeReturnPath() {
  localStorage.removeItem(RETURN_PATH_KEY);
}
