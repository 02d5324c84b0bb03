import { requestSignInLink, revokeSession, verifySignIn } from '../api/auth';
import { createApiClient } from '../api/client';
import { serverChanged } from '../api/liveRefetch';
import { RequestError } from '../api/RequestError';
import { serverApi } from '../api/serverApi';
import { openWorkspace } from '../sync/openWorkspace';
import { localDataChanged, signedOut } from './actions';
import { signedIn, startFailed } from './sessionSlice';
import {
  readSession,
  readUnrevokedTokens,
  removeSession,
  writeSession,
  writeUnrevokedTokens,
} from './sessionStorage';
import { syncStatusChanged } from './syncSlice';

function createClient({ apiUrl, transport }, sessionToken) {
  const { httpAdapter } = transport;
  return createApiClient({ apiUrl, httpAdapter, sessionToken });
}

/** Stops syncing and closes the user's database. Queued work stays in it. */
export const closeWorkspace = () => (_dispatch, _getState, extra) => {
  const workspace = extra.getWorkspace();
  extra.setWorkspace(null);
  return workspace?.close();
};

const endSession =
  ({ isExpired }) =>
  async (dispatch, _getState, { services }) => {
    const closing = dispatch(closeWorkspace());
    dispatch(signedOut({ isExpired }));
    dispatch(serverApi.util.resetApiState());
    await Promise.all([removeSession(services), closing]);
  };

const startSession = session => async (dispatch, getState, extra) => {
  const { services } = extra;
  const workspace = await openWorkspace({
    services,
    session,
    isOnline: () => getState().device.isOnline === true,
    listeners: {
      async onLocalChange(changes) {
        const previousProfile = getState().session;
        dispatch(localDataChanged(changes));
        if (getState().session !== previousProfile) {
          await writeSession(services, { ...session, ...changes.profile });
        }
      },
      onSyncStatus: status => dispatch(syncStatusChanged(status)),
      onServerChange: () => dispatch(serverChanged()),
      onUnauthorized: () => dispatch(endSession({ isExpired: true })),
    },
  });
  extra.setWorkspace(workspace);
  dispatch(localDataChanged(workspace.localData));
  dispatch(
    signedIn({ user: session.user, organization: session.organization }),
  );
  workspace.resume();
};

const openStoredSession =
  () =>
  async (dispatch, _getState, { services }) => {
    try {
      const session = await readSession(services);
      await dispatch(
        session ? startSession(session) : signedOut({ isExpired: false }),
      );
    } catch (error) {
      console.warn('Opening the stored session failed.', error);
      dispatch(startFailed());
    }
  };

/** Opens the stored session. A failed read changes nothing that is stored, and can be retried. */
export const restoreSession =
  () =>
  (dispatch, _getState, { runSessionStart }) =>
    runSessionStart(() => dispatch(openStoredSession()));

/** Rejects with a RequestError. */
export const sendSignInLink =
  email =>
  (_dispatch, _getState, { services }) =>
    requestSignInLink(createClient(services), email);

/** Signs in with `{ token }` or `{ email, code }`. Rejects with a RequestError. */
export const signIn =
  credentials =>
  (dispatch, _getState, { services, runSessionStart }) =>
    runSessionStart(async () => {
      const session = await verifySignIn(createClient(services), credentials);
      await writeSession(services, session);
      await dispatch(openStoredSession());
    });

/** Returns false when the request failed and the session may still be valid. */
async function tryRevokingSession(services, sessionToken) {
  try {
    await revokeSession(createClient(services, sessionToken));
    return true;
  } catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
    return error.kind === 'unauthorized';
  }
}

/** Revokes the sessions that were signed out of. Those that fail wait for the next connection. */
export const revokeEndedSessions =
  () =>
  async (_dispatch, _getState, { services }) => {
    for (const sessionToken of await readUnrevokedTokens(services)) {
      if (await tryRevokingSession(services, sessionToken)) {
        const tokens = await readUnrevokedTokens(services);
        await writeUnrevokedTokens(
          services,
          tokens.filter(token => token !== sessionToken),
        );
      }
    }
  };

export const signOut =
  () =>
  async (dispatch, _getState, { services }) => {
    const { sessionToken } = await readSession(services);
    await dispatch(endSession({ isExpired: false }));
    const tokens = await readUnrevokedTokens(services);
    await writeUnrevokedTokens(services, [...tokens, sessionToken]);
    await dispatch(revokeEndedSessions());
  };

/** Retries the queue and pulls at once. Resolves after the pull's attempt, and never rejects. */
export const syncNow =
  () =>
  (_dispatch, _getState, { getWorkspace }) =>
    getWorkspace().syncNow();
