/** Each entry upgrades the schema by one version. Append entries; never edit a released one. */
const MIGRATIONS = [
  [
    `CREATE TABLE record (
      table_name TEXT NOT NULL,
      id TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (table_name, id)
    )`,
    `CREATE TABLE visit_document (
      visit_id TEXT PRIMARY KEY,
      has_photo_files INTEGER NOT NULL DEFAULT 1,
      json TEXT NOT NULL
    )`,
    `CREATE TABLE visit_draft (
      visit_id TEXT PRIMARY KEY,
      progress_json TEXT NOT NULL,
      snapshot_json TEXT NOT NULL,
      answers_json TEXT NOT NULL
    )`,
    `CREATE TABLE queue_item (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      table_name TEXT NOT NULL,
      record_id TEXT NOT NULL,
      op TEXT NOT NULL,
      base_version INTEGER,
      data_json TEXT NOT NULL,
      state TEXT NOT NULL DEFAULT 'unsent',
      attempts INTEGER NOT NULL DEFAULT 0,
      last_error TEXT
    )`,
    'CREATE INDEX queue_item_record_id ON queue_item (record_id)',
    `CREATE TABLE sync_state (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      cursor TEXT NOT NULL,
      role TEXT NOT NULL,
      pulled_at TEXT NOT NULL
    )`,
  ],
  // No server has the epoch 'unknown', so the phone checks what the server holds of its work.
  [
    "ALTER TABLE sync_state ADD COLUMN sync_epoch TEXT NOT NULL DEFAULT 'unknown'",
  ],
  // Covers listQueueItems, which otherwise parses each queued visit document on every commit.
  [
    `CREATE INDEX queue_item_summary ON queue_item (
      position, id, table_name, record_id, op, base_version, state, attempts, last_error,
      json_remove(data_json, '$.document')
    )`,
  ],
  ['ALTER TABLE sync_state ADD COLUMN receipt TEXT'],
];

/** Upgrades the schema. A current database is only read, which avoids a disk sync at each start. */
export async function migrateDatabase(database) {
  const [{ user_version: version }] = await database.execute(
    'SELECT user_version FROM pragma_user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new Error(
      `Database version ${version} is newer than the supported version ${MIGRATIONS.length}.`,
    );
  }
  if (version < MIGRATIONS.length) {
    await database.transaction(async tx => {
      for (const statement of MIGRATIONS.slice(version).flat()) {
        await tx.execute(statement);
      }
      await tx.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}
