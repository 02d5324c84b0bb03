import { cp, rename, rm } from 'node:fs/promises';
import { getPythonProgram, runProgram } from '../../dev/stack/processes.mjs';

/** Runs `sql` on the database at `databaseUrl`, and returns its single value as text. */
export function runQuery(databaseUrl, sql) {
  const args = ['e2e/convergence/run_query.py', sql];
  return runProgram(getPythonProgram('python'), args, {
    DATABASE_URL: databaseUrl,
  });
}

/** One copy of a stack's database and media. The server must be stopped for `save` and `restore`. */
export function createBackup({ DATABASE_URL, MEDIA_DIRECTORY }) {
  const url = new URL(DATABASE_URL);
  const databaseName = url.pathname.slice(1);
  const copyName = `${databaseName}_backup`;
  const copyDirectory = `${MEDIA_DIRECTORY}-backup`;
  url.pathname = '/postgres';
  const runStatement = sql => runQuery(url.href, sql);

  return {
    async save() {
      await runStatement(
        `CREATE DATABASE ${copyName} TEMPLATE ${databaseName}`,
      );
      await cp(MEDIA_DIRECTORY, copyDirectory, { recursive: true });
    },
    async restore() {
      await runStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);
      await runStatement(
        `ALTER DATABASE ${copyName} RENAME TO ${databaseName}`,
      );
      await rm(MEDIA_DIRECTORY, { recursive: true });
      await rename(copyDirectory, MEDIA_DIRECTORY);
    },
    discard: () => runStatement(`DROP DATABASE IF EXISTS ${copyName}`),
  };
}
