import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { serializeDatabase } from './serializeDatabase';

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  // In WAL mode, only FULL syncs each commit to disk before it returns.
  'PRAGMA synchronous = FULL',
];

export async function openDatabase(name) {
  // The documents directory is excluded from iOS backups; op-sqlite's default location is not.
  const connection = open({
    name,
    location: `${DocumentDirectoryPath}/databases`,
  });
  for (const pragma of CONNECTION_PRAGMAS) {
    await connection.execute(pragma);
  }
  return serializeDatabase({
    execute: async (sql, params) =>
      (await connection.execute(sql, params)).rows,
    close: () => connection.close(),
  });
}
