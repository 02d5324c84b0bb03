import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMailCatcher } from '../../dev/mail/mailCatcher.mjs';
import {
  createDatabase,
  DATABASE_URL,
  dropDatabase,
  migrateDatabase,
  seedDatabase,
  startServer,
} from '../../dev/stack/backend.mjs';
import { createCleanupStack } from '../../dev/stack/cleanupStack.mjs';
import { buildPortal } from '../../dev/stack/portal.mjs';
import { getLocalUrl, reserveFreePort } from '../../dev/stack/ports.mjs';
import { buildPreview, startBuiltPreview } from '../../dev/stack/preview.mjs';

function printServerProblem(line) {
  if (!line.startsWith('INFO:')) {
    console.error(`[server] ${line}`);
  }
}

function createDatabaseUrl() {
  const url = new URL(DATABASE_URL);
  url.pathname = `/aislemark_e2e_${randomBytes(8).toString('hex')}`;
  return url.href;
}

async function startBackend({
  cleanups,
  directory,
  isSeeded,
  workerCount,
  onServerLogLine,
}) {
  const mailCatcher = await startMailCatcher({ smtpPort: 0, httpPort: 0 });
  cleanups.add(mailCatcher.stop);

  const environment = {
    DATABASE_URL: createDatabaseUrl(),
    SECRET_KEY: randomBytes(32).toString('hex'),
    WEBHOOK_ALLOWED_HOSTS: '127.0.0.1',
    SMTP_URL: mailCatcher.smtpUrl,
    MEDIA_DIRECTORY: join(directory, 'media'),
    PORTAL_DIRECTORY: join(directory, 'portal'),
  };
  await createDatabase(environment);
  cleanups.add(() => dropDatabase(environment));
  await migrateDatabase(environment);
  if (isSeeded) {
    // The seed takes its time zone from TZ, and the tests' browser is in UTC.
    await seedDatabase({ ...environment, TZ: 'UTC' });
  }

  const port = await reserveFreePort();
  environment.PUBLIC_URL = getLocalUrl(port);
  const serverOptions = {
    port,
    workerCount,
    environment,
    // stdout carries only the access log.
    stdio: ['ignore', 'ignore', 'pipe'],
    onErrorLine: onServerLogLine,
  };
  let server = await startServer(serverOptions);
  cleanups.add(() => server.stop());

  return {
    apiUrl: environment.PUBLIC_URL,
    mailUrl: mailCatcher.mailUrl,
    serverPid: server.pid,
    environment,
    killServer: () => server.stop('SIGKILL'),
    async restartServer() {
      server = await startServer(serverOptions);
    },
  };
}

async function startPreview({ cleanups, directory, mode, backend }) {
  const outputDirectory = join(directory, 'preview');
  await buildPreview({ outputDirectory, mode });
  const preview = await startBuiltPreview({
    outputDirectory,
    port: await reserveFreePort(),
    apiUrl: backend.apiUrl,
    mailUrl: backend.mailUrl,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  cleanups.add(preview.stop);
  return preview.url;
}

/**
 * Starts the server, a mail catcher and a build of the preview on free ports, with a temporary
 * database and media directory. `stop()` ends and deletes all of them.
 *
 * @param {object} [options]
 * @param {boolean} [options.isSeeded] Whether to load the demo organizations.
 * @param {boolean} [options.hasPortal] Whether to build the portal for the server to serve.
 * @param {'development' | 'production' | null} [options.previewMode] null starts no preview.
 * @param {number} [options.workerCount] The number of server processes.
 * @param {(line: string) => void} [options.onServerLogLine] Receives the server's stderr.
 * @returns {Promise<{ apiUrl, mailUrl, previewUrl, serverPid, environment, killServer, restartServer, stop }>}
 *   `environment` holds the server's settings, for running `aislemark` commands. `killServer()`
 *   sends SIGKILL to a single-process server, and `restartServer()` then starts one on its port.
 */
export async function startStack({
  isSeeded = false,
  hasPortal = false,
  previewMode = 'development',
  workerCount = 1,
  onServerLogLine = printServerProblem,
} = {}) {
  const cleanups = createCleanupStack();
  try {
    const directory = await mkdtemp(join(tmpdir(), 'aislemark-'));
    cleanups.add(() => rm(directory, { recursive: true }));
    const backend = await startBackend({
      cleanups,
      directory,
      isSeeded,
      workerCount,
      onServerLogLine,
    });
    if (hasPortal) {
      await buildPortal(backend.environment.PORTAL_DIRECTORY);
    }
    const previewUrl =
      previewMode &&
      (await startPreview({ cleanups, directory, mode: previewMode, backend }));
    return { ...backend, previewUrl, stop: cleanups.runAll };
  } catch (error) {
    await cleanups.runAll();
    throw error;
  }
}
