import { createApiClient } from '../api/client';
import { createLiveUpdates } from '../api/liveUpdates';
import { migrateDatabase } from '../database/migrations';
import { listQueueItems } from '../database/queueItems';
import { loadLocalData } from './loadLocalData';
import { createSyncRunner } from './syncRunner';

async function openUserDatabase(services, userId) {
  const database = await services.openDatabase(`aislemark-${userId}.sqlite`);
  try {
    await migrateDatabase(database);
    return { database, localData: await loadLocalData(database) };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/**
 * Opens one user's database, and binds an API client, a sync runner and live updates to it and
 * to that user's token. Nothing is sent before `resume()`, and no listener is called after `close()`.
 *
 * @param {object} listeners `onLocalChange(changes)` after each commit, `onSyncStatus(status)`,
 *   `onServerChange()` on a live update, and `onUnauthorized()` when the session has ended.
 */
export async function openWorkspace({
  services,
  session,
  isOnline,
  listeners,
}) {
  const { apiUrl, transport, files, clock } = services;
  const { sessionToken } = session;
  const userId = session.user.id;
  const { database, localData } = await openUserDatabase(services, userId);
  const controller = new AbortController();
  const { signal } = controller;
  const notifyListener = (name, argument) =>
    signal.aborted ? undefined : listeners[name](argument);
  const onUnauthorized = () => notifyListener('onUnauthorized');

  const apiClient = createApiClient({
    apiUrl,
    httpAdapter: transport.httpAdapter,
    sessionToken,
    signal,
    onUnauthorized,
  });

  /** Runs `write` in a transaction, then publishes the changes that it returns, and the queue. */
  async function commit(write) {
    const changes = await database.transaction(async tx => ({
      ...(await write(tx)),
      queueItems: await listQueueItems(tx),
    }));
    await notifyListener('onLocalChange', changes);
  }

  const runner = createSyncRunner(
    { apiClient, database, commit, files, clock, userId, signal, isOnline },
    status => notifyListener('onSyncStatus', status),
  );
  const liveUpdates = createLiveUpdates({
    apiUrl,
    createWebSocket: transport.createWebSocket,
    sessionToken,
    signal,
    isOnline,
    onUnauthorized,
    onConnect() {
      runner.retryAll();
      notifyListener('onServerChange');
    },
    onChange() {
      runner.requestPull();
      notifyListener('onServerChange');
    },
  });

  return {
    apiClient,
    database,
    localData,
    syncNow: runner.syncNow,
    suspend: liveUpdates.disconnect,

    /** Commits a user's edit, and starts sending it. */
    async commitEdit(write) {
      await commit(write);
      runner.resumeSteps();
    },
    resume() {
      runner.retryAll();
      liveUpdates.connect();
    },
    close() {
      controller.abort();
      return database.close();
    },
  };
}
