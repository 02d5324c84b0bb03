import { buildUser } from '../../dev/testing/records';
import { startRepStore } from '../../dev/testing/startTestStore';
import {
  selectIsSessionExpired,
  selectSessionStatus,
  selectUser,
} from './sessionSlice';
import { readSession } from './sessionStorage';
import {
  restoreSession,
  revokeEndedSessions,
  signIn,
  signOut,
} from './sessionThunks';
import { selectPendingUploadCount } from './syncSlice';
import { checkIn } from './visitThunks';

async function queueOfflineCheckIn() {
  const app = await startRepStore();
  await app.setOnline(false);
  await app.run(checkIn(app.visitId, null));
  return app;
}

async function signInAsAnotherUser(app) {
  await app.run(signOut());
  await app.setOnline(true);
  const { id } = app.api.saveRecord('users', buildUser());
  await app.run(signIn({ token: id }));
}

async function expireSession() {
  const app = await startRepStore();
  app.api.refuse(/sync\/push/, { status: 401, message: 'Sign in again.' });
  await app.run(checkIn(app.visitId, null));
  return app;
}

const getServerStatus = ({ api, visitId }) =>
  api.getRecord('visits', visitId).status;

afterEach(() => jest.restoreAllMocks());

test('a 401 ends the session', async () => {
  const app = await expireSession();

  expect(app.select(selectIsSessionExpired)).toBe(true);
});

test('work that met a 401 uploads after signing in again', async () => {
  const app = await expireSession();

  await app.run(signIn({ token: app.user.id }));

  expect(getServerStatus(app)).toBe('in_progress');
});

test('a sign-out that the server missed is sent again', async () => {
  const app = await startRepStore();
  app.api.fail(/sign-out/);
  await app.run(signOut());

  await app.run(revokeEndedSessions());
  await app.run(revokeEndedSessions());

  expect(app.api.listRequests(/sign-out/)).toHaveLength(2);
});

test('fault 16: another user neither sees nor sends the pending uploads', async () => {
  const app = await queueOfflineCheckIn();

  await signInAsAnotherUser(app);

  expect(app.select(selectPendingUploadCount)).toBe(0);
  expect(getServerStatus(app)).toBe('planned');
});

test('fault 16: the pending uploads are sent when their user returns', async () => {
  const app = await queueOfflineCheckIn();
  await signInAsAnotherUser(app);
  await app.run(signOut());

  await app.run(signIn({ token: app.user.id }));

  expect(getServerStatus(app)).toBe('in_progress');
});

test('fault 9: a failed read at start-up overwrites nothing', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await queueOfflineCheckIn();
  app.services.databases.failStatements(/FROM visit_draft/);
  const restartedApp = await app.restart();
  expect(restartedApp.select(selectSessionStatus)).toBe('startFailed');
  app.services.databases.stopFailing();

  await restartedApp.run(restoreSession());

  expect(restartedApp.select(selectPendingUploadCount)).toBe(1);
});

test('of two overlapping sign-ins, the running session is the stored one', async () => {
  const app = await startRepStore();
  await app.run(signOut());
  const { id } = app.api.saveRecord('users', buildUser());

  await Promise.all([
    app.run(signIn({ token: app.user.id })),
    app.run(signIn({ token: id })),
  ]);

  const { user } = await readSession(app.services);
  expect(user.id).toBe(app.user.id);
  expect(app.select(selectUser).id).toBe(app.user.id);
});

test('a double tap on the retry of a failed start opens the database once', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await queueOfflineCheckIn();
  app.services.databases.failStatements(/FROM visit_draft/);
  const restartedApp = await app.restart();
  app.services.databases.stopFailing();
  const openDatabase = jest.spyOn(app.services, 'openDatabase');

  await Promise.all([
    restartedApp.run(restoreSession()),
    restartedApp.run(restoreSession()),
  ]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});
