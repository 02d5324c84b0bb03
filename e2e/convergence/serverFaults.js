import { setTimeout as sleep } from 'node:timers/promises';

const TERMINATE_CONNECTIONS = `
  SELECT count(*) FILTER (WHERE pg_terminate_backend(pid)) FROM (
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
    OFFSET 0 -- Keeps the planner from calling pg_terminate_backend before this filter.
  ) AS own_backends`;
const MAXIMUM_KILL_DELAY_MS = 20;
const DOWNTIME_STEP_COUNT = 15;

/** Kills the server amid requests, and calls `runStep` DOWNTIME_STEP_COUNT times before it restarts. */
export async function killServer(
  { backend, random, countEvent },
  runStep,
  onServerDown,
) {
  await runStep();
  await sleep(random.drawInteger(0, MAXIMUM_KILL_DELAY_MS));
  await backend.killServer();
  countEvent('serverKill');
  for (let index = 0; index < DOWNTIME_STEP_COUNT; index += 1) {
    await runStep();
  }
  await onServerDown?.();
  await backend.restartServer();
}

/** Terminates the server's database connections while `runStep` keeps it busy. */
export async function disconnectDatabase({ backend, countEvent }, runStep) {
  let isFinished = false;
  const termination = backend.runQuery(TERMINATE_CONNECTIONS);
  Promise.allSettled([termination]).then(() => {
    isFinished = true;
  });
  for (let index = 0; index < DOWNTIME_STEP_COUNT && !isFinished; index += 1) {
    await runStep();
  }
  if (Number(await termination) > 0) {
    countEvent('databaseDisconnect');
  }
}
