// Each function takes `environment`, the server's settings as environment variables.
import { getLocalUrl } from './ports.mjs';
import { getPythonProgram, runProgram, startService } from './processes.mjs';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgresql://postgres@localhost:5432/aislemark_dev';

const runPythonModule = (args, environment) =>
  runProgram(getPythonProgram('python'), ['-m', ...args], environment);

export const createDatabase = environment =>
  runPythonModule(['dev.database', 'create'], environment);

export const dropDatabase = environment =>
  runPythonModule(['dev.database', 'drop'], environment);

export const migrateDatabase = environment =>
  runPythonModule(
    ['alembic', '--config', 'server/alembic.ini', 'upgrade', 'head'],
    environment,
  );

export const seedDatabase = environment =>
  runPythonModule(['dev.seed'], environment);

/** Returns the HTML of the latest report email of the supervisor `email`. */
export const renderReportEmail = (email, frequency, environment) =>
  runPythonModule(['dev.report_email', email, frequency], environment);

/** Runs an `aislemark` command and returns the JSON that it prints. */
export async function runAislemark(args, environment) {
  const program = getPythonProgram('aislemark');
  return JSON.parse(await runProgram(program, args, environment));
}

export function startServer({ port, workerCount = 1, ...options }) {
  return startService(
    getPythonProgram('aislemark'),
    ['serve', '--port', `${port}`, '--workers', `${workerCount}`],
    { ...options, readyUrl: `${getLocalUrl(port)}/health` },
  );
}
