/** Returns `{ cursor, syncEpoch, receipt, role, pulledAt }` of the last pull, or null before the first. */
export async function findSyncState(tx) {
  const [row] = await tx.execute(
    'SELECT cursor, sync_epoch AS syncEpoch, receipt, role, pulled_at AS pulledAt FROM sync_state',
  );
  return row ?? null;
}

export async function saveSyncState(
  tx,
  { cursor, syncEpoch, receipt = null, role, pulledAt },
) {
  await tx.execute(
    `INSERT OR REPLACE INTO sync_state (id, cursor, sync_epoch, receipt, role, pulled_at)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [cursor, syncEpoch, receipt, role, pulledAt],
  );
}
