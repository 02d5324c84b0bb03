const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevokedSessionTokens';

/** Returns the stored `{ sessionToken, user, organization }`, or null. */
export async function readSession({ keyValueStorage }) {
  return JSON.parse(await keyValueStorage.getItem(SESSION_KEY));
}

export function writeSession({ keyValueStorage }, session) {
  return keyValueStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession({ keyValueStorage }) {
  return keyValueStorage.removeItem(SESSION_KEY);
}

/** Returns the tokens of sessions that ended on this phone and that the server has not revoked. */
export async function readUnrevokedTokens({ keyValueStorage }) {
  return JSON.parse(await keyValueStorage.getItem(UNREVOKED_TOKENS_KEY)) ?? [];
}

export function writeUnrevokedTokens({ keyValueStorage }, sessionTokens) {
  return keyValueStorage.setItem(
    UNREVOKED_TOKENS_KEY,
    JSON.stringify(sessionTokens),
  );
}
