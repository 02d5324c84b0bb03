import initSqlJs from 'sql.js';
import { createDatabases } from './databases';
import { openSqlJsConnection } from './sqlJsConnection';

function createSqlJsDatabases(snapshots) {
  return createDatabases(async name =>
    openSqlJsConnection(await initSqlJs(), name, snapshots),
  );
}

async function openWithTables(databases) {
  const database = await databases.openDatabase('user');
  await database.execute('CREATE TABLE store (id TEXT PRIMARY KEY)');
  await database.execute('CREATE TABLE visit (store_id REFERENCES store)');
  return database;
}

test('keeps data for the next handle after one is closed', async () => {
  const databases = createSqlJsDatabases();
  const first = await openWithTables(databases);
  await first.execute('INSERT INTO store VALUES (?)', ['a']);
  await first.close();

  const second = await databases.openDatabase('user');

  expect(await second.execute('SELECT id FROM store')).toEqual([{ id: 'a' }]);
  await expect(first.execute('SELECT 1')).rejects.toThrow('closed');
});

test('restores a committed transaction from its snapshot', async () => {
  const snapshots = new Map();
  const database = await openWithTables(createSqlJsDatabases(snapshots));
  await database.transaction(tx =>
    tx.execute('INSERT INTO store SELECT value FROM json_each(?)', ['["a"]']),
  );

  const restored = await createSqlJsDatabases(snapshots).openDatabase('user');

  expect(await restored.execute('SELECT id FROM store')).toEqual([{ id: 'a' }]);
});

test('enforces foreign keys after a snapshot', async () => {
  const database = await openWithTables(createSqlJsDatabases(new Map()));

  await expect(
    database.execute("INSERT INTO visit VALUES ('missing')"),
  ).rejects.toThrow('FOREIGN KEY');
});

test('rolls back a transaction in which an injected failure occurs', async () => {
  const databases = createSqlJsDatabases();
  const database = await openWithTables(databases);
  databases.failStatements(/INSERT INTO visit/);

  const transaction = database.transaction(async tx => {
    await tx.execute("INSERT INTO store VALUES ('a')");
    await tx.execute("INSERT INTO visit VALUES ('a')");
  });

  await expect(transaction).rejects.toThrow('disk is full');
  expect(await database.execute('SELECT id FROM store')).toEqual([]);
});
