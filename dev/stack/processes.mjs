import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { SetupError } from './SetupError.mjs';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 100;

export const getNodeProgram = name =>
  join(ROOT_DIRECTORY, 'node_modules/.bin', name);

export function getPythonProgram(name) {
  const path = join(ROOT_DIRECTORY, 'server/.venv/bin', name);
  if (!existsSync(path)) {
    throw new SetupError(
      "The server's packages are not installed: run `poetry -P server install`.",
    );
  }
  return path;
}

const createSpawnOptions = environment => ({
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, ...environment },
});

/** Runs `program` to its end and returns its stdout. A failure throws with its stderr. */
export async function runProgram(program, args, environment) {
  try {
    const { stdout } = await promisify(execFile)(program, args, {
      ...createSpawnOptions(environment),
      maxBuffer: Infinity,
    });
    return stdout;
  } catch (error) {
    throw new SetupError(error.stderr?.trim() || error.message, {
      cause: error,
    });
  }
}

const isResponding = url =>
  fetch(url).then(
    response => response.ok,
    () => false,
  );

/**
 * Starts `program` and waits until `readyUrl` answers. `stdio` is spawn's option; where it pipes
 * stderr, `onErrorLine` receives each line.
 *
 * @returns {Promise<{ pid: number, exited: Promise, stop: (signal?: string) => Promise }>}
 */
export async function startService(
  program,
  args,
  { environment, readyUrl, stdio, onErrorLine },
) {
  const child = spawn(program, args, {
    ...createSpawnOptions(environment),
    stdio,
  });
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  if (child.stderr) {
    createInterface(child.stderr).on('line', onErrorLine);
  }

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(timer);
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(readyUrl))) {
    const hasExited = child.exitCode !== null || child.signalCode !== null;
    if (hasExited || Date.now() > deadline) {
      await stop();
      throw new SetupError(`${program} did not start to serve ${readyUrl}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { pid: child.pid, exited, stop };
}
