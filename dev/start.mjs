// `npm run dev`: prepares the development database, then runs every service until Ctrl-C.
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { startMailCatcher } from './mail/mailCatcher.mjs';
import {
  createDatabase,
  DATABASE_URL,
  migrateDatabase,
  seedDatabase,
  startServer,
} from './stack/backend.mjs';
import { createCleanupStack } from './stack/cleanupStack.mjs';
import { watchPortal } from './stack/portal.mjs';
import { getLocalUrl, requireFreePort } from './stack/ports.mjs';
import { startLivePreview } from './stack/preview.mjs';
import {
  getNodeProgram,
  ROOT_DIRECTORY,
  startService,
} from './stack/processes.mjs';
import { SetupError } from './stack/SetupError.mjs';

const SECRET_KEY_PATH = join(ROOT_DIRECTORY, 'build/dev-secret-key');
const TERMINAL_STDIO = ['ignore', 'inherit', 'inherit'];

const cleanups = createCleanupStack();
const interruption = new AbortController();
const interrupted = new Promise(resolve => {
  interruption.signal.addEventListener('abort', resolve);
});

/** Returns this checkout's random key, which is stored so that sessions outlive a restart. */
function loadSecretKey() {
  if (!existsSync(SECRET_KEY_PATH)) {
    mkdirSync(dirname(SECRET_KEY_PATH), { recursive: true });
    writeFileSync(SECRET_KEY_PATH, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return readFileSync(SECRET_KEY_PATH, 'utf8');
}

function printMessage({ to, subject, link, code }) {
  console.log(`Mail to ${to}: ${subject}`);
  if (link) {
    console.log(`  ${link}\n  Code: ${code}`);
  }
}

/** Runs `start` unless the user has interrupted, and registers the service's clean-up. */
async function addService(start) {
  interruption.signal.throwIfAborted();
  const service = await start();
  cleanups.add(service.stop);
  return service;
}

function startMetro(port) {
  return startService(
    getNodeProgram('react-native'),
    ['start', '--port', `${port}`, '--no-interactive'],
    {
      readyUrl: `${getLocalUrl(port)}/status`,
      stdio: TERMINAL_STDIO,
    },
  );
}

async function prepareDatabase(environment) {
  await createDatabase(environment);
  console.log('Migrating and seeding the database...');
  for (const runStep of [migrateDatabase, seedDatabase]) {
    interruption.signal.throwIfAborted();
    await runStep(environment);
  }
}

async function runServices() {
  const serverPort = await requireFreePort('SERVER_PORT', 8000);
  const previewPort = await requireFreePort('PREVIEW_PORT', 5173);
  const metroPort = await requireFreePort('METRO_PORT', 8081);
  const smtpPort = await requireFreePort('SMTP_PORT', 1025);
  const httpPort = await requireFreePort('INBOX_PORT', 8025);
  const apiUrl = getLocalUrl(serverPort);

  const { smtpUrl, mailUrl } = await addService(() =>
    startMailCatcher({ smtpPort, httpPort, onMessage: printMessage }),
  );
  const environment = {
    SECRET_KEY: loadSecretKey(),
    PUBLIC_URL: apiUrl,
    MEDIA_DIRECTORY: join(ROOT_DIRECTORY, 'media'),
    ...process.env,
    DATABASE_URL,
    PORTAL_DIRECTORY: join(ROOT_DIRECTORY, 'build/portal-dev'),
    // Demo users' mail must never reach a real SMTP server.
    SMTP_URL: smtpUrl,
  };
  await prepareDatabase(environment);

  const server = await addService(() =>
    startServer({ port: serverPort, environment, stdio: TERMINAL_STDIO }),
  );
  const portalUrl = `${apiUrl}/portal`;
  const portal = await addService(() =>
    watchPortal({
      outputDirectory: environment.PORTAL_DIRECTORY,
      url: portalUrl,
      stdio: TERMINAL_STDIO,
    }),
  );
  const metro = await addService(() => startMetro(metroPort));
  const preview = await addService(() =>
    startLivePreview({
      port: previewPort,
      apiUrl,
      mailUrl,
      stdio: TERMINAL_STDIO,
    }),
  );
  console.log(`
  Preview  ${preview.url}
  Portal   ${portalUrl}
  Server   ${apiUrl}
  Mail     ${mailUrl}
  Metro    ${getLocalUrl(metroPort)}

Press Ctrl-C to stop.`);

  throw await Promise.race([
    interrupted.then(() => interruption.signal.reason),
    server.exited.then(() => new SetupError('The server has stopped.')),
    preview.exited.then(() => new SetupError('The preview has stopped.')),
    portal.exited.then(() => new SetupError('The portal’s build has stopped.')),
    metro.exited.then(() => new SetupError('Metro has stopped.')),
  ]);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => interruption.abort());
}

try {
  await runServices();
} catch (error) {
  if (!interruption.signal.aborted) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
} finally {
  await cleanups.runAll();
}
