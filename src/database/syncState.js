/** Returns `{ cursor, role, pulledAt }` of the last pull, or null before the first. */
export async function findSyncState(tx) {
  const [row] = await tx.execute(
    'SELECT cursor, role, pulled_at AS pulledAt FROM sync_state',
  );
  return row ?? null;
}

export async function saveSyncState(tx, { cursor, role, pulledAt }) {
  await tx.execute('INSERT OR REPLACE INTO sync_state VALUES (1, ?, ?, ?)', [
    cursor,
    role,
    pulledAt,
  ]);
}
