import initSqlJs from 'sql.js';
import { serializeDatabase } from './serializeDatabase';

const INSERT_ITEM = 'INSERT INTO item (name) VALUES (?)';

async function createDatabase(afterWrite) {
  const sqlite = new (await initSqlJs()).Database();
  sqlite.run(`
    PRAGMA foreign_keys = ON;
    CREATE TABLE item (name TEXT PRIMARY KEY);
    CREATE TABLE tag (item_name TEXT REFERENCES item DEFERRABLE INITIALLY DEFERRED);
  `);
  return serializeDatabase({
    execute: async (sql, params) => sqlite.exec(sql, params)[0]?.values ?? [],
    close: () => sqlite.close(),
    afterWrite,
  });
}

const listNames = async database =>
  (await database.execute('SELECT name FROM item ORDER BY rowid')).flat();

test('a transaction commits and resolves with the result of its callback', async () => {
  const database = await createDatabase();

  const result = await database.transaction(async tx => {
    await tx.execute(INSERT_ITEM, ['a']);
    return 'result';
  });

  expect(result).toBe('result');
  expect(await listNames(database)).toEqual(['a']);
});

test('a plain execute survives the rollback of an earlier open transaction', async () => {
  const database = await createDatabase();

  const transaction = database.transaction(async tx => {
    await tx.execute(INSERT_ITEM, ['rolled back']);
    throw new Error('callback failed');
  });
  const insert = database.execute(INSERT_ITEM, ['kept']);

  await expect(transaction).rejects.toThrow('callback failed');
  await insert;
  expect(await listNames(database)).toEqual(['kept']);
});

test('calls run in call order', async () => {
  const database = await createDatabase();

  await Promise.all([
    database.transaction(async tx => {
      await tx.execute(INSERT_ITEM, ['a']);
      await tx.execute(INSERT_ITEM, ['b']);
    }),
    database.execute(INSERT_ITEM, ['c']),
    database.transaction(tx => tx.execute(INSERT_ITEM, ['d'])),
  ]);

  expect(await listNames(database)).toEqual(['a', 'b', 'c', 'd']);
});

test('a failed commit rolls back', async () => {
  const database = await createDatabase();

  const transaction = database.transaction(async tx => {
    await tx.execute(INSERT_ITEM, ['a']);
    await tx.execute("INSERT INTO tag VALUES ('missing')");
  });

  await expect(transaction).rejects.toThrow('FOREIGN KEY');
  expect(await listNames(database)).toEqual([]);
});

test('the original error is reported when SQLite rolls back by itself', async () => {
  const database = await createDatabase();

  const transaction = database.transaction(tx =>
    tx.execute("INSERT OR ROLLBACK INTO item VALUES ('a'), ('a')"),
  );

  await expect(transaction).rejects.toThrow('UNIQUE');
});

test('tx.execute rejects after its transaction ended', async () => {
  const database = await createDatabase();

  const endedTx = await database.transaction(async tx => tx);

  await expect(endedTx.execute(INSERT_ITEM, ['a'])).rejects.toThrow('ended');
});

test('afterWrite runs once per write or commit, and not for a SELECT', async () => {
  const afterWrite = jest.fn();
  const database = await createDatabase(afterWrite);

  await database.execute(INSERT_ITEM, ['a']);
  await database.transaction(async tx => {
    await tx.execute(INSERT_ITEM, ['b']);
    await tx.execute(INSERT_ITEM, ['c']);
  });
  await listNames(database);

  expect(afterWrite).toHaveBeenCalledTimes(2);
});

test('close waits for earlier calls and rejects later ones', async () => {
  const database = await createDatabase();

  const outcomes = await Promise.allSettled([
    database.execute(INSERT_ITEM, ['a']),
    database.close(),
    database.execute(INSERT_ITEM, ['b']),
  ]);

  expect(outcomes).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { reason: new Error('The database is closed.') },
  ]);
});
