import { setImmediate } from 'node:timers/promises';
import { createTestServices } from '../../dev/fakes/createTestServices';
import { claimSignInMail } from '../../dev/mail/mailClient.mjs';
import { RequestError } from '../../src/api/RequestError';
import { selectSessionStatus } from '../../src/store/sessionSlice';
import { sendSignInLink, signIn, signOut } from '../../src/store/sessionThunks';
import { openDatabaseFile, startAppProcess } from './appProcess';

const signInByMail = (mailUrl, email) => async dispatch => {
  try {
    await dispatch(sendSignInLink(email));
    const { token } = await claimSignInMail(mailUrl, email);
    await dispatch(signIn({ token }));
  } catch (error) {
    // The phone stays signed out, and its user tries again on the next turn.
    if (!(error instanceof RequestError)) {
      throw error;
    }
  }
};

/** Returns `user`'s phone. Its storage outlives the app, which `openApp` starts again. */
export async function createPhone(context, user) {
  const { backend, countEvent } = context;
  const services = createTestServices({
    apiUrl: backend.apiUrl,
    clock: { now: () => new Date() },
  });
  const databaseFile = await openDatabaseFile();
  let isOnline = true;
  const startProcess = () =>
    startAppProcess(context, {
      services,
      databaseFile,
      isOnline: () => isOnline,
    });
  let app = startProcess();

  const hasStatus = status =>
    app.isRunning() && selectSessionStatus(app.getState()) === status;
  const isReady = () => hasStatus('signedIn');

  return {
    user,
    files: services.files,
    isReady,
    select: (selector, ...args) => selector(app.getState(), ...args),
    runThunk: thunk => app.runThunk(thunk),
    scheduleCrash: callCount => app.scheduleCrash(callCount),

    /** Starts the app if it is not running, and tries to sign in if it is signed out. */
    async openApp() {
      if (!app.isRunning()) {
        app = startProcess();
      }
      while (hasStatus('starting')) {
        await setImmediate();
      }
      if (hasStatus('signedOut')) {
        await app.runThunk(signInByMail(backend.mailUrl, user.email));
      }
    },
    closeApp() {
      if (app.isRunning()) {
        app.stopProcess();
      }
    },
    async signOut() {
      if (isReady()) {
        countEvent('signOut');
        await app.runThunk(signOut());
      }
    },
    setOnline(newIsOnline) {
      if (newIsOnline !== isOnline) {
        isOnline = newIsOnline;
        services.network.setOnline(isOnline);
        if (!isOnline) {
          countEvent('airplaneMode');
        }
      }
    },
  };
}
